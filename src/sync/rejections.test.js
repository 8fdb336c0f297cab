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

test('deleting a record whose create was rejected leaves nothing to send', async () => {
  await phone.dispatch(queueAction(tenant.id, [buildDeleteOperation('tenants', tenant.id)]));

  expect(phone.select(selectPendingItems)).toEqual([]);
});
