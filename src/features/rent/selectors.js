import { addMonthsToMonth, getLater, getMonth, listMonths } from '../../domain/dates';
import { hasCompleteProfile } from '../../domain/landlords';
import { getLastPaymentMethod } from '../../domain/payments';
import { applyPayments, buildRentPeriodRecord, isMonthInLease } from '../../domain/rentPeriods';
import { isSubscriptionActive } from '../../domain/subscription';
import { summarizeTenantNames } from '../../domain/tenants';
import { selectLandlord, selectRecord, selectSubscription, selectToday } from '../../sync';
import {
  selectDocumentSendState,
  selectLiveReceipt,
  selectTenantsToFix,
} from '../documents/selectors';
import {
  selectLeasePeriods,
  selectPeriodDocuments,
  selectPeriodPayments,
} from '../leases/periodSelectors';
import { selectTenants } from '../tenants/selectors';

const MAX_PREPAID_MONTH_COUNT = 24;

export const selectCurrentMonth = (state) => getMonth(selectToday(state));

function selectPeriodLease(state, period) {
  return selectRecord(state, 'leases', period.leaseId);
}

export function selectPeriodPropertyLabel(state, period) {
  const propertyId = selectPeriodLease(state, period)?.propertyId;
  return selectRecord(state, 'properties', propertyId)?.label ?? '';
}

export function selectLiveDocuments(state, rentPeriodId) {
  return selectPeriodDocuments(state, rentPeriodId).filter((document) => !document.voidedAt);
}

/** Selects the live documents that a change to `payment` voids. */
export function selectDocumentsCounting(state, payment) {
  return selectLiveDocuments(state, payment.rentPeriodId).filter(({ paymentIds }) =>
    paymentIds.includes(payment.id),
  );
}

export function selectLastPaymentMethod(state, leaseId) {
  return getLastPaymentMethod(
    selectLeasePeriods(state, leaseId).flatMap(({ id }) => selectPeriodPayments(state, id)),
  );
}

/** Selects the paid periods of a lease that a receipt can cover, ascending by month. */
export function selectPaidPeriods(state, leaseId) {
  return selectLeasePeriods(state, leaseId).filter(
    ({ status, totalCents }) => status === 'paid' && totalCents > 0,
  );
}

/** Whether the server emails the receipt of `period` as soon as it is paid. */
export function selectIsReceiptAutomatic(state, period) {
  return selectPeriodLease(state, period).autoSendReceipt && !period.backfilled;
}

export function selectWillSendReceipt(state, period) {
  const hasRecipients = selectTenantsToFix(state, period.tenantIds).length === 0;
  return hasRecipients && selectIsReceiptAutomatic(state, period);
}

/** Whether the server would accept a new document at the instant `now`. */
export function selectCanIssueDocuments(state, now) {
  return (
    hasCompleteProfile(selectLandlord(state)) &&
    isSubscriptionActive(selectSubscription(state), now)
  );
}

/** Selects the periods that can take an excess paid on `period`, coming months included. */
export function selectSplitCandidates(state, period) {
  const lease = selectPeriodLease(state, period);
  const leasePeriods = selectLeasePeriods(state, lease.id);
  const existingMonths = new Set(leasePeriods.map(({ month }) => month));
  const currentMonth = selectCurrentMonth(state);
  const comingPeriods = listMonths(
    getLater(currentMonth, lease.firstMonth),
    addMonthsToMonth(currentMonth, MAX_PREPAID_MONTH_COUNT),
  )
    .filter((month) => isMonthInLease(lease, month) && !existingMonths.has(month))
    .map((month) => applyPayments(buildRentPeriodRecord(lease, month), [], selectToday(state)));
  return [...leasePeriods.filter(({ id }) => id !== period.id), ...comingPeriods];
}

/** Selects the subject under which the pending banner counts a change to `period`. */
export function selectPeriodSubject(state, period) {
  const title = summarizeTenantNames(selectTenants(state, period.tenantIds));
  return { collection: 'rentPeriods', id: period.id, title };
}

/** Selects the state for `RentStatusChip`: an unpaid period of a later month is `upcoming`. */
export function selectDisplayStatus(state, { status, month }) {
  return status === 'due' && month > selectCurrentMonth(state) ? 'upcoming' : status;
}

/** Selects `missing`, or the send state of the live receipt of `period`. */
export function selectReceiptState(state, period) {
  const receipt = selectLiveReceipt(state, period.id);
  if (!receipt) return 'missing';
  const sendState = selectDocumentSendState(state, receipt.id);
  // The server queues an automatic send with the payment, so the phone has no send log until then.
  const isAutomaticSendPending =
    sendState === 'unsent' && !receipt.number && selectWillSendReceipt(state, period);
  return isAutomaticSendPending ? 'waiting' : sendState;
}
