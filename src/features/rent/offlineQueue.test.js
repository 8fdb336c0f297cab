import { buildErrorReply, LOST_REPLY } from '../../../test/createScriptedApi';
import { buildReceiptedRental } from '../../../test/documentFactories';
import { buildLandlord, buildRental, buildSubscription } from '../../../test/factories';
import { startPhone } from '../../../test/startPhone';
import { discardOperation, retryOperation, selectOperations, synchronize } from '../../sync';
import { issueRentDocument, selectDocumentSendState, sendDocument } from '../documents';
import { reissueDocument } from '../documents/issuing';
import { updateLease } from '../leases/leaseThunks';
import { selectPeriodPayments } from '../leases/periodSelectors';
import { planLeaseUpdate } from '../leases/updatePlan';
import { saveProfile } from '../profile/profileThunks';
import { saveTenant } from '../tenants/tenantThunks';
import { saveAdjustments } from './adjustmentThunks';
import { addPayment, correctPayment, deletePayment, settlePeriod } from './paymentThunks';
import { selectLiveDocuments } from './selectors';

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

  test('is unsent after the void that dropped its send is discarded', async () => {
    await sendReceipt();
    const { id } = await queueRejectedAction(adjustPeriod([rental.receipt.id]));
    await pushRoutes();

    await phone.dispatch(discardOperation(id));

    expect(phone.select(selectDocumentSendState, rental.receipt.id)).toBe('unsent');
  });

  test('the review of a rejected lease update lists it after a later void', async () => {
    await queueRejectedAction(changeRent());
    await phone.dispatch(correctMethod());
    await pushRoutes();

    const { documentsToVoid } = phone.select(planLeaseUpdate, rental.lease.id, {});

    expect(documentsToVoid.map(({ id }) => id)).toEqual([rental.receipt.id]);
  });

  test('a new lease update does not list it after a queued void', async () => {
    await phone.dispatch(adjustPeriod([rental.receipt.id]));

    const { documentsToVoid } = phone.select(planLeaseUpdate, rental.lease.id, RENT_CHANGES);

    expect(documentsToVoid).toEqual([]);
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

describe('deleting a queued partial payment with auto-send', () => {
  let paymentId;

  beforeEach(async () => {
    await startWithRental(buildRental({ lease: { autoSendReceipt: true } }));
    const period = rental.rentPeriod;
    const parts = [{ period, amountCents: 30_000 }];
    await phone.dispatch(addPayment({ period, parts, paidOn: '2027-04-05', method: 'cash' }));
    paymentId = phone.select(selectPeriodPayments, period.id)[0].id;
  });

  const acknowledgePayment = () =>
    phone.dispatch(
      issueRentDocument({ kind: 'acknowledgment', rentPeriodId: rental.rentPeriod.id }),
    );

  test.each([
    ['its acknowledgment', acknowledgePayment],
    ['the receipt of a later swipe', swipeAndSend],
  ])('voids %s', async (_, issueDocument) => {
    await issueDocument();

    await phone.dispatch(deletePayment(paymentId));

    expect(phone.select(selectLiveDocuments, rental.rentPeriod.id)).toEqual([]);
  });

  test('drops the send of its acknowledgment', async () => {
    await phone.dispatch(sendDocument({ documentId: await acknowledgePayment() }));

    await phone.dispatch(deletePayment(paymentId));

    expect(await pushRoutes()).not.toContain('POST /documents/{id}/send');
  });
});

describe('fixing a rejected payment correction', () => {
  const correctAmount = (amountCents) =>
    phone.dispatch(correctPayment(rental.records.payments[0].id, { amountCents }));
  let firstDocument;

  beforeEach(async () => {
    await startWithRental(buildReceiptedRental());
    const route = `PATCH /payments/${rental.records.payments[0].id}`;
    phone.api.scriptReply(route, buildErrorReply(422, 'validation_failed'));
    firstDocument = await correctAmount(30_000);
  });

  test('issues only the last acknowledgment', async () => {
    await pushRoutes();

    const { id } = await correctAmount(20_000);

    expect(phone.select(selectOperations)).toMatchObject([
      { method: 'PATCH', body: { reissuedDocumentId: id } },
      { url: '/documents', body: { id } },
    ]);
  });

  test('shows only the last acknowledgment', async () => {
    await pushRoutes();

    const { id } = await correctAmount(20_000);

    expect(phone.select(selectLiveDocuments, rental.rentPeriod.id)).toMatchObject([{ id }]);
  });

  test('drops the acknowledgment of a blocked correction too', async () => {
    await correctAmount(25_000);
    await pushRoutes();

    await correctAmount(20_000);

    expect(await pushRoutes()).toEqual(['PATCH /payments/{id}', 'POST /documents']);
  });

  test('drops the reissue of the replaced acknowledgment', async () => {
    await phone.dispatch(reissueDocument(firstDocument.id));
    await pushRoutes();

    await correctAmount(20_000);

    expect(await pushRoutes()).toEqual(['PATCH /payments/{id}', 'POST /documents']);
  });

  test('keeps an adjustment that voids the replaced acknowledgment', async () => {
    const secondDocument = await correctAmount(25_000);
    await phone.dispatch(adjustPeriod([firstDocument.id, secondDocument.id]));
    await pushRoutes();

    await correctAmount(20_000);

    expect(await pushRoutes()).toContain('PATCH /rent-periods/{id}');
  });
});

test('fixing the rejected payment of a swipe issues one receipt', async () => {
  await startWithRental(buildRental());
  phone.api.scriptReply('POST /payments', buildErrorReply(422, 'validation_failed'));
  const { paymentId } = await swipeAndSend();
  await pushRoutes();

  await phone.dispatch(correctPayment(paymentId, { method: 'cash' }));

  expect(await pushRoutes()).toEqual(['POST /payments', 'POST /documents']);
});
