import { isMonthInLease } from '../../domain/rentPeriods';
import { applyLeaseChanges, hasBilledField, reconcilePeriod } from '../../domain/leaseUpdates';
import {
  getChangedFields,
  removeRecord,
  selectRecord,
  selectRecordsBy,
  selectToday,
  upsertRecord,
} from '../../sync';
import { selectIsLiveOnServer } from '../documents/selectors';
import { selectLease, selectRejectedUpdate } from './leaseSelectors';
import {
  selectLeasePeriods,
  selectPeriodDocuments,
  selectPeriodPayments,
  selectRentPeriod,
} from './periodSelectors';

function selectHasPeriodHistory(state, rentPeriodId) {
  return (
    selectPeriodPayments(state, rentPeriodId).length > 0 ||
    selectPeriodDocuments(state, rentPeriodId).length > 0
  );
}

function buildPeriodChanges(state, updatedLease) {
  return selectRecordsBy(state, 'rentPeriods', 'leaseId', updatedLease.id).flatMap((period) => {
    const updatedPeriod = reconcilePeriod(
      period,
      updatedLease,
      selectHasPeriodHistory(state, period.id),
    );
    if (!updatedPeriod) return [removeRecord('rentPeriods', period.id)];

    const changedFields = getChangedFields(period, updatedPeriod);
    if (Object.keys(changedFields).length === 0) return [];
    return [upsertRecord('rentPeriods', { id: period.id, ...changedFields })];
  });
}

/** Lists the periods with a payment or a document that periodChanges correct, ascending by month. */
function listCorrectedPeriods(state, periodChanges) {
  const correctedPeriods = periodChanges
    .filter(
      ({ id, fields }) => (!fields || hasBilledField(fields)) && selectHasPeriodHistory(state, id),
    )
    .filter(({ id }) => selectRecord(state, 'rentPeriods', id))
    .map(({ id, fields }) => {
      const { month, paidCents, totalCents } = selectRentPeriod(state, id);
      const updatedTotalCents = fields ? (fields.totalCents ?? totalCents) : 0;
      return {
        id,
        month,
        totalCents: updatedTotalCents,
        balanceCents: Math.max(updatedTotalCents - paidCents, 0),
        excessCents: Math.max(paidCents - updatedTotalCents, 0),
      };
    });
  const periodsById = new Map(correctedPeriods.map((period) => [period.id, period]));
  return [...periodsById.values()].sort((first, second) => (first.month < second.month ? -1 : 1));
}

/** Lists { month, label, amountCents } for the adjustments of the months outside updatedLease. */
function listRemovedAdjustments(state, updatedLease) {
  return selectLeasePeriods(state, updatedLease.id)
    .filter(({ month }) => !isMonthInLease(updatedLease, month))
    .flatMap(({ month, adjustments }) =>
      adjustments.map((adjustment) => ({ month, ...adjustment })),
    );
}

/**
 * Predicts what the server does with changes: its recordChanges, and the correctedPeriods,
 * removedAdjustments and documentsToVoid that the landlord confirms before the update is queued.
 */
export function planLeaseUpdate(state, leaseId, changes) {
  const lease = selectLease(state, leaseId);
  const updatedLease = applyLeaseChanges(lease, changes, selectToday(state));
  const periodChanges = buildPeriodChanges(state, updatedLease);

  // A rejected update is already shown, and this one is merged into it. Its periods count too:
  // another phone may have issued a document for one of them.
  const rejectedUpdate = selectRejectedUpdate(state, leaseId);
  const rejectedChanges = rejectedUpdate?.changes ?? [];
  const correctedPeriods = listCorrectedPeriods(state, [
    ...rejectedChanges.filter(({ collection }) => collection === 'rentPeriods'),
    ...periodChanges,
  ]);

  // An unnumbered document waits for the rejected update, so only a further change invalidates it.
  const isInvalidated = ({ number, rentPeriodId }) =>
    number !== null || periodChanges.some(({ id }) => id === rentPeriodId);
  // A queued void can wait for the rejected update too, so the server still needs that approval.
  const needsApproval = (document) =>
    document.voidedAt
      ? Boolean(rejectedUpdate) && selectIsLiveOnServer(state, document)
      : isInvalidated(document);

  return {
    recordChanges: [
      upsertRecord('leases', { id: leaseId, ...getChangedFields(lease, updatedLease) }),
      ...periodChanges,
    ],
    correctedPeriods,
    removedAdjustments: listRemovedAdjustments(state, updatedLease),
    documentsToVoid: correctedPeriods
      .flatMap(({ id }) => selectPeriodDocuments(state, id))
      .filter(needsApproval),
  };
}
