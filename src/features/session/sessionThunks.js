import { buildAuthorizationHeaders, setApiToken } from '../../api/client';
import {
  closeAccount,
  eraseAccountData,
  openAccount,
  parseStoredJson,
  requestSync,
  selectLandlordId,
  syncErrorCleared,
  writeOrThrow,
} from '../../sync';
import {
  preferencesChanged,
  restoreFailed,
  selectAppLanguage,
  selectPreferences,
  selectToken,
  serverConfigFetched,
  sessionEnded,
  sessionStarted,
  tokenRenewed,
} from './sessionSlice';

const SESSION_KEY = 'session';
const ENDED_SESSION_TOKEN_KEY = 'endedSessionToken';
const LANDLORD_TO_ERASE_KEY = 'landlordIdToErase';
const PREFERENCES_KEY = 'preferences';

function storeSession({ secureStore }, { token, landlordId }) {
  return secureStore.setItem(SESSION_KEY, JSON.stringify({ token, landlordId }));
}

const openSession =
  ({ token, landlordId, isNewAccount }) =>
  async (dispatch, getState, { api }) => {
    const previousLandlordId = selectLandlordId(getState());
    if (previousLandlordId !== landlordId) {
      // The previous account closes first, so that its queue is never sent with this token.
      if (previousLandlordId) dispatch(sessionEnded());
      await dispatch(openAccount(landlordId));
    }
    setApiToken(api, token);
    dispatch(syncErrorCleared());
    dispatch(sessionStarted({ token, isNewAccount }));
    dispatch(requestSync());
  };

/** Erases the account of the last sign-out, unless that is done. Each step can be repeated. */
const finishSignOut =
  () =>
  async (dispatch, getState, { adapters: { files, secureStore }, api }) => {
    const landlordId = await secureStore.getItem(LANDLORD_TO_ERASE_KEY);
    if (!landlordId) return;
    await secureStore.removeItem(SESSION_KEY);
    await dispatch(closeAccount());
    setApiToken(api, null);
    await dispatch(eraseAccountData(landlordId));
    try {
      await files.clearCache();
    } finally {
      // A cache entry that cannot be deleted must not fail every later start and sign-in.
      await secureStore.removeItem(LANDLORD_TO_ERASE_KEY);
    }
  };

export const restoreSession =
  () =>
  async (dispatch, getState, { adapters: { storage, secureStore } }) => {
    try {
      dispatch(preferencesChanged(parseStoredJson(await storage.getItem(PREFERENCES_KEY))));
      await dispatch(finishSignOut());
      const session = parseStoredJson(await secureStore.getItem(SESSION_KEY));
      await dispatch(session ? openSession(session) : sessionEnded());
    } catch {
      dispatch(restoreFailed());
    }
  };

/** Starts the session that a sign-in route replied with. */
export const startSession =
  (session) =>
  async (dispatch, getState, { adapters }) => {
    await dispatch(finishSignOut());
    await storeSession(adapters, session);
    await dispatch(openSession(session));
  };

export const requestSignInCode =
  (email) =>
  async (dispatch, getState, { adapters, api }) => {
    const language = selectAppLanguage(getState(), adapters.locale);
    await api.post('/auth/code/request', { email, language });
  };

export const verifySignInCode =
  ({ email, code }) =>
  async (dispatch, getState, { adapters, api }) => {
    const { data: session } = await api.post('/auth/code/verify', {
      email,
      code,
      language: selectAppLanguage(getState(), adapters.locale),
      timeZone: adapters.locale.getTimeZone(),
    });
    await dispatch(startSession(session));
  };

export const renewSession =
  () =>
  async (dispatch, getState, { adapters, api }) => {
    const previousToken = selectToken(getState());
    const { token } = (await api.post('/auth/renew')).data;
    // The landlord can sign out while the request is in flight.
    if (selectToken(getState()) !== previousToken) return;
    await storeSession(adapters, { token, landlordId: selectLandlordId(getState()) });
    setApiToken(api, token);
    dispatch(tokenRenewed(token));
  };

/** Revokes the token of the last sign-out. It is kept for another try if the API is unreachable. */
export const revokeEndedSession =
  () =>
  async (dispatch, getState, { adapters: { secureStore }, api }) => {
    const token = await secureStore.getItem(ENDED_SESSION_TOKEN_KEY);
    if (!token) return;
    try {
      await api.post('/auth/sign-out', undefined, { headers: buildAuthorizationHeaders(token) });
    } catch (error) {
      if (error.status !== 401) return;
    }
    await secureStore.removeItem(ENDED_SESSION_TOKEN_KEY);
  };

/** Ends the session and erases the account's records, queue and files from the phone. */
export const signOut =
  () =>
  async (dispatch, getState, { adapters: { secureStore } }) => {
    const landlordId = selectLandlordId(getState());
    const token = selectToken(getState());
    // A deletion and the sync that notices it both sign out.
    if (!token) return;
    await secureStore.setItem(ENDED_SESSION_TOKEN_KEY, token);
    // This write commits the sign-out: if the app is killed, the next start finishes it.
    await secureStore.setItem(LANDLORD_TO_ERASE_KEY, landlordId);
    dispatch(sessionEnded());
    await dispatch(finishSignOut());
    await dispatch(revokeEndedSession());
  };

export const updatePreferences =
  (changedPreferences) =>
  async (dispatch, getState, { adapters: { storage } }) => {
    const preferences = { ...selectPreferences(getState()), ...changedPreferences };
    await writeOrThrow(PREFERENCES_KEY, () =>
      storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences)),
    );
    dispatch(preferencesChanged(preferences));
  };

export const fetchServerConfig =
  () =>
  async (dispatch, getState, { api }) => {
    dispatch(serverConfigFetched((await api.get('/config')).data));
  };
