/** Fetches the server's changes and makes them the phone's confirmed records. */
import { ApiError, NETWORK_UNREACHABLE } from '../api/ApiError';
import { getAccountRuntime } from './runtime';
import { pullApplied } from './syncSlice';

/** @returns {Promise<import('../api/types').SyncPage[]>} */
async function fetchPages(api, since, signal) {
  const pages = [];
  do {
    const params = { since: pages.at(-1)?.version ?? since };
    const { data } = await api.get('/sync', { params, signal });
    if (!Number.isInteger(data?.version)) throw new ApiError({ code: NETWORK_UNREACHABLE });
    pages.push(data);
  } while (pages.at(-1).hasMore);
  return pages;
}

/** Copies only the collections that change, so that selectors of the others keep their results. */
function applyPages(records, pages) {
  const result = { ...records };
  function getWritableCollection(collection) {
    if (result[collection] === records[collection]) result[collection] = { ...records[collection] };
    return result[collection];
  }
  for (const page of pages) {
    for (const [collection, ids] of Object.entries(page.deletedIds)) {
      for (const id of ids) delete getWritableCollection(collection)[id];
    }
    for (const [collection, changedRecords] of Object.entries(page.records)) {
      for (const record of changedRecords) getWritableCollection(collection)[record.id] = record;
    }
  }
  return result;
}

async function fetchCopy(api, { records, version }, signal) {
  try {
    const pages = await fetchPages(api, version ?? 0, signal);
    return { records: applyPages(records, pages), version: pages.at(-1).version };
  } catch (error) {
    // The server was restored from a backup older than this copy.
    if (error.code !== 'sync_reset_required' || !version) throw error;
    return fetchCopy(api, { records: {}, version: null }, signal);
  }
}

/**
 * Applies all pages together, so that screens never see a record without the records it refers to.
 * No write is in flight during a pull, so the result includes every confirmed operation.
 */
export const pullChanges =
  () =>
  async (dispatch, getState, { api }) => {
    const account = dispatch(getAccountRuntime());
    const previous = getState().sync;
    const copy = await fetchCopy(api, previous, account.abortController.signal);
    const hasChanged = copy.version !== previous.version;
    if (hasChanged) await account.recordStorage.save(previous.records, copy.records, copy.version);

    await account.runExclusive(async () => {
      const { operations } = getState().sync;
      const update = hasChanged ? { ...copy } : {};
      if (operations.some(({ state }) => state === 'confirmed')) {
        update.operations = operations.filter(({ state }) => state !== 'confirmed');
        await account.queueStorage.save({ ...getState().sync, ...update });
      }
      dispatch(pullApplied(update));
    });
  };
