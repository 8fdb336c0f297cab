import { createSelector } from '@reduxjs/toolkit';

import { isDepositReturnable } from '../../domain/deposit';
import { selectRecords, selectToday } from '../../sync';
import { selectInspectionDocument, selectLatestInspection } from '../inspections/selectors';
import { selectLatestLetter } from '../letters/issuing';

export function selectDepositStatement(state, leaseId) {
  return selectLatestLetter(state, leaseId, 'depositStatement');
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
