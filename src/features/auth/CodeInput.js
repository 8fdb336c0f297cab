import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { FieldFrame, Text } from '../../components';

export const CODE_LENGTH = 6;

// iOS does not hit-test a view whose opacity is below 0.01.
const HIDDEN_INPUT_STYLE = { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' };

/** Returns the code in text such as "123 456". Digits typed after a full code start a new one. */
function extractCode(text, previousCode) {
  const digits = text.replace(/\D/g, '');
  const isRestarting =
    previousCode.length === CODE_LENGTH &&
    digits.length > CODE_LENGTH &&
    digits.startsWith(previousCode);
  return digits.slice(isRestarting ? CODE_LENGTH : 0).slice(0, CODE_LENGTH);
}

function getCellClasses(isActive, hasError) {
  if (hasError) return 'border border-late';
  return isActive ? 'border-2 border-brand' : 'border border-strong';
}

/** Six cells drawn under one input, so that paste and one-time-code autofill work. */
export function CodeInput({ label, value, error, onChange }) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;
  return (
    <FieldFrame label={label} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`h-14 flex-1 items-center justify-center rounded-control ${getCellClasses(index === activeIndex, Boolean(error))}`}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(text) => onChange(extractCode(text, value))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={HIDDEN_INPUT_STYLE}
        />
      </View>
    </FieldFrame>
  );
}
