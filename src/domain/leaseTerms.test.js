import fc from 'fast-check';

import startCases from '../../contract/lease-start-changes.json';
import changeCases from '../../contract/lease-term-changes.json';
import { addDaysToDate } from './dates';
import { applyTermChange, getTermOn, moveTermsStart } from './leaseTerms';

const PROPERTY_OPTIONS = { seed: 2027 };
const FIRST_TERM = {
  effectiveDate: '2027-01-01',
  rentCents: 80000,
  chargesCents: 0,
  tenantIds: ['a'],
};

const changeArbitrary = fc.record({
  effectiveDate: fc.nat(20).map((dayCount) => addDaysToDate('2027-01-02', dayCount)),
  rentCents: fc.constantFrom(80000, 81000, 82000),
});
const termsArbitrary = fc
  .array(changeArbitrary)
  .map((changes) => changes.reduce(applyTermChange, [FIRST_TERM]));

describe('applyTermChange', () => {
  test.each(changeCases)('$name', ({ terms, change, expected }) => {
    expect(applyTermChange(terms, change)).toEqual(expected);
  });

  test('puts the new rent in force on effectiveDate', () => {
    fc.assert(
      fc.property(termsArbitrary, changeArbitrary, (terms, change) => {
        const term = getTermOn({ terms: applyTermChange(terms, change) }, change.effectiveDate);
        expect(term.rentCents).toBe(change.rentCents);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps the term in force before effectiveDate', () => {
    fc.assert(
      fc.property(termsArbitrary, changeArbitrary, (terms, change) => {
        const previousDate = addDaysToDate(change.effectiveDate, -1);
        expect(getTermOn({ terms: applyTermChange(terms, change) }, previousDate)).toEqual(
          getTermOn({ terms }, previousDate),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('moveTermsStart', () => {
  test.each(startCases)('$name', ({ terms, startDate, expected }) => {
    expect(moveTermsStart(terms, startDate)).toEqual(expected);
  });
});
