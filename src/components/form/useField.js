import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldErrorMessage } from '../../i18n/errorMessages';

/** Returns the react-hook-form field called `name`, with its translated `error`. */
export function useField(name) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  return { ...field, error: fieldState.error && getFieldErrorMessage(fieldState.error.message, t) };
}
