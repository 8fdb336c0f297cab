import {
  addDaysToDate,
  addMonthsToMonth,
  formatTime,
  getLater,
  getMonth,
  toDateString,
} from './dates';
import { getDueDate, getNoticeDate, isMonthInLease } from './rentPeriods';

const SEND_TIME = '09:00';
const BILLED_FIELDS = ['periodStart', 'periodEnd', 'rentCents', 'chargesCents', 'totalCents'];

/** Returns the date of the next 09:00 after the instant now. */
export function getNextSendDate(now) {
  const today = toDateString(now);
  return formatTime(now) < SEND_TIME ? today : addDaysToDate(today, 1);
}

/**
 * Returns { month, sendDate } of the next automatic notice, or null when the lease has none left.
 * A notice whose date has passed is sent on nextSendDate, unless that is after the due date.
 * skippedMonths is the Set of months that are paid or whose notice was already sent.
 */
export function getNextNotice(lease, skippedMonths, nextSendDate) {
  let month = getLater(lease.firstMonth, getMonth(nextSendDate));
  while (isMonthInLease(lease, month)) {
    const dueDate = getDueDate(lease, month);
    if (dueDate >= nextSendDate && !skippedMonths.has(month)) {
      return { month, sendDate: getLater(getNoticeDate(lease, dueDate), nextSendDate) };
    }
    month = addMonthsToMonth(month, 1);
  }
  return null;
}

/** Whether notice has the present tenants, dates and amounts of period. */
export function matchesPeriod(notice, period) {
  return (
    notice.tenantIds.join() === period.tenantIds.join() &&
    BILLED_FIELDS.every((field) => notice.snapshot.period[field] === period[field])
  );
}
