import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useNearDate } from '../../hooks/useNearDate';
import { useToday } from '../../hooks/useToday';

/** Returns the app's formatters, with the phrases that several lease screens share. */
export function useLeaseFormatters() {
  const { t } = useTranslation('leases');
  const formatters = useFormatters();
  const formatNearDate = useNearDate();
  const today = useToday();
  const { formatDate } = formatters;

  const formatLeadDays = (count) =>
    count === 0 ? t('autoSend.onDueDate') : t('autoSend.daysBefore', { count });

  return {
    ...formatters,
    formatLeadDays,
    formatNoticeTime: (leadDays) => t('autoSend.atSendTime', { when: formatLeadDays(leadDays) }),
    formatNearDate,
    formatLeaseDates({ startDate, endDate }) {
      const start = formatDate(startDate, 'medium');
      if (endDate) return t('dates.range', { start, end: formatDate(endDate, 'medium') });
      return t(startDate > today ? 'dates.from' : 'dates.since', { start });
    },
  };
}
