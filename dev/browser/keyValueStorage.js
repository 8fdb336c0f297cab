import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** Implements AsyncStorage's interface on IndexedDB; localStorage is too small for it. */
export function createKeyValueStorage(databaseName) {
  const store = createStore(databaseName, 'entries');

  return {
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    async multiGet(requestedKeys) {
      const values = await getMany(requestedKeys, store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany(removedKeys, store),
    getAllKeys: () => keys(store),
  };
}
