import { useTranslation } from 'react-i18next';

import { Input } from '../../components';
import { MAX_COMMENT_LENGTH } from '../../domain/fields';
import { useFormatters } from '../../hooks/useFormatters';
import { useTypedText } from './useTypedText';

// The input cuts pasted text at `maxLength`, so the count appears from this fraction of it.
const COUNTER_THRESHOLD = 0.9;
// A longer text scrolls, so that the caret stays above the keyboard.
const INPUT_STYLE = { maxHeight: 180 };

/** A multi-line input that calls `onSave` on each keystroke. */
export function DraftInput({
  savedText,
  onSave,
  hint,
  maxLength = MAX_COMMENT_LENGTH,
  ...inputProps
}) {
  const { t } = useTranslation('inspections');
  const { formatNumber } = useFormatters();
  const textProps = useTypedText(savedText, onSave);
  const { length } = textProps.value;
  const shownHint =
    length >= maxLength * COUNTER_THRESHOLD
      ? t('characterCount', { length: formatNumber(length), maxLength: formatNumber(maxLength) })
      : hint;

  return (
    <Input
      multiline
      maxLength={maxLength}
      hint={shownHint}
      style={INPUT_STYLE}
      {...textProps}
      {...inputProps}
    />
  );
}
