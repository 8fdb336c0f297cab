import { buildErrorReply, LOST_REPLY } from '../../../test/createScriptedApi';
import { buildReceiptedRental } from '../../../test/documentFactories';
import { buildLandlord, buildRental, buildSubscription } from '../../../test/factories';
import { startPhone } from '../../../test/startPhone';
import { discardOperation, retryOperation, selectOperations, synchronize } from '../../sync';
import { sendDocument } from '../documents';
import { updateLease } from '../leases/leaseThunks';
import { planLeaseUpdate } from '../leases/updatePlan';
import { saveProfile } from '../profile/profileThunks';
import { saveTenant } from '../tenants/tenantThunks';
import { saveAdjustments } from './adjustmentThunks';
import { correctPayment, deletePayment, settlePeriod } from './paymentThunks';

const ADJUSTMENTS = [{ label: 'Waste tax', amountCents: 5_000 }];
const RENT_CHANGES = { rentCents: 85_000, effectiveDate: '2027-04-01' };
const SWIPE_ROUTES = ['POST /payments', 'POST /documents', 'POST /documents/{id}/send'];
let phone;
let rental;

async function startWithRental(builtRental) {
  jest.useFakeTimers();
  rental = builtRental;
  phone = await startPhone();
  phone.api.scriptPull({
    records: {
      landlords: [buildLandlord()],
      subscriptions: [buildSubscription()],
      ...rental.records,
    },
  });
  await phone.dispatch(synchronize());
}

/** Syncs, and returns the routes of the writes that it made. */
async function pushRoutes() {
  const earlierWriteCount = phone.api.getWrites().length;
  await phone.dispatch(synchronize());
  return phone.api
    .getWrites()
    .slice(earlierWriteCount)
    .map(({ route }) => route.replace(/[\da-f-]{36}/, '{id}'));
}

async function swipeAndSend() {
  const settlement = await phone.dispatch(settlePeriod(rental.rentPeriod.id));
  const { receiptId, groupId } = settlement;
  await phone.dispatch(sendDocument({ documentId: receiptId, groupId }));
  return settlement;
}

const adjustPeriod = (voidDocumentIds = []) =>
  saveAdjustments({ period: rental.rentPeriod, adjustments: ADJUSTMENTS, voidDocumentIds });
const changeRent = (voidDocumentIds = []) =>
  updateLease({ leaseId: rental.lease.id, changes: RENT_CHANGES, voidDocumentIds });
const changeEmail = (email = 'lea@example.invalid') =>
  saveTenant({ tenantId: rental.tenant.id, values: { email } });

/** Queues `action`, whose request the server will reject once. Resolves to its operation. */
async function queueRejectedAction(action) {
  await phone.dispatch(action);
  const operation = phone.select(selectOperations).at(-1);
  const route = `${operation.method} ${operation.url}`;
  phone.api.scriptReply(route, buildErrorReply(409, 'documents_affected'));
  return operation;
}

describe('a swipe and its send after a rejected change', () => {
  beforeEach(() => startWithRental(buildRental()));

  test.each([
    ['PATCH /rent-periods/{id}', adjustPeriod],
    ['PATCH /leases/{id}', changeRent],
    ['PATCH /tenants/{id}', changeEmail],
    ['PATCH /landlord', () => saveProfile({ address: '3 rue Neuve' })],
  ])('wait for %s', async (route, buildAction) => {
    await queueRejectedAction(buildAction());
    await swipeAndSend();

    expect(await pushRoutes()).toEqual([route]);
  });

  test('follow the retried change', async () => {
    const { id } = await queueRejectedAction(adjustPeriod());
    await swipeAndSend();
    await pushRoutes();

    await phone.dispatch(retryOperation(id));

    expect(await pushRoutes()).toEqual(['PATCH /rent-periods/{id}', ...SWIPE_ROUTES]);
  });

  test('follow the corrected change', async () => {
    await queueRejectedAction(changeEmail());
    await swipeAndSend();
    await pushRoutes();

    await phone.dispatch(changeEmail('lea@example.com'));

    expect(await pushRoutes()).toEqual(['PATCH /tenants/{id}', ...SWIPE_ROUTES]);
  });

  test('are sent once the change is discarded', async () => {
    const { id } = await queueRejectedAction(adjustPeriod());
    await swipeAndSend();
    await pushRoutes();

    await phone.dispatch(discardOperation(id));

    expect(await pushRoutes()).toEqual(SWIPE_ROUTES);
  });

  test('keep their receipt when the lease change is reviewed', async () => {
    await queueRejectedAction(changeRent());
    await swipeAndSend();
    await pushRoutes();

    expect(phone.select(planLeaseUpdate, rental.lease.id, {}).documentsToVoid).toEqual([]);
  });
});

describe('with a numbered receipt', () => {
  beforeEach(() => startWithRental(buildReceiptedRental()));
  const sendReceipt = () => phone.dispatch(sendDocument({ documentId: rental.receipt.id }));
  const correctMethod = () => correctPayment(rental.records.payments[0].id, { method: 'cash' });

  test('a send waits for a rejected change of the address', async () => {
    await queueRejectedAction(changeEmail());
    await sendReceipt();

    expect(await pushRoutes()).toEqual(['PATCH /tenants/{id}']);
  });

  test.each([
    ['deleting the payment', () => deletePayment(rental.records.payments[0].id)],
    ['correcting the payment', correctMethod],
    ['an adjustment', () => adjustPeriod([rental.receipt.id])],
    ['a lease update', () => changeRent([rental.receipt.id])],
  ])('%s drops its queued send', async (_, buildAction) => {
    await sendReceipt();

    await phone.dispatch(buildAction());

    expect(await pushRoutes()).not.toContain('POST /documents/{id}/send');
  });

  test('a send without a reply is not repeated after the void', async () => {
    phone.api.scriptReply(`POST /documents/${rental.receipt.id}/send`, LOST_REPLY);
    await sendReceipt();
    await pushRoutes();

    await phone.dispatch(deletePayment(rental.records.payments[0].id));

    expect(await pushRoutes()).toEqual(['DELETE /payments/{id}']);
  });

  test.each([
    ['an adjustment', adjustPeriod],
    ['a lease update', changeRent],
  ])('fixing %s voids the documents of both approvals', async (_, buildAction) => {
    await queueRejectedAction(buildAction([rental.receipt.id]));
    await pushRoutes();

    await phone.dispatch(buildAction(['notice-1']));
    await pushRoutes();

    expect(phone.api.getWrites().at(-1).body.voidDocumentIds).toEqual([
      rental.receipt.id,
      'notice-1',
    ]);
  });

  test('the send of a corrected receipt follows the id that the server kept', async () => {
    phone.api.scriptReply('POST /documents', { data: { id: 'server-receipt' } });
    const reissuedReceipt = await phone.dispatch(correctMethod());
    await phone.dispatch(sendDocument({ documentId: reissuedReceipt.id }));

    expect((await pushRoutes()).at(-1)).toBe('POST /documents/server-receipt/send');
  });
});

describe('deleting the payment of a queued swipe', () => {
  test('drops the send from its snackbar', async () => {
    await startWithRental(buildRental());
    const { paymentId } = await swipeAndSend();

    await phone.dispatch(deletePayment(paymentId));

    expect(await pushRoutes()).toEqual([
      'POST /payments',
      'POST /documents',
      'DELETE /payments/{id}',
    ]);
  });

  test('drops the whole swipe when the payment would email the receipt', async () => {
    await startWithRental(buildRental({ lease: { autoSendReceipt: true } }));
    const { paymentId } = await swipeAndSend();

    await phone.dispatch(deletePayment(paymentId));

    expect(await pushRoutes()).toEqual([]);
  });
});
