import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const LONG_VALUE = '€'.repeat(1_200_000);

async function listRows() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await createStorage().setItem('report', LONG_VALUE);
});

test('a long value is read back whole after a restart', async () => {
  const [[, value]] = await createStorage().multiGet(['report']);

  expect(value === LONG_VALUE).toBe(true);
});

test('no row reaches the 2 MB that Android can read', async () => {
  const byteCounts = (await listRows()).map((row) => new TextEncoder().encode(row).length);

  expect(Math.max(...byteCounts)).toBe(1_500_000);
});

test('an emoji is never split between two rows', async () => {
  await createStorage().setItem('report', `a${'🏠'.repeat(300_000)}`);

  expect((await listRows()).every((row) => row.isWellFormed())).toBe(true);
});

test('the keys of the parts are not listed', async () => {
  expect(await createStorage().getAllKeys()).toEqual(['report']);
});

test('replacing a long value removes its parts', async () => {
  await createStorage().setItem('report', 'short');

  expect(await AsyncStorage.getAllKeys()).toEqual(['report']);
});

test('removing a long value removes its parts', async () => {
  await createStorage().multiRemove(['report']);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a failed write leaves the previous value', async () => {
  const storage = createStorage();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('The disk is full'));

  await expect(storage.setItem('report', 'b'.repeat(600_000))).rejects.toThrow('The disk is full');

  expect((await storage.getItem('report')) === LONG_VALUE).toBe(true);
});
