import { deriveLeaseFields } from '../../domain/leases';
import { buildRentPeriodRecord, getBackfillPaymentId } from '../../domain/rentPeriods';
import {
  buildCreateOperation,
  buildDeleteOperation,
  buildUpdateOperation,
  enqueueOperations,
  removeRecord,
  selectRecordsBy,
  selectToday,
  upsertRecord,
} from '../../sync';
import { buildVoidChanges } from '../documents';
import {
  selectIsCreateRejected,
  selectLease,
  selectLeaseSubject,
  selectMissingEarlierMonths,
  selectRejectedUpdate,
} from './leaseSelectors';
import { planLeaseUpdate } from './updatePlan';

const OPTIONAL_LEASE_FIELDS = {
  revisionDate: null,
  revisionQuarter: null,
  depositCents: null,
  depositReceivedOn: null,
  keysReturnedOn: null,
  exitMatchesEntry: null,
};

/** Queues the operation that buildOperation(state, lease) returns, unless the lease was deleted. */
const enqueueLeaseOperation = (leaseId, buildOperation) =>
  enqueueOperations((state) => {
    const lease = selectLease(state, leaseId);
    return lease
      ? { subject: selectLeaseSubject(state, lease), operations: [buildOperation(state, lease)] }
      : null;
  });

/** Resolves to the new lease's id. Its periods follow from the schedule: see periodSelectors.js. */
export const createLease =
  (values) =>
  async (dispatch, getState, { adapters }) => {
    const body = {
      ...values,
      id: adapters.crypto.createUuid(),
      createdOn: selectToday(getState()),
    };
    const localFields = { ...OPTIONAL_LEASE_FIELDS, ...values, ...deriveLeaseFields(body) };
    await dispatch(
      enqueueOperations({
        subject: selectLeaseSubject(getState(), body),
        operations: [buildCreateOperation('leases', body, localFields)],
      }),
    );
    return body.id;
  };

function buildUpdateBody(state, leaseId, changes, voidDocumentIds) {
  // The queue merges this body into a rejected request for the same lease, and retries that.
  if (selectIsCreateRejected(state, leaseId)) {
    const { effectiveDate, ...createFields } = changes;
    return createFields;
  }
  const effectiveDate = selectRejectedUpdate(state, leaseId)?.body.effectiveDate;
  return { effectiveDate, ...changes, voidDocumentIds };
}

/** Builds `PATCH /leases/{id}` with the record changes that the server will make. */
export function buildLeaseUpdateOperation(state, { leaseId, changes, voidDocumentIds = [], now }) {
  return {
    ...buildUpdateOperation(
      'leases',
      leaseId,
      buildUpdateBody(state, leaseId, changes, voidDocumentIds),
    ),
    changes: [
      ...planLeaseUpdate(state, leaseId, changes).recordChanges,
      ...buildVoidChanges(state, voidDocumentIds, now),
    ],
  };
}

/**
 * Edits, ends or extends a lease. changes holds only the changed fields, with an effectiveDate when
 * it has rentCents, chargesCents or tenantIds. voidDocumentIds are those that the landlord agreed to.
 */
export const updateLease =
  (update) =>
  (dispatch, getState, { adapters }) =>
    dispatch(
      enqueueLeaseOperation(update.leaseId, (state) =>
        buildLeaseUpdateOperation(state, { ...update, now: adapters.clock.now() }),
      ),
    );

function buildBackfillPayment(period, now) {
  return {
    id: getBackfillPaymentId(period.id),
    rentPeriodId: period.id,
    amountCents: period.totalCents,
    paidOn: period.dueDate,
    method: 'transfer',
    payerName: null,
    createdAt: now.toISOString(),
  };
}

/** Creates the missing periods from fromMonth up to firstMonth, unpaid or paid on their due dates. */
export const addEarlierMonths =
  ({ leaseId, fromMonth, paid }) =>
  (dispatch, getState, { adapters }) =>
    dispatch(
      enqueueLeaseOperation(leaseId, (state, lease) => {
        const periods = selectMissingEarlierMonths(state, leaseId)
          .filter((month) => month >= fromMonth)
          .map((month) => buildRentPeriodRecord(lease, month));
        const payments = periods
          .filter((period) => paid && period.totalCents > 0)
          .map((period) => buildBackfillPayment(period, adapters.clock.now()));
        return {
          method: 'POST',
          url: `/leases/${leaseId}/earlier-periods`,
          body: { fromMonth, paid },
          changes: [
            ...periods.map((period) => upsertRecord('rentPeriods', period)),
            ...payments.map((payment) => upsertRecord('payments', payment)),
          ],
        };
      }),
    );

export const deleteLease = (leaseId) =>
  enqueueLeaseOperation(leaseId, (state) => {
    const operation = buildDeleteOperation('leases', leaseId);
    const periodChanges = selectRecordsBy(state, 'rentPeriods', 'leaseId', leaseId).map((period) =>
      removeRecord('rentPeriods', period.id),
    );
    return { ...operation, changes: [...operation.changes, ...periodChanges] };
  });
