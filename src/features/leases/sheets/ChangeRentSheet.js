import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FormSheet, Notice } from '../../../components';
import { getMonth } from '../../../domain/dates';
import { buildTermChange, getTermOn } from '../../../domain/leaseTerms';
import { applyLeaseChanges } from '../../../domain/leaseUpdates';
import { buildRentPeriod } from '../../../domain/rentPeriods';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { getAmountValues, parseAmountValues, rentChangeSchema } from '../form/leaseSchema';
import { RentFields } from '../form/RentFields';
import { EffectiveDateField } from '../form/ScheduleFields';
import { selectNextChangeDate } from '../leaseSelectors';
import { useLeaseFormatters } from '../useLeaseFormatters';
import { useLeaseUpdate } from '../useLeaseUpdate';

function RentChangePreview({ lease, initialTerm }) {
  const { t } = useTranslation('leases');
  const { formatCents, formatMonthTitle, formatNearDate } = useLeaseFormatters();
  const today = useToday();
  const { effectiveDate, ...values } = useWatch();
  const amounts = parseAmountValues(values);
  if (!amounts) return null;

  const updatedLease = applyLeaseChanges(
    lease,
    buildTermChange(initialTerm, { ...amounts, effectiveDate }),
    today,
  );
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
  const saveLeaseChanges = useLeaseUpdate(lease.id);
  const effectiveDate = useSelector((state) => selectNextChangeDate(state, lease));
  const [initialTerm] = useState(getTermOn(lease, effectiveDate));
  const form = useZodForm(rentChangeSchema, {
    ...getAmountValues(initialTerm, formatAmountInput),
    effectiveDate,
  });

  return (
    <FormSheet
      form={form}
      title={t('actions.changeRent')}
      errorNamespace="leases"
      onSubmit={(values, confirm) =>
        saveLeaseChanges(buildTermChange(initialTerm, values), confirm)
      }
      onClosed={onClosed}
    >
      <RentFields />
      <EffectiveDateField lease={lease} />
      <RentChangePreview lease={lease} initialTerm={initialTerm} />
    </FormSheet>
  );
}
