import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useSendDocument } from '../../documents';
import { selectLiveReceipt } from '../../documents/selectors';
import { useIssueDocument } from '../useIssueDocument';
import { useSettlePeriod } from '../useSettlePeriod';

/** Returns the next step of `period` (pay, issue the receipt, send it), or null after the last. */
export function useRowAction(period, receiptState) {
  const { t } = useTranslation('rent');
  const store = useStore();
  const markPeriodPaid = useSettlePeriod();
  const issueDocument = useIssueDocument();
  const sendDocument = useSendDocument();

  if (period.status !== 'paid') {
    return {
      label: t('actions.markPaid'),
      icon: 'check-circle',
      className: 'bg-success-strong',
      run: () => markPeriodPaid(period),
    };
  }
  if (receiptState === 'missing' && period.totalCents > 0) {
    return {
      label: t('actions.generateReceipt'),
      icon: 'receipt-text-check',
      className: 'bg-action',
      run: () => issueDocument('receipt', period.id),
    };
  }
  if (receiptState === 'unsent') {
    return {
      label: t('actions.sendReceipt'),
      icon: 'send',
      className: 'bg-action',
      run: () => sendDocument({ documentId: selectLiveReceipt(store.getState(), period.id).id }),
    };
  }
  return null;
}
