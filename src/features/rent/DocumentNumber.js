import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectDocument } from '../documents/selectors';

/** Renders bare text that changes to the document's number when the server assigns it. */
export function DocumentNumber({ documentId }) {
  const { t } = useTranslation('documents');
  const number = useSelector((state) => selectDocument(state, documentId)?.number);
  return number ?? t('numberPending');
}
