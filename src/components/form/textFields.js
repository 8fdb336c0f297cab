import { useFormContext } from 'react-hook-form';

import { Input } from '../controls/Input';
import { useField } from './useField';

/** `nextField` names the field that the keyboard's Next key focuses. */
export function TextField({ name, nextField, multiline = false, ...inputProps }) {
  const { setFocus } = useFormContext();
  const { ref, value, error, onChange, onBlur } = useField(name);
  const returnKeyProps = nextField
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextField) }
    : { enterKeyHint: 'done' };
  return (
    <Input
      ref={ref}
      value={value ?? ''}
      error={error}
      multiline={multiline}
      onChangeText={onChange}
      onBlur={onBlur}
      {...(multiline ? {} : returnKeyProps)}
      {...inputProps}
    />
  );
}

export function EmailField(fieldProps) {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...fieldProps}
    />
  );
}

export function DecimalField(fieldProps) {
  return <TextField inputMode="decimal" autoComplete="off" {...fieldProps} />;
}

export function AmountField(fieldProps) {
  return <DecimalField suffix="€" {...fieldProps} />;
}
