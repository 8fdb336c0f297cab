import fc from 'fast-check';

import cases from '../../contract/letter-rules.json';
import {
  calculateRevisedRent,
  getCurrentRevisionDate,
  getNextAnniversary,
  getRevision,
  hasFrozenRent,
  listIndexYears,
  listRevisionReminders,
  MAX_INDEX_HUNDREDTHS,
  MIN_INDEX_HUNDREDTHS,
} from './rentRevision';
import { MAX_AMOUNT_CENTS } from './money';

const TODAY = '2027-04-03';
const buildLease = (fields) => ({
  id: 'lease',
  propertyId: 'flat',
  endDate: null,
  revisionDate: null,
  ...fields,
});

describe('calculateRevisedRent', () => {
  test.each(cases.revisedRents)('$name', ({ rentCents, expected, ...indexes }) => {
    expect(calculateRevisedRent(rentCents, indexes)).toBe(expected);
  });

  test('equals exact BigInt arithmetic for any rent and indexes', () => {
    const index = fc.integer({ min: MIN_INDEX_HUNDREDTHS, max: MAX_INDEX_HUNDREDTHS });
    const rent = fc.integer({ min: 1, max: MAX_AMOUNT_CENTS });

    fc.assert(
      fc.property(rent, index, index, (rentCents, previousIndexHundredths, newIndexHundredths) => {
        const product = BigInt(rentCents) * BigInt(newIndexHundredths);
        const divisor = BigInt(previousIndexHundredths);
        const expected = product / divisor + (2n * (product % divisor) >= divisor ? 1n : 0n);

        expect(
          calculateRevisedRent(rentCents, { previousIndexHundredths, newIndexHundredths }),
        ).toBe(Number(expected));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test.each(cases.currentRevisionDates)('getCurrentRevisionDate: $name', (testCase) => {
  expect(getCurrentRevisionDate(testCase.storedDate, testCase.today)).toBe(testCase.expected);
});

test.each([
  ['2027-04-01', '2028-04-01'],
  ['2020-09-07', '2027-09-07'],
  ['2020-02-01', '2028-02-01'],
  ['2026-04-03', '2027-04-03'],
])('the next anniversary of %s is %s', (startDate, expected) => {
  expect(getNextAnniversary(startDate, TODAY)).toBe(expected);
});

test.each(cases.frozenRents)('hasFrozenRent: $name', ({ type, energyClass, expected }) => {
  expect(hasFrozenRent({ type, energyClass })).toBe(expected);
});

describe('getRevision', () => {
  test.each([
    ['unset', {}, 'D'],
    ['scheduled', { revisionDate: '2027-05-04' }, 'E'],
    ['open', { revisionDate: '2027-05-03' }, null],
    ['frozen', { revisionDate: '2027-05-03' }, 'F'],
    ['frozen', { revisionDate: '2027-05-03' }, 'G'],
    ['ended', { revisionDate: '2027-05-03', endDate: '2027-05-02' }, 'D'],
  ])('is %s for %j in class %s', (expected, fields, energyClass) => {
    expect(getRevision(buildLease(fields), { type: 'flat', energyClass }, TODAY).status).toBe(
      expected,
    );
  });

  test('a missed revision applies from today at the earliest', () => {
    expect(getRevision(buildLease({ revisionDate: '2027-02-01' }), {}, TODAY).earliestDate).toBe(
      TODAY,
    );
  });
});

describe('listRevisionReminders', () => {
  const listReminders = (fields, property = {}) =>
    listRevisionReminders([buildLease(fields)], { flat: property }, TODAY);

  test('reminds a month ahead', () => {
    expect(listReminders({ revisionDate: '2027-05-03' })).toEqual([
      { leaseId: 'lease', reminderDate: '2027-04-03', revisionDate: '2027-05-03' },
    ]);
  });

  test('moves to next year once the reminder is past', () => {
    expect(listReminders({ revisionDate: '2027-05-01' })[0].reminderDate).toBe('2028-04-01');
  });

  test('skips a frozen rent', () => {
    expect(
      listReminders({ revisionDate: '2027-09-07' }, { type: 'flat', energyClass: 'F' }),
    ).toEqual([]);
  });

  test('skips a lease that ends first', () => {
    expect(listReminders({ revisionDate: '2027-05-01', endDate: '2027-12-31' })).toEqual([]);
  });
});

test.each([
  ['2027-05-01', 1, [2027]],
  ['2027-05-01', 2, [2026]],
  ['2027-05-01', 4, [2026]],
  ['2027-01-01', 4, [2025, 2026]],
  ['2027-04-20', 1, [2027, 2026]],
])('on %s the index of quarter %i is that of %j', (revisionDate, quarter, expected) => {
  expect(listIndexYears(revisionDate, quarter)).toEqual(expected);
});
