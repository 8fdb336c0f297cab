import scheduleCases from '../../contract/rent-schedule.json';
import { getFirstMonth, getLeaseStatus, listEarlierMonths, listScheduledMonths } from './leases';

describe('listScheduledMonths', () => {
  test.each(scheduleCases)('$name', ({ lease, today, expected }) => {
    const firstMonth = getFirstMonth(lease);

    const months = listScheduledMonths({ ...lease, firstMonth }, today);

    expect({ firstMonth, months }).toEqual(expected);
  });
});

describe('getLeaseStatus', () => {
  test.each([
    [null, '2027-06-01', 'active'],
    ['2027-05-31', '2027-05-31', 'active'],
    ['2027-05-31', '2027-06-01', 'ended'],
  ])('with endDate %s on %s is %s', (endDate, today, expected) => {
    expect(getLeaseStatus({ endDate }, today)).toBe(expected);
  });
});

describe('listEarlierMonths', () => {
  test('lists the months from the start up to firstMonth, exclusive', () => {
    const lease = { startDate: '2026-11-15', endDate: null, firstMonth: '2027-01' };

    expect(listEarlierMonths(lease)).toEqual(['2026-11', '2026-12']);
  });

  test('stops at the end month', () => {
    const lease = { startDate: '2026-05-01', endDate: '2026-06-15', firstMonth: '2027-01' };

    expect(listEarlierMonths(lease)).toEqual(['2026-05', '2026-06']);
  });

  test('lists at most 120 months', () => {
    const lease = { startDate: '1999-01-01', endDate: null, firstMonth: '2027-01' };

    expect(listEarlierMonths(lease)).toHaveLength(120);
  });
});
