import { colorScheme, vars } from 'nativewind';
import { createContext, useContext, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import { palettes } from './tokens';

function buildVariables(palette) {
  const entries = Object.entries(palette).map(([name, color]) => [`--color-${name}`, color]);
  return vars(Object.fromEntries(entries));
}

const VARIABLES = { light: buildVariables(palettes.light), dark: buildVariables(palettes.dark) };

const SchemeContext = createContext('light');

/** Returns the scheme in use: `light` or `dark`. */
export function useScheme() {
  return useContext(SchemeContext);
}

/** Returns the current palette, for props that take a colour value and not a class. */
export function useColors() {
  return palettes[useScheme()];
}

/** Defines the colour variables for its children. The content of each modal needs its own. */
export function ThemeScope({ style, ...viewProps }) {
  return <View style={[VARIABLES[useScheme()], style]} {...viewProps} />;
}

/** `appearance` is `system`, `light` or `dark`. */
export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // Native views, such as the keyboard and the date picker, follow the preference too.
  useEffect(() => {
    colorScheme.set(appearance);
  }, [appearance]);

  return (
    <SchemeContext value={appearance === 'system' ? systemScheme : appearance}>
      <ThemeScope className="flex-1 bg-background">{children}</ThemeScope>
    </SchemeContext>
  );
}
