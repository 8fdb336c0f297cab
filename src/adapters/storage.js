/**
 * AsyncStorage for values of any length. Android stores a row of over 2 MB but cannot read it back,
 * so a long value is written as parts, and then its own key is set to the list of their keys.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

// In UTF-16 code units, each of which takes at most 3 bytes of UTF-8.
const MAX_PART_LENGTH = 500_000;
const PART_KEY_SEPARATOR = '#part:';
const PART_LIST_PREFIX = '#parts:';
const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

const getOwnerKey = (key) => key.split(PART_KEY_SEPARATOR)[0];

function splitText(text) {
  if (text.length <= MAX_PART_LENGTH) return [text];
  // Half of a surrogate pair has no UTF-8 encoding.
  const splitsPair = HIGH_SURROGATE_PATTERN.test(text[MAX_PART_LENGTH - 1]);
  const end = splitsPair ? MAX_PART_LENGTH - 1 : MAX_PART_LENGTH;
  return [text.slice(0, end), ...splitText(text.slice(end))];
}

async function joinParts(storedValue) {
  if (!storedValue?.startsWith(PART_LIST_PREFIX)) return storedValue;
  const partKeys = JSON.parse(storedValue.slice(PART_LIST_PREFIX.length));
  const partsByKey = new Map(await AsyncStorage.multiGet(partKeys));
  return partKeys.map((partKey) => partsByKey.get(partKey)).join('');
}

export function createStorage() {
  // Listed once, so that a write of short values makes no extra native call.
  let knownPartKeys = null;

  async function listPartKeys(ownerKeys) {
    if (!knownPartKeys) {
      const allKeys = await AsyncStorage.getAllKeys();
      knownPartKeys ??= new Set(allKeys.filter((key) => key.includes(PART_KEY_SEPARATOR)));
    }
    return [...knownPartKeys].filter((partKey) => ownerKeys.includes(getOwnerKey(partKey)));
  }

  async function removeParts(partKeys) {
    if (partKeys.length === 0) return;
    await AsyncStorage.multiRemove(partKeys);
    partKeys.forEach((partKey) => knownPartKeys.delete(partKey));
  }

  /** Resolves to the entry to store under `key`. New part keys leave the previous value readable. */
  async function writeParts([key, value]) {
    if (value.length <= MAX_PART_LENGTH) return [key, value];
    const parts = splitText(value).map((part) => [key + PART_KEY_SEPARATOR + randomUUID(), part]);
    const partKeys = parts.map(([partKey]) => partKey);
    partKeys.forEach((partKey) => knownPartKeys.add(partKey));
    await AsyncStorage.multiSet(parts);
    return [key, PART_LIST_PREFIX + JSON.stringify(partKeys)];
  }

  async function multiSet(entries) {
    const previousPartKeys = await listPartKeys(entries.map(([key]) => key));
    await AsyncStorage.multiSet(await Promise.all(entries.map(writeParts)));
    // The write has succeeded, so this failure is not the caller's. The next write removes them.
    await removeParts(previousPartKeys).catch(() => {});
  }

  async function multiGet(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return Promise.all(entries.map(async ([key, value]) => [key, await joinParts(value)]));
  }

  async function multiRemove(keys) {
    await AsyncStorage.multiRemove(keys);
    await removeParts(await listPartKeys(keys));
  }

  return {
    multiGet,
    multiSet,
    multiRemove,
    getItem: async (key) => joinParts(await AsyncStorage.getItem(key)),
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => multiRemove([key]),
    // The parts of an interrupted write are listed under their owner, so that they can be removed.
    getAllKeys: async () => [...new Set((await AsyncStorage.getAllKeys()).map(getOwnerKey))],
  };
}
