import { createSelector } from '@reduxjs/toolkit';

import { toDateString } from '../../domain/dates';
import { hasCompleteProfile } from '../../domain/landlords';
import { selectLandlord, selectRecord, selectRecords } from '../../sync';
import { selectDocumentSendState } from '../documents/selectors';
import { selectRentPeriod } from '../leases/periodSelectors';
import { isKnownKind } from './kinds';

const RENT_KINDS = ['rentDueTomorrow', 'rentDueToday', 'rentLate'];

const selectNotifications = createSelector(
  [(state) => selectRecords(state, 'notifications')],
  (notifications) => notifications.filter(({ kind }) => isKnownKind(kind)),
);

export const selectUnreadIds = createSelector([selectNotifications], (notifications) =>
  notifications.filter(({ readAt }) => !readAt).map(({ id }) => id),
);

/** Selects the list's items, newest first: each notification, and whether it bounds its day. */
export const selectNotificationItems = createSelector([selectNotifications], (notifications) => {
  const items = [...notifications]
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .map((notification) => ({ notification, date: toDateString(notification.createdAt) }));
  return items.map((item, index) => ({
    ...item,
    isFirstOfDay: item.date !== items[index - 1]?.date,
    isLastOfDay: item.date !== items[index + 1]?.date,
  }));
});

function selectIsBlockLifted(state, { tenantId, data }) {
  if (data.reason === 'profile_incomplete') return hasCompleteProfile(selectLandlord(state));
  const tenant = selectRecord(state, 'tenants', tenantId);
  return Boolean(tenant?.email) && !tenant.emailSuspect;
}

/** Applying or skipping a revision moves the lease's revisionDate on. */
function selectIsRevisionHandled(state, { leaseId, data }) {
  return selectRecord(state, 'leases', leaseId)?.revisionDate > data.revisionDate;
}

/** Selects what has since settled the cause of a notification: a key of `resolutions`, or null. */
export function selectResolution(state, notification) {
  const { kind, rentPeriodId, documentId } = notification;
  if (RENT_KINDS.includes(kind)) {
    const period = selectRentPeriod(state, rentPeriodId);
    return period?.status === 'paid' && period.totalCents > 0 ? 'paid' : null;
  }
  if (kind === 'revisionDue')
    return selectIsRevisionHandled(state, notification) ? 'handled' : null;
  if (kind === 'documentSent') return null;
  if (documentId) return selectDocumentSendState(state, documentId) === 'sent' ? 'sent' : null;
  return selectIsBlockLifted(state, notification) ? 'fixed' : null;
}
