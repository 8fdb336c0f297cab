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
import { splitByTerm } from './leaseTerms';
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

function getPeriodParts(lease, month) {
  const monthEnd = getMonthEnd(month);
  return splitByTerm(lease, getMonthStart(month), getEarlier(monthEnd, lease.endDate ?? monthEnd));
}

/**
 * Returns the dates and amounts of lease for month, or null when month is outside the lease.
 * Each term's part of the rent and of the charges is rounded on its own, then the parts are added.
 */
export function buildRentPeriod(lease, month) {
  if (!isMonthInLease(lease, month)) return null;

  const parts = getPeriodParts(lease, month);
  const monthDayCount = countDaysInMonth(month);
  const partAmounts = parts.map(({ term, startDate, endDate }) => {
    const dayCount = countOccupiedDays(startDate, endDate);
    return {
      rentCents: prorateCents(term.rentCents, dayCount, monthDayCount),
      chargesCents: prorateCents(term.chargesCents, dayCount, monthDayCount),
    };
  });
  const rentCents = sumCents(partAmounts, 'rentCents');
  const chargesCents = sumCents(partAmounts, 'chargesCents');

  return {
    periodStart: parts[0].startDate,
    periodEnd: parts[parts.length - 1].endDate,
    dueDate: getDueDate(lease, month),
    rentCents,
    chargesCents,
    totalCents: rentCents + chargesCents,
  };
}

/** Lists everyone in a term that touches month, in order of first appearance. */
export function getPeriodTenantIds(lease, month) {
  return [...new Set(getPeriodParts(lease, month).flatMap(({ term }) => term.tenantIds))];
}

/** Returns the record that the server creates for a saved lease and month, or null outside it. */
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

/** Returns "paid", "late", "partial" or "due". Late wins over partial. */
export function getRentPeriodStatus(period, today) {
  if (period.paidCents >= period.totalCents) return 'paid';
  if (today > getLater(period.dueDate, period.graceEndDate ?? period.dueDate)) return 'late';
  return period.paidCents > 0 ? 'partial' : 'due';
}

/** Adds paidCents, balanceCents (left to pay), excessCents (to refund) and status to period. */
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
