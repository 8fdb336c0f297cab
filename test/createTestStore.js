import { createStore } from '../src/app/store';
import { toDateString } from '../src/domain/dates';
import { createTestAdapters } from './createTestAdapters';
import { buildLandlord, buildSubscription } from './factories';
import { buildSignedInState } from './signedInState';

/**
 * Builds the store of a signed-in, offline phone that holds `records`, by collection. A landlord
 * and a trial are added unless given. Other options go to createTestAdapters.
 */
export function createTestStore({ records, ...adapterOptions } = {}) {
  const adapters = createTestAdapters(adapterOptions);
  const preloadedState = buildSignedInState({
    records: { landlords: [buildLandlord()], subscriptions: [buildSubscription()], ...records },
    today: toDateString(adapters.clock.now()),
  });
  return { store: createStore(adapters, { preloadedState }), adapters };
}
