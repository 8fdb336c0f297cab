import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { IconButton } from '../Button';
import { PickerInput } from '../controls/Input';
import { useField } from './useField';

function clampDate(date, minimumDate, maximumDate) {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** Picks a `YYYY-MM-DD` date. With `clearable`, `onChange` can also receive null. */
export function DateInput({
  label,
  value,
  minimumDate,
  maximumDate,
  clearable = false,
  placeholder,
  onChange,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);

  const clearButton = (
    <IconButton
      icon="close"
      label={t('clearField', { label })}
      className="-mr-3"
      onPress={() => onChange(null)}
    />
  );
  return (
    <>
      <PickerInput
        label={label}
        text={value && formatDate(value, 'medium')}
        placeholder={placeholder ?? t('choose')}
        icon="calendar-outline"
        action={clearable && value ? clearButton : undefined}
        onPress={() => setIsPicking(true)}
        {...inputProps}
      />
      {isPicking && (
        <DatePicker
          value={value || clampDate(today, minimumDate, maximumDate)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(date) => {
            setIsPicking(false);
            onChange(date);
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function DateField({ name, ...inputProps }) {
  const { value, error, onChange } = useField(name);
  return <DateInput value={value} error={error} onChange={onChange} {...inputProps} />;
}
