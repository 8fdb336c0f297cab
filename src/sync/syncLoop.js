import { getErrorCode } from '../api/ApiError';
import { toDateString } from '../domain/dates';
import { pullChanges } from './pull';
import { pushOperations } from './push';
import { getAccountRuntime } from './runtime';
import {
  selectIsOnline,
  selectIsSessionExpired,
  selectLandlordId,
  selectToday,
} from './statusSelectors';
import { syncFailed, todayChanged } from './syncSlice';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

export const refreshToday =
  () =>
  (dispatch, getState, { adapters }) => {
    const today = toDateString(adapters.clock.now());
    if (today !== selectToday(getState())) dispatch(todayChanged(today));
  };

const pushAndPull = () => async (dispatch) => {
  try {
    await dispatch(pushOperations());
  } catch (error) {
    // The fault can be specific to one write, which must not stop the pulls.
    if (error.status >= 500) await dispatch(pullChanges());
    throw error;
  }
  await dispatch(pullChanges());
};

const runSyncLoop = (account) => async (dispatch) => {
  clearTimeout(account.retryTimer);
  try {
    while (account.isSyncRequested) {
      account.isSyncRequested = false;
      await dispatch(pushAndPull());
    }
    account.failureCount = 0;
  } catch (error) {
    if (account.abortController.signal.aborted) return;
    dispatch(syncFailed({ code: getErrorCode(error), status: error.status ?? null }));
    account.failureCount += 1;
    account.retryTimer = setTimeout(
      () => dispatch(requestSync()),
      getRetryDelayMs(account.failureCount),
    );
  } finally {
    account.activeSync = null;
  }
};

/** Sends the queue, then pulls. Never rejects: a failure is kept in the state and retried. */
export const synchronize = () => async (dispatch, getState) => {
  if (!selectLandlordId(getState())) return;
  const account = dispatch(getAccountRuntime());
  account.isSyncRequested = true;
  account.activeSync ??= dispatch(runSyncLoop(account));
  await account.activeSync;
};

/** Starts a sync unless the phone is offline or the session has expired. */
export const requestSync = () => (dispatch, getState) => {
  const state = getState();
  if (selectIsOnline(state) && !selectIsSessionExpired(state)) dispatch(synchronize());
};
