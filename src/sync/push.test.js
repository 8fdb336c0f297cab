import { buildErrorReply, CAPTIVE_PORTAL_REPLY, LOST_REPLY } from '../../test/createScriptedApi';
import { buildTenant } from '../../test/factories';
import { queueAction, queueCreate, queueUpdate } from '../../test/queueActions';
import { startPhone } from '../../test/startPhone';
import {
  buildDeleteOperation,
  buildUploadOperation,
  cancelGroup,
  releaseGroup,
  selectConflictCopyId,
  selectIsSessionExpired,
  selectPendingItems,
  selectRecord,
  selectRecordRejection,
  selectRecordSyncState,
  selectResolvedId,
  synchronize,
  upsertRecord,
} from '.';

const tenant = buildTenant();
const getRoutes = (phone) => phone.api.getWrites().map(({ route }) => route);
let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhone();
});

test('sends operations in the order in which they were queued', async () => {
  await phone.dispatch(queueCreate('tenants', tenant));
  await phone.dispatch(queueCreate('leases', { id: 'lease-1' }));

  await phone.dispatch(synchronize());

  expect(getRoutes(phone)).toEqual(['POST /tenants', 'POST /leases']);
});

test.each([
  ['a lost reply', LOST_REPLY],
  ['a captive portal', CAPTIVE_PORTAL_REPLY],
  ['a 2xx reply without Sync-Version', { headers: {}, data: {} }],
  ['a 404 from a proxy', { status: 404, data: 'Not found' }],
  ['a 401', buildErrorReply(401, 'unauthorized')],
  ['a 408', buildErrorReply(408, 'request_timeout')],
  ['a 429', buildErrorReply(429, 'rate_limited')],
  ['a 500', buildErrorReply(500, 'internal_error')],
])('keeps an operation pending after %s', async (_, reply) => {
  phone.api.scriptReply('POST /tenants', reply);
  await phone.dispatch(queueCreate('tenants', tenant));

  await phone.dispatch(synchronize());

  expect(phone.select(selectRecordSyncState, tenant.id)).toBe('pending');
});

test('repeats a request under the same Idempotency-Key after a restart', async () => {
  phone.api.scriptReply('POST /tenants', LOST_REPLY);
  await phone.dispatch(queueCreate('tenants', tenant));
  await phone.dispatch(synchronize());
  await phone.restart();

  await phone.dispatch(synchronize());

  const keys = phone.api.getWrites().map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('a 401 marks the session as expired', async () => {
  phone.api.scriptReply('GET /sync', buildErrorReply(401, 'unauthorized'));

  await phone.dispatch(synchronize());

  expect(phone.select(selectIsSessionExpired)).toBe(true);
});

test('shows the replied record until a pull succeeds', async () => {
  phone.api.scriptReply('POST /documents', { data: { id: 'receipt-1', number: 'Q-2027-0001' } });
  phone.api.scriptReply('GET /sync', LOST_REPLY);
  await phone.dispatch(queueCreate('documents', { id: 'receipt-1', number: null }));

  await phone.dispatch(synchronize());

  expect(phone.select(selectRecord, 'documents', 'receipt-1').number).toBe('Q-2027-0001');
});

test('a delete of an already deleted record succeeds', async () => {
  phone.api.scriptReply('DELETE /payments/payment-1', buildErrorReply(404, 'not_found'));
  await phone.dispatch(queueAction('payment-1', [buildDeleteOperation('payments', 'payment-1')]));

  await phone.dispatch(synchronize());

  expect(phone.select(selectPendingItems)).toEqual([]);
});

test('rejects the upload of a file that is not on the phone', async () => {
  await phone.dispatch(queueAction(tenant.id, [buildUploadOperation('/files/absent.jpg')]));

  await phone.dispatch(synchronize());

  expect(phone.select(selectRecordRejection, tenant.id).rejection.code).toBe('file_missing');
});

describe('a create that comes back under another id', () => {
  beforeEach(async () => {
    phone.api.scriptReply('POST /documents', { data: { id: 'server-receipt' } });
    await phone.dispatch(queueCreate('documents', { id: 'phone-receipt' }));
  });
  const queueSend = () =>
    queueAction('phone-receipt', [{ method: 'POST', url: '/documents/phone-receipt/send' }]);

  test('rewrites the operations already queued', async () => {
    await phone.dispatch(queueSend());

    await phone.dispatch(synchronize());

    expect(getRoutes(phone).at(-1)).toBe('POST /documents/server-receipt/send');
  });

  test('rewrites an operation queued afterwards', async () => {
    await phone.dispatch(synchronize());
    await phone.dispatch(queueSend());

    await phone.dispatch(synchronize());

    expect(getRoutes(phone).at(-1)).toBe('POST /documents/server-receipt/send');
  });

  test('does not send the document when the queue voids it under that id', async () => {
    const voidChange = upsertRecord('documents', { id: 'server-receipt', voidedAt: '2027-04-03' });
    await phone.dispatch(queueSend());
    await phone.dispatch(
      queueAction('server-receipt', [
        { method: 'POST', url: '/documents/server-receipt/void', changes: [voidChange] },
      ]),
    );

    await phone.dispatch(synchronize());

    expect(getRoutes(phone)).toEqual(['POST /documents', 'POST /documents/server-receipt/void']);
  });

  test('resolves the id that a screen holds', async () => {
    await phone.dispatch(synchronize());

    expect(phone.select(selectResolvedId, 'phone-receipt')).toBe('server-receipt');
  });
});

test('a conflicting edit reports the second draft and leaves the first reachable', async () => {
  phone.api.scriptReply('PATCH /inspections/first-draft', { data: { id: 'second-draft' } });
  await phone.dispatch(queueUpdate('inspections', 'first-draft', { remarks: 'Damp' }));

  await phone.dispatch(synchronize());

  expect(phone.select(selectConflictCopyId, 'first-draft')).toBe('second-draft');
  expect(phone.select(selectResolvedId, 'first-draft')).toBe('first-draft');
});

describe('a held group', () => {
  let groupId;
  beforeEach(async () => {
    groupId = await phone.dispatch(queueCreate('tenants', tenant, { holdMs: 8_000 }));
  });

  test('is not sent during the hold', async () => {
    await phone.dispatch(synchronize());

    expect(getRoutes(phone)).toEqual([]);
  });

  test('is sent after the hold', async () => {
    jest.advanceTimersByTime(8_000);

    await phone.dispatch(synchronize());

    expect(getRoutes(phone)).toEqual(['POST /tenants']);
  });

  test('is sent once released', async () => {
    phone.dispatch(releaseGroup(groupId));

    await phone.dispatch(synchronize());

    expect(getRoutes(phone)).toEqual(['POST /tenants']);
  });
});

describe('cancelGroup', () => {
  test('removes a group that was never attempted', async () => {
    const groupId = await phone.dispatch(queueCreate('tenants', tenant));

    await phone.dispatch(cancelGroup(groupId));

    expect(phone.select(selectRecord, 'tenants', tenant.id)).toBeUndefined();
  });

  test('refuses a group whose reply was lost', async () => {
    phone.api.scriptReply('POST /tenants', LOST_REPLY);
    const groupId = await phone.dispatch(queueCreate('tenants', tenant));
    await phone.dispatch(synchronize());

    expect(await phone.dispatch(cancelGroup(groupId))).toBe(false);
  });

  test('refuses a group whose first operation has already synced', async () => {
    const groupId = await phone.dispatch(queueCreate('tenants', tenant));
    await phone.dispatch(synchronize());
    await phone.dispatch(queueCreate('leases', { id: 'lease-1' }, { groupId }));

    expect(await phone.dispatch(cancelGroup(groupId))).toBe(false);
  });

  test('refuses a group that another action depends on', async () => {
    const groupId = await phone.dispatch(queueCreate('tenants', tenant));
    await phone.dispatch(queueCreate('leases', { id: 'lease-1', tenantIds: [tenant.id] }));

    expect(await phone.dispatch(cancelGroup(groupId))).toBe(false);
  });
});

describe('operations with one mergeKey', () => {
  const queueSave = (baseVersion, version) =>
    queueUpdate('inspections', 'draft-1', { baseVersion, version }, 'draft-1');

  test('become one request from the first base version', async () => {
    await phone.dispatch(queueSave('v1', 'v2'));
    await phone.dispatch(queueSave('v2', 'v3'));

    await phone.dispatch(synchronize());

    expect(phone.api.getWrites().map(({ body }) => body)).toEqual([
      { baseVersion: 'v1', version: 'v3' },
    ]);
  });

  test('are not merged once the first was attempted', async () => {
    phone.api.scriptReply('PATCH /inspections/draft-1', LOST_REPLY);
    await phone.dispatch(queueSave('v1', 'v2'));
    await phone.dispatch(synchronize());
    await phone.dispatch(queueSave('v2', 'v3'));

    await phone.dispatch(synchronize());

    expect(phone.api.getWrites().map(({ body }) => body.version)).toEqual(['v2', 'v2', 'v3']);
  });
});

test('an empty 204 reply confirms the operation whatever its content type', async () => {
  const headers = { 'content-type': 'text/html', 'sync-version': '2' };
  phone.api.scriptReply('POST /payments', { status: 204, data: '', headers });
  await phone.dispatch(queueCreate('payments', { id: 'payment-1' }));

  await phone.dispatch(synchronize());

  expect(phone.select(selectPendingItems)).toEqual([]);
});
