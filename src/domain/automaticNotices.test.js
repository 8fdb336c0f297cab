import matchCases from '../../contract/notice-matches.json';
import { getNextNotice, getNextSendDate, matchesPeriod } from './automaticNotices';

const LEASE = {
  startDate: '2027-01-01',
  endDate: null,
  firstMonth: '2027-01',
  dueDay: 10,
  noticeLeadDays: 5,
};
const NO_MONTHS = new Set();

describe('getNextSendDate', () => {
  test('returns today before 09:00', () => {
    expect(getNextSendDate(new Date(2027, 3, 3, 8, 59))).toBe('2027-04-03');
  });

  test('returns tomorrow from 09:00', () => {
    expect(getNextSendDate(new Date(2027, 3, 3, 9, 0))).toBe('2027-04-04');
  });
});

describe('getNextNotice', () => {
  test('schedules the notice of due day 1 in the previous month', () => {
    expect(getNextNotice({ ...LEASE, dueDay: 1 }, NO_MONTHS, '2027-02-10')).toEqual({
      month: '2027-03',
      sendDate: '2027-02-24',
    });
  });

  test('sends a missed notice while the due date has not passed', () => {
    expect(getNextNotice(LEASE, NO_MONTHS, '2027-04-08')).toEqual({
      month: '2027-04',
      sendDate: '2027-04-08',
    });
  });

  test('skips the months of skippedMonths', () => {
    expect(getNextNotice(LEASE, new Set(['2027-04', '2027-05']), '2027-04-01')).toEqual({
      month: '2027-06',
      sendDate: '2027-06-05',
    });
  });

  test('returns null after the last due date', () => {
    expect(getNextNotice({ ...LEASE, endDate: '2027-04-30' }, NO_MONTHS, '2027-04-11')).toBeNull();
  });
});

test.each(matchCases)('matchesPeriod: $name', ({ notice, period, expected }) => {
  expect(matchesPeriod(notice, period)).toBe(expected);
});
