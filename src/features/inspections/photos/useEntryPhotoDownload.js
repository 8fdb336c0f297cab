import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { listPhotoUrls } from '../../../domain/inspections/photos';
import { ensureLocalFile } from '../../../sync';
import { selectCanDownload, selectEntriesAwaitingExit } from './photoSelectors';

/** Downloads the entry photos of each coming exit, since a visit can be offline. */
export function useEntryPhotoDownload() {
  const dispatch = useDispatch();
  const entries = useSelector(selectEntriesAwaitingExit, shallowEqual);
  const canDownload = useSelector(selectCanDownload);

  useEffect(() => {
    if (!canDownload) return undefined;
    let isCurrent = true;
    async function downloadPhotos() {
      for (const url of entries.flatMap(listPhotoUrls)) {
        // A failed download is tried again when the photo is shown or the connection returns.
        if (isCurrent) await dispatch(ensureLocalFile(url)).catch(() => null);
      }
    }
    downloadPhotos();
    return () => {
      isCurrent = false;
    };
  }, [canDownload, dispatch, entries]);
}
