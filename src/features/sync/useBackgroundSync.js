import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ignoreFailure } from '../../hooks/ignoreFailure';
import { useAdapters } from '../../hooks/useAdapters';
import { useIsForeground } from '../../hooks/useIsForeground';
import {
  connectLiveUpdates,
  networkChanged,
  refreshToday,
  releaseAllGroups,
  requestSync,
  selectIsOnline,
  selectIsSessionExpired,
} from '../../sync';
import {
  fetchServerConfig,
  renewSession,
  revokeEndedSession,
  selectServerConfig,
  selectSessionStatus,
  selectToken,
} from '../session';

const REFRESH_INTERVAL_MS = 60_000;

function useLiveUpdates(isEnabled) {
  const dispatch = useDispatch();
  const { config } = useAdapters();
  const token = useSelector(selectToken);
  const serverConfig = useSelector(selectServerConfig);
  const url = serverConfig && (serverConfig.liveUpdatesUrl ?? config.apiUrl);

  useEffect(() => {
    if (isEnabled && url) return dispatch(connectLiveUpdates({ url, token }));
  }, [dispatch, isEnabled, url, token]);
}

/** Keeps the session, today's date and the local copy current while the app runs. */
export function useBackgroundSync() {
  const dispatch = useDispatch();
  const { network } = useAdapters();
  const sessionStatus = useSelector(selectSessionStatus);
  const isOnline = useSelector(selectIsOnline);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const hasServerConfig = useSelector(selectServerConfig) !== null;
  const isForeground = useIsForeground();
  const isSignedIn = sessionStatus === 'signedIn';
  const canSync = isSignedIn && isForeground && isOnline && !isSessionExpired;

  useEffect(
    () => network.subscribe((isConnected) => dispatch(networkChanged(isConnected))),
    [dispatch, network],
  );

  useEffect(() => {
    if (!isForeground) return undefined;
    function refreshAccount() {
      dispatch(refreshToday());
      if (!isOnline) return;
      dispatch(requestSync());
      dispatch(revokeEndedSession()).catch(ignoreFailure);
      if (!hasServerConfig) dispatch(fetchServerConfig()).catch(ignoreFailure);
    }
    refreshAccount();
    const interval = setInterval(refreshAccount, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [dispatch, isForeground, isOnline, hasServerConfig]);

  useEffect(() => {
    if (canSync) dispatch(renewSession()).catch(ignoreFailure);
  }, [dispatch, canSync]);

  useEffect(() => {
    if (isSignedIn && !isForeground) dispatch(releaseAllGroups());
  }, [dispatch, isSignedIn, isForeground]);

  useLiveUpdates(canSync);
}
