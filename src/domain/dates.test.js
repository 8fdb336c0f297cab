import fc from 'fast-check';

import {
  addDaysToDate,
  addMonthsToDate,
  addMonthsToMonth,
  countDaysBetween,
  countMonthsBetween,
  formatDate,
  formatDayOfMonth,
  formatMonth,
  formatMonthTitle,
  getMonthEnd,
  listMonths,
} from './dates';

const PROPERTY_OPTIONS = { seed: 2027 };

describe('calendar arithmetic', () => {
  test('ends February on the 29th in a leap year', () => {
    expect(getMonthEnd('2028-02')).toBe('2028-02-29');
  });

  test('clamps a date to the end of a shorter month', () => {
    expect(addMonthsToDate('2027-01-31', 1)).toBe('2027-02-28');
  });

  test('lists months across a year boundary', () => {
    expect(listMonths('2026-11', '2027-01')).toEqual(['2026-11', '2026-12', '2027-01']);
  });

  test('lists no month for a reversed range', () => {
    expect(listMonths('2027-03', '2027-01')).toEqual([]);
  });

  test('countDaysBetween inverts addDaysToDate', () => {
    fc.assert(
      fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
        expect(countDaysBetween('2027-03-28', addDaysToDate('2027-03-28', dayCount))).toBe(
          dayCount,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('countMonthsBetween inverts addMonthsToMonth', () => {
    fc.assert(
      fc.property(fc.integer({ min: -600, max: 600 }), (monthCount) => {
        expect(countMonthsBetween('2027-01', addMonthsToMonth('2027-01', monthCount))).toBe(
          monthCount,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatting', () => {
  test.each([
    ['2027-04-01', 'fr', 'long', '1er avril 2027'],
    ['2027-04-01', 'en', 'long', '1 April 2027'],
    ['2027-04-11', 'fr', 'dayMonth', '11 avril'],
    ['2027-04-01', 'en', 'medium', '1 Apr 2027'],
    ['2027-02-01', 'fr', 'short', '1er févr.'],
    ['2027-04-01', 'fr', 'numeric', '01/04/2027'],
  ])('formats %s in %s, style %s', (date, language, style, expected) => {
    expect(formatDate(date, language, style)).toBe(expected);
  });

  test('formats a French month in lower case', () => {
    expect(formatMonth('2027-08', 'fr')).toBe('août 2027');
  });

  test('capitalizes a month title', () => {
    expect(formatMonthTitle('2027-08', 'fr')).toBe('Août 2027');
  });

  test.each([
    [1, 'fr', '1er'],
    [5, 'fr', '5'],
    [22, 'en', '22nd'],
    [11, 'en', '11th'],
  ])('formats day %i in %s', (day, language, expected) => {
    expect(formatDayOfMonth(day, language)).toBe(expected);
  });
});
