import { buildTenant } from '../../test/factories';
import { queueCreate } from '../../test/queueActions';
import { startPhone } from '../../test/startPhone';
import {
  selectHasLostOperations,
  selectRecordRejection,
  selectRecords,
  selectSyncErrorCode,
  selectSyncVersion,
  synchronize,
} from '.';

const lea = buildTenant();
const hugo = buildTenant({ firstName: 'Hugo', createdAt: '2027-03-01T08:00:00Z' });
let phone;

function corruptValue(keyPattern) {
  const { valuesByKey } = phone.adapters.storage;
  const key = [...valuesByKey.keys()].find((candidate) => keyPattern.test(candidate));
  valuesByKey.set(key, valuesByKey.get(key).slice(0, 20));
}

async function pullTenants(tenants, version) {
  phone.api.scriptPull({ records: { tenants }, version });
  await phone.dispatch(synchronize());
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhone();
});

describe.each(['multiSet', 'setItem'])('when %s fails on a full disk', (method) => {
  beforeEach(() => phone.adapters.storage[method].mockRejectedValueOnce(new Error('Disk full')));

  test('the action fails and shows no record', async () => {
    await expect(phone.dispatch(queueCreate('tenants', lea))).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(phone.select(selectRecords, 'tenants')).toEqual([]);
  });

  test('the failed action does not appear after a restart', async () => {
    await Promise.allSettled([phone.dispatch(queueCreate('tenants', lea))]);

    await phone.restart();

    expect(phone.select(selectRecords, 'tenants')).toEqual([]);
  });

  test('a pull reports the failure and keeps its version', async () => {
    await pullTenants([lea], 5);

    expect(phone.select(selectSyncErrorCode)).toBe('storage_failed');
    expect(phone.select(selectSyncVersion)).toBeNull();
  });
});

test.each([
  ['chunk', /:records:/],
  ['manifest', /:records$/],
])('a corrupt record %s resets the copy and keeps the queue', async (_, keyPattern) => {
  await pullTenants([lea], 5);
  await phone.dispatch(queueCreate('tenants', hugo));
  corruptValue(keyPattern);

  await phone.restart();

  expect(phone.select(selectSyncVersion)).toBeNull();
  expect(phone.select(selectRecords, 'tenants')).toEqual([hugo]);
});

test('a corrupt queue index keeps the operations for review', async () => {
  await phone.dispatch(queueCreate('tenants', lea));
  corruptValue(/:queue$/);

  await phone.restart();

  expect(phone.select(selectRecordRejection, lea.id).rejection.code).toBe('queue_recovered');
});

test('a corrupt operation is reported and the others are kept', async () => {
  await phone.dispatch(queueCreate('tenants', lea));
  await phone.dispatch(queueCreate('tenants', hugo));
  corruptValue(/:queue:/);

  await phone.restart();

  expect(phone.select(selectHasLostOperations)).toBe(true);
  expect(phone.select(selectRecords, 'tenants')).toEqual([hugo]);
});

test('a pull rewrites only the chunk that changed', async () => {
  await pullTenants([lea, hugo], 5);

  await pullTenants([{ ...lea, phone: '06 12 34 56 78' }], 6);

  const [writtenEntries] = phone.adapters.storage.multiSet.mock.lastCall;
  expect(writtenEntries.map(([key]) => key)).toEqual([expect.stringMatching(/tenants:2027-04$/)]);
});
