import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectIsOnline, selectIsSessionExpired } from '../../sync';
import { fetchExport, requestExport } from './exportThunks';

const POLL_INTERVAL_MS = 1_000;
const RETRY_INTERVAL_MS = 5_000;

/** Follows the server's export. `latestExport` is undefined until loaded, and null for none. */
export function useLatestExport() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const [latestExport, setLatestExport] = useState(undefined);
  const [loadError, setLoadError] = useState(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    let timer;
    async function pollExport() {
      try {
        const fetchedExport = await dispatch(fetchExport());
        if (!isCurrent) return;
        setLatestExport(fetchedExport);
        setLoadError(null);
        if (fetchedExport?.status === 'building') timer = setTimeout(pollExport, POLL_INTERVAL_MS);
      } catch (error) {
        if (!isCurrent) return;
        setLoadError(error);
        timer = setTimeout(pollExport, RETRY_INTERVAL_MS);
      }
    }
    pollExport();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, isOnline, isSessionExpired, reloadCount]);

  const reload = () => setReloadCount((count) => count + 1);
  const request = useAsyncAction(async () => {
    setLatestExport(await dispatch(requestExport()));
    reload();
  });

  return { latestExport, loadError, reload, request };
}
