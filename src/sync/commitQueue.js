import { getAccountRuntime } from './runtime';
import { queueChanged } from './syncSlice';

/**
 * Persists the queue that `transform(state)` returns as `{operations, ...otherSyncFields}`, and
 * only then shows it. Resolves to false, changing nothing, when `transform` returns null.
 */
export const commitQueue = (transform) => (dispatch, getState) => {
  const account = dispatch(getAccountRuntime());
  return account.runExclusive(async () => {
    if (account.abortController.signal.aborted) {
      throw new Error(`The account of landlordId=${account.landlordId} is closed`);
    }
    const update = transform(getState());
    if (!update) return false;
    await account.queueStorage.save({ ...getState().sync, ...update });
    dispatch(queueChanged(update));
    return true;
  });
};
