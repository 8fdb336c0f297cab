import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { showSnackbar, useConfirm } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectIsHousingLease } from '../../leases/leaseSelectors';
import { selectWillSendReceipt } from '../selectors';
import { buildSendAction } from '../sendAction';
import { useIssueDocument } from '../useIssueDocument';
import { useSendReceipts } from '../useSendReceipts';

/** Returns `followUpPayment({period, parts, receiptIds})`, which offers the next document. */
export function usePaymentFollowUp() {
  const { t } = useTranslation('rent');
  const { formatCents } = useFormatters();
  const store = useStore();
  const confirm = useConfirm();
  const issueDocument = useIssueDocument();
  const sendReceipts = useSendReceipts();

  async function offerAcknowledgment(period, remainingCents) {
    const messageKey = selectIsHousingLease(store.getState(), period.leaseId)
      ? 'acknowledgmentOffer.housingMessage'
      : 'acknowledgmentOffer.message';
    const isAccepted = await confirm({
      title: t('acknowledgmentOffer.title'),
      message: t(messageKey, { amount: formatCents(remainingCents) }),
      confirmLabel: t('acknowledgmentOffer.accept'),
      cancelLabel: t('acknowledgmentOffer.decline'),
    });
    if (isAccepted) await issueDocument('acknowledgment', period.id);
  }

  function announceReceipts(period, receiptIds) {
    const count = receiptIds.length;
    const willBeSent = selectWillSendReceipt(store.getState(), period);
    showSnackbar({
      title: t('snackbar.paymentSaved'),
      message: t(willBeSent ? 'snackbar.receiptsWillBeSent' : 'snackbar.receipts', { count }),
      actions: willBeSent ? [] : [buildSendAction(() => sendReceipts(receiptIds))],
    });
  }

  return function followUpPayment({ period, parts, receiptIds }) {
    const remainingCents = period.balanceCents - parts[0].amountCents;
    if (remainingCents > 0) offerAcknowledgment(period, remainingCents);
    else if (receiptIds.length > 0) announceReceipts(period, receiptIds);
    else showSnackbar({ title: t('snackbar.paymentSaved') });
  };
}
