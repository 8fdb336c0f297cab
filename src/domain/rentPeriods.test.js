import fc from 'fast-check';

import debtorCases from '../../contract/rent-period-debtors.json';
import statusCases from '../../contract/rent-period-status.json';
import termCases from '../../contract/rent-period-terms.json';
import periodCases from '../../contract/rent-periods.json';
import { addDaysToDate, getMonth, listMonths } from './dates';
import {
  applyPayments,
  buildRentPeriod,
  buildRentPeriodRecord,
  countOccupiedDays,
  getRentPeriodId,
  getRentPeriodStatus,
  isOwedBy,
} from './rentPeriods';

const PROPERTY_OPTIONS = { seed: 2027 };
const LEASE_ID = '6ba7b810-9dad-11d1-80b4-00c04fd430c8';

const leaseArbitrary = fc
  .record({
    startOffset: fc.nat(800),
    dayCount: fc.integer({ min: 1, max: 400 }),
    rentCents: fc.integer({ min: 1, max: 10_000_000 }),
    chargesCents: fc.nat(100_000),
    dueDay: fc.integer({ min: 1, max: 28 }),
  })
  .map(({ startOffset, dayCount, ...fields }) => ({
    ...fields,
    startDate: addDaysToDate('2027-01-01', startOffset),
    endDate: addDaysToDate('2027-01-01', startOffset + dayCount),
  }));

function buildAllPeriods(lease) {
  const months = listMonths(getMonth(lease.startDate), getMonth(lease.endDate));
  return months.map((month) => buildRentPeriod(lease, month));
}

describe('buildRentPeriod', () => {
  test.each(periodCases)('$name', ({ lease, month, expected }) => {
    expect(buildRentPeriod(lease, month)).toEqual(expected);
  });

  test('covers each day of a lease exactly once', () => {
    fc.assert(
      fc.property(leaseArbitrary, (lease) => {
        const dayCount = buildAllPeriods(lease)
          .map((period) => countOccupiedDays(period.periodStart, period.periodEnd))
          .reduce((total, count) => total + count);
        expect(dayCount).toBe(countOccupiedDays(lease.startDate, lease.endDate));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never exceeds the monthly total', () => {
    fc.assert(
      fc.property(leaseArbitrary, (lease) => {
        const totals = buildAllPeriods(lease).map((period) => period.totalCents);
        expect(Math.max(...totals)).toBeLessThanOrEqual(lease.rentCents + lease.chargesCents);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('buildRentPeriodRecord', () => {
  test.each(termCases)('$name', ({ lease, month, expected }) => {
    expect(buildRentPeriodRecord({ ...lease, id: LEASE_ID }, month)).toMatchObject(expected);
  });
});

describe('getRentPeriodId', () => {
  test('returns the UUIDv5 of the month in the namespace of the lease', () => {
    expect(getRentPeriodId(LEASE_ID, '2027-04')).toBe('d927cbe1-25c2-5782-86cc-066a356d551d');
  });
});

describe('getRentPeriodStatus', () => {
  test.each(statusCases)('$name', ({ period, today, expected }) => {
    expect(getRentPeriodStatus(period, today)).toBe(expected);
  });
});

describe('applyPayments', () => {
  const period = { totalCents: 85000, dueDate: '2027-04-05', graceEndDate: null };

  test('reports the balance of a partial payment', () => {
    expect(applyPayments(period, [{ amountCents: 40000 }], '2027-04-02')).toMatchObject({
      paidCents: 40000,
      balanceCents: 45000,
      excessCents: 0,
      status: 'partial',
    });
  });

  test('reports an overpayment as excess, with a zero balance', () => {
    expect(applyPayments(period, [{ amountCents: 90000 }], '2027-04-02')).toMatchObject({
      balanceCents: 0,
      excessCents: 5000,
    });
  });
});

test.each(debtorCases)('isOwedBy: $name', ({ periodTenantIds, tenantIds, expected }) => {
  expect(isOwedBy({ tenantIds: periodTenantIds }, tenantIds)).toBe(expected);
});
