import { createSelector } from '@reduxjs/toolkit';

import { getDepositPaymentId, isDepositReturnable } from '../../domain/deposit';
import { selectOperations, selectRecord, selectRecords, selectToday } from '../../sync';
import { selectInspectionDocument, selectLatestInspection } from '../inspections/selectors';
import { selectLatestLetter, selectLetters } from '../letters/selectors';

export function selectDepositStatement(state, leaseId) {
  return selectLatestLetter(state, leaseId, 'depositStatement');
}

/** Selects the operation of the lease's statement that the server rejected, if there is one. */
export function selectRejectedStatement(state, leaseId) {
  return selectOperations(state).find(
    (operation) =>
      operation.state === 'rejected' &&
      operation.url === '/deposit-statements' &&
      operation.body.leaseId === leaseId,
  );
}

/** Selects the { month, amountCents } of each payment that a statement of the lease recorded. */
export function selectDepositAllocations(state, leaseId) {
  return selectLetters(state, leaseId, 'depositStatement').flatMap(({ id, snapshot }) =>
    snapshot.deductions.flatMap(({ month }) => {
      const payment = month && selectRecord(state, 'payments', getDepositPaymentId(id, month));
      return payment ? [{ month, amountCents: payment.amountCents }] : [];
    }),
  );
}

/** Selects the snapshot of the lease's signed exit report, if it has one. */
export function selectExitReport(state, leaseId) {
  const inspection = selectLatestInspection(state, leaseId, { kind: 'exit', status: 'signed' });
  return inspection && selectInspectionDocument(state, inspection.id)?.snapshot;
}

const selectReturnableDepositLeases = createSelector(
  [(state) => selectRecords(state, 'leases'), selectToday],
  (leases, today) => leases.filter((lease) => isDepositReturnable(lease, today)),
);

/** The result is a new array: compare it with shallowEqual. */
export function selectUnsettledDepositLeases(state) {
  return selectReturnableDepositLeases(state).filter(
    ({ id }) => !selectDepositStatement(state, id),
  );
}
