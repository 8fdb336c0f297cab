import { createTestStore } from '../../../test/createTestStore';
import { buildReceiptedRental } from '../../../test/documentFactories';
import { buildPayment, buildPeriod, buildRental, buildSendLog } from '../../../test/factories';
import { networkChanged, selectOperations, selectPendingItems } from '../../sync';
import { downloadSignatures } from './fileSync';
import { issueRentDocument, reissueDocument } from './issuing';
import { selectDocument, selectDocumentSendState, selectSendLogs } from './selectors';
import { sendDocument } from './sending';
import { voidDocument } from './voiding';

const listQueuedUrls = (store) => selectOperations(store.getState()).map(({ url }) => url);

function createStoreWithReceipt(sendLogFields) {
  const { receipt, records } = buildReceiptedRental();
  const sendLogs = sendLogFields ? [buildSendLog(receipt, sendLogFields)] : [];
  return { receipt, ...createTestStore({ records: { ...records, sendLogs } }) };
}

function createStoreWithPaidPeriod() {
  const { rentPeriod, records } = buildReceiptedRental();
  const { store } = createTestStore({ records: { ...records, documents: [] } });
  const issueReceipt = () =>
    store.dispatch(issueRentDocument({ kind: 'receipt', rentPeriodId: rentPeriod.id }));
  return { store, issueReceipt };
}

describe('issuing', () => {
  test('a receipt exists at once, without a number', async () => {
    const { store, issueReceipt } = createStoreWithPaidPeriod();

    const documentId = await issueReceipt();

    expect(selectDocument(store.getState(), documentId)).toMatchObject({
      number: null,
      issuedOn: '2027-04-03',
      snapshot: { tenantNames: ['Léa Fontaine'], paidCents: 85_000 },
    });
  });

  test('two taps issue one receipt', async () => {
    const { store, issueReceipt } = createStoreWithPaidPeriod();

    await Promise.all([issueReceipt(), issueReceipt()]);

    expect(listQueuedUrls(store)).toEqual(['/documents']);
  });

  test('a notice includes what earlier months still owe', async () => {
    const { lease, rentPeriod, records } = buildRental();
    const mayPeriod = buildPeriod(lease, '2027-05');
    const payments = [buildPayment(rentPeriod, { amountCents: 40_000 })];
    const { store } = createTestStore({
      records: { ...records, rentPeriods: [rentPeriod, mayPeriod], payments },
    });

    const documentId = await store.dispatch(
      issueRentDocument({ kind: 'notice', rentPeriodId: mayPeriod.id }),
    );

    expect(selectDocument(store.getState(), documentId).snapshot.amountDueCents).toBe(130_000);
  });

  test('a notice leaves out what a former tenant owes', async () => {
    const { lease, rentPeriod, records } = buildRental();
    const aprilPeriod = { ...rentPeriod, tenantIds: ['former-tenant'] };
    const mayPeriod = buildPeriod(lease, '2027-05');
    const { store } = createTestStore({
      records: { ...records, rentPeriods: [aprilPeriod, mayPeriod] },
    });

    const documentId = await store.dispatch(
      issueRentDocument({ kind: 'notice', rentPeriodId: mayPeriod.id }),
    );

    expect(selectDocument(store.getState(), documentId).snapshot.amountDueCents).toBe(85_000);
  });

  test('reissuing voids the receipt before it issues another', async () => {
    const { store, receipt } = createStoreWithReceipt();

    await store.dispatch(reissueDocument(receipt.id));

    expect(listQueuedUrls(store)).toEqual([`/documents/${receipt.id}/void`, '/documents']);
  });
});

describe('sending', () => {
  test('two taps queue one email', async () => {
    const { store, receipt } = createStoreWithReceipt({ state: 'sent' });
    const resendReceipt = () =>
      store.dispatch(sendDocument({ documentId: receipt.id, resend: true }));

    await Promise.all([resendReceipt(), resendReceipt()]);

    expect(listQueuedUrls(store)).toEqual([`/documents/${receipt.id}/send`]);
  });

  test('a sent document is not sent again without resend', async () => {
    const { store, receipt } = createStoreWithReceipt({ state: 'sent' });

    await store.dispatch(sendDocument({ documentId: receipt.id }));

    expect(listQueuedUrls(store)).toEqual([]);
  });

  test('a queued receipt and its send are one pending item', async () => {
    const { store, issueReceipt } = createStoreWithPaidPeriod();

    await store.dispatch(sendDocument({ documentId: await issueReceipt() }));

    expect(selectPendingItems(store.getState())).toHaveLength(1);
  });

  test.each([
    ['queued', 'queued'],
    ['sent', 'sent'],
    ['failed', 'failed'],
    ['bounced', 'bounced'],
    ['cancelled', 'unsent'],
  ])('a %s send makes its document %s', (state, expected) => {
    const { store, receipt } = createStoreWithReceipt({ state });

    expect(selectDocumentSendState(store.getState(), receipt.id)).toBe(expected);
  });
});

describe('voiding', () => {
  test('drops a send that was never attempted', async () => {
    const { store, receipt } = createStoreWithReceipt();
    await store.dispatch(sendDocument({ documentId: receipt.id }));

    await store.dispatch(voidDocument(receipt.id));

    expect(listQueuedUrls(store)).toEqual([`/documents/${receipt.id}/void`]);
  });

  test('shows a send that the server has queued as cancelled', async () => {
    const { store, receipt } = createStoreWithReceipt({ state: 'queued' });

    await store.dispatch(voidDocument(receipt.id));

    expect(selectSendLogs(store.getState(), receipt.id)[0].state).toBe('cancelled');
  });
});

test('downloads the former signature that a snapshot names, and the current one', async () => {
  const { records } = buildReceiptedRental({ landlord: { signatureUrl: '/files/former.png' } });
  const landlords = [{ ...records.landlords[0], signatureUrl: '/files/current.png' }];
  const { store, adapters } = createTestStore({ records: { ...records, landlords } });
  store.dispatch(networkChanged(true));

  await store.dispatch(downloadSignatures());

  expect(adapters.files.download.mock.calls.map(([url]) => url)).toEqual([
    'https://api.quitus.test/files/former.png',
    'https://api.quitus.test/files/current.png',
  ]);
});
