import { isOwedBy } from '../../domain/rentPeriods';
import { buildRentSnapshot, RENT_DOCUMENT_KINDS } from '../../domain/snapshots/rent';
import {
  buildCreateOperation,
  enqueueOperations,
  selectLandlord,
  selectRecord,
  selectToday,
} from '../../sync';
import {
  buildEnsurePeriodOperations,
  selectLeasePeriods,
  selectPeriodPayments,
  selectRentPeriod,
} from '../leases/periodSelectors';
import { selectTenants } from '../tenants/selectors';
import { selectDocumentInputIds } from './inputIds';
import { buildDocumentSubject } from './kinds';
import { selectDocument, selectLiveReceipt } from './selectors';
import { buildVoidOperation } from './voiding';

/** Selects the records that `buildPartiesSnapshot` takes. */
export function selectSnapshotParties(state, leaseId, tenantIds) {
  const lease = selectRecord(state, 'leases', leaseId);
  return {
    landlord: selectLandlord(state),
    property: selectRecord(state, 'properties', lease.propertyId),
    tenants: selectTenants(state, tenantIds),
  };
}

/** Builds the record that the phone shows until the server has numbered the document. */
export function buildLocalDocument(state, { now, ...fields }) {
  return {
    number: null,
    issuedOn: selectToday(state),
    createdAt: now.toISOString(),
    propertyId: selectRecord(state, 'leases', fields.leaseId).propertyId,
    rentPeriodId: null,
    inspectionId: null,
    paymentIds: [],
    pdfUrl: null,
    voidedAt: null,
    ...fields,
  };
}

/**
 * Builds the creation of a receipt, an acknowledgment or a notice. extraPayments and
 * excludedPaymentIds are payment changes queued together with it, which state does not show yet.
 * rentPeriod is needed only for a coming month that state does not hold.
 */
export function buildIssueOperation(state, options) {
  const { id, kind, rentPeriodId, now, extraPayments = [], excludedPaymentIds = [] } = options;
  const rentPeriod = options.rentPeriod ?? selectRentPeriod(state, rentPeriodId);
  const { leaseId, tenantIds, month } = rentPeriod;
  const payments = selectPeriodPayments(state, rentPeriodId)
    .filter((payment) => !excludedPaymentIds.includes(payment.id))
    .concat(extraPayments);
  const isNotice = kind === 'notice';
  const snapshot = buildRentSnapshot(kind, {
    ...selectSnapshotParties(state, leaseId, tenantIds),
    rentPeriod,
    payments,
    earlierPeriods: isNotice
      ? selectLeasePeriods(state, leaseId).filter(
          (period) => period.month < month && isOwedBy(period, tenantIds),
        )
      : [],
  });
  const paymentIds = isNotice ? [] : payments.map((payment) => payment.id);
  const body = { id, kind, rentPeriodId };
  const document = buildLocalDocument(state, {
    ...body,
    now,
    leaseId,
    tenantIds,
    paymentIds,
    snapshot,
  });
  return {
    ...buildCreateOperation('documents', body, document),
    inputIds: selectDocumentInputIds(state, document),
  };
}

/** Queues the issue after the operations of `buildPrerequisites(state)`; null queues nothing. */
const enqueueIssue =
  ({ kind, rentPeriodId }, buildPrerequisites) =>
  async (dispatch, getState, { adapters: { clock, crypto } }) => {
    const id = crypto.createUuid();
    await dispatch(
      enqueueOperations((state) => {
        const prerequisites = buildPrerequisites(state);
        if (!prerequisites) return null;
        const operation = buildIssueOperation(state, { id, kind, rentPeriodId, now: clock.now() });
        return {
          subject: buildDocumentSubject(operation.changes[0].fields),
          operations: [...prerequisites, operation],
        };
      }),
    );
    return kind === 'receipt' ? selectLiveReceipt(getState(), rentPeriodId).id : id;
  };

/** Resolves to the new document's id, or to that of the period's live receipt. */
export const issueRentDocument = ({ kind, rentPeriodId }) =>
  enqueueIssue({ kind, rentPeriodId }, (state) => {
    if (kind === 'receipt' && selectLiveReceipt(state, rentPeriodId)) return null;
    return buildEnsurePeriodOperations(state, selectRentPeriod(state, rentPeriodId));
  });

/** Whether the period's payments still allow a document of the same kind. */
export function selectCanReissue(state, document) {
  if (!RENT_DOCUMENT_KINDS.includes(document.kind)) return false;
  const period = selectRentPeriod(state, document.rentPeriodId);
  if (!period || period.totalCents === 0) return false;
  if (document.kind === 'receipt') {
    const isReplaced = document.voidedAt && selectLiveReceipt(state, period.id);
    return period.balanceCents === 0 && !isReplaced;
  }
  return period.balanceCents > 0 && (document.kind === 'notice' || period.paidCents > 0);
}

/** Voids a document if it is live, and resolves to the id of a new one with today's details. */
export const reissueDocument =
  (documentId) =>
  async (dispatch, getState, { adapters: { clock } }) => {
    const document = selectDocument(getState(), documentId);
    if (document.voidedAt) return dispatch(issueRentDocument(document));
    return dispatch(
      enqueueIssue(document, (state) => [buildVoidOperation(state, document.id, clock.now())]),
    );
  };
