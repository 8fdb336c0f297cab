export { selectIsSessionExpired } from '../../sync';
export {
  finishOnboarding,
  selectAppLanguage,
  selectIsOnboarding,
  selectPreferences,
  selectServerConfig,
  selectSessionStatus,
  selectToken,
} from './sessionSlice';
export {
  fetchServerConfig,
  renewSession,
  requestSignInCode,
  restoreSession,
  revokeEndedSession,
  signOut,
  startSession,
  updatePreferences,
  verifySignInCode,
} from './sessionThunks';
