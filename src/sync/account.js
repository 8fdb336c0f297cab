/** Opens, closes and erases one landlord's data on the phone. */
import { getAccountDirectory } from './files';
import { getAccountRuntime } from './runtime';
import { selectLandlordId } from './statusSelectors';
import { getAccountKeyPrefix, listKeys } from './storageKeys';
import { refreshToday } from './syncLoop';
import { accountClosed, accountOpened } from './syncSlice';

/** Stops syncing and unloads the account. Its stored copy and queue stay on the phone. */
export const closeAccount =
  () =>
  async (dispatch, getState, { syncRuntime }) => {
    if (!selectLandlordId(getState())) return;
    const account = dispatch(getAccountRuntime());
    account.abortController.abort();
    await account.activeSync;
    // A rendering cannot be aborted, and would recreate the account's directory after its erasure.
    await Promise.allSettled(account.fileWritesByPath.values());
    await account.runExclusive(() => {
      clearTimeout(account.retryTimer);
      account.holdTimersByGroupId.forEach((timer) => clearTimeout(timer));
      syncRuntime.clearAccount();
      dispatch(accountClosed());
    });
  };

export const openAccount =
  (landlordId) =>
  async (dispatch, getState, { syncRuntime }) => {
    await dispatch(closeAccount());
    const { queueStorage, recordStorage } = syncRuntime.getAccount(landlordId);
    const [queue, copy] = await Promise.all([queueStorage.load(), recordStorage.load()]);
    dispatch(refreshToday());
    dispatch(accountOpened({ landlordId, ...queue, ...copy }));
  };

export const eraseAccountData =
  (landlordId) =>
  async (dispatch, getState, { adapters: { storage, files } }) => {
    const keys = await listKeys(storage, getAccountKeyPrefix(landlordId));
    if (keys.length > 0) await storage.multiRemove(keys);
    await files.removeDirectory(getAccountDirectory(landlordId));
  };
