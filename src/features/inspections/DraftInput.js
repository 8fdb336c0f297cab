import { Input } from '../../components';
import { MAX_COMMENT_LENGTH } from '../../domain/inspections/limits';
import { useTypedText } from './useTypedText';

export function DraftInput({ savedText, onSave, ...inputProps }) {
  const textProps = useTypedText(savedText, onSave);
  return <Input multiline maxLength={MAX_COMMENT_LENGTH} {...textProps} {...inputProps} />;
}
