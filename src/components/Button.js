import { ActivityIndicator, Pressable } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { container: 'bg-action', color: 'white' },
  secondary: { container: 'border border-border bg-surface', color: 'text' },
  tint: { container: 'bg-tint', color: 'accent' },
  danger: { container: 'bg-danger', color: 'white' },
  text: { container: '', color: 'accent' },
};

const SIZES = {
  large: { container: 'min-h-[52px] px-4', text: 'row', iconSize: 20 },
  small: { container: 'min-h-11 px-3.5', text: 'section', iconSize: 18 },
};

function getAppearance(variant, disabled) {
  if (!disabled) return VARIANTS[variant];
  return variant === 'text'
    ? { container: '', color: 'muted' }
    : { container: 'bg-neutral-tint', color: 'neutral' };
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  loading = false,
  disabled = false,
  className = '',
  ...pressableProps
}) {
  const colors = useColors();
  const { container, color } = getAppearance(variant, disabled);
  const dimensions = SIZES[size];
  return (
    <Pressable
      role="button"
      aria-busy={loading}
      disabled={disabled || loading}
      className={`flex-row items-center justify-center gap-2 rounded-control py-1.5 active:opacity-80 ${dimensions.container} ${container} ${className}`}
      {...pressableProps}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!loading && icon && <Icon name={icon} size={dimensions.iconSize} color={color} />}
      <Text variant={dimensions.text} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  icon,
  label,
  color = 'muted',
  disabled,
  className = '',
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${className}`}
      {...pressableProps}
    >
      <Icon name={icon} color={disabled ? 'strong' : color} />
    </Pressable>
  );
}

/** A text action whose 44-point touch target takes only the height of its text in the layout. */
export function LinkButton({ label, color = 'accent', ...pressableProps }) {
  return (
    <Pressable
      role="button"
      className="-my-3 min-h-11 min-w-11 justify-center active:opacity-50"
      {...pressableProps}
    >
      <Text variant="section" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
