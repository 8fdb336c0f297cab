import { createStore } from '../src/app/store';
import { restoreSession, startSession } from '../src/features/session';
import { networkChanged } from '../src/sync';
import { createScriptedApi } from './createScriptedApi';
import { createTestAdapters } from './createTestAdapters';
import { LANDLORD_ID } from './factories';

function createOfflineStore(adapters) {
  const store = createStore(adapters);
  // Offline, nothing is sent until the test dispatches `synchronize`.
  store.dispatch(networkChanged(false));
  return store;
}

/** Starts the data layer, signed in, on in-memory storage and a scripted API. */
export async function startPhone() {
  const api = createScriptedApi();
  const adapters = createTestAdapters({ httpAdapter: api.httpAdapter });
  let store = createOfflineStore(adapters);
  await store.dispatch(startSession({ token: 'first-token', landlordId: LANDLORD_ID }));

  return {
    api,
    adapters,
    dispatch: (action) => store.dispatch(action),
    select: (selector, ...args) => selector(store.getState(), ...args),
    async restart() {
      store = createOfflineStore(adapters);
      await store.dispatch(restoreSession());
    },
  };
}
