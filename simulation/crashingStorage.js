/** How much of the write reaches the disk when the process dies. */
export const CRASH_POINTS = ['before', 'halfway', 'after'];

/**
 * Wraps `storage` for one process. `chooseCrashPoint()` runs at each write and returns one of
 * CRASH_POINTS or nothing. After a crash every write fails, as nothing runs in a dead process.
 */
export function createCrashingStorage(storage, chooseCrashPoint) {
  let hasCrashed = false;

  async function writeEach(items, writeItem) {
    const crashPoint = hasCrashed ? 'before' : chooseCrashPoint();
    const writtenCount = { before: 0, halfway: Math.floor(items.length / 2) }[crashPoint];
    for (const item of items.slice(0, writtenCount)) await writeItem(item);
    if (crashPoint) {
      hasCrashed = true;
      throw new Error(`The process crashed at crashPoint=${crashPoint}`);
    }
  }

  const multiSet = (entries) => writeEach(entries, (entry) => storage.setItem(...entry));
  const multiRemove = (keys) => writeEach(keys, storage.removeItem);
  return {
    ...storage,
    multiSet,
    multiRemove,
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => multiRemove([key]),
    hasCrashed: () => hasCrashed,
  };
}
