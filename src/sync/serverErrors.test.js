import { buildErrorReply } from '../../test/createScriptedApi';
import { buildTenant } from '../../test/factories';
import { queueCreate } from '../../test/queueActions';
import { startPhone } from '../../test/startPhone';
import {
  discardOperation,
  selectPendingItems,
  selectRecord,
  selectRecordSyncState,
  selectSyncErrorCode,
  synchronize,
} from '.';

const INTERNAL_ERROR_REPLY = buildErrorReply(500, 'internal_error');
const tenant = buildTenant();
let phone;
let operationId;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhone();
  operationId = await phone.dispatch(queueCreate('tenants', tenant));
  await phone.dispatch(queueCreate('properties', { id: 'property-1' }));
});

async function failAttempts(attemptCount, reply = INTERNAL_ERROR_REPLY) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    phone.api.scriptReply('POST /tenants', reply);
    await phone.dispatch(synchronize());
  }
}

const getFailingOperation = () => phone.select(selectPendingItems)[0].failingOperation;

test('a write that gets a 5xx does not stop the pull', async () => {
  phone.api.scriptPull({ records: { tenants: [buildTenant({ id: 'tenant-2' })] }, version: 2 });

  await failAttempts(1);

  expect(phone.select(selectRecord, 'tenants', 'tenant-2')).toBeDefined();
});

test('the pull does not clear the error of the write', async () => {
  await failAttempts(1);

  expect(phone.select(selectSyncErrorCode)).toBe('internal_error');
});

test('four 500 replies do not report the operation as failing', async () => {
  await failAttempts(4);

  expect(getFailingOperation()).toBeUndefined();
});

test('an outage does not report the operation as failing', async () => {
  await failAttempts(5, buildErrorReply(503, 'service_unavailable'));

  expect(getFailingOperation()).toBeUndefined();
});

test('an operation that is not failing cannot be discarded', async () => {
  await failAttempts(1);

  await phone.dispatch(discardOperation(operationId));

  expect(phone.select(selectRecordSyncState, tenant.id)).toBe('pending');
});

describe('after five 500 replies', () => {
  beforeEach(() => failAttempts(5));

  test('the operation is reported as failing', () => {
    expect(getFailingOperation().id).toBe(operationId);
  });

  test('the operation is still retried', async () => {
    await phone.dispatch(synchronize());

    expect(phone.select(selectPendingItems)).toEqual([]);
  });

  test('a rejection replaces the report', async () => {
    await failAttempts(1, buildErrorReply(422, 'validation_failed'));

    expect(getFailingOperation()).toBeUndefined();
  });

  test('discarding the operation releases the queue', async () => {
    await phone.dispatch(discardOperation(operationId));

    await phone.dispatch(synchronize());

    expect(phone.api.getWrites().slice(5)).toMatchObject([{ route: 'POST /properties' }]);
  });

  test('discarding the operation keeps a record that the server did save', async () => {
    phone.api.scriptPull({ records: { tenants: [tenant] }, version: 2 });
    await failAttempts(1);

    await phone.dispatch(discardOperation(operationId));

    expect(phone.select(selectRecord, 'tenants', tenant.id)).toEqual(tenant);
  });
});
