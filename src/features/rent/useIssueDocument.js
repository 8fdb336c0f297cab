import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { showErrorSnackbar, showSnackbar } from '../../components';
import { issueRentDocument, useDocumentGate, useSendDocument } from '../documents';
import { DocumentNumber } from './DocumentNumber';
import { buildSendAction } from './sendAction';

/** Returns `offerSend({id, kind})`, which announces a new document in a snackbar with Send. */
export function useSendOffer() {
  const { t } = useTranslation('rent');
  const sendDocument = useSendDocument();

  return function offerSend({ id, kind }) {
    showSnackbar({
      title: t(`snackbar.created.${kind}`),
      message: <DocumentNumber documentId={id} />,
      tone: 'success',
      actions: [buildSendAction(() => sendDocument({ documentId: id }))],
    });
  };
}

/** Returns `issueDocument(kind, rentPeriodId)`, which checks the gates and then offers Send. */
export function useIssueDocument() {
  const dispatch = useDispatch();
  const ensureCanIssue = useDocumentGate();
  const offerSend = useSendOffer();

  return async function issueDocument(kind, rentPeriodId) {
    if (!(await ensureCanIssue())) return;
    try {
      offerSend({ id: await dispatch(issueRentDocument({ kind, rentPeriodId })), kind });
    } catch (error) {
      showErrorSnackbar(error, 'rent');
    }
  };
}
