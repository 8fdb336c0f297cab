import { palettes } from './tokens';

const TONE_PAIRS = ['paid', 'partial', 'late', 'due', 'neutral'].map((tone) => [
  tone,
  `${tone}-tint`,
]);
const TEXT_PAIRS = [
  ...TONE_PAIRS,
  ...['text', 'muted', 'accent', 'late'].flatMap((color) => [
    [color, 'surface'],
    [color, 'background'],
  ]),
  ['accent', 'tint'],
  ['muted', 'inset'],
  ['white', 'action'],
  ['white', 'danger'],
  ['inverse-muted', 'inverse'],
];

// The formulas of WCAG 2 for relative luminance and contrast ratio.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test('large white text on the band has a contrast of 3', () => {
    expect(getContrastRatio(palette.white, palette.brand)).toBeGreaterThanOrEqual(3);
  });
});
