/**
 * The confirmed records on disk, in chunks that stay well under Android's 2 MB row limit.
 * The manifest, which holds the sync version, is written last: after a crash the chunks can be
 * ahead of it, and pulling again from the older version repairs them.
 */
import { writeOrThrow } from './StorageError';
import {
  getAccountKeyPrefix,
  listKeys,
  parseStoredJson,
  STORAGE_FORMAT_VERSION,
} from './storageKeys';

const EMPTY_COPY = { records: {}, version: null };

/** Depends only on fields that never change, so a record stays in its chunk. */
function getChunkName(collection, record) {
  const isLarge = collection === 'inspections' || record.kind === 'inspection';
  const suffix = isLarge ? record.id : (record.month ?? record.createdAt?.slice(0, 7) ?? 'all');
  return `${collection}:${suffix}`;
}

/** Returns the full content of each chunk in which a record was added, changed or removed. */
function findChangedChunks(collection, previousById = {}, currentById = {}) {
  const chunks = new Map();
  if (previousById === currentById) return chunks;
  const currentRecords = Object.values(currentById);
  const changedRecords = [
    ...currentRecords.filter((record) => previousById[record.id] !== record),
    ...Object.values(previousById).filter((record) => !currentById[record.id]),
  ];
  for (const record of changedRecords) chunks.set(getChunkName(collection, record), []);
  for (const record of currentRecords) chunks.get(getChunkName(collection, record))?.push(record);
  return chunks;
}

export function createRecordStorage(storage, landlordId) {
  const manifestKey = `${getAccountKeyPrefix(landlordId)}records`;
  const chunkKeyPrefix = `${manifestKey}:`;
  let chunkNames = [];

  async function readCopy() {
    const manifest = parseStoredJson(await storage.getItem(manifestKey));
    if (manifest?.formatVersion !== STORAGE_FORMAT_VERSION) return null;
    const chunks = await storage.multiGet(manifest.chunkNames.map((name) => chunkKeyPrefix + name));
    const records = {};
    for (const [key, json] of chunks) {
      const [collection] = key.slice(chunkKeyPrefix.length).split(':');
      records[collection] ??= {};
      for (const record of JSON.parse(json)) records[collection][record.id] = record;
    }
    chunkNames = manifest.chunkNames;
    return { records, version: manifest.version };
  }

  /** A missing or unreadable copy loads as empty: the server has every record in it. */
  async function load() {
    const copy = await readCopy().catch(() => null);
    if (copy) return copy;
    const unusableKeys = await listKeys(storage, manifestKey);
    if (unusableKeys.length > 0) await storage.multiRemove(unusableKeys);
    return EMPTY_COPY;
  }

  async function save(previousRecords, records, version) {
    const chunks = Object.keys({ ...previousRecords, ...records }).flatMap((collection) => [
      ...findChangedChunks(collection, previousRecords[collection], records[collection]),
    ]);
    const manifest = {
      formatVersion: STORAGE_FORMAT_VERSION,
      version,
      chunkNames: [...new Set([...chunkNames, ...chunks.map(([name]) => name)])],
    };
    await writeOrThrow(manifestKey, async () => {
      if (chunks.length > 0) {
        await storage.multiSet(
          chunks.map(([name, chunk]) => [chunkKeyPrefix + name, JSON.stringify(chunk)]),
        );
      }
      await storage.setItem(manifestKey, JSON.stringify(manifest));
    });
    chunkNames = manifest.chunkNames;
  }

  return { load, save };
}
