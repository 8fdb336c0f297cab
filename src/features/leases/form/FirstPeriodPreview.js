import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { getFirstMonth, listEarlierMonths } from '../../../domain/leases';
import { buildRentPeriod, countOccupiedDays, isWholeMonth } from '../../../domain/rentPeriods';
import { useToday } from '../../../hooks/useToday';
import { useLeaseFormatters } from '../useLeaseFormatters';
import { parseAmountValues } from './leaseSchema';

const ICON = 'calendar-check-outline';

/** Shows the period that saving the enclosing lease form will create, if any. */
export function FirstPeriodPreview() {
  const { t } = useTranslation('leases');
  const { formatCents, formatNearDate } = useLeaseFormatters();
  const today = useToday();
  const values = useWatch();

  const amounts = parseAmountValues(values);
  if (!amounts)
    return (
      <Notice icon={ICON} title={t('preview.emptyTitle')} message={t('preview.emptyMessage')} />
    );
  if (values.endDate && values.endDate <= values.startDate) return null;

  const lease = { ...values, ...amounts, createdOn: today };
  const firstMonth = getFirstMonth(lease);
  const period = buildRentPeriod(lease, firstMonth);
  const firstRent = period
    ? t(isWholeMonth(period) ? 'preview.wholeMonth' : 'preview.prorated', {
        dueDate: formatNearDate(period.dueDate),
        amount: formatCents(period.totalCents),
        count: countOccupiedDays(period.periodStart, period.periodEnd),
      })
    : t('preview.ended');
  const hasEarlierMonths = listEarlierMonths({ ...lease, firstMonth }).length > 0;

  return (
    <Notice
      icon={ICON}
      title={t('monthlyAmount', { amount: formatCents(amounts.rentCents + amounts.chargesCents) })}
      message={hasEarlierMonths ? `${firstRent} ${t('preview.earlierMonths')}` : firstRent}
    />
  );
}
