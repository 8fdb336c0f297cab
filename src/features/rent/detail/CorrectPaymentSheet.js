import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { FormSheet, Notice, showSnackbar } from '../../../components';
import { parseAmountCents } from '../../../domain/money';
import { useAdapters } from '../../../hooks/useAdapters';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStateAtMount } from '../../../hooks/useStateAtMount';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { selectRentPeriod } from '../../leases/periodSelectors';
import { correctPayment } from '../paymentThunks';
import { selectCanIssueDocuments, selectDocumentsCounting } from '../selectors';
import { useSendOffer } from '../useIssueDocument';
import { BalanceNotice } from './BalanceNotice';
import { PaymentFields } from './PaymentFields';
import { buildPaymentSchema } from './schemas';
import { useVoidWarning } from './useVoidWarning';

export function CorrectPaymentSheet({ payment, onClosed }) {
  const { t } = useTranslation('rent');
  const { formatAmountInput } = useFormatters();
  const { clock } = useAdapters();
  const dispatch = useDispatch();
  const today = useToday();
  const offerSend = useSendOffer();
  const describeVoiding = useVoidWarning();
  const period = useStateAtMount((state) => selectRentPeriod(state, payment.rentPeriodId));
  const documents = useStateAtMount((state) => selectDocumentsCounting(state, payment));
  const canReissue = useStateAtMount((state) => selectCanIssueDocuments(state, clock.now()));
  const form = useZodForm(buildPaymentSchema(today), {
    amountCents: formatAmountInput(payment.amountCents),
    paidOn: payment.paidOn,
    method: payment.method,
    payerName: payment.payerName ?? '',
  });

  const typedCents = parseAmountCents(useWatch({ control: form.control, name: 'amountCents' }));
  const owedCents = period.totalCents - period.paidCents + payment.amountCents;

  async function saveCorrection(values) {
    return { reissuedDocument: await dispatch(correctPayment(payment.id, values)) };
  }

  function handleClosed(correction) {
    onClosed();
    if (correction?.reissuedDocument) offerSend(correction.reissuedDocument);
    else if (correction) showSnackbar({ title: t('snackbar.paymentSaved') });
  }

  return (
    <FormSheet
      form={form}
      title={t('payment.correctTitle')}
      submitLabel={t('payment.saveCorrection')}
      errorNamespace="rent"
      onSubmit={saveCorrection}
      onClosed={handleClosed}
    >
      {documents.length > 0 && (
        <Notice
          icon="file-replace-outline"
          message={`${describeVoiding(documents)} ${t(canReissue ? 'payment.reissued' : 'payment.notReissued')}`}
        />
      )}
      <PaymentFields period={period} />
      {typedCents > 0 && typedCents !== payment.amountCents && (
        <BalanceNotice month={period.month} remainingCents={owedCents - typedCents} />
      )}
    </FormSheet>
  );
}
