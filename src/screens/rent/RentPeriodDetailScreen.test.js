import { fireEvent, screen } from '@testing-library/react-native';

import { buildDocument, buildPayment, buildRental } from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { listQueuedRequests } from '../../../test/rentActions';
import { selectOperations, selectRecords } from '../../sync';

jest.useFakeTimers();

async function renderDetail({ lease, property, paidCents, hasReceipt = false } = {}) {
  const rental = buildRental({ lease, property });
  const { rentPeriod } = rental;
  const payments = paidCents ? [buildPayment(rentPeriod, { amountCents: paidCents })] : [];
  const receipt = buildDocument(rental.lease, {
    rentPeriodId: rentPeriod.id,
    paymentIds: payments.map(({ id }) => id),
    snapshot: { tenantNames: ['Léa Fontaine'] },
  });
  return renderApp({
    records: { ...rental.records, payments, documents: hasReceipt ? [receipt] : [] },
    route: ['RentPeriodDetail', { rentPeriodId: rentPeriod.id }],
  });
}

const typeAmount = (text) => fireEvent.changeText(screen.getByLabelText('Amount'), text);
const listRecords = (store, collection) => selectRecords(store.getState(), collection);
const listAmounts = (store) => listRecords(store, 'payments').map(({ amountCents }) => amountCents);

async function savePayment(amountText) {
  await pressButton('Add payment');
  typeAmount(amountText);
  await pressButton(/^Save/);
}

describe('adding a payment', () => {
  test('proposes the balance', async () => {
    await renderDetail({ paidCents: 40_000 });

    await pressButton('Add payment');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('450.00');
    expect(screen.getByText('This settles April in full.')).toBeOnTheScreen();
  });

  test.each([
    ['flat', /French law requires an acknowledgment/],
    ['parking', /An acknowledgment confirms it to your tenant/],
  ])('explains the acknowledgment of a %s', async (type, expectedMessage) => {
    await renderDetail({ property: { type } });

    await savePayment('400');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a partial payment leads to an acknowledgment', async () => {
    const { store } = await renderDetail();
    await savePayment('400');

    await pressButton('Create acknowledgment');

    await screen.findByText('Acknowledgment created');
    expect(listRecords(store, 'documents')).toMatchObject([{ kind: 'acknowledgment' }]);
  });

  test('a partly paid period cannot have a receipt', async () => {
    await renderDetail({ paidCents: 40_000 });

    expect(screen.getByRole('button', { name: 'Generate receipt' })).toBeDisabled();
  });

  test.each([
    ['abc', 'Enter an amount like 850 or 850.50.'],
    ['0', 'Enter more than 0.'],
    ['100 000,01', 'The maximum is €100,000.'],
  ])('refuses %j and keeps it in the field', async (amountText, message) => {
    const { store } = await renderDetail();

    await savePayment(amountText);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(amountText);
    expect(listQueuedRequests(store)).toEqual([]);
  });

  test('a storage failure is shown and keeps the input', async () => {
    const { adapters } = await renderDetail();
    adapters.storage.multiSet.mockRejectedValue(new Error('disk full'));

    await savePayment('400');

    expect(screen.getByText(/couldn’t be saved on your phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('400');
  });

  test('closing the sheet asks before typed text is lost', async () => {
    await renderDetail();
    await pressButton('Add payment');
    typeAmount('400');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a payment above the balance', () => {
  test('queues every part before the receipts', async () => {
    const { store } = await renderDetail();

    await savePayment('1700');

    expect(listQueuedRequests(store)).toEqual([
      'POST /payments',
      'POST /rent-periods',
      'POST /payments',
      'POST /documents',
      'POST /documents',
    ]);
  });

  test('stays whole when the split is declined', async () => {
    const { store } = await renderDetail();
    await pressButton('Add payment');
    typeAmount('900');

    fireEvent.press(screen.getByRole('switch', { name: /Split over other months/ }));
    await pressButton('Save payment');

    expect(listAmounts(store)).toEqual([90_000]);
  });

  test('is an excess to refund when the lease has no other month', async () => {
    await renderDetail({ lease: { endDate: '2027-04-30' } });

    await savePayment('900');

    expect(await screen.findByText('€50.00 to refund')).toBeOnTheScreen();
  });
});

describe('changing a payment that has a receipt', () => {
  async function openPaymentAction(label) {
    const app = await renderDetail({ paidCents: 85_000, hasReceipt: true });
    await pressButton(/^Transfer/);
    await pressButton(label);
    await screen.findByText(/This voids one document: Receipt Q-2027-0001/);
    return app;
  }

  const listDocumentStates = (store) =>
    listRecords(store, 'documents').map(({ kind, voidedAt }) => [kind, Boolean(voidedAt)]);

  test('deleting it voids the receipt', async () => {
    const { store } = await openPaymentAction('Delete payment');

    await pressButton('Delete');

    await screen.findByText('Payment deleted');
    expect(listDocumentStates(store)).toEqual([['receipt', true]]);
  });

  test('lowering it replaces the receipt with an acknowledgment', async () => {
    const { store } = await openPaymentAction('Correct payment');

    typeAmount('800');
    await pressButton('Save correction');

    expect(listDocumentStates(store)).toEqual([
      ['receipt', true],
      ['acknowledgment', false],
    ]);
  });

  test('saving it unchanged keeps the receipt', async () => {
    const { store } = await openPaymentAction('Correct payment');

    await pressButton('Save correction');

    expect(listQueuedRequests(store)).toEqual([]);
  });
});

describe('adjusting the charges', () => {
  async function saveReduction(amountText) {
    const app = await renderDetail();
    await pressButton('More actions');
    await pressButton(/Adjust the charges/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Reduction' }));
    await pressButton('Yearly adjustment');
    typeAmount(amountText);
    await pressButton('Save adjustment');
    return app;
  }

  test('a reduction is saved as a negative amount', async () => {
    const { store } = await saveReduction('32,50');

    expect(selectOperations(store.getState())[0].body.adjustments).toEqual([
      { label: 'Yearly adjustment', amountCents: -3_250 },
    ]);
  });

  test('a reduction cannot exceed the total', async () => {
    await saveReduction('850.01');

    expect(screen.getByText('A reduction can’t exceed the month’s total.')).toBeOnTheScreen();
  });
});

describe('a reduction above the pro-rated rent', () => {
  function renderReducedPeriod() {
    const { rentPeriod, records } = buildRental({ lease: { endDate: '2027-04-10' } });
    const adjustments = [{ label: 'Works', amountCents: -40_000 }];
    return renderApp({
      records: { ...records, rentPeriods: [{ ...rentPeriod, adjustments, totalCents: 0 }] },
      route: ['RentPeriodDetail', { rentPeriodId: rentPeriod.id }],
    });
  }

  test('shows its unused part', async () => {
    await renderReducedPeriod();

    expect(screen.getByText('€116.66')).toBeOnTheScreen();
  });

  test('announces the pro-rated total on removal', async () => {
    await renderReducedPeriod();

    await pressButton('Remove: Works');

    expect(await screen.findByText('The month’s total becomes €283.34.')).toBeOnTheScreen();
  });
});
