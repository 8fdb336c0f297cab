import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// iOS may launch the app while the phone is locked, when default keychain items are unreadable.
// THIS_DEVICE_ONLY keeps the session token out of backups restored on another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keychain or Keystore storage. A `key` may hold only letters, digits, ".", "-" and "_". */
export const secureStore = {
  getItem: (key) => getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
