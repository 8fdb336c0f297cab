import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';

import { showErrorSnackbar, showSnackbar, useConfirm } from '../../components';
import { joinTenantNames } from '../../domain/tenants';
import { selectTenantsToFix, sendDocument, useSendDocument } from '../documents';
import { selectDocument } from '../documents/selectors';

function partitionReceipts(state, receiptIds) {
  const receipts = receiptIds.map((id) => selectDocument(state, id));
  const getTenantsToFix = (receipt) => selectTenantsToFix(state, receipt.tenantIds);
  return {
    sendableReceipts: receipts.filter((receipt) => getTenantsToFix(receipt).length === 0),
    tenantsToFix: [...new Set(receipts.flatMap(getTenantsToFix))],
  };
}

/** Returns `sendReceipts(receiptIds)`, which confirms first and names whom it must leave out. */
export function useSendReceipts() {
  const { t } = useTranslation('rent');
  const dispatch = useDispatch();
  const store = useStore();
  const confirm = useConfirm();
  const sendWithPrompt = useSendDocument();

  return async function sendReceipts(receiptIds) {
    const { sendableReceipts, tenantsToFix } = partitionReceipts(store.getState(), receiptIds);
    const count = sendableReceipts.length;
    if (receiptIds.length === 1 || count === 0) {
      const [firstId, ...otherIds] = receiptIds;
      const isQueued = await sendWithPrompt({ documentId: firstId });
      // The address given at the prompt can make the other receipts sendable.
      if (isQueued && otherIds.length > 0) await sendReceipts(otherIds);
      return;
    }

    const skippedText =
      tenantsToFix.length > 0 && t('sendAll.skipped', { names: joinTenantNames(tenantsToFix) });
    const isConfirmed = await confirm({
      title: t('sendAll.title', { count }),
      message: [t('sendAll.message'), skippedText].filter(Boolean).join(' '),
      confirmLabel: t('common:actions.send'),
    });
    if (!isConfirmed) return;

    try {
      await Promise.all(
        sendableReceipts.map(({ id }) => dispatch(sendDocument({ documentId: id }))),
      );
      showSnackbar({ title: t('sendAll.queued', { count }), tone: 'success' });
    } catch (error) {
      showErrorSnackbar(error, 'rent');
    }
  };
}
