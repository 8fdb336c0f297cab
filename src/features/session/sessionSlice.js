import { createSlice } from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** `restoring`, `signedOut`, `signedIn`, or `failed` when the phone's storage cannot be read. */
    status: 'restoring',
    token: null,
    isOnboarding: false,
    /** A null language follows the device. */
    preferences: { language: null, appearance: 'system' },
    serverConfig: null,
  },
  reducers: {
    sessionStarted(state, { payload: { token, isNewAccount = false } }) {
      Object.assign(state, { status: 'signedIn', token, isOnboarding: isNewAccount });
    },
    sessionEnded(state) {
      Object.assign(state, { status: 'signedOut', token: null, isOnboarding: false });
    },
    restoreFailed(state) {
      state.status = 'failed';
    },
    tokenRenewed(state, { payload: token }) {
      state.token = token;
    },
    finishOnboarding(state) {
      state.isOnboarding = false;
    },
    preferencesChanged(state, { payload: preferences }) {
      Object.assign(state.preferences, preferences);
    },
    serverConfigFetched(state, { payload: serverConfig }) {
      state.serverConfig = serverConfig;
    },
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectToken: (state) => state.token,
    selectIsOnboarding: (state) => state.isOnboarding,
    selectPreferences: (state) => state.preferences,
    selectServerConfig: (state) => state.serverConfig,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const {
  finishOnboarding,
  preferencesChanged,
  restoreFailed,
  serverConfigFetched,
  sessionEnded,
  sessionStarted,
  tokenRenewed,
} = sessionSlice.actions;
export const {
  selectIsOnboarding,
  selectPreferences,
  selectServerConfig,
  selectSessionStatus,
  selectToken,
} = sessionSlice.selectors;

/** Selects the preferred language, or else that of the `locale` adapter. */
export function selectAppLanguage(state, locale) {
  return selectPreferences(state).language ?? locale.getLanguage();
}
