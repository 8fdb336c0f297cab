import { buildLedger, summarizeLedger } from './leaseLedger';
import { applyPayments } from './rentPeriods';

const TODAY = '2027-03-31';

function buildPeriods(paidCentsByMonth) {
  return Object.entries(paidCentsByMonth).map(([month, amountCents]) =>
    applyPayments({ month, totalCents: 85000, dueDate: `${month}-05` }, [{ amountCents }], TODAY),
  );
}

function getRunningBalances(paidCentsByMonth) {
  return buildLedger(buildPeriods(paidCentsByMonth), TODAY).map(
    (entry) => entry.runningBalanceCents,
  );
}

describe('buildLedger', () => {
  test('accumulates what is unpaid', () => {
    expect(getRunningBalances({ '2027-01': 85000, '2027-02': 40000, '2027-03': 0 })).toEqual([
      0, 45000, 130000,
    ]);
  });

  test('carries an overpayment as a negative balance', () => {
    expect(getRunningBalances({ '2027-02': 90000, '2027-03': 85000 })).toEqual([-5000, -5000]);
  });

  test('excludes an upcoming period from the balance', () => {
    expect(getRunningBalances({ '2027-03': 85000, '2027-04': 0 })).toEqual([0, 0]);
  });
});

describe('summarizeLedger', () => {
  test('keeps an excess apart from the balance of another month', () => {
    expect(summarizeLedger(buildPeriods({ '2027-02': 90000, '2027-03': 40000 }), TODAY)).toEqual({
      paidCents: 130000,
      balanceCents: 45000,
      excessCents: 5000,
      isLate: true,
    });
  });
});
