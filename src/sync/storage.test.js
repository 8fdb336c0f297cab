import { buildErrorReply, LOST_REPLY } from '../../test/createScriptedApi';
import { buildTenant } from '../../test/factories';
import { queueAction, queueCreate, queueUpdate } from '../../test/queueActions';
import { startPhone } from '../../test/startPhone';
import {
  acknowledgeLostOperations,
  buildDeleteOperation,
  cancelGroup,
  retryOperation,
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

test('a corrupt queue index keeps the reason of a rejected operation', async () => {
  phone.api.scriptReply('POST /tenants', buildErrorReply(422, 'validation_failed'));
  await phone.dispatch(queueCreate('tenants', lea));
  await phone.dispatch(synchronize());
  corruptValue(/:queue$/);

  await phone.restart();

  expect(phone.select(selectRecordRejection, lea.id).rejection.code).toBe('validation_failed');
});

describe('a recovered create, which the server may have applied', () => {
  let groupId;
  beforeEach(async () => {
    phone.api.scriptReply('POST /tenants', LOST_REPLY);
    groupId = await phone.dispatch(queueCreate('tenants', lea));
    await phone.dispatch(synchronize());
    corruptValue(/:queue$/);
    await phone.restart();
  });

  test('is repeated unchanged before an edit of its record', async () => {
    await phone.dispatch(queueUpdate('tenants', lea.id, { firstName: 'Zoé' }));

    await phone.dispatch(synchronize());

    expect(phone.api.getWrites().slice(1)).toMatchObject([
      { route: 'POST /tenants', body: lea },
      { route: `PATCH /tenants/${lea.id}`, body: { firstName: 'Zoé' } },
    ]);
  });

  test('is followed by the DELETE of its record', async () => {
    await phone.dispatch(queueAction(lea.id, [buildDeleteOperation('tenants', lea.id)]));

    await phone.dispatch(synchronize());

    expect(phone.api.getWrites().at(-1).route).toBe(`DELETE /tenants/${lea.id}`);
  });

  test('cannot be cancelled after Retry', async () => {
    await phone.dispatch(retryOperation(groupId));

    expect(await phone.dispatch(cancelGroup(groupId))).toBe(false);
  });
});

describe('the report of a corrupt operation', () => {
  beforeEach(async () => {
    await phone.dispatch(queueCreate('tenants', lea));
    corruptValue(/:queue:/);
    await phone.restart();
  });

  test('survives a save and a restart', async () => {
    await phone.dispatch(queueCreate('tenants', hugo));

    await phone.restart();

    expect(phone.select(selectHasLostOperations)).toBe(true);
  });

  test('does not return once acknowledged', async () => {
    await phone.dispatch(acknowledgeLostOperations());

    await phone.restart();

    expect(phone.select(selectHasLostOperations)).toBe(false);
  });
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
