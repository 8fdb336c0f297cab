import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { ignoreFailure } from '../../hooks/ignoreFailure';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { removeDownloadedExports, shareExport } from './exportThunks';

/** Downloads and shares `latestExport`. The download lasts only as long as the screen. */
export function useExportSharing(latestExport) {
  const dispatch = useDispatch();
  const abortControllerRef = useRef(null);
  const [progress, setProgress] = useState(0);

  useEffect(
    () => () => {
      abortControllerRef.current?.abort();
      // A copy that survives is removed at the next visit, or at sign-out.
      dispatch(removeDownloadedExports()).catch(ignoreFailure);
    },
    [dispatch],
  );

  const action = useAsyncAction(async () => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onProgress = ({ bytesWritten }) =>
      setProgress(Math.floor((100 * bytesWritten) / latestExport.byteCount) / 100);
    setProgress(0);
    try {
      await dispatch(shareExport(latestExport, { signal, onProgress }));
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });

  return { ...action, progress, cancel: () => abortControllerRef.current.abort() };
}
