import { createTestStore } from '../../../test/createTestStore';
import { buildLease, buildPayment, buildPeriod } from '../../../test/factories';
import { listMonths } from '../../domain/dates';
import { buildCreateOperation, enqueueOperations } from '../../sync';
import {
  buildEnsurePeriodOperations,
  selectLeasePeriods,
  selectMonthPeriods,
  selectRentPeriod,
  selectRentPeriods,
} from './periodSelectors';

const lease = buildLease({ startDate: '2027-01-01', createdOn: '2027-01-01' });
const otherLease = buildLease();
const storedPeriods = listMonths('2027-01', '2027-03').map((month) => buildPeriod(lease, month));
const missingPeriod = buildPeriod(lease, '2027-04');

function createStore(records) {
  return createTestStore({
    records: { leases: [lease, otherLease], rentPeriods: storedPeriods, ...records },
  }).store;
}

function recordPayment(store, period) {
  return store.dispatch(
    enqueueOperations({
      subject: { collection: 'rentPeriods', id: period.id, title: '' },
      operations: [buildCreateOperation('payments', buildPayment(period))],
    }),
  );
}

test('adds a scheduled period that the server has not sent', () => {
  const periods = selectLeasePeriods(createStore().getState(), lease.id);

  expect(periods.map((period) => period.month)).toEqual([
    '2027-01',
    '2027-02',
    '2027-03',
    '2027-04',
  ]);
});

test('finds a scheduled period by its id', () => {
  expect(selectRentPeriod(createStore().getState(), missingPeriod.id)).toMatchObject({
    month: '2027-04',
    balanceCents: 85000,
    status: 'due',
  });
});

test('selects one month over all leases', () => {
  const periods = selectMonthPeriods(createStore().getState(), '2027-04');

  expect(periods.map((period) => period.leaseId)).toEqual([lease.id, otherLease.id]);
});

test('ignores the stored paidCents and status', () => {
  const stalePeriod = buildPeriod(lease, '2027-01', { paidCents: 85000, status: 'paid' });

  const period = selectRentPeriod(
    createStore({ rentPeriods: [stalePeriod] }).getState(),
    stalePeriod.id,
  );

  expect(period).toMatchObject({ paidCents: 0, status: 'late' });
});

test('a payment changes the reference of its own period only', async () => {
  const store = createStore();
  const periodsBefore = selectRentPeriods(store.getState());

  await recordPayment(store, storedPeriods[1]);

  const changedPeriods = selectRentPeriods(store.getState()).filter(
    (period) => !periodsBefore.includes(period),
  );
  expect(changedPeriods).toMatchObject([{ month: '2027-02', status: 'paid' }]);
});

test('a payment keeps the list reference of another lease', async () => {
  const store = createStore();
  const periodsBefore = selectLeasePeriods(store.getState(), otherLease.id);

  await recordPayment(store, storedPeriods[1]);

  expect(selectLeasePeriods(store.getState(), otherLease.id)).toBe(periodsBefore);
});

describe('buildEnsurePeriodOperations', () => {
  test('returns no operation for a stored period', () => {
    expect(buildEnsurePeriodOperations(createStore().getState(), storedPeriods[0])).toEqual([]);
  });

  test('creates a period that is not stored', () => {
    expect(buildEnsurePeriodOperations(createStore().getState(), missingPeriod)).toMatchObject([
      { method: 'POST', url: '/rent-periods', body: { leaseId: lease.id, month: '2027-04' } },
    ]);
  });
});

test('omits a period whose lease was deleted', () => {
  const state = createStore({ leases: [] }).getState();

  expect(selectMonthPeriods(state, '2027-01')).toEqual([]);
  expect(selectRentPeriod(state, storedPeriods[0].id)).toBeUndefined();
});
