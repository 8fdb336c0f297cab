import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet, Notice } from '../../../components';
import { getMonth } from '../../../domain/dates';
import { getTermOn } from '../../../domain/leaseTerms';
import { applyLeaseChanges } from '../../../domain/leaseUpdates';
import { buildRentPeriod } from '../../../domain/rentPeriods';
import { useToday } from '../../../hooks/useToday';
import { getAmountValues, parseAmountValues, rentChangeSchema } from '../form/leaseSchema';
import { RentFields } from '../form/RentFields';
import { EffectiveDateField } from '../form/ScheduleFields';
import { useLeaseFormatters } from '../useLeaseFormatters';
import { useTermChangeForm } from './useTermChangeForm';

function RentChangePreview({ lease, buildChange }) {
  const { t } = useTranslation('leases');
  const { formatCents, formatMonthTitle, formatNearDate } = useLeaseFormatters();
  const today = useToday();
  const { effectiveDate, ...values } = useWatch();
  const amounts = parseAmountValues(values);
  if (!amounts) return null;

  const updatedLease = applyLeaseChanges(lease, buildChange({ ...amounts, effectiveDate }), today);
  const term = getTermOn(updatedLease, effectiveDate);
  const monthlyCents = term.rentCents + term.chargesCents;
  const month = getMonth(effectiveDate);
  const period = buildRentPeriod(updatedLease, month);
  const isProrated = period && period.totalCents !== monthlyCents;

  return (
    <Notice
      icon="calendar-check-outline"
      title={t('monthlyAmount', { amount: formatCents(monthlyCents) })}
      message={
        isProrated
          ? t('changeRent.prorated', {
              month: formatMonthTitle(month),
              amount: formatCents(period.totalCents),
            })
          : t('changeRent.fromDate', { date: formatNearDate(effectiveDate) })
      }
    />
  );
}

export function ChangeRentSheet({ lease, onClosed }) {
  const { t } = useTranslation('leases');
  const { formatAmountInput } = useLeaseFormatters();
  const { form, buildChange, saveValues } = useTermChangeForm(lease, rentChangeSchema, (term) =>
    getAmountValues(term, formatAmountInput),
  );

  return (
    <FormSheet
      form={form}
      title={t('actions.changeRent')}
      errorNamespace="leases"
      onSubmit={saveValues}
      onClosed={onClosed}
    >
      <RentFields />
      <EffectiveDateField lease={lease} />
      <RentChangePreview lease={lease} buildChange={buildChange} />
    </FormSheet>
  );
}
