import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildDocument,
  buildPayment,
  buildPeriod,
  buildRental,
  buildSendLog,
  buildSubscription,
} from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { listMonths } from '../../domain/dates';
import { selectRecords } from '../../sync';

// Sheet animations would otherwise update state after a test has ended.
jest.useFakeTimers();

function renderLease({ lease, records }, extraRecords) {
  return renderApp({
    records: { ...records, ...extraRecords },
    route: ['LeaseDetail', { leaseId: lease.id }],
  });
}

test('shows the date of the next automatic notice', async () => {
  await renderLease(buildRental({ lease: { autoSendNotice: true, dueDay: 10 } }));

  expect(screen.getByText('Next on 5 April at 09:00, for April')).toBeOnTheScreen();
});

test('shows no automatic notice for a paid month', async () => {
  const rental = buildRental({ lease: { autoSendNotice: true, dueDay: 10 } });

  await renderLease(rental, { payments: [buildPayment(rental.rentPeriod)] });

  expect(screen.getByText('Next on 5 May at 09:00, for May')).toBeOnTheScreen();
});

describe('after a sent notice was voided', () => {
  function renderVoidNotice(printedFields) {
    const rental = buildRental({ lease: { autoSendNotice: true, dueDay: 10 } });
    const notice = buildDocument(rental.lease, {
      kind: 'notice',
      rentPeriodId: rental.rentPeriod.id,
      snapshot: { period: { ...rental.rentPeriod, ...printedFields } },
      voidedAt: '2027-04-02T10:00:00Z',
    });
    return renderLease(rental, { documents: [notice], sendLogs: [buildSendLog(notice)] });
  }

  test('announces a replacement if the rent has changed', async () => {
    await renderVoidNotice({ rentCents: 70000, totalCents: 75000 });

    expect(screen.getByText('Next on 5 April at 09:00, for April')).toBeOnTheScreen();
  });

  test('announces a replacement if the rent of an earlier notice is restored', async () => {
    const rental = buildRental({ lease: { autoSendNotice: true, dueDay: 10 } });
    const buildVoidNotice = (createdAt, printedFields) =>
      buildDocument(rental.lease, {
        kind: 'notice',
        rentPeriodId: rental.rentPeriod.id,
        snapshot: { period: { ...rental.rentPeriod, ...printedFields } },
        createdAt,
        voidedAt: createdAt,
      });
    const documents = [
      buildVoidNotice('2027-04-01T07:00:00Z', {}),
      buildVoidNotice('2027-04-02T07:00:00Z', { rentCents: 90000, totalCents: 95000 }),
    ];

    await renderLease(rental, { documents, sendLogs: documents.map((item) => buildSendLog(item)) });

    expect(screen.getByText('Next on 5 April at 09:00, for April')).toBeOnTheScreen();
  });

  test('announces no identical notice', async () => {
    await renderVoidNotice({});

    expect(screen.getByText('Next on 5 May at 09:00, for May')).toBeOnTheScreen();
  });
});

test('says that automatic sending is paused after the trial', async () => {
  const subscriptions = [buildSubscription({ trialEndsAt: '2027-04-01T08:00:00Z' })];

  await renderLease(buildRental({ lease: { autoSendReceipt: true } }), { subscriptions });

  expect(screen.getByText('Automatic sending is paused until you subscribe.')).toBeOnTheScreen();
});

test('disables deletion once the lease has a payment', async () => {
  const rental = buildRental();
  await renderLease(rental, { payments: [buildPayment(rental.rentPeriod)] });

  fireEvent.press(screen.getByRole('button', { name: 'More actions' }));

  expect(await screen.findByRole('button', { name: /Delete the lease/ })).toBeDisabled();
});

test('lists a planned rent change in the history', async () => {
  const rental = buildRental();
  const [firstTerm] = rental.lease.terms;
  const terms = [firstTerm, { ...firstTerm, effectiveDate: '2027-09-07', rentCents: 80922 }];

  await renderLease(rental, { leases: [{ ...rental.lease, terms }] });

  expect(screen.getByText('Rent €800.00 → €809.22')).toBeOnTheScreen();
});

test('shows the missing record screen for a deleted lease', async () => {
  await renderLease(buildRental(), { leases: [] });

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});

describe('with five earlier months added as paid', () => {
  function renderEarlierMonths() {
    const rental = buildRental({ lease: { startDate: '2026-11-01', createdOn: '2027-04-01' } });
    const periods = listMonths('2026-11', '2027-03').map((month) =>
      buildPeriod(rental.lease, month),
    );
    return renderLease(rental, {
      rentPeriods: periods,
      payments: periods.map((period) => buildPayment(period)),
    });
  }

  const listReceiptMonths = (store) =>
    selectRecords(store.getState(), 'documents').map(({ snapshot }) => snapshot.period.month);

  test('generates the last three receipts in order', async () => {
    const { store } = await renderEarlierMonths();

    await pressButton('Generate 3 receipts');

    expect(listReceiptMonths(store)).toEqual(['2027-01', '2027-02', '2027-03']);
  });

  test('stops offering receipts once the last three exist', async () => {
    await renderEarlierMonths();

    await pressButton('Generate 3 receipts');

    expect(screen.queryByText(/no receipt/)).toBeNull();
  });

  test('generates the older receipts on request', async () => {
    const { store } = await renderEarlierMonths();

    await pressButton('Generate all 5');

    expect(listReceiptMonths(store)).toHaveLength(5);
  });
});
