import { createAction } from '@reduxjs/toolkit';

export const accountOpened = createAction('sync/accountOpened');
export const accountClosed = createAction('sync/accountClosed');
export const queueChanged = createAction('sync/queueChanged');
export const pullApplied = createAction('sync/pullApplied');
export const syncFailed = createAction('sync/syncFailed');
export const syncErrorCleared = createAction('sync/syncErrorCleared');
export const networkChanged = createAction('sync/networkChanged');
export const todayChanged = createAction('sync/todayChanged');
export const uploadProgressed = createAction('sync/uploadProgressed');

const ACCOUNT_STATE = {
  landlordId: null,
  /** The server's confirmed records, by collection and id. */
  records: {},
  /** The sync version that `records` reflects; null before the first pull. */
  version: null,
  operations: [],
  /** Ids made on the phone for records that the server already had under another id. */
  resolvedIds: {},
  /** The second draft that the server made of a conflicting edit, by the original's id. */
  conflictCopyIds: {},
  /** Why the last sync stopped, as `{code, status}`. */
  error: null,
  upload: null,
  hasLostOperations: false,
};

export const INITIAL_SYNC_STATE = { ...ACCOUNT_STATE, isOnline: true, today: null };

// Not a createSlice reducer: Immer would walk and freeze every record of the account.
export function syncReducer(state = INITIAL_SYNC_STATE, { type, payload } = {}) {
  switch (type) {
    case accountOpened.type:
      return { ...state, ...ACCOUNT_STATE, ...payload };
    case accountClosed.type:
      return { ...state, ...ACCOUNT_STATE };
    case queueChanged.type:
      return { ...state, ...payload };
    case pullApplied.type:
      return { ...state, ...payload, error: null };
    case syncFailed.type:
      return { ...state, error: payload };
    case syncErrorCleared.type:
      return { ...state, error: null };
    case networkChanged.type:
      return { ...state, isOnline: payload };
    case todayChanged.type:
      return { ...state, today: payload };
    case uploadProgressed.type:
      return { ...state, upload: payload };
    default:
      return state;
  }
}
