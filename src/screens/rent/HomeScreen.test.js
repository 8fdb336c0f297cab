import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildReceiptedRental } from '../../../test/documentFactories';
import {
  buildLandlord,
  buildPayment,
  buildPeriod,
  buildRental,
  buildSendLog,
  buildSubscription,
  mergeRecords,
} from '../../../test/factories';
import { fillField, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { listQueuedRequests, swipeRow } from '../../../test/rentActions';
import { getPeriodNote } from '../../features/rent/home/periodNote';
import { navigationRef } from '../../navigation/navigationRef';
import { selectOperations } from '../../sync';

// A gesture reaches the JavaScript thread through queueMicrotask.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

// A row builds its note once for each render.
jest.mock('../../features/rent/home/periodNote', () => ({
  getPeriodNote: jest.fn(jest.requireActual('../../features/rent/home/periodNote').getPeriodNote),
}));

const HUGO = { firstName: 'Hugo', lastName: 'Marchand', email: 'hugo@example.com' };

async function renderRental(overrides, otherRecords = {}) {
  const rental = buildRental(overrides);
  const app = await renderApp({ records: mergeRecords(rental.records, otherRecords) });
  return { ...rental, ...app };
}

const getRow = (name) => screen.getByRole('button', { name });

describe('swipe', () => {
  test('pays the period and creates its receipt', async () => {
    const { rentPeriod, store } = await renderRental();

    await swipeRow(rentPeriod);

    expect(getRow(/Léa Fontaine.*Paid, not sent yet/)).toBeOnTheScreen();
    expect(screen.getByText('Number pending')).toBeOnTheScreen();
    expect(listQueuedRequests(store)).toEqual(['POST /payments', 'POST /documents']);
  });

  test('pays the balance today by the last method', async () => {
    const { rentPeriod, records } = buildRental();
    const payments = [buildPayment(rentPeriod, { amountCents: 40_000, method: 'cheque' })];
    const { store } = await renderApp({ records: { ...records, payments } });

    await swipeRow(rentPeriod);

    expect(selectOperations(store.getState())[0].body).toMatchObject({
      amountCents: 45_000,
      paidOn: '2027-04-03',
      method: 'cheque',
      settlesBalance: true,
    });
  });

  test('plays one haptic at the threshold', async () => {
    const { rentPeriod, adapters } = await renderRental();

    await swipeRow(rentPeriod);

    expect(adapters.haptics.playThreshold).toHaveBeenCalledTimes(1);
  });

  test('released before the threshold changes nothing', async () => {
    const { rentPeriod, store } = await renderRental();

    await swipeRow(rentPeriod, 80);

    expect(listQueuedRequests(store)).toEqual([]);
  });

  test('is available as an accessibility action, which pays once when repeated', async () => {
    const { store } = await renderRental();
    const row = getRow(/Léa Fontaine/);

    await act(async () => {
      fireEvent(row, 'accessibilityAction');
      fireEvent(row, 'accessibilityAction');
    });

    expect(listQueuedRequests(store)).toEqual(['POST /payments', 'POST /documents']);
  });

  test('renders no other row', async () => {
    const other = buildRental({ tenant: HUGO, lease: { dueDay: 10 } });
    const { rentPeriod } = await renderRental({}, other.records);
    getPeriodNote.mockClear();

    await swipeRow(rentPeriod);

    const renderedIds = new Set(getPeriodNote.mock.calls.map(([{ period }]) => period.id));
    expect([...renderedIds]).toEqual([rentPeriod.id]);
  });

  test('after the trial opens the paywall and changes nothing', async () => {
    const subscriptions = [buildSubscription({ trialEndsAt: '2027-04-02T08:00:00Z' })];
    const { rentPeriod, records } = buildRental();
    const { store } = await renderApp({ records: { ...records, subscriptions } });

    await swipeRow(rentPeriod);

    expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
    expect(listQueuedRequests(store)).toEqual([]);
  });

  test('with an incomplete profile asks for it and changes nothing', async () => {
    const landlords = [buildLandlord({ address: '' })];
    const { rentPeriod, store } = await renderRental({}, { landlords });

    await swipeRow(rentPeriod);

    expect(screen.getByRole('button', { name: 'Complete my profile' })).toBeOnTheScreen();
    expect(listQueuedRequests(store)).toEqual([]);
  });

  test('reports a storage failure and leaves the period due', async () => {
    const { rentPeriod, adapters } = await renderRental();
    adapters.storage.multiSet.mockRejectedValue(new Error('disk full'));

    await swipeRow(rentPeriod);

    expect(screen.getByText(/couldn’t be saved on your phone/)).toBeOnTheScreen();
    expect(getRow(/Léa Fontaine.*Due/)).toBeOnTheScreen();
  });

  test('is removed from the queue by Undo', async () => {
    const { rentPeriod, store } = await renderRental();
    await swipeRow(rentPeriod);

    await pressButton('Undo');

    expect(getRow(/Léa Fontaine.*Due/)).toBeOnTheScreen();
    expect(listQueuedRequests(store)).toEqual([]);
  });

  test('counts as one pending item together with its send', async () => {
    const { rentPeriod } = await renderRental();
    await swipeRow(rentPeriod);

    await pressButton('Send');

    expect(screen.getByText(/1 pending/)).toBeOnTheScreen();
    expect(getRow(/Léa Fontaine.*Paid, queued/)).toBeOnTheScreen();
  });

  test('on a paid row sends its unsent receipt', async () => {
    const { rentPeriod, receipt, records } = buildReceiptedRental();
    const { store } = await renderApp({ records });

    await swipeRow(rentPeriod);

    expect(listQueuedRequests(store)).toEqual([`POST /documents/${receipt.id}/send`]);
  });
});

describe('sending the receipts of the month', () => {
  test('continues with the others after an address is given', async () => {
    const { tenant, records } = buildReceiptedRental({ tenant: { email: null } });
    const parking = buildReceiptedRental({ lease: { tenantIds: [tenant.id] } });
    const { store } = await renderApp({ records: mergeRecords(records, parking.records) });

    await pressButton('Send 2 receipts');
    fillField('Email of Léa Fontaine', 'lea@example.com');
    await pressButton('Save and send');

    await waitFor(() =>
      expect(listQueuedRequests(store).filter((request) => request.endsWith('/send'))).toHaveLength(
        2,
      ),
    );
  });

  test('omits receipts that were sent and tenants without an email', async () => {
    const unsent = buildReceiptedRental();
    const sent = buildReceiptedRental({ tenant: HUGO });
    const unreachable = buildReceiptedRental({ tenant: { firstName: 'Noé', email: null } });
    const records = mergeRecords(unsent.records, sent.records, unreachable.records, {
      sendLogs: [buildSendLog(sent.receipt)],
    });
    const { store } = await renderApp({ records });

    await pressButton('Send 2 receipts');
    expect(screen.getByText(/lack of a working email: Noé Fontaine/)).toBeOnTheScreen();
    await pressButton('Send');

    await screen.findByText('1 receipt queued for sending');
    expect(listQueuedRequests(store)).toEqual([`POST /documents/${unsent.receipt.id}/send`]);
  });
});

describe('sections', () => {
  async function renderUnpaidMarch() {
    const { lease, records } = buildRental({
      lease: { startDate: '2027-03-01', createdOn: '2027-03-01' },
    });
    const april = buildPeriod(lease, '2027-04');
    await renderApp({
      records: mergeRecords(records, { rentPeriods: [april], payments: [buildPayment(april)] }),
    });
  }

  test('arrears replace the all-paid message', async () => {
    await renderUnpaidMarch();

    expect(screen.getByText('€850.00 overdue from earlier months')).toBeOnTheScreen();
    expect(screen.queryByText('All paid')).toBeNull();
  });

  test('the month switch shows the rows of the previous month', async () => {
    await renderUnpaidMarch();

    await pressButton('Previous month');

    expect(screen.getByText('March 2027')).toBeOnTheScreen();
    expect(getRow(/Léa Fontaine.*Late, 29 days late/)).toBeOnTheScreen();
  });

  test('a month reduced to zero stays listed', async () => {
    const { rentPeriod, records } = buildRental();
    const adjustments = [{ label: 'Works', amountCents: -85_000 }];
    await renderApp({
      records: { ...records, rentPeriods: [{ ...rentPeriod, adjustments, totalCents: 0 }] },
    });

    expect(getRow(/Léa Fontaine.*nothing to pay/)).toBeOnTheScreen();
  });

  test('a lease that starts later is upcoming', async () => {
    await renderRental({ lease: { startDate: '2027-06-01' } });

    expect(getRow(/Léa Fontaine.*Upcoming, due 5 Jun/)).toBeOnTheScreen();
  });

  test('a tenant whose email bounced is flagged', async () => {
    await renderRental({ tenant: { emailSuspect: true } });

    expect(screen.getByText('Check Léa Fontaine’s email')).toBeOnTheScreen();
  });

  test('an empty account offers the first property', async () => {
    await renderApp();

    await pressButton('Add a property');

    expect(navigationRef.getCurrentRoute().name).toBe('PropertyForm');
  });
});
