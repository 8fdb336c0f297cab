import {
  selectHasLostOperations,
  selectIsOnline,
  selectIsSessionExpired,
  selectPendingItems,
  selectSyncErrorCode,
} from '../../sync';

export function selectRejectedCount(state) {
  return selectPendingItems(state).filter((item) => item.rejectedOperation).length;
}

export function selectPendingCount(state) {
  return selectPendingItems(state).length - selectRejectedCount(state);
}

/** Returns the most pressing reason why the phone is not in step with the server, or null. */
export function selectSyncBlocker(state) {
  if (selectHasLostOperations(state)) return 'lostOperations';
  if (selectSyncErrorCode(state) === 'storage_failed') return 'storageFull';
  if (!selectIsOnline(state)) return 'offline';
  if (selectIsSessionExpired(state)) return 'sessionExpired';
  return selectSyncErrorCode(state) ? 'unreachable' : null;
}
