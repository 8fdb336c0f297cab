import { createHash, randomUUID } from 'node:crypto';
import { View } from 'react-native';

import { createTestBilling } from './createTestBilling';
import { createTestFiles } from './createTestFiles';
import { createTestNotifications, createTestPush } from './createTestNotifications';

export const TEST_NOW = '2027-04-03T10:00:00Z';

function createTestStorage() {
  const valuesByKey = new Map();
  const getValue = (key) => valuesByKey.get(key) ?? null;

  return {
    valuesByKey,
    getItem: jest.fn(async (key) => getValue(key)),
    setItem: jest.fn(async (key, value) => void valuesByKey.set(key, value)),
    removeItem: jest.fn(async (key) => void valuesByKey.delete(key)),
    multiGet: jest.fn(async (keys) => keys.map((key) => [key, getValue(key)])),
    multiSet: jest.fn(async (entries) => entries.forEach((entry) => valuesByKey.set(...entry))),
    multiRemove: jest.fn(async (keys) => keys.forEach((key) => valuesByKey.delete(key))),
    getAllKeys: jest.fn(async () => [...valuesByKey.keys()]),
  };
}

function createTestClock(initialInstant) {
  let currentInstant = initialInstant;
  return {
    now: () => new Date(currentInstant),
    setNow(instant) {
      currentInstant = instant;
    },
  };
}

function createTestNetwork(isInitiallyOnline) {
  const listeners = new Set();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(onChange) {
      listeners.add(onChange);
      onChange(isOnline);
      return () => listeners.delete(onChange);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((onChange) => onChange(isOnline));
    },
  };
}

/**
 * Builds in-memory adapters. Effects are `jest.fn`s, so a test can inspect them or make one fail.
 * The device starts offline, which keeps every write in the queue. `overrides` replace adapters.
 */
export function createTestAdapters({
  now = TEST_NOW,
  language = 'en',
  isOnline = false,
  ...overrides
} = {}) {
  const files = createTestFiles();
  const pickedPhoto = { status: 'picked', uris: ['file:///cache/photo.heic'] };

  return {
    config: { apiUrl: 'https://api.quitus.test' },
    clock: createTestClock(now),
    storage: createTestStorage(),
    secureStore: createTestStorage(),
    network: createTestNetwork(isOnline),
    crypto: {
      createUuid: () => randomUUID(),
      hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    locale: { getLanguage: () => language, getTimeZone: () => 'Europe/Paris' },
    haptics: { playThreshold: jest.fn(), playSuccess: jest.fn(), playSelection: jest.fn() },
    billing: createTestBilling(),
    notifications: createTestNotifications(),
    push: createTestPush(),
    files,
    printer: { printToFile: jest.fn((html, path) => files.writeText(path, html)) },
    sharing: { shareFile: jest.fn(async () => {}) },
    signInBrowser: { openSession: jest.fn(async () => null) },
    camera: {
      takePhoto: jest.fn(async () => pickedPhoto),
      pickPhotos: jest.fn(async () => pickedPhoto),
    },
    images: { resizeToJpeg: jest.fn(async (uri) => `${uri}.jpg`) },
    PdfView: (props) => <View testID="pdf-view" {...props} />,
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    ...overrides,
  };
}
