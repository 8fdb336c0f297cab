import { getTermOn } from '../../domain/leaseTerms';
import { addYearsToDate, calculateRevisedRent } from '../../domain/rentRevision';
import { buildRevisionSnapshot } from '../../domain/snapshots/letters';
import { enqueueOperations } from '../../sync';
import { selectSnapshotParties } from '../documents';
import { buildVoidOperation } from '../documents/voiding';
import { selectLease, selectLeaseSubject } from '../leases/leaseSelectors';
import { buildLeaseUpdateOperation } from '../leases/leaseThunks';
import { enqueueLetter } from '../letters/issuing';

/** Returns the lease fields that applying revision changes. */
export function buildRevisionChanges(lease, revision) {
  const { effectiveDate, revisionDate } = revision;
  return {
    effectiveDate,
    rentCents: calculateRevisedRent(getTermOn(lease, effectiveDate).rentCents, revision),
    revisionDate: addYearsToDate(revisionDate, 1),
  };
}

function buildRevisionRequest(state, { leaseId, revision, voidDocumentIds, now }) {
  const lease = selectLease(state, leaseId);
  const term = getTermOn(lease, revision.effectiveDate);
  const { tenantIds } = term;
  const parties = selectSnapshotParties(state, leaseId, tenantIds);
  const snapshot = buildRevisionSnapshot({ ...parties, term, revision });
  const changes = buildRevisionChanges(lease, revision);
  return {
    url: '/rent-revisions',
    body: { ...revision, leaseId, voidDocumentIds },
    letter: { kind: 'rentRevision', leaseId, tenantIds, snapshot },
    changes: buildLeaseUpdateOperation(state, { leaseId, changes, voidDocumentIds, now }).changes,
  };
}

/** Changes the rent and issues the letter in one request. Resolves to the letter's id. */
export function applyRevision({ replacedOperationId, ...request }) {
  return enqueueLetter((state, { now }) => buildRevisionRequest(state, { ...request, now }), {
    replacedOperationId,
  });
}

/** Returns the lease fields that undoing the revision of `letter` changes. */
export function buildUndoChanges({ snapshot: { previousRentCents, effectiveDate, revisionDate } }) {
  return { rentCents: previousRentCents, effectiveDate, revisionDate };
}

/** Restores the previous rent and voids `letter`, as one group. */
export const revertRevision =
  ({ letter, voidDocumentIds }) =>
  (dispatch, getState, { adapters: { clock } }) =>
    dispatch(
      enqueueOperations((state) => {
        const { leaseId } = letter;
        const now = clock.now();
        const update = { leaseId, changes: buildUndoChanges(letter), voidDocumentIds, now };
        const operations = [
          buildLeaseUpdateOperation(state, update),
          buildVoidOperation(state, letter.id, now),
        ];
        return {
          subject: selectLeaseSubject(state, selectLease(state, leaseId)),
          // Both requests follow the revision, and the void follows the update even once merged.
          operations: operations.map((operation) => ({ ...operation, inputIds: [leaseId] })),
        };
      }),
    );
