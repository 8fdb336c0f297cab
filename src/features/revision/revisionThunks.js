import { getTermOn } from '../../domain/leaseTerms';
import { addYearsToDate, calculateRevisedRent } from '../../domain/rentRevision';
import { buildRevisionSnapshot } from '../../domain/snapshots/letters';
import { selectSnapshotParties } from '../documents';
import { selectLease } from '../leases/leaseSelectors';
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
