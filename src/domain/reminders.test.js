import fc from 'fast-check';

import reminderCases from '../../contract/reminder-dates.json';
import { addDaysToDate } from './dates';
import { groupRemindersByDay, listPeriodReminders } from './reminders';

const NOW = new Date(2027, 3, 3, 10, 0);

const listFireTimes = (days) => days.map((day) => day.fireAt);

test.each(reminderCases)('reminder dates: $name', ({ period, landlord, expected }) => {
  expect(listPeriodReminders(period, landlord)).toEqual(expected);
});

test('reminders of one date share a day', () => {
  const reminders = [{ date: '2027-04-05' }, { date: '2027-04-04' }, { date: '2027-04-05' }];

  const days = groupRemindersByDay(reminders, '09:00', NOW);

  expect(days.map((day) => day.reminders.length)).toEqual([1, 2]);
});

test.each([
  ['09:59', []],
  ['10:00', []],
  ['10:01', [new Date(2027, 3, 3, 10, 1)]],
])('at 10:00, today’s reminder time of %s gives %j', (reminderTime, expectedTimes) => {
  const days = groupRemindersByDay([{ date: '2027-04-03' }], reminderTime, NOW);

  expect(listFireTimes(days)).toEqual(expectedTimes);
});

test('any reminders give their first 60 future days, in order, at the reminder time', () => {
  const dayOffsets = fc.array(fc.integer({ min: -40, max: 400 }), { maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(dayOffsets, (offsets) => {
      const reminders = offsets.map((offset) => ({ date: addDaysToDate('2027-04-03', offset) }));
      const expectedTimes = [...new Set(offsets)]
        .filter((offset) => offset > 0)
        .sort((first, second) => first - second)
        .slice(0, 60)
        .map((offset) => new Date(2027, 3, 3 + offset, 9, 0));

      expect(listFireTimes(groupRemindersByDay(reminders, '09:00', NOW))).toEqual(expectedTimes);
    }),
    { seed: 1, numRuns: 50 },
  );
});
