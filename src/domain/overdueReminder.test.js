import { listReminderPeriods } from './overdueReminder';

const buildPeriod = (month, status, tenantIds = ['lea']) => ({ month, status, tenantIds });

test('lists only late periods', () => {
  const periods = [
    buildPeriod('2027-02', 'paid'),
    buildPeriod('2027-03', 'late'),
    buildPeriod('2027-04', 'partial'),
  ];

  expect(listReminderPeriods(periods[1], periods)).toEqual([periods[1]]);
});

test('omits a month from before a tenant moved in', () => {
  const periods = [buildPeriod('2027-02', 'late'), buildPeriod('2027-03', 'late', ['lea', 'noe'])];

  expect(listReminderPeriods(periods[1], periods)).toEqual([periods[1]]);
});
