import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, FieldRow, PickerInput } from '../../src/components';
import { formatDate, formatTime, toDateString } from '../../src/domain/dates';
import { useAdapters } from '../../src/hooks/useAdapters';

// The first three are the delays between the attempts of a send.
const STEPS = [
  { label: '+1 min', getTarget: (now) => addMinutes(now, 1) },
  { label: '+10 min', getTarget: (now) => addMinutes(now, 10) },
  { label: '+1 hour', getTarget: (now) => addMinutes(now, 60) },
  { label: '+1 day', getTarget: (now) => addDays(now, 1) },
  { label: '+1 month', getTarget: (now) => addMonths(now, 1) },
  { label: 'Real time', getTarget: () => null },
];

/** Calls `onChange` with the chosen Date, or with null for real time. */
export function ClockControls({ disabled, onChange }) {
  const { clock, DatePicker } = useAdapters();
  const [pickerMode, setPickerMode] = useState(null);
  const currentValues = { date: toDateString(clock.now()), time: formatTime(clock.now()) };

  function confirmPicker(value) {
    const { date, time } = { ...currentValues, [pickerMode]: value };
    setPickerMode(null);
    onChange(parseISO(`${date}T${time}`));
  }

  return (
    <View className="gap-2">
      <FieldRow>
        <PickerInput
          label="Date on both clocks"
          icon="calendar-outline"
          text={formatDate(currentValues.date, 'en', 'medium')}
          onPress={() => setPickerMode('date')}
        />
        <PickerInput
          label="Time"
          icon="clock-outline"
          text={currentValues.time}
          onPress={() => setPickerMode('time')}
        />
      </FieldRow>
      <View className="flex-row flex-wrap gap-2">
        {STEPS.map(({ label, getTarget }) => (
          <Button
            key={label}
            variant="tint"
            size="small"
            label={label}
            disabled={disabled}
            className="grow basis-1/4"
            onPress={() => onChange(getTarget(clock.now()))}
          />
        ))}
      </View>
      {pickerMode && (
        <DatePicker
          mode={pickerMode}
          value={currentValues[pickerMode]}
          onConfirm={confirmPicker}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </View>
  );
}
