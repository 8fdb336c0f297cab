import { sessionReducer, sessionStarted } from '../src/features/session/sessionSlice';
import { INITIAL_SYNC_STATE } from '../src/sync/syncSlice';

const DEFAULT_LANDLORD_ID = '00000000-0000-4000-8000-000000000001';

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

/** Builds the state of a signed-in, offline phone whose confirmed records are `records`. */
export function buildSignedInState({ records = {}, today = '2027-04-04' } = {}) {
  return {
    session: sessionReducer(undefined, sessionStarted({ token: 'test-token' })),
    sync: {
      ...INITIAL_SYNC_STATE,
      landlordId: records.landlords?.[0]?.id ?? DEFAULT_LANDLORD_ID,
      records: Object.fromEntries(
        Object.entries(records).map(([collection, list]) => [collection, indexById(list)]),
      ),
      version: 1,
      isOnline: false,
      today,
    },
  };
}
