import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { FormSheet, Notice, SegmentedField, SelectField, Text } from '../../../components';
import { RECENT_RECEIPT_COUNT } from '../../../domain/leases';
import { sumCents } from '../../../domain/money';
import { buildRentPeriod } from '../../../domain/rentPeriods';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStateAtMount } from '../../../hooks/useStateAtMount';
import { useZodForm } from '../../../hooks/useZodForm';
import { earlierMonthsSchema } from '../form/leaseSchema';
import { selectMissingEarlierMonths } from '../leaseSelectors';
import { addEarlierMonths } from '../leaseThunks';

function EarlierMonthsPreview({ lease, months }) {
  const { t } = useTranslation('leases');
  const { formatCents } = useFormatters();
  const { fromMonth, paid } = useWatch();
  const periods = months
    .filter((month) => month >= fromMonth)
    .map((month) => buildRentPeriod(lease, month));
  const count = periods.length;
  return (
    <Notice
      tone={paid ? 'paid' : 'partial'}
      title={t('earlier.summary', { count, amount: formatCents(sumCents(periods, 'totalCents')) })}
      message={t(paid ? 'earlier.paidMessage' : 'earlier.unpaidMessage', { count })}
    />
  );
}

/** With isOffer, the sheet follows the saving of a new lease and can be declined. */
export function EarlierMonthsSheet({ lease, isOffer = false, onClosed }) {
  const { t } = useTranslation('leases');
  const { formatDate, formatMonthTitle } = useFormatters();
  const dispatch = useDispatch();
  const months = useStateAtMount((state) => selectMissingEarlierMonths(state, lease.id));
  const form = useZodForm(earlierMonthsSchema, {
    fromMonth: months.slice(-RECENT_RECEIPT_COUNT)[0],
    paid: true,
  });

  return (
    <FormSheet
      form={form}
      title={t(isOffer ? 'earlier.offerTitle' : 'actions.addEarlierMonths')}
      submitLabel={t('earlier.submit')}
      dismissLabel={isOffer ? t('earlier.decline') : undefined}
      errorNamespace="leases"
      onSubmit={(values) => dispatch(addEarlierMonths({ leaseId: lease.id, ...values }))}
      onClosed={onClosed}
    >
      <Text color="muted">{t('earlier.introduction', { date: formatDate(lease.startDate) })}</Text>
      <SelectField
        name="fromMonth"
        label={t('earlier.fromMonth')}
        options={months
          .map((month) => ({ value: month, label: formatMonthTitle(month) }))
          .reverse()}
      />
      <SegmentedField
        name="paid"
        label={t('earlier.status')}
        options={[
          { value: true, label: t('earlier.paid') },
          { value: false, label: t('earlier.unpaid') },
        ]}
      />
      <EarlierMonthsPreview lease={lease} months={months} />
    </FormSheet>
  );
}
