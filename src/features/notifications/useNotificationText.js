import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';

/** Returns the `{title, body, action}` of a notification record; `action` names its fix, if any. */
export function useNotificationText({ kind, documentId, data }) {
  const { t } = useTranslation('notifications');
  const { formatCents, formatDate } = useFormatters();
  const formatDay = (date) => formatDate(date, 'dayMonth').replace(' ', '\u00a0');
  const values = {
    names: data.tenantNames.join(', '),
    document: data.documentKind && t(`documents:kinds.${data.documentKind}`),
    number: data.number,
    email: data.email,
    amount: data.balanceCents && formatCents(data.balanceCents),
    dueDate: data.dueDate && formatDay(data.dueDate),
    date: data.revisionDate && formatDay(data.revisionDate),
  };
  if (kind !== 'sendBlocked') {
    return {
      title: t(`list.${kind}.title`, values),
      body: t(`list.${kind}.body`, values),
      action: t(`list.${kind}.action`, { defaultValue: '' }),
    };
  }
  const reasonKey = `list.sendBlocked.${data.reason}`;
  return {
    title: t('list.sendBlocked.title'),
    body: t(`${reasonKey}.body`, values),
    action: t(documentId ? 'list.sendBlocked.sendDocument' : `${reasonKey}.action`),
  };
}
