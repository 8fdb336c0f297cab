import { Text as NativeText } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { maxAmountFontScale, maxFontScale } from '../theme/tokens';

const VARIANTS = {
  display: { size: 'text-display', weight: 'bold', maxFontScale: maxAmountFontScale },
  title: { size: 'text-title', weight: 'bold' },
  heading: { size: 'text-heading', weight: 'bold' },
  row: { size: 'text-row', weight: 'semibold' },
  label: { size: 'text-body', weight: 'semibold' },
  body: { size: 'text-body', weight: 'regular' },
  section: { size: 'text-section', weight: 'semibold', color: 'muted' },
  secondary: { size: 'text-secondary', weight: 'regular', color: 'muted' },
  caption: { size: 'text-caption', weight: 'regular', color: 'muted' },
};

const WEIGHTS = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

/** `color` is the name of a palette token. */
export function Text({ variant = 'body', color, weight, className = '', style, ...textProps }) {
  const colors = useColors();
  const defaults = VARIANTS[variant];
  return (
    <NativeText
      className={`${defaults.size} ${WEIGHTS[weight ?? defaults.weight]} ${className}`}
      style={[{ color: colors[color ?? defaults.color ?? 'text'] }, style]}
      maxFontSizeMultiplier={defaults.maxFontScale ?? maxFontScale}
      {...textProps}
    />
  );
}
