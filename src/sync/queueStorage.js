/**
 * The queue on disk. Each version of an operation is written once under a new key, and the index
 * lists the current keys. Writing the index is the commit, so a crash leaves the old or the new
 * queue whole without needing a multi-key transaction, which iOS does not have.
 */
import { QUEUE_RECOVERED } from './operations';
import { writeOrThrow } from './StorageError';
import {
  getAccountKeyPrefix,
  listKeys,
  parseStoredJson,
  STORAGE_FORMAT_VERSION,
} from './storageKeys';

const SEQUENCE_DIGIT_COUNT = 12;

export function createQueueStorage(storage, landlordId) {
  const indexKey = `${getAccountKeyPrefix(landlordId)}queue`;
  const operationKeyPrefix = `${indexKey}:`;
  let keysByOperation = new Map();
  let lastSequence = 0;

  function createOperationKey() {
    lastSequence += 1;
    return operationKeyPrefix + String(lastSequence).padStart(SEQUENCE_DIGIT_COUNT, '0');
  }

  async function removeStaleKeys(keys) {
    if (keys.length === 0) return;
    // The commit has succeeded, so this failure is not the caller's. The next load removes the keys.
    await storage.multiRemove(keys).catch(() => {});
  }

  /** Without an index the order is unknown, so the landlord reviews each operation before it is sent. */
  function flagForReview(operation) {
    if (['confirmed', 'rejected'].includes(operation.state)) return operation;
    return { ...operation, state: 'rejected', rejection: { code: QUEUE_RECOVERED, fields: {} } };
  }

  async function load() {
    const storedKeys = (await listKeys(storage, operationKeyPrefix)).sort();
    const indexJson = await storage.getItem(indexKey);
    const index = parseStoredJson(indexJson);
    const isIndexCorrupt = indexJson !== null && !Array.isArray(index?.keys);
    if (index?.formatVersion > STORAGE_FORMAT_VERSION) {
      throw new Error(`Queue formatVersion=${index.formatVersion} is newer than this app supports`);
    }

    const keys = isIndexCorrupt ? storedKeys : (index?.keys ?? []);
    const entries = (await storage.multiGet(keys))
      .map(([key, json]) => [parseStoredJson(json), key])
      .filter(([operation]) => Array.isArray(operation?.changes));
    keysByOperation = new Map(entries);
    lastSequence = Number(
      [...storedKeys, ...keys].sort().at(-1)?.slice(operationKeyPrefix.length) ?? 0,
    );
    await removeStaleKeys(storedKeys.filter((key) => !keys.includes(key)));

    const operations = [
      ...new Map(entries.map(([operation]) => [operation.id, operation])).values(),
    ];
    return {
      operations: isIndexCorrupt ? operations.map(flagForReview) : operations,
      hasLostOperations: Boolean(index?.hasLostOperations) || entries.length < keys.length,
    };
  }

  async function save({ operations, hasLostOperations }) {
    const nextKeys = new Map(
      operations.map((operation) => [
        operation,
        keysByOperation.get(operation) ?? createOperationKey(),
      ]),
    );
    const newEntries = [...nextKeys]
      .filter(([operation]) => !keysByOperation.has(operation))
      .map(([operation, key]) => [key, JSON.stringify(operation)]);
    const index = {
      formatVersion: STORAGE_FORMAT_VERSION,
      keys: [...nextKeys.values()],
      hasLostOperations,
    };

    await writeOrThrow(indexKey, async () => {
      if (newEntries.length > 0) await storage.multiSet(newEntries);
      await storage.setItem(indexKey, JSON.stringify(index));
    });

    const staleKeys = [...keysByOperation]
      .filter(([operation]) => !nextKeys.has(operation))
      .map(([, key]) => key);
    keysByOperation = nextKeys;
    await removeStaleKeys(staleKeys);
  }

  return { load, save };
}
