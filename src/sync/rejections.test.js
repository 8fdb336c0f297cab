import { buildErrorReply } from '../../test/createScriptedApi';
import { buildTenant } from '../../test/factories';
import { queueAction, queueCreate, queueUpdate } from '../../test/queueActions';
import { startPhone } from '../../test/startPhone';
import {
  buildDeleteOperation,
  discardOperation,
  retryRejectedOperations,
  selectPendingItems,
  selectRecord,
  selectRecordRejection,
  selectRecordSyncState,
  synchronize,
  upsertRecord,
} from '.';

const tenant = buildTenant({ email: 'lea@example' });
let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhone();
  phone.api.scriptReply('POST /tenants', buildErrorReply(422, 'validation_failed'));
  await phone.dispatch(queueCreate('tenants', tenant));
  await phone.dispatch(queueCreate('leases', { id: 'lease-1', tenantIds: [tenant.id] }));
  await phone.dispatch(queueCreate('properties', { id: 'property-1' }));
  await phone.dispatch(synchronize());
});

test('a rejected record keeps its content and reason across a restart', async () => {
  await phone.restart();

  expect(phone.select(selectRecord, 'tenants', tenant.id)).toEqual(tenant);
  expect(phone.select(selectRecordRejection, tenant.id).rejection.code).toBe('validation_failed');
});

test('a dependant of a rejected operation waits', () => {
  expect(phone.select(selectRecordSyncState, 'lease-1')).toBe('pending');
});

test('an unrelated operation is sent past a rejected one', () => {
  expect(phone.select(selectRecordSyncState, 'property-1')).toBe('synced');
});

test('editing the record resends its create with the correction, then its dependants', async () => {
  await phone.dispatch(queueUpdate('tenants', tenant.id, { email: 'lea@example.com' }));

  await phone.dispatch(synchronize());

  expect(phone.api.getWrites().slice(-2)).toMatchObject([
    { route: 'POST /tenants', body: { ...tenant, email: 'lea@example.com' } },
    { route: 'POST /leases' },
  ]);
});

test('retrying by code releases the operation and its dependants', async () => {
  await phone.dispatch(retryRejectedOperations('validation_failed'));

  await phone.dispatch(synchronize());

  expect(phone.select(selectPendingItems)).toEqual([]);
});

test('discarding removes the operation and its dependants', async () => {
  await phone.dispatch(discardOperation(phone.select(selectRecordRejection, tenant.id).id));

  expect(phone.select(selectRecord, 'leases', 'lease-1')).toBeUndefined();
});

describe('deleting a record whose create was rejected', () => {
  const queueDelete = (id) => queueAction(id, [buildDeleteOperation('tenants', id)]);

  test('leaves nothing to send', async () => {
    phone.api.scriptReply('POST /tenants', buildErrorReply(422, 'validation_failed'));
    await phone.dispatch(queueCreate('tenants', { id: 'tenant-2' }));
    await phone.dispatch(synchronize());

    await phone.dispatch(queueDelete('tenant-2'));

    expect(phone.select(selectRecordSyncState, 'tenant-2')).toBe('synced');
  });

  test('keeps the other records that depend on it', async () => {
    await phone.dispatch(queueDelete(tenant.id));

    expect(phone.select(selectRecordSyncState, 'lease-1')).toBe('pending');
  });
});

describe('archiving a record whose create was rejected', () => {
  beforeEach(() => {
    const changes = [upsertRecord('tenants', { id: tenant.id, archived: true })];
    const operation = { ...buildDeleteOperation('tenants', tenant.id), changes };
    return phone.dispatch(queueAction(tenant.id, [operation]));
  });

  test('keeps its dependants', () => {
    expect(phone.select(selectRecordSyncState, 'lease-1')).toBe('pending');
  });

  test('can be undone', async () => {
    await phone.dispatch(queueUpdate('tenants', tenant.id, { archived: false }));

    expect(phone.select(selectRecord, 'tenants', tenant.id).archived).toBe(false);
  });
});
