import { i18n } from '../../i18n';
import { getErrorMessage, getFieldErrorMessage } from '../../i18n/errorMessages';

/** Names the invalid fields of a rejection, or else translates its code, from any namespace. */
export function getRejectionMessage({ code, fields }) {
  const namespace = Object.keys(i18n.getDataByLanguage('en')).find((candidate) =>
    i18n.exists(`${candidate}:errors.${code}`),
  );
  const fieldMessages = Object.entries(fields)
    .filter(([field]) => i18n.exists(`sync:fields.${field}`))
    .map(([field, fieldCode]) =>
      i18n.t('sync:rejection.field', {
        field: i18n.t(`sync:fields.${field}`),
        message: getFieldErrorMessage(fieldCode),
      }),
    );
  return fieldMessages.length > 0 ? fieldMessages.join('\n') : getErrorMessage(code, namespace);
}
