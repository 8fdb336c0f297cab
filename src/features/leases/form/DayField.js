import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { BottomSheet, PickerInput, Text, useField } from '../../../components';

function DayOption({ day, label, isSelected, onPress }) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="h-12 w-[14.28%] items-center justify-center active:opacity-60"
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${isSelected ? 'bg-action' : ''}`}
      >
        <Text
          variant="row"
          weight={isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'white' : 'text'}
        >
          {day}
        </Text>
      </View>
    </Pressable>
  );
}

/** Picks an integer from min to max on a grid that looks like a calendar. */
export function DayField({ name, label, description, min, max, formatDay }) {
  const { value, error, onChange } = useField(name);
  const [isOpen, setIsOpen] = useState(false);
  const days = Array.from({ length: max - min + 1 }, (_, index) => min + index);

  function selectDay(day) {
    onChange(day);
    setIsOpen(false);
  }

  return (
    <>
      <PickerInput
        label={label}
        text={formatDay(value)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Text color="muted">{description}</Text>
        <View role="radiogroup" aria-label={label} className="-mx-2 flex-row flex-wrap">
          {days.map((day) => (
            <DayOption
              key={day}
              day={day}
              label={formatDay(day)}
              isSelected={day === value}
              onPress={() => selectDay(day)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
