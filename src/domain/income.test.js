import fc from 'fast-check';

import { buildIncomeEntries, filterIncome, sumIncome, sumIncomeByMonth } from './income';
import { sumCents } from './money';

const december = { month: '2026-12', rentCents: 80_000, totalCents: 85_000, balanceCents: 0 };
const buildPayment = (amountCents, paidOn = '2026-12-05') => ({ amountCents, paidOn });

test('a partial payment is split in the proportions of its period', () => {
  expect(buildIncomeEntries(december, [buildPayment(42_500)])).toMatchObject([
    { rentCents: 40_000, chargesCents: 2_500 },
  ]);
});

test('an excess counts as rent', () => {
  expect(buildIncomeEntries(december, [buildPayment(90_000)])).toMatchObject([
    { rentCents: 85_000, chargesCents: 5_000 },
  ]);
});

test('a period reduced below its rent has no charges', () => {
  const reduced = { ...december, totalCents: 70_000 };

  expect(buildIncomeEntries(reduced, [buildPayment(70_000)])[0].chargesCents).toBe(0);
});

describe('December’s rent paid in January', () => {
  const income = {
    periods: [december],
    entries: buildIncomeEntries(december, [buildPayment(85_000, '2027-01-04')]),
  };

  test.each([
    ['due', 2026, 85_000],
    ['due', 2027, 0],
    ['received', 2026, 0],
    ['received', 2027, 85_000],
  ])('on the %s basis, %i collects %i cents', (basis, year, expected) => {
    expect(sumIncome(filterIncome(income, { year, basis })).collectedCents).toBe(expected);
  });

  test('falls in January on the received basis', () => {
    const [january] = sumIncomeByMonth(income, { year: 2027, basis: 'received' });

    expect(january).toMatchObject({ month: '2027-01', collectedCents: 85_000 });
  });
});

test('the payments of a paid period add up to its exact rent and charges', () => {
  const amounts = fc.array(fc.integer({ min: 1, max: 200_000 }), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(amounts, fc.nat(100), (amountsCents, rentPercent) => {
      const payments = amountsCents.map((amountCents) => buildPayment(amountCents));
      const totalCents = sumCents(payments, 'amountCents');
      const rentCents = Math.floor((totalCents * rentPercent) / 100);

      const entries = buildIncomeEntries({ rentCents, totalCents }, payments);

      expect(sumCents(entries, 'rentCents')).toBe(rentCents);
      expect(entries.filter((entry) => entry.rentCents < 0 || entry.chargesCents < 0)).toEqual([]);
    }),
    { seed: 2027 },
  );
});
