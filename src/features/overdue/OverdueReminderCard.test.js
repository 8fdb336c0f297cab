import { screen } from '@testing-library/react-native';

import {
  buildDocument,
  buildPeriod,
  buildRental,
  buildSendLog,
  buildTenant,
} from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { selectOperations, selectRecords } from '../../sync';

jest.useFakeTimers();

const LEASE_FROM_FEBRUARY = { startDate: '2027-02-01', createdOn: '2027-02-01' };

function renderPeriod(period, records) {
  return renderApp({ records, route: ['RentPeriodDetail', { rentPeriodId: period.id }] });
}

describe('when Léa owes February and her successor Hugo owes March', () => {
  const rental = buildRental({ lease: LEASE_FROM_FEBRUARY });
  const february = rental.rentPeriod;
  const hugo = buildTenant({ firstName: 'Hugo', email: 'hugo@example.com' });
  const [leaTerm] = rental.lease.terms;
  const hugoTerm = { ...leaTerm, effectiveDate: '2027-03-01', tenantIds: [hugo.id] };
  const lease = { ...rental.lease, tenantIds: [hugo.id], terms: [leaTerm, hugoTerm] };
  const march = buildPeriod(lease, '2027-03');
  const records = {
    ...rental.records,
    leases: [lease],
    tenants: [rental.tenant, hugo],
    rentPeriods: [february, march],
  };

  function buildTodaysReminder({ id, month, tenantIds }, overrides) {
    return buildDocument(lease, {
      kind: 'overdueReminder',
      issuedOn: '2027-04-03',
      rentPeriodId: id,
      tenantIds,
      snapshot: { tenantNames: [], amountDueCents: 85_000, arrears: [{ month }] },
      ...overrides,
    });
  }

  test('Léa can be reminded on the same day as Hugo', async () => {
    const reminder = buildTodaysReminder(march);

    await renderPeriod(february, {
      ...records,
      documents: [reminder],
      sendLogs: [buildSendLog(reminder)],
    });

    expect(screen.getByRole('button', { name: 'Send a reminder' })).toBeOnTheScreen();
  });

  test('Léa’s month does not send Hugo’s unsent reminder', async () => {
    const documents = [buildTodaysReminder(march)];
    const { store } = await renderPeriod(february, { ...records, documents });

    await pressButton('Send a reminder');

    const leaReminder = selectRecords(store.getState(), 'documents').find(
      ({ rentPeriodId }) => rentPeriodId === february.id,
    );
    expect(selectOperations(store.getState()).map(({ url }) => url)).toEqual([
      '/overdue-reminders',
      `/documents/${leaReminder?.id}/send`,
    ]);
  });

  test('a later reminder to Hugo does not hide Léa’s', async () => {
    const documents = [
      buildTodaysReminder(february, { number: 'RL-2027-0001', createdAt: '2027-04-03T07:00:00Z' }),
      buildTodaysReminder(march, {
        number: 'RL-2027-0002',
        createdAt: '2027-04-03T08:00:00Z',
        snapshot: { tenantNames: [], amountDueCents: 90_000, arrears: [{ month: '2027-03' }] },
      }),
    ];
    const sendLogs = documents.map((document) => buildSendLog(document));

    await renderPeriod(february, { ...records, documents, sendLogs });

    expect(screen.getByText('Today’s reminder')).toBeOnTheScreen();
  });
});

test.each([
  ['flat', 'A courteous email listing each unpaid month. No late fees: the law forbids them.'],
  ['parking', 'A courteous email listing each unpaid month, with no late fees.'],
])('describes the reminder of a %s', async (type, expectedDescription) => {
  const { rentPeriod, records } = buildRental({ property: { type }, lease: LEASE_FROM_FEBRUARY });

  await renderPeriod(rentPeriod, records);

  expect(screen.getByText(expectedDescription)).toBeOnTheScreen();
});
