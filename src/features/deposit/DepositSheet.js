import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField, DateField, FormSheet } from '../../components';
import { getEarlier } from '../../domain/dates';
import { parseAmountCents } from '../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { useZodForm } from '../../hooks/useZodForm';
import { useLeaseFieldsSave } from '../letters/useLeaseFieldsSave';
import { CapWarning } from './CapWarning';
import { depositSchema } from './schemas';

export function DepositSheet({ lease, property, onClosed }) {
  const { t } = useTranslation('deposit');
  const { formatAmountInput } = useFormatters();
  const today = useToday();
  const saveFields = useLeaseFieldsSave(lease);
  const form = useZodForm(depositSchema, {
    depositCents: formatAmountInput(lease.depositCents || lease.terms[0].rentCents),
    depositReceivedOn: lease.depositCents
      ? lease.depositReceivedOn
      : getEarlier(lease.startDate, today),
  });
  const amountText = useWatch({ control: form.control, name: 'depositCents' });

  return (
    <FormSheet form={form} title={t('title')} onSubmit={saveFields} onClosed={onClosed}>
      <AmountField large name="depositCents" label={t('sheet.amount')} />
      <CapWarning lease={lease} property={property} depositCents={parseAmountCents(amountText)} />
      <DateField
        clearable
        name="depositReceivedOn"
        label={t('sheet.receivedOn')}
        maximumDate={today}
      />
    </FormSheet>
  );
}
