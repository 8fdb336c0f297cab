import { useCallback } from 'react';
import { useStore } from 'react-redux';

import { showErrorSnackbar } from '../../components';
import { shareDocumentPdf } from '../../pdf/documentFiles';
import { selectDocument } from './selectors';

/** Returns `shareDocument(documentId)`, which opens the system's share sheet on its PDF. */
export function useShareDocument() {
  const store = useStore();

  return useCallback(
    async (documentId) => {
      try {
        await store.dispatch(shareDocumentPdf(selectDocument(store.getState(), documentId)));
      } catch {
        showErrorSnackbar('pdf_unavailable', 'documents');
      }
    },
    [store],
  );
}
