import { createTestStore } from '../../../test/createTestStore';
import { buildPayment, buildPeriod, buildRental } from '../../../test/factories';
import { planLeaseUpdate } from './updatePlan';

/** Plans changes to a lease of 800 + 50 whose May has one adjustment and a payment of paidCents. */
function planChanges(changes, { adjustmentCents, paidCents }) {
  const { lease, rentPeriod, records } = buildRental();
  const mayPeriod = {
    ...buildPeriod(lease, '2027-05'),
    adjustments: [{ label: 'Works', amountCents: adjustmentCents }],
    totalCents: 85000 + adjustmentCents,
  };
  const payments = paidCents ? [buildPayment(mayPeriod, { amountCents: paidCents })] : [];
  const { store } = createTestStore({
    records: { ...records, rentPeriods: [rentPeriod, mayPeriod], payments },
  });
  return planLeaseUpdate(store.getState(), lease.id, changes);
}

test('a reduction above the pro-rated rent refunds no more than was paid', () => {
  const plan = planChanges({ endDate: '2027-05-10' }, { adjustmentCents: -40000, paidCents: 1000 });

  expect(plan.correctedPeriods).toMatchObject([{ totalCents: 0, excessCents: 1000 }]);
});

test.each([
  ['an unused', 0],
  ['a partly paid', 1000],
])('lists the adjustments of %s month after the end date', (_, paidCents) => {
  const plan = planChanges({ endDate: '2027-04-30' }, { adjustmentCents: 30000, paidCents });

  expect(plan.removedAdjustments).toEqual([
    { month: '2027-05', label: 'Works', amountCents: 30000 },
  ]);
});

test('keeps the adjustments of a shortened month', () => {
  const plan = planChanges({ endDate: '2027-05-10' }, { adjustmentCents: 30000 });

  expect(plan.removedAdjustments).toEqual([]);
});
