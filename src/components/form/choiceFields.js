import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame, PickerInput } from '../controls/Input';
import { SegmentedControl } from '../controls/SegmentedControl';
import { SwitchRow } from '../controls/SwitchRow';
import { OptionSheet } from '../overlays/OptionSheet';
import { useField } from './useField';

export function SelectField({ name, label, options, placeholder, searchable, ...inputProps }) {
  const { t } = useTranslation();
  const { value, error, onChange } = useField(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerInput
        label={label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('choose')}
        error={error}
        onPress={() => setIsOpen(true)}
        {...inputProps}
      />
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        searchable={searchable}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function SegmentedField({ name, label, options, hint, className }) {
  const { value, error, onChange } = useField(name);
  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function SwitchField({ name, ...rowProps }) {
  const { value, onChange } = useField(name);
  return <SwitchRow value={value} onChange={onChange} {...rowProps} />;
}
