import { createSelector } from '@reduxjs/toolkit';

import { getRevision } from '../../domain/rentRevision';
import {
  selectOperations,
  selectRecord,
  selectRecords,
  selectRecordsById,
  selectToday,
} from '../../sync';

/** Selects `getRevision` of lease. The result is a new object: compare it with shallowEqual. */
export function selectRevision(state, lease) {
  const property = selectRecord(state, 'properties', lease.propertyId);
  return getRevision(lease, property, selectToday(state));
}

/** Selects the operation of the lease's revision that the server rejected, if there is one. */
export function selectRejectedRevision(state, leaseId) {
  return selectOperations(state).find(
    (operation) =>
      operation.state === 'rejected' &&
      operation.url === '/rent-revisions' &&
      operation.body.leaseId === leaseId,
  );
}

export const selectRevisableLeases = createSelector(
  [
    (state) => selectRecords(state, 'leases'),
    (state) => selectRecordsById(state, 'properties'),
    selectToday,
  ],
  (leases, propertiesById, today) =>
    leases
      .filter(
        (lease) => getRevision(lease, propertiesById[lease.propertyId], today).status === 'open',
      )
      .sort((first, second) => first.revisionDate.localeCompare(second.revisionDate)),
);
