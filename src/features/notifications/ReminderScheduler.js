import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ignoreFailure } from '../../hooks/ignoreFailure';
import { useAdapters } from '../../hooks/useAdapters';
import { useIsForeground } from '../../hooks/useIsForeground';
import {
  requestSync,
  selectIsOnline,
  selectIsSessionExpired,
  selectOperations,
  selectSyncVersion,
  selectToday,
} from '../../sync';
import { selectServerConfig, selectSessionStatus } from '../session';
import { updatePushRegistration } from './deviceRegistration';
import { updateLocalReminders } from './localReminders';
import { selectPermission } from './notificationsSlice';
import { refreshPermission } from './permissionThunks';

/** Longer than the swipe's animation, and merges a run of edits into one update. */
export const RESCHEDULE_DELAY_MS = 1000;

/** Returns a function that updates the local reminders after any update in progress. */
function useSerialUpdate() {
  const dispatch = useDispatch();
  const lastUpdate = useRef(Promise.resolve());
  return useCallback(() => {
    lastUpdate.current = lastUpdate.current
      .then(() => dispatch(updateLocalReminders()))
      .catch(ignoreFailure);
  }, [dispatch]);
}

const selectCanRegister = (state) =>
  selectSessionStatus(state) === 'signedIn' &&
  selectIsOnline(state) &&
  !selectIsSessionExpired(state) &&
  selectServerConfig(state) !== null;

/**
 * Keeps the device's one source of reminders current: the server's pushes, or else local
 * notifications. It is a component so that the changes it watches re-render nothing else.
 */
export function ReminderScheduler() {
  const dispatch = useDispatch();
  const { push } = useAdapters();
  const { language } = useTranslation().i18n;
  const isForeground = useIsForeground();
  const permission = useSelector(selectPermission);
  const canRegister = useSelector(selectCanRegister);
  const isSignedOut = useSelector(selectSessionStatus) === 'signedOut';
  const operations = useSelector(selectOperations);
  const syncVersion = useSelector(selectSyncVersion);
  const today = useSelector(selectToday);
  const updateReminders = useSerialUpdate();

  // The permission can change in the system's settings while the app is in the background.
  useEffect(() => {
    if (isForeground) dispatch(refreshPermission()).catch(ignoreFailure);
  }, [dispatch, isForeground, language]);

  useEffect(() => {
    if (!canRegister || !isForeground || !permission) return;
    dispatch(updatePushRegistration()).then(updateReminders, ignoreFailure);
  }, [dispatch, updateReminders, canRegister, isForeground, permission]);

  useEffect(() => push.onReceive(() => dispatch(requestSync())), [dispatch, push]);

  useEffect(() => {
    // Timers are suspended in the background, and a sign-out must leave no tenant's name behind.
    if (!isForeground || isSignedOut) {
      updateReminders();
      return undefined;
    }
    const timer = setTimeout(updateReminders, RESCHEDULE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [
    updateReminders,
    isForeground,
    isSignedOut,
    canRegister,
    permission,
    language,
    operations,
    syncVersion,
    today,
  ]);

  return null;
}
