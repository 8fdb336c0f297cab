import fc from 'fast-check';

import { getLastPaymentMethod, splitPayment, summarizePeriods } from './payments';
import { applyPayments } from './rentPeriods';

const PROPERTY_OPTIONS = { seed: 20270404, numRuns: 200 };

function buildPeriod(month, totalCents, paidCents = 0) {
  const period = { month, totalCents, dueDate: `${month}-05` };
  return applyPayments(period, [{ amountCents: paidCents }], '2027-04-04');
}

function splitIntoMonths(amountCents, period, otherPeriods) {
  return splitPayment(amountCents, period, otherPeriods).map((part) => [
    part.period.month,
    part.amountCents,
  ]);
}

const centsArbitrary = fc.integer({ min: 0, max: 200_000 });
const amountArbitrary = fc.integer({ min: 1, max: 1_000_000 });
const periodsArbitrary = fc.uniqueArray(
  fc
    .record({
      month: fc.integer({ min: 1, max: 9 }).map((monthNumber) => `2027-0${monthNumber}`),
      totalCents: centsArbitrary,
      paidCents: centsArbitrary,
    })
    .map(({ month, totalCents, paidCents }) => buildPeriod(month, totalCents, paidCents)),
  { minLength: 1, selector: (period) => period.month },
);

function assertSplitProperty(assertParts) {
  fc.assert(
    fc.property(amountArbitrary, periodsArbitrary, (amountCents, [period, ...otherPeriods]) => {
      const parts = splitPayment(amountCents, period, otherPeriods);
      assertParts({ parts, amountCents, period, otherPeriods });
    }),
    PROPERTY_OPTIONS,
  );
}

describe('splitPayment', () => {
  const april = buildPeriod('2027-04', 85_000);

  test('keeps a payment within the balance on its period', () => {
    expect(splitIntoMonths(40_000, april, [buildPeriod('2027-03', 85_000)])).toEqual([
      ['2027-04', 40_000],
    ]);
  });

  test('settles three months with three rents', () => {
    const otherPeriods = ['2027-05', '2027-06', '2027-07'].map((month) =>
      buildPeriod(month, 85_000),
    );

    expect(splitIntoMonths(255_000, april, otherPeriods)).toEqual([
      ['2027-04', 85_000],
      ['2027-05', 85_000],
      ['2027-06', 85_000],
    ]);
  });

  test('pays arrears before coming months', () => {
    const otherPeriods = [buildPeriod('2027-05', 85_000), buildPeriod('2027-02', 85_000, 80_000)];

    expect(splitIntoMonths(100_000, april, otherPeriods)).toEqual([
      ['2027-04', 85_000],
      ['2027-02', 5_000],
      ['2027-05', 10_000],
    ]);
  });

  test('leaves the excess on the period when no other period is unpaid', () => {
    expect(splitIntoMonths(90_000, april, [buildPeriod('2027-03', 85_000, 85_000)])).toEqual([
      ['2027-04', 90_000],
    ]);
  });

  test('parts add up to the amount', () => {
    assertSplitProperty(({ parts, amountCents }) => {
      expect(parts.reduce((sum, part) => sum + part.amountCents, 0)).toBe(amountCents);
    });
  });

  test('every part is positive', () => {
    assertSplitProperty(({ parts }) => {
      expect(parts.filter((part) => part.amountCents <= 0)).toEqual([]);
    });
  });

  test('never overpays another period', () => {
    assertSplitProperty(({ parts, period }) => {
      const overpaidParts = parts.filter(
        (part) => part.period !== period && part.amountCents > part.period.balanceCents,
      );
      expect(overpaidParts).toEqual([]);
    });
  });

  test('does not depend on the order of the other periods', () => {
    assertSplitProperty(({ parts, amountCents, period, otherPeriods }) => {
      expect(splitPayment(amountCents, period, [...otherPeriods].reverse())).toEqual(parts);
    });
  });
});

describe('getLastPaymentMethod', () => {
  test('is a transfer without payments', () => {
    expect(getLastPaymentMethod([])).toBe('transfer');
  });

  test('follows the payment date before the entry time', () => {
    const payments = [
      { method: 'cheque', paidOn: '2027-04-02', createdAt: '2027-04-02T08:00:00Z' },
      { method: 'cash', paidOn: '2027-03-02', createdAt: '2027-04-03T08:00:00Z' },
    ];

    expect(getLastPaymentMethod(payments)).toBe('cheque');
  });

  test('takes the later entry of two payments on one date', () => {
    const payments = [
      { method: 'cash', paidOn: '2027-04-02', createdAt: '2027-04-02T08:00:00.500Z' },
      { method: 'cheque', paidOn: '2027-04-02', createdAt: '2027-04-02T08:00:00Z' },
    ];

    expect(getLastPaymentMethod(payments)).toBe('cash');
  });
});

describe('summarizePeriods', () => {
  test('adds up paid, partial and unpaid periods', () => {
    const periods = [85_000, 40_000, 0].map((paidCents) =>
      buildPeriod('2027-04', 85_000, paidCents),
    );

    expect(summarizePeriods(periods)).toEqual({
      expectedCents: 255_000,
      collectedCents: 125_000,
      outstandingCents: 130_000,
      paidCount: 1,
      periodCount: 3,
    });
  });

  test('an excess does not hide what another period owes', () => {
    const periods = [buildPeriod('2027-04', 85_000, 170_000), buildPeriod('2027-04', 85_000)];

    expect(summarizePeriods(periods).outstandingCents).toBe(85_000);
  });

  test('nothing is outstanding exactly when every period is paid', () => {
    fc.assert(
      fc.property(periodsArbitrary, (periods) => {
        const { outstandingCents, paidCount, periodCount } = summarizePeriods(periods);
        expect(outstandingCents === 0).toBe(paidCount === periodCount);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
