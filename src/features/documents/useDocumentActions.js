import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { showErrorSnackbar, showSnackbar, useConfirm } from '../../components';
import { reissueDocument, selectCanReissue } from './issuing';
import { selectSendLogs } from './selectors';
import { useDocumentGate } from './useDocumentGate';
import { voidDocument } from './voiding';

const DELIVERED_STATES = ['sent', 'bounced'];

/** Returns the viewer's confirmed actions on document. One that does not apply is null. */
export function useDocumentActions(document) {
  const { t } = useTranslation('documents');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const ensureCanIssue = useDocumentGate();
  const canReissue = useSelector((state) => selectCanReissue(state, document));
  const wasEmailed = useSelector((state) =>
    selectSendLogs(state, document.id).some((sendLog) => DELIVERED_STATES.includes(sendLog.state)),
  );
  // A signed inspection binds both parties, so the landlord cannot withdraw it.
  const canVoid = !document.voidedAt && document.kind !== 'inspection';

  function confirmAction(name) {
    const sentences = [
      t(`${name}.message`),
      name === 'void' && document.paymentIds.length > 0 && t('void.paymentsKept'),
      document.kind === 'rentRevision' && t('void.rentKept'),
      document.snapshot.deductions?.some(({ month }) => month) && t('void.depositPaymentsKept'),
      wasEmailed && t('void.alreadyEmailed'),
    ];
    return confirm({
      title: t(`${name}.title`),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t(`${name}.confirm`),
      cancelLabel: t('void.keep'),
      destructive: name === 'void',
    });
  }

  async function confirmAndVoid() {
    if (!(await confirmAction('void'))) return;
    try {
      await dispatch(voidDocument(document.id));
    } catch (error) {
      showErrorSnackbar(error, 'documents');
    }
  }

  async function confirmAndReissue() {
    if (!(await ensureCanIssue())) return;
    if (!document.voidedAt && !(await confirmAction('reissue'))) return;
    try {
      const documentId = await dispatch(reissueDocument(document.id));
      navigation.replace('DocumentViewer', { documentId });
      showSnackbar({ tone: 'success', title: t('reissue.done'), message: t('reissue.notSent') });
    } catch (error) {
      showErrorSnackbar(error, 'documents');
    }
  }

  return {
    onVoid: canVoid ? confirmAndVoid : null,
    onReissue: canReissue ? confirmAndReissue : null,
  };
}
