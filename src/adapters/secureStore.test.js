import * as SecureStore from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('an item is stored for this device only, readable after the first unlock', async () => {
  await secureStore.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('getItem gives the stored value', async () => {
  SecureStore.getItemAsync.mockResolvedValueOnce('token');

  expect(await secureStore.getItem('session')).toBe('token');
});

test('removeItem deletes the key', async () => {
  await secureStore.removeItem('session');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', expect.anything());
});
