import {
  cancelGroup,
  enqueueOperations,
  getChangedFields,
  selectOperations,
  selectRecord,
  selectToday,
} from '../../sync';
import { selectRentPeriod } from '../leases/periodSelectors';
import {
  buildPaymentCorrection,
  buildPaymentDeletion,
  buildPaymentOperations,
} from './paymentOperations';
import {
  selectCanIssueDocuments,
  selectIsReceiptAutomatic,
  selectLastPaymentMethod,
  selectPeriodSubject,
} from './selectors';

export const UNDO_DURATION_MS = 8_000;

/**
 * Pays the balance of a period today and issues its receipt, as one group.
 * Resolves to `{groupId, paymentId, receiptId}`, or to null when nothing is left to pay.
 */
export const settlePeriod =
  (rentPeriodId) =>
  async (dispatch, getState, { adapters: { clock, crypto } }) => {
    const paymentId = crypto.createUuid();
    const receiptId = crypto.createUuid();
    const groupId = await dispatch(
      enqueueOperations((state) => {
        const period = selectRentPeriod(state, rentPeriodId);
        if (!period?.balanceCents) return null;
        const body = {
          id: paymentId,
          rentPeriodId,
          amountCents: period.balanceCents,
          paidOn: selectToday(state),
          method: selectLastPaymentMethod(state, period.leaseId),
          settlesBalance: true,
        };
        return {
          subject: selectPeriodSubject(state, period),
          operations: buildPaymentOperations(state, { period, body, receiptId, now: clock.now() }),
          // An automatic receipt is emailed when the payment arrives, which Undo cannot reverse.
          holdMs: selectIsReceiptAutomatic(state, period) ? UNDO_DURATION_MS : undefined,
        };
      }),
    );
    return groupId && { groupId, paymentId, receiptId };
  };

/**
 * Records one payment for each of `parts`, as returned by `splitPayment`. A part that settles its
 * period also issues the receipt when the payment is split or the lease sends receipts itself.
 * Resolves to the ids of those receipts.
 */
export const addPayment =
  ({ period, parts, paidOn, method, payerName }) =>
  async (dispatch, getState, { adapters: { clock, crypto } }) => {
    const now = clock.now();
    const isSplit = parts.some((part) => part.period.id !== period.id);
    const shouldIssueReceipt = (state, part) =>
      part.period.balanceCents > 0 &&
      part.amountCents >= part.period.balanceCents &&
      (isSplit || selectIsReceiptAutomatic(state, part.period)) &&
      selectCanIssueDocuments(state, now);

    const payments = parts.map((part) => ({
      period: part.period,
      body: {
        id: crypto.createUuid(),
        rentPeriodId: part.period.id,
        amountCents: part.amountCents,
        paidOn,
        method,
        payerName,
      },
      receiptId: shouldIssueReceipt(getState(), part) ? crypto.createUuid() : null,
      now,
    }));
    await dispatch(
      enqueueOperations((state) => {
        const operations = payments.flatMap((payment) => buildPaymentOperations(state, payment));
        // Receipts go last: a rejected operation blocks the rest of its group.
        const isReceipt = ({ url }) => url === '/documents';
        return {
          subject: selectPeriodSubject(state, period),
          operations: [
            ...operations.filter((operation) => !isReceipt(operation)),
            ...operations.filter(isReceipt),
          ],
        };
      }),
    );
    return payments.map(({ receiptId }) => receiptId).filter(Boolean);
  };

/** Queues `buildOperations(state, payment)`, unless the payment was deleted or the result is null. */
const changePayment = (paymentId, buildOperations) =>
  enqueueOperations((state) => {
    const payment = selectRecord(state, 'payments', paymentId);
    const operations = payment && buildOperations(state, payment);
    if (!operations) return null;
    const period = selectRentPeriod(state, payment.rentPeriodId);
    return { subject: selectPeriodSubject(state, period), operations };
  });

/** Resolves to the reissued document, or to undefined when the correction reissues none. */
export const correctPayment =
  (paymentId, values) =>
  async (dispatch, getState, { adapters: { clock, crypto } }) => {
    const reissuedDocumentId = crypto.createUuid();
    await dispatch(
      changePayment(paymentId, (state, payment) => {
        const changedFields = getChangedFields(payment, values);
        if (Object.keys(changedFields).length === 0) return null;
        const correction = { payment, changedFields, reissuedDocumentId, now: clock.now() };
        return buildPaymentCorrection(state, correction);
      }),
    );
    return selectRecord(getState(), 'documents', reissuedDocumentId);
  };

/** Selects the queued group that records only `paymentId`, if the server would email its receipt. */
function selectAutoSendingGroupId(state, paymentId) {
  const creations = selectOperations(state).filter(({ url }) => url === '/payments');
  const creation = creations.find(({ body }) => body.id === paymentId);
  if (!creation) return null;
  const isSplit = creations.some(
    (other) => other !== creation && other.groupId === creation.groupId,
  );
  const period = selectRentPeriod(state, creation.body.rentPeriodId);
  return !isSplit && selectIsReceiptAutomatic(state, period) ? creation.groupId : null;
}

/** Resolves to false when the payment does not exist. */
export const deletePayment =
  (paymentId) =>
  async (dispatch, getState, { adapters: { clock } }) => {
    // The automatic email could be sent between the payment's POST and its DELETE.
    const groupId = selectAutoSendingGroupId(getState(), paymentId);
    if (groupId && (await dispatch(cancelGroup(groupId)))) return true;

    const buildOperations = (state, payment) => [
      buildPaymentDeletion(state, { payment, now: clock.now() }),
    ];
    return Boolean(await dispatch(changePayment(paymentId, buildOperations)));
  };

/**
 * Reverses `settlePeriod`. A receipt that reached the server keeps its number and is voided.
 * Resolves to false when the swipe recorded nothing, because another phone had paid the period.
 */
export const undoSettlement =
  ({ groupId, paymentId }) =>
  async (dispatch) => {
    const isCancelled = await dispatch(cancelGroup(groupId));
    return isCancelled || dispatch(deletePayment(paymentId));
  };
