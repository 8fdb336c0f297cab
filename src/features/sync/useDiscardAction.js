import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { showErrorSnackbar, useConfirm } from '../../components';
import { discardOperation, getVoidedDocumentIds, isUnapplied } from '../../sync';

function buildMessage(operation, t) {
  const isInspection = operation.subject.collection === 'inspections';
  const sentences = [t(isInspection ? 'discard.inspection' : 'discard.message')];
  if (!isUnapplied(operation)) sentences.push(t('discard.maybeSaved'));
  // Queueing the void removed the document's unconfirmed sends, and Discard does not restore them.
  if (getVoidedDocumentIds(operation).length > 0) sentences.push(t('discard.emailCancelled'));
  return sentences.join(' ');
}

/** Returns the notice action that discards `operation` after a confirmation. */
export function useDiscardAction(operation) {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const confirm = useConfirm();

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: buildMessage(operation, t),
      confirmLabel: t('discard.confirm'),
      destructive: true,
    });
    if (isConfirmed) await dispatch(discardOperation(operation.id)).catch(showErrorSnackbar);
  }

  return { label: t('discard.confirm'), onPress: confirmDiscard };
}
