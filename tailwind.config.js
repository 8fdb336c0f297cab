const path = require('node:path');

const { fontFamilies, palettes, radii, typeScale } = require('./src/theme/tokens');

const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value, key)]));

module.exports = {
  content: [
    path.join(__dirname, 'src/**/*.js'),
    path.join(__dirname, 'dev/{*.js,!(node_modules|dist)/**/*.js}'),
  ],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font family, so `font-semibold` must set the family and not the weight.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      // ThemeScope sets these variables. White stays a literal, which `bg-white/20` requires.
      colors: {
        ...mapValues(palettes.light, (_, name) => `var(--color-${name})`),
        white: palettes.light.white,
      },
      fontFamily: fontFamilies,
      fontSize: mapValues(typeScale, ({ size, lineHeight, letterSpacing = 0 }) => [
        `${size}px`,
        { lineHeight: `${lineHeight}px`, letterSpacing: `${letterSpacing}px` },
      ]),
      borderRadius: mapValues(radii, (radius) => `${radius}px`),
    },
  },
};
