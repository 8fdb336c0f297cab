import { createSelector } from '@reduxjs/toolkit';

import { matchesPeriod } from '../../domain/automaticNotices';
import {
  addMonthsToMonth,
  getEarlier,
  getLater,
  getMonth,
  getMonthStart,
} from '../../domain/dates';
import { listEarlierMonths } from '../../domain/leases';
import { getTermOn } from '../../domain/leaseTerms';
import { isHousing } from '../../domain/properties';
import { summarizeTenantNames } from '../../domain/tenants';
import { joinDetails } from '../../domain/text';
import {
  isRecovered,
  selectOperations,
  selectRecord,
  selectRecordsBy,
  selectRecordsById,
  selectToday,
} from '../../sync';
import { selectTenants } from '../tenants/selectors';
import { selectLeasePeriods, selectPeriodDocuments } from './periodSelectors';

export function selectLease(state, leaseId) {
  return selectRecord(state, 'leases', leaseId);
}

/** Whether the 1989 housing law applies to the lease's property. */
export function selectIsHousingLease(state, leaseId) {
  const property = selectRecord(state, 'properties', selectLease(state, leaseId)?.propertyId);
  return Boolean(property) && isHousing(property);
}

/** Selects the term in force today, or on the last day of a lease that has ended. */
export function selectCurrentTerm(state, leaseId) {
  const lease = selectLease(state, leaseId);
  const today = selectToday(state);
  return lease && getTermOn(lease, getEarlier(today, lease.endDate ?? today));
}

export const selectCurrentTenants = createSelector(
  [selectCurrentTerm, (state) => selectRecordsById(state, 'tenants')],
  (term, tenantsById) => (term?.tenantIds ?? []).map((id) => tenantsById[id]).filter(Boolean),
);

/** Selects the 1st of next month, within the lease: a change from then corrects no current period. */
export function selectNextChangeDate(state, { startDate, endDate }) {
  const nextMonthStart = getMonthStart(addMonthsToMonth(getMonth(selectToday(state)), 1));
  return getLater(startDate, getEarlier(nextMonthStart, endDate ?? nextMonthStart));
}

/** Selects "Léa Fontaine · T2 Saint-Michel" for a saved lease or the body of a new one. */
export function selectLeaseSubject(state, { id, propertyId, tenantIds }) {
  const tenants = selectTenants(state, tenantIds);
  const property = selectRecord(state, 'properties', propertyId);
  const title = joinDetails([summarizeTenantNames(tenants), property?.label]);
  return { collection: 'leases', id, title };
}

/** Selects the months before firstMonth that have no period yet, ascending. */
export const selectMissingEarlierMonths = createSelector(
  [selectLease, (state, leaseId) => selectLeasePeriods(state, leaseId)],
  (lease, periods) => {
    const existingMonths = new Set(periods.map((period) => period.month));
    return lease ? listEarlierMonths(lease).filter((month) => !existingMonths.has(month)) : [];
  },
);

/** Whether the lease has a payment, a document or an inspection, and so cannot be deleted. */
export function selectHasLeaseHistory(state, leaseId) {
  return (
    selectLeasePeriods(state, leaseId).some((period) => period.paidCents > 0) ||
    selectRecordsBy(state, 'documents', 'leaseId', leaseId).length > 0 ||
    selectRecordsBy(state, 'inspections', 'leaseId', leaseId).length > 0
  );
}

/** On a lease with no history, an edit of the rent or tenants is a correction of the current term. */
export function selectDefaultEffectiveDate(state, lease) {
  return selectHasLeaseHistory(state, lease.id)
    ? selectNextChangeDate(state, lease)
    : selectCurrentTerm(state, lease.id)?.effectiveDate;
}

/** Selects a rejected operation that the queue would merge an edit into. */
function selectRejectedOperation(state, isMatch) {
  return selectOperations(state).find(
    (operation) => operation.state === 'rejected' && !isRecovered(operation) && isMatch(operation),
  );
}

export function selectIsCreateRejected(state, leaseId) {
  return Boolean(
    selectRejectedOperation(state, ({ url, body }) => url === '/leases' && body.id === leaseId),
  );
}

export function selectRejectedUpdate(state, leaseId) {
  return selectRejectedOperation(
    state,
    ({ method, url }) => method === 'PATCH' && url === `/leases/${leaseId}`,
  );
}

/** Whether the document has a send that is not cancelled. */
export function selectHasSend(state, documentId) {
  return selectRecordsBy(state, 'sendLogs', 'documentId', documentId).some(
    (sendLog) => sendLog.state !== 'cancelled',
  );
}

/** The latest sent notice counts even if it is void, unless the period has changed since. */
function selectHasSentNotice(state, period) {
  const sentNotices = selectPeriodDocuments(state, period.id)
    .filter(({ id, kind }) => kind === 'notice' && selectHasSend(state, id))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  if (sentNotices.length === 0) return false;

  const [latestNotice] = sentNotices;
  return sentNotices.some((notice) => !notice.voidedAt) || matchesPeriod(latestNotice, period);
}

/** Selects the months that get no automatic notice: paid, or already notified. */
export function selectMonthsWithoutNotice(state, leaseId) {
  return selectLeasePeriods(state, leaseId)
    .filter((period) => period.status === 'paid' || selectHasSentNotice(state, period))
    .map((period) => period.month);
}
