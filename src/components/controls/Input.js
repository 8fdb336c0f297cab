import { useState } from 'react';
import { Keyboard, Pressable, TextInput, View } from 'react-native';

import { useColors } from '../../theme/ThemeProvider';
import { fontFamilies, maxAmountFontScale, maxFontScale, typeScale } from '../../theme/tokens';
import { useChangeAnnouncement } from '../announcements';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Puts the label above a control, and its error or hint below. */
export function FieldFrame({ label, error, hint, className = '', children }) {
  useChangeAnnouncement(error && [label, error].filter(Boolean).join(', '));
  return (
    <View className={`gap-1.5 ${className}`}>
      {Boolean(label) && (
        <Text variant="secondary" weight="semibold" color="text">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <View role="alert" className="flex-row gap-1">
          <View className="pt-px">
            <Icon name="alert-circle" size={15} color="late" />
          </View>
          <Text variant="secondary" color="late" className="flex-1">
            {error}
          </Text>
        </View>
      )}
      {!error && Boolean(hint) && <Text variant="secondary">{hint}</Text>}
    </View>
  );
}

/** The padding shrinks as the border grows, so that the content does not move on focus. */
function getInputBoxClasses({ isFocused = false, hasError = false }) {
  const idleColor = isFocused ? 'border-brand' : 'border-border';
  const width = isFocused ? 'border-2 px-[13px] py-0' : 'border px-3.5 py-px';
  return `min-h-[50px] flex-row items-center gap-2 rounded-control bg-surface ${width} ${hasError ? 'border-late' : idleColor}`;
}

/** A text input with the theme's type and colours, and no frame. */
export function BareInput({ large = false, multiline = false, style, ...inputProps }) {
  const colors = useColors();
  const baseStyle = {
    flex: 1,
    minWidth: 0,
    minHeight: multiline ? 72 : 46,
    paddingHorizontal: 0,
    paddingVertical: 12,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: large ? fontFamilies.bold : fontFamilies.regular,
    fontSize: large ? 28 : typeScale.row.size,
    textAlignVertical: multiline ? 'top' : 'center',
  };
  return (
    <TextInput
      multiline={multiline}
      placeholderTextColor={colors.muted}
      cursorColor={colors.brand}
      maxFontSizeMultiplier={large ? maxAmountFontScale : maxFontScale}
      style={[baseStyle, style]}
      {...inputProps}
    />
  );
}

export function Input({ label, error, hint, suffix, className, onFocus, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <View className={getInputBoxClasses({ isFocused, hasError: Boolean(error) })}>
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          // Android throws on a hint that is not a string, such as the false of `isShown && text`.
          accessibilityHint={error || hint || undefined}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {typeof suffix === 'string' ? <Text color="muted">{suffix}</Text> : suffix}
      </View>
    </FieldFrame>
  );
}

/** Looks like an Input and opens a picker. `action` is a button that replaces the icon. */
export function PickerInput({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  action,
  error,
  hint,
  disabled,
  className,
  onPress,
}) {
  const shownText = text || placeholder;
  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <View className={getInputBoxClasses({ hasError: Boolean(error) })}>
        <Pressable
          role="button"
          aria-label={[label, shownText].filter(Boolean).join(', ')}
          accessibilityHint={error || hint || undefined}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          className="min-h-[46px] flex-1 flex-row items-center gap-1 py-1 active:opacity-60"
        >
          <Text
            variant="row"
            weight="regular"
            color={text && !disabled ? 'text' : 'muted'}
            numberOfLines={2}
            className="flex-1"
          >
            {shownText}
          </Text>
          {!action && !disabled && <Icon name={icon} />}
        </Pressable>
        {action}
      </View>
    </FieldFrame>
  );
}
