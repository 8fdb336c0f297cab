import { Pressable, View } from 'react-native';

import { shadows } from '../../theme/tokens';
import { TONES } from '../../theme/tones';
import { Text } from '../Text';
import { WrappingPairs } from '../WrappingPairs';

function Segment({ option, isSelected, isSuggested, disabled, onPress }) {
  const tone = TONES[option.tone];
  const selectedBackground = tone?.background ?? 'bg-thumb';
  const border = isSuggested ? 'border-dashed border-muted' : 'border-transparent';
  const idleColor = isSuggested ? 'text' : 'muted';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      className="min-h-11 min-w-11 grow basis-auto py-[3px] active:opacity-60"
    >
      <View
        className={`grow items-center justify-center rounded-[9px] border px-1 ${border} ${isSelected ? selectedBackground : 'bg-transparent'}`}
        style={isSelected && !tone ? shadows.card : undefined}
      >
        <Text
          variant="section"
          color={isSelected ? (tone?.color ?? 'text') : idleColor}
          numberOfLines={1}
        >
          {option.label}
        </Text>
      </View>
    </Pressable>
  );
}

/** `suggestedValue` is outlined with dashes until a value is chosen. */
export function SegmentedControl({ label, options, value, suggestedValue, disabled, onChange }) {
  const hasValue = options.some((option) => option.value === value);
  return (
    <WrappingPairs
      role="radiogroup"
      aria-label={label}
      className="rounded-control bg-inset px-[3px]"
    >
      {options.map((option) => (
        <Segment
          key={String(option.value)}
          option={option}
          isSelected={option.value === value}
          isSuggested={!hasValue && option.value === suggestedValue}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </WrappingPairs>
  );
}
