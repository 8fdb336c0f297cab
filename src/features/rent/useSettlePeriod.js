import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';

import { showErrorSnackbar, showSnackbar } from '../../components';
import { useAdapters } from '../../hooks/useAdapters';
import { useDocumentGate, useSendDocument } from '../documents';
import { DocumentNumber } from './DocumentNumber';
import { settlePeriod, UNDO_DURATION_MS, undoSettlement } from './paymentThunks';
import { selectWillSendReceipt } from './selectors';
import { buildSendAction } from './sendAction';

/** Returns `markPeriodPaid(period)`: pays the balance, issues the receipt, offers Undo and Send. */
export function useSettlePeriod() {
  const { t } = useTranslation('rent');
  const dispatch = useDispatch();
  const store = useStore();
  const { haptics } = useAdapters();
  const ensureCanIssue = useDocumentGate();
  const sendDocument = useSendDocument();

  async function handleUndo(settlement) {
    try {
      const isUndone = await dispatch(undoSettlement(settlement));
      showSnackbar({
        title: t(isUndone ? 'snackbar.undone' : 'snackbar.paidElsewhere'),
        tone: 'info',
      });
    } catch (error) {
      showErrorSnackbar(error, 'rent');
    }
  }

  function showSettlement(period, settlement) {
    const { groupId, receiptId } = settlement;
    const willBeSent = selectWillSendReceipt(store.getState(), period);
    showSnackbar({
      title: t('snackbar.created.receipt'),
      message: willBeSent ? t('snackbar.willBeSent') : <DocumentNumber documentId={receiptId} />,
      tone: 'success',
      durationMs: UNDO_DURATION_MS,
      actions: [
        { label: t('common:actions.undo'), onPress: () => handleUndo(settlement) },
        buildSendAction(() => sendDocument({ documentId: receiptId, groupId })),
      ],
    });
  }

  return async function markPeriodPaid(period) {
    if (!(await ensureCanIssue())) return;
    try {
      const settlement = await dispatch(settlePeriod(period.id));
      if (!settlement) return;
      haptics.playSuccess();
      showSettlement(period, settlement);
    } catch (error) {
      showErrorSnackbar(error, 'rent');
    }
  };
}
