import { buildErrorReply, LOST_REPLY } from '../../test/createScriptedApi';
import { buildTenant } from '../../test/factories';
import { queueUpdate } from '../../test/queueActions';
import { startPhone } from '../../test/startPhone';
import { selectLoadState, selectRecord, selectRecords, synchronize } from '.';

const lea = buildTenant();
const hugo = buildTenant({ firstName: 'Hugo' });
let phone;

async function pullPage(page) {
  phone.api.scriptPull(page);
  await phone.dispatch(synchronize());
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhone();
});

test('follows the pages of a pull', async () => {
  phone.api.scriptPull({ records: { tenants: [lea] }, version: 5, hasMore: true });

  await pullPage({ records: { tenants: [hugo] }, version: 9 });

  expect(phone.select(selectRecords, 'tenants')).toEqual([lea, hugo]);
});

test('shows nothing of a pull that was interrupted', async () => {
  phone.api.scriptPull({ records: { tenants: [lea] }, version: 5, hasMore: true });
  phone.api.scriptReply('GET /sync', LOST_REPLY);

  await phone.dispatch(synchronize());

  expect(phone.select(selectRecords, 'tenants')).toEqual([]);
  expect(phone.select(selectLoadState)).toBe('failed');
});

test('resumes from the stored version after a restart', async () => {
  await pullPage({ records: { tenants: [lea] }, version: 5 });
  await phone.restart();

  await pullPage({ version: 5 });

  expect(phone.api.requests.at(-1).params).toEqual({ since: 5 });
});

test('a deleted record stays deleted after a restart', async () => {
  await pullPage({ records: { tenants: [lea, hugo] }, version: 5 });
  await pullPage({ deletedIds: { tenants: [lea.id] }, version: 6 });

  await phone.restart();

  expect(phone.select(selectRecords, 'tenants')).toEqual([hugo]);
});

test('replaces the copy when the server was restored from a backup', async () => {
  await pullPage({ records: { tenants: [lea, hugo] }, version: 9 });
  phone.api.scriptReply('GET /sync', buildErrorReply(409, 'sync_reset_required'));
  await pullPage({ records: { tenants: [lea] }, version: 5 });

  await phone.restart();

  expect(phone.select(selectRecords, 'tenants')).toEqual([lea]);
});

test('hides a pending edit of a record that another phone deleted', async () => {
  await pullPage({ records: { tenants: [lea] }, version: 5 });
  phone.api.scriptReply(`PATCH /tenants/${lea.id}`, buildErrorReply(404, 'not_found'));
  await phone.dispatch(queueUpdate('tenants', lea.id, { phone: '06 12 34 56 78' }));

  await pullPage({ deletedIds: { tenants: [lea.id] }, version: 6 });

  expect(phone.select(selectRecord, 'tenants', lea.id)).toBeUndefined();
});
