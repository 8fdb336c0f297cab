import { createQueueStorage } from './queueStorage';
import { createRecordStorage } from './recordStorage';

function createAccountRuntime(storage, landlordId) {
  let lastLockHolder = Promise.resolve();
  return {
    landlordId,
    queueStorage: createQueueStorage(storage, landlordId),
    recordStorage: createRecordStorage(storage, landlordId),
    abortController: new AbortController(),
    holdTimersByGroupId: new Map(),
    fileWritesByPath: new Map(),
    activeSync: null,
    isSyncRequested: false,
    retryTimer: null,
    failureCount: 0,

    /** Runs `task` after every earlier task, so that the store and the disk change in one order. */
    runExclusive(task) {
      const result = lastLockHolder.then(task);
      lastLockHolder = result.catch(() => {});
      return result;
    },
  };
}

/** Holds what the sync layer cannot keep in the store: storage handles, timers and promises. */
export function createSyncRuntime({ storage }) {
  let account = null;
  return {
    getAccount(landlordId) {
      if (!landlordId)
        throw new Error('The sync layer needs an open account, but landlordId is null');
      if (account?.landlordId !== landlordId) account = createAccountRuntime(storage, landlordId);
      return account;
    },
    clearAccount() {
      account = null;
    },
  };
}

export const getAccountRuntime =
  () =>
  (dispatch, getState, { syncRuntime }) =>
    syncRuntime.getAccount(getState().sync.landlordId);
