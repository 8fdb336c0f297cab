import { parseISO } from 'date-fns/parseISO';

import { addDaysToDate, addMonthsToMonth, getMonth, listMonths } from './dates';
import { getLastOnTimeDate } from './rentPeriods';

const LATE_REMINDER_DAY = 3;
const HORIZON_MONTH_COUNT = 12;

/** iOS keeps 64 scheduled notifications for an app and drops the rest. */
const MAX_REMINDER_DAY_COUNT = 60;

/** The kinds of reminder, in descending priority. */
export const REMINDER_KINDS = ['rentLate', 'rentDueToday', 'rentDueTomorrow', 'revisionDue'];

/** Lists the `{date, kind}` of each reminder that `landlord` has enabled for an unpaid period. */
export function listPeriodReminders({ dueDate, graceEndDate }, landlord) {
  const lastOnTimeDate = getLastOnTimeDate({ dueDate, graceEndDate });
  return [
    landlord.remindDayBefore && { date: addDaysToDate(dueDate, -1), kind: 'rentDueTomorrow' },
    landlord.remindOnDueDate && { date: dueDate, kind: 'rentDueToday' },
    landlord.remindWhenLate && {
      date: addDaysToDate(lastOnTimeDate, LATE_REMINDER_DAY),
      kind: 'rentLate',
    },
  ].filter(Boolean);
}

/** Lists the months whose periods can have a reminder between today and the horizon. */
export function listReminderMonths(today) {
  const currentMonth = getMonth(today);
  return listMonths(
    addMonthsToMonth(currentMonth, -1),
    addMonthsToMonth(currentMonth, HORIZON_MONTH_COUNT),
  );
}

/**
 * Groups `reminders` by their `date` into `{fireAt, reminders}`, and returns the first
 * MAX_REMINDER_DAY_COUNT days after `now`. `reminderTime` is `HH:MM` in the device's time zone.
 */
export function groupRemindersByDay(reminders, reminderTime, now) {
  const remindersByDate = new Map();
  for (const reminder of reminders) {
    if (!remindersByDate.has(reminder.date)) remindersByDate.set(reminder.date, []);
    remindersByDate.get(reminder.date).push(reminder);
  }
  return [...remindersByDate.keys()]
    .sort()
    .map((date) => ({
      fireAt: parseISO(`${date}T${reminderTime}`),
      reminders: remindersByDate.get(date),
    }))
    .filter(({ fireAt }) => fireAt > now)
    .slice(0, MAX_REMINDER_DAY_COUNT);
}
