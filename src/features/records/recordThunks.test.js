import { createTestStore } from '../../../test/createTestStore';
import { buildProperty, buildRental } from '../../../test/factories';
import { selectRecord } from '../../sync';
import { deleteOrArchiveRecord } from './recordThunks';
import { selectRemovalMode } from './selectors';

const ENDED_LEASE = { startDate: '2027-01-01', endDate: '2027-03-31' };

test.each(['properties', 'tenants'])(
  'removing from %s is blocked on the lease’s last day',
  (collection) => {
    const { records } = buildRental({ lease: { endDate: '2027-04-03' } });
    const { store } = createTestStore({ records });

    expect(selectRemovalMode(store.getState(), collection, records[collection][0].id)).toBe(
      'blocked',
    );
  },
);

test.each(['properties', 'tenants'])(
  'removing from %s archives a record with an ended lease',
  async (collection) => {
    const { records } = buildRental({ lease: ENDED_LEASE });
    const { id } = records[collection][0];
    const { store } = createTestStore({ records });

    await store.dispatch(deleteOrArchiveRecord({ collection, id, title: 'Title' }));

    expect(selectRecord(store.getState(), collection, id).archived).toBe(true);
  },
);

test('removing a record that never had a lease deletes it', async () => {
  const { id, ...fields } = buildProperty();
  const { store } = createTestStore({ records: { properties: [{ id, ...fields }] } });

  await store.dispatch(deleteOrArchiveRecord({ collection: 'properties', id, title: 'Title' }));

  expect(selectRecord(store.getState(), 'properties', id)).toBeUndefined();
});
