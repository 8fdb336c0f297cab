import { addMonthsToMonth, getEarlier, getLater, getMonth, listMonths } from './dates';
import { getTerms } from './leaseTerms';
import { getDueDate, getNoticeDate } from './rentPeriods';

export const MIN_DUE_DAY = 1;
export const MAX_DUE_DAY = 28;
export const DEFAULT_DUE_DAY = 5;
export const MAX_NOTICE_LEAD_DAYS = 15;
export const DEFAULT_NOTICE_LEAD_DAYS = 5;
export const MAX_TENANT_COUNT = 10;
const MAX_EARLIER_MONTH_COUNT = 120;
// A tenant who applies for a new home is asked for the last three receipts.
export const RECENT_RECEIPT_COUNT = 3;

/** Returns "ended" from the day after endDate, else "active" (also before the lease starts). */
export function getLeaseStatus(lease, today) {
  return lease.endDate && lease.endDate < today ? 'ended' : 'active';
}

function capAtEndMonth(lease, month) {
  return lease.endDate ? getEarlier(month, getMonth(lease.endDate)) : month;
}

/**
 * Periods are scheduled from this month, so a lease entered long after its start has no arrears.
 * It is after the end month for a lease that ended before the month of entry.
 */
export function getFirstMonth(lease) {
  return getMonth(getLater(lease.startDate, lease.createdOn));
}

/** Returns the fields that the server derives from the body of `POST /leases`. */
export function deriveLeaseFields(body) {
  return {
    terms: getTerms(body),
    firstMonth: getFirstMonth(body),
    status: getLeaseStatus(body, body.createdOn),
  };
}

/**
 * Lists the months whose period must exist by today. A period exists by the 1st of its month, or by
 * its notice date when that is earlier; the period of firstMonth exists from the start.
 */
export function listScheduledMonths(lease, today) {
  const currentMonth = getMonth(today);
  const nextMonth = addMonthsToMonth(currentMonth, 1);
  const isNextNoticeDue = getNoticeDate(lease, getDueDate(lease, nextMonth)) <= today;
  const lastMonth = getLater(isNextNoticeDue ? nextMonth : currentMonth, lease.firstMonth);
  return listMonths(lease.firstMonth, capAtEndMonth(lease, lastMonth));
}

/** Lists the months of the lease before firstMonth, ascending, up to MAX_EARLIER_MONTH_COUNT. */
export function listEarlierMonths(lease) {
  const lastMonth = capAtEndMonth(lease, addMonthsToMonth(lease.firstMonth, -1));
  const oldestMonth = addMonthsToMonth(lease.firstMonth, -MAX_EARLIER_MONTH_COUNT);
  return listMonths(getLater(getMonth(lease.startDate), oldestMonth), lastMonth);
}

/** Lists everyone who is or was a tenant of the lease, in order of first appearance. */
export function listAllTenantIds(lease) {
  return [...new Set(getTerms(lease).flatMap((term) => term.tenantIds))];
}
