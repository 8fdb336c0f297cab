import { v5 as createUuidV5 } from 'uuid';

import {
  addDaysToDate,
  countDaysBetween,
  countDaysInMonth,
  getDateInMonth,
  getEarlier,
  getLater,
  getMonth,
  getMonthEnd,
  getMonthStart,
} from './dates';
import { splitByTermField } from './leaseTerms';
import { prorateCents, sumCents } from './money';

/** The phone and the server derive the same id, so either can create the period. */
export function getRentPeriodId(leaseId, month) {
  return createUuidV5(month, leaseId);
}

export function getBackfillPaymentId(rentPeriodId) {
  return createUuidV5('backfill', rentPeriodId);
}

export function isMonthInLease(lease, month) {
  return getMonth(lease.startDate) <= month && (!lease.endDate || month <= getMonth(lease.endDate));
}

/** The due date is never before the lease starts. */
export function getDueDate(lease, month) {
  return getLater(getDateInMonth(month, lease.dueDay), lease.startDate);
}

export function getNoticeDate(lease, dueDate) {
  return addDaysToDate(dueDate, -lease.noticeLeadDays);
}

/** Counts the days from startDate to endDate, both included. */
export function countOccupiedDays(startDate, endDate) {
  return countDaysBetween(startDate, endDate) + 1;
}

export function isWholeMonth({ periodStart, periodEnd }) {
  return countOccupiedDays(periodStart, periodEnd) === countDaysInMonth(getMonth(periodStart));
}

function getPeriodDates(lease, month) {
  const monthEnd = getMonthEnd(month);
  return {
    periodStart: getLater(getMonthStart(month), lease.startDate),
    periodEnd: getEarlier(monthEnd, lease.endDate ?? monthEnd),
  };
}

function splitPeriod(lease, month, field) {
  const { periodStart, periodEnd } = getPeriodDates(lease, month);
  return splitByTermField(lease, field, periodStart, periodEnd);
}

/** Each run of days at one amount is rounded on its own, then the runs are added. */
function prorateTermField(lease, month, field) {
  const monthDayCount = countDaysInMonth(month);
  return splitPeriod(lease, month, field).reduce(
    (totalCents, { value, startDate, endDate }) =>
      totalCents + prorateCents(value, countOccupiedDays(startDate, endDate), monthDayCount),
    0,
  );
}

/** Returns the dates and amounts of lease for month, or null when month is outside the lease. */
export function buildRentPeriod(lease, month) {
  if (!isMonthInLease(lease, month)) return null;

  const rentCents = prorateTermField(lease, month, 'rentCents');
  const chargesCents = prorateTermField(lease, month, 'chargesCents');
  return {
    ...getPeriodDates(lease, month),
    dueDate: getDueDate(lease, month),
    rentCents,
    chargesCents,
    totalCents: rentCents + chargesCents,
  };
}

/** Lists everyone in a term that touches month, in order of first appearance. */
function getPeriodTenantIds(lease, month) {
  return [...new Set(splitPeriod(lease, month, 'tenantIds').flatMap((run) => run.value))];
}

/**
 * Returns the record that the server creates for a saved lease and month, or null outside it.
 *
 * @param {import('../api/types').Lease} lease
 * @param {string} month
 */
export function buildRentPeriodRecord(lease, month) {
  const period = buildRentPeriod(lease, month);
  if (!period) return null;

  return {
    id: getRentPeriodId(lease.id, month),
    leaseId: lease.id,
    month,
    ...period,
    graceEndDate: month === getMonth(lease.createdOn) ? lease.createdOn : null,
    adjustments: [],
    tenantIds: getPeriodTenantIds(lease, month),
    backfilled: month < lease.firstMonth,
  };
}

/** Returns the last date on which an unpaid period is not late. */
export function getLastOnTimeDate({ dueDate, graceEndDate }) {
  return getLater(dueDate, graceEndDate ?? dueDate);
}

/** Adds the rent, the charges and the adjustments. Unlike totalCents, it can be negative. */
export function sumLineCents({ rentCents, chargesCents, adjustments }) {
  return rentCents + chargesCents + sumCents(adjustments, 'amountCents');
}

/** A reduction above the rent and charges leaves nothing to pay, and nothing to refund. */
export function calculateTotalCents(period, adjustments) {
  return Math.max(sumLineCents({ ...period, adjustments }), 0);
}

/** Whether every one of tenantIds owes period: a new tenant owes no earlier one. */
export function isOwedBy(period, tenantIds) {
  return tenantIds.every((tenantId) => period.tenantIds.includes(tenantId));
}

/** Returns "paid", "late", "partial" or "due". Late wins over partial. */
export function getRentPeriodStatus(period, today) {
  if (period.paidCents >= period.totalCents) return 'paid';
  if (today > getLastOnTimeDate(period)) return 'late';
  return period.paidCents > 0 ? 'partial' : 'due';
}

/** False for a period that fell outside its lease, is kept for its documents and holds no money. */
export function hasAmounts({ totalCents, paidCents, adjustments }) {
  return totalCents > 0 || paidCents > 0 || adjustments.length > 0;
}

/**
 * Adds paidCents, balanceCents (left to pay), excessCents (to refund) and status to period.
 *
 * @param {import('../api/types').RentPeriod} period
 * @param {import('../api/types').Payment[]} payments
 * @param {string} today
 */
export function applyPayments(period, payments, today) {
  const paidCents = sumCents(payments, 'amountCents');
  const paidPeriod = {
    ...period,
    paidCents,
    balanceCents: Math.max(period.totalCents - paidCents, 0),
    excessCents: Math.max(paidCents - period.totalCents, 0),
  };
  paidPeriod.status = getRentPeriodStatus(paidPeriod, today);
  return paidPeriod;
}
