import { useState } from 'react';

import { PickerInput } from '../../components';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';

export function DateInput({ label, value, minimumDate, maximumDate, error, onChange }) {
  const { DatePicker } = useAdapters();
  const { formatDate } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <PickerInput
        label={label}
        text={formatDate(value)}
        icon="calendar-outline"
        error={error}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsPicking(false)}
          onConfirm={(date) => {
            setIsPicking(false);
            if (date !== value) onChange(date);
          }}
        />
      )}
    </>
  );
}
