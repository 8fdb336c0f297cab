import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, FormSheet, Notice } from '../../../components';
import { addDaysToDate, getEarlier, getLater, getMonth, getMonthEnd } from '../../../domain/dates';
import { buildRentPeriod, countOccupiedDays, isWholeMonth } from '../../../domain/rentPeriods';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { getChangedFields } from '../../../sync';
import { buildEndDateSchema } from '../form/leaseSchema';
import { useLeaseUpdate } from '../useLeaseUpdate';

function LastPeriodPreview({ lease }) {
  const { t } = useTranslation('leases');
  const { formatCents, formatMonthTitle } = useFormatters();
  const endDate = useWatch({ name: 'endDate' });
  if (endDate <= lease.startDate) return null;

  const period = buildRentPeriod({ ...lease, endDate }, getMonth(endDate));
  return (
    <Notice
      icon="calendar-check-outline"
      title={t('end.lastRent', { amount: formatCents(period.totalCents) })}
      message={t(isWholeMonth(period) ? 'end.wholeMonth' : 'end.prorated', {
        month: formatMonthTitle(getMonth(endDate)),
        count: countOccupiedDays(period.periodStart, period.periodEnd),
      })}
    />
  );
}

export function EndLeaseSheet({ lease, onClosed }) {
  const { t } = useTranslation('leases');
  const today = useToday();
  const saveLeaseChanges = useLeaseUpdate(lease.id);
  const minimumDate = addDaysToDate(lease.startDate, 1);
  const monthEnd = getMonthEnd(getMonth(getLater(today, minimumDate)));
  const form = useZodForm(buildEndDateSchema(lease), {
    endDate: getEarlier(monthEnd, lease.endDate ?? monthEnd),
  });

  return (
    <FormSheet
      form={form}
      title={t('actions.end')}
      submitLabel={t('end.submit')}
      errorNamespace="leases"
      onSubmit={(values, confirm) => saveLeaseChanges(getChangedFields(lease, values), confirm)}
      onClosed={onClosed}
    >
      <DateField
        name="endDate"
        label={t('end.lastDay')}
        hint={t('end.hint')}
        minimumDate={minimumDate}
      />
      <LastPeriodPreview lease={lease} />
    </FormSheet>
  );
}
