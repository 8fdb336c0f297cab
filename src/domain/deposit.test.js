import fc from 'fast-check';

import cases from '../../contract/letter-rules.json';
import {
  allocateDepositToRent,
  getDepositCapCents,
  getDepositDeadline,
  getDepositPaymentId,
  settleDeposit,
} from './deposit';

test.each(cases.depositDeadlines)('getDepositDeadline: $name', ({ expected, ...lease }) => {
  expect(getDepositDeadline(lease)).toBe(expected);
});

test.each([
  [{ type: 'flat', furnished: false }, 80000],
  [{ type: 'flat', furnished: true }, 160000],
  [{ type: 'parking', furnished: false }, null],
])('the cap of %j is %p, from the rent at signing', (property, expected) => {
  const terms = [{ rentCents: 80000, chargesCents: 5000 }, { rentCents: 80922 }];

  expect(getDepositCapCents({ terms }, property)).toBe(expected);
});

test('deductions above the deposit leave a sum owed', () => {
  expect(settleDeposit(80000, [{ amountCents: 85000 }, { amountCents: 18000 }])).toEqual({
    deductedCents: 103000,
    refundCents: 0,
    owedCents: 23000,
  });
});

test('a settlement accounts for every cent', () => {
  const cents = fc.integer({ min: 1, max: 500000 });

  fc.assert(
    fc.property(
      cents,
      fc.array(fc.record({ amountCents: cents }), { maxLength: 4 }),
      (depositCents, deductions) => {
        const { deductedCents, refundCents, owedCents } = settleDeposit(depositCents, deductions);

        expect(deductedCents + refundCents).toBe(depositCents + owedCents);
        expect(Math.min(refundCents, owedCents)).toBe(0);
      },
    ),
    { seed: 1 },
  );
});

test('the deposit pays the oldest deducted rent first', () => {
  const deductions = [
    { month: '2027-03', amountCents: 85000 },
    { month: null, amountCents: 18000 },
    { month: '2027-02', amountCents: 85000 },
    { month: '2027-01', amountCents: 45000 },
  ];

  expect(allocateDepositToRent(80000, deductions)).toEqual([
    { month: '2027-01', amountCents: 45000 },
    { month: '2027-02', amountCents: 35000 },
  ]);
});

test.each(cases.depositPaymentIds)('getDepositPaymentId: $name', (testCase) => {
  expect(getDepositPaymentId(testCase.statementId, testCase.month)).toBe(testCase.expected);
});
