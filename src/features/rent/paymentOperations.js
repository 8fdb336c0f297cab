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
  const periodOperations = buildEnsurePeriodOperations(state, period);
  const paymentOperation = buildCreateOperation('payments', body, localFields);
  if (!receiptId) return [...periodOperations, paymentOperation];

  const receiptOperation = buildIssueOperation(state, {
    id: receiptId,
    kind: 'receipt',
    rentPeriodId: period.id,
    rentPeriod: period,
    now,
    extraPayments: [{ ...body, ...localFields }],
  });
  // With auto-send, the server issues and emails the receipt when it records the payment.
  const { inputIds } = receiptOperation;
  return [...periodOperations, { ...paymentOperation, inputIds }, receiptOperation];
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
  if (voidChanges.length === 0 || !selectCanIssueDocuments(state, now)) return [operation];

  const period = selectRentPeriod(state, payment.rentPeriodId);
  const correctedPayment = { ...payment, ...changedFields };
  const paidCents = period.paidCents - payment.amountCents + correctedPayment.amountCents;
  const issueOperation = buildIssueOperation(state, {
    id: reissuedDocumentId,
    kind: paidCents >= period.totalCents ? 'receipt' : 'acknowledgment',
    rentPeriodId: period.id,
    now,
    extraPayments: [correctedPayment],
    excludedPaymentIds: [payment.id],
  });
  const body = { ...changedFields, reissuedDocumentId };
  // The PATCH issues the document, unless another phone has made the same correction or holds the
  // live receipt. The POST replies with the document in every case, which resolves its id.
  return [{ ...operation, body, inputIds: issueOperation.inputIds }, issueOperation];
}
