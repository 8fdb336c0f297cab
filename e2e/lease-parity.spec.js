const fc = require('fast-check');

const { addDaysToDate } = require('../src/domain/dates');
const { listScheduledMonths } = require('../src/domain/leases');
const { applyLeaseChanges, reconcilePeriod } = require('../src/domain/leaseUpdates');
const { buildRentPeriodRecord } = require('../src/domain/rentPeriods');
const { expect, test } = require('./support');

const TODAY = '2027-04-03';

// Start dates precede the other dates, so that the server accepts every change.
const buildDateArbitrary = (firstDate, dayCount) =>
  fc.nat(dayCount).map((offset) => addDaysToDate(firstDate, offset));
const changeArbitrary = fc.oneof(
  fc.record({ startDate: buildDateArbitrary('2026-12-01', 75) }),
  fc.record({ endDate: fc.option(buildDateArbitrary('2027-03-01', 90)) }),
  fc.record({ dueDay: fc.integer({ min: 1, max: 28 }) }),
  fc.record({
    effectiveDate: buildDateArbitrary('2026-12-01', 90),
    rentCents: fc.integer({ min: 1, max: 200_000 }),
  }),
  fc.record({ effectiveDate: buildDateArbitrary('2026-12-01', 90), chargesCents: fc.nat(20_000) }),
);

/** Returns the lease's periods by month, without the fields that the phone derives. */
async function getPeriods(landlord, leaseId) {
  const { items } = await landlord.api.get(`/rent-periods?leaseId=${leaseId}`);
  return Object.fromEntries(
    items.map(({ paidCents, status, ...period }) => [period.month, period]),
  );
}

function predictPeriods(lease, periods, paidMonths) {
  const scheduledPeriods = listScheduledMonths(lease, TODAY).map((month) =>
    buildRentPeriodRecord(lease, month),
  );
  const keptPeriods = Object.values(periods)
    .map((period) => reconcilePeriod(period, lease, paidMonths.includes(period.month)))
    .filter(Boolean);
  return Object.fromEntries(
    [...scheduledPeriods, ...keptPeriods].map((period) => [period.month, period]),
  );
}

test('the phone predicts the result of any sequence of lease edits', async ({ landlord }) => {
  const paidMonths = ['2027-01', '2027-04'];

  await fc.assert(
    fc.asyncProperty(
      fc.array(changeArbitrary, { minLength: 3, maxLength: 8 }),
      async (changeList) => {
        let { lease } = await landlord.createRental({
          lease: { startDate: '2027-01-01', createdOn: '2027-01-01' },
        });
        let periods = await getPeriods(landlord, lease.id);
        for (const month of paidMonths) {
          await landlord.api.create('/payments', {
            rentPeriodId: periods[month].id,
            amountCents: 40_000,
            paidOn: TODAY,
            method: 'cash',
          });
        }

        for (const changes of changeList) {
          const expectedLease = applyLeaseChanges(lease, changes, TODAY);
          const expectedPeriods = predictPeriods(expectedLease, periods, paidMonths);

          lease = await landlord.api.patch(`/leases/${lease.id}`, changes);
          periods = await getPeriods(landlord, lease.id);

          expect({ lease, periods }).toEqual({ lease: expectedLease, periods: expectedPeriods });
        }
      },
    ),
    { seed: 2027, numRuns: 20 },
  );
});
