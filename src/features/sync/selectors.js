import {
  selectHasLostOperations,
  selectIsOnline,
  selectIsSessionExpired,
  selectPendingItems,
  selectSyncErrorCode,
} from '../../sync';

/** Whether the pending `item` needs a decision from the landlord. */
export function isFlagged(item) {
  return Boolean(item.rejectedOperation || item.failingOperation);
}

export function selectFlaggedCount(state) {
  return selectPendingItems(state).filter(isFlagged).length;
}

export function selectPendingCount(state) {
  return selectPendingItems(state).length - selectFlaggedCount(state);
}

/** Returns the highest-priority reason why the phone cannot sync, or null. */
export function selectSyncBlocker(state) {
  if (selectHasLostOperations(state)) return 'lostOperations';
  if (selectSyncErrorCode(state) === 'storage_failed') return 'storageFull';
  if (!selectIsOnline(state)) return 'offline';
  if (selectIsSessionExpired(state)) return 'sessionExpired';
  // A failing operation explains the error on its own card.
  const hasFailingOperation = selectPendingItems(state).some((item) => item.failingOperation);
  return selectSyncErrorCode(state) && !hasFailingOperation ? 'unreachable' : null;
}
