import { buildCreateOperation, buildDeleteOperation, buildUpdateOperation } from '../../sync';
import { buildIssueOperation, buildVoidChanges } from '../documents';
import { buildEnsurePeriodOperations, selectRentPeriod } from '../leases/periodSelectors';
import { selectCanIssueDocuments, selectDocumentsCounting } from './selectors';

function addChanges(operation, changes) {
  return { ...operation, changes: [...operation.changes, ...changes] };
}

function buildPaymentVoidChanges(state, payment, now) {
  const documentIds = selectDocumentsCounting(state, payment).map(({ id }) => id);
  return buildVoidChanges(state, documentIds, now);
}

/** Records the payment `body` on `period`, then issues its receipt when `receiptId` is given. */
export function buildPaymentOperations(state, { period, body, receiptId, now }) {
  const localFields = { createdAt: now.toISOString() };
  const operations = [
    ...buildEnsurePeriodOperations(state, period),
    buildCreateOperation('payments', body, localFields),
  ];
  if (!receiptId) return operations;

  const receiptOperation = buildIssueOperation(state, {
    id: receiptId,
    kind: 'receipt',
    rentPeriodId: period.id,
    rentPeriod: period,
    now,
    extraPayments: [{ ...body, ...localFields }],
  });
  return [...operations, receiptOperation];
}

export function buildPaymentDeletion(state, { payment, now }) {
  return addChanges(
    buildDeleteOperation('payments', payment.id),
    buildPaymentVoidChanges(state, payment, now),
  );
}

/** Voids the documents that counted `payment`, and replaces them with `reissuedDocumentId`. */
export function buildPaymentCorrection(state, { payment, changedFields, reissuedDocumentId, now }) {
  const voidChanges = buildPaymentVoidChanges(state, payment, now);
  const operation = addChanges(
    buildUpdateOperation('payments', payment.id, changedFields),
    voidChanges,
  );
  if (voidChanges.length === 0 || !selectCanIssueDocuments(state, now)) return operation;

  const period = selectRentPeriod(state, payment.rentPeriodId);
  const correctedPayment = { ...payment, ...changedFields };
  const paidCents = period.paidCents - payment.amountCents + correctedPayment.amountCents;
  const { changes } = buildIssueOperation(state, {
    id: reissuedDocumentId,
    kind: paidCents >= period.totalCents ? 'receipt' : 'acknowledgment',
    rentPeriodId: period.id,
    now,
    extraPayments: [correctedPayment],
    excludedPaymentIds: [payment.id],
  });
  return addChanges({ ...operation, body: { ...changedFields, reissuedDocumentId } }, changes);
}
