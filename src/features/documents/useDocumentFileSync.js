import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { selectSyncVersion } from '../../sync';
import { createPdfUploader, downloadSignatures } from './fileSync';

/** Mounted once: uploads the PDFs issued on this phone, and fetches signatures after each pull. */
export function useDocumentFileSync() {
  const store = useStore();

  useEffect(() => {
    const uploadNumberedPdfs = createPdfUploader(store);
    let syncVersion = null;
    return store.subscribe(() => {
      uploadNumberedPdfs();
      if (selectSyncVersion(store.getState()) === syncVersion) return;
      syncVersion = selectSyncVersion(store.getState());
      store.dispatch(downloadSignatures());
    });
  }, [store]);
}
