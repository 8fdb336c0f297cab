/**
 * Rent periods as screens show them: the stored ones plus those that the schedule owes by today,
 * each with paidCents, balanceCents, excessCents and status derived from its payments.
 */
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { listScheduledMonths } from '../../domain/leases';
import { applyPayments, buildRentPeriodRecord } from '../../domain/rentPeriods';
import {
  selectRecord,
  selectRecords,
  selectRecordsBy,
  selectToday,
  upsertRecord,
} from '../../sync';

// These caches are keyed on records and index entries, whose references change only with their
// content. A payment therefore recomputes one period, and every other keeps its reference.
const applyPaymentsCached = weakMapMemoize(applyPayments);
const buildRentPeriodRecordCached = weakMapMemoize(buildRentPeriodRecord);

const listMissingRecords = weakMapMemoize((lease, storedRecords, today) => {
  const storedMonths = new Set(storedRecords.map((record) => record.month));
  return listScheduledMonths(lease, today)
    .filter((month) => !storedMonths.has(month))
    .map((month) => buildRentPeriodRecordCached(lease, month));
});

const mergeByMonth = weakMapMemoize((storedRecords, missingRecords) =>
  [...storedRecords, ...missingRecords].sort((first, second) =>
    first.month < second.month ? -1 : 1,
  ),
);

/** Wraps selectList(state, key) so that an array with the same items keeps its reference. */
function createListSelector(selectList) {
  const listsByKey = new Map();
  return weakMapMemoize((state, key) => {
    const list = selectList(state, key);
    if (!shallowEqual(list, listsByKey.get(key))) listsByKey.set(key, list);
    return listsByKey.get(key);
  });
}

function selectStoredRecords(state, leaseId) {
  return selectRecordsBy(state, 'rentPeriods', 'leaseId', leaseId);
}

function selectMissingRecords(state, lease) {
  return listMissingRecords(lease, selectStoredRecords(state, lease.id), selectToday(state));
}

const selectAllMissingRecords = createListSelector((state) =>
  selectRecords(state, 'leases').flatMap((lease) => selectMissingRecords(state, lease)),
);

export function selectPeriodPayments(state, rentPeriodId) {
  return selectRecordsBy(state, 'payments', 'rentPeriodId', rentPeriodId);
}

export function selectPeriodDocuments(state, rentPeriodId) {
  return selectRecordsBy(state, 'documents', 'rentPeriodId', rentPeriodId);
}

/** A period created in the queue outlives a lease that another phone has deleted. */
function selectHasLease(state, record) {
  return Boolean(selectRecord(state, 'leases', record.leaseId));
}

function selectWithPayments(state, record) {
  const payments = selectPeriodPayments(state, record.id);
  return applyPaymentsCached(record, payments, selectToday(state));
}

export function selectRentPeriod(state, rentPeriodId) {
  const record =
    selectRecord(state, 'rentPeriods', rentPeriodId) ??
    selectAllMissingRecords(state).find(({ id }) => id === rentPeriodId);
  return record && selectHasLease(state, record) ? selectWithPayments(state, record) : undefined;
}

/** Selects the periods of one lease, ascending by month. */
export const selectLeasePeriods = createListSelector((state, leaseId) => {
  const lease = selectRecord(state, 'leases', leaseId);
  if (!lease) return [];
  const records = mergeByMonth(
    selectStoredRecords(state, leaseId),
    selectMissingRecords(state, lease),
  );
  return records.map((record) => selectWithPayments(state, record));
});

/** Selects the periods of one month over all leases, at a cost independent of the history's length. */
export const selectMonthPeriods = createListSelector((state, month) =>
  [
    ...selectRecordsBy(state, 'rentPeriods', 'month', month),
    ...selectAllMissingRecords(state).filter((record) => record.month === month),
  ]
    .filter((record) => selectHasLease(state, record))
    .map((record) => selectWithPayments(state, record)),
);

const selectPeriodsOfEachLease = createListSelector((state) =>
  selectRecords(state, 'leases').map((lease) => selectLeasePeriods(state, lease.id)),
);

export const selectRentPeriods = createSelector(
  [(state) => selectPeriodsOfEachLease(state)],
  (periodsOfEachLease) => periodsOfEachLease.flat(),
);

/** Returns the request that must precede any other about a period that is not stored yet. */
export function buildEnsurePeriodOperations(state, { id, leaseId, month }) {
  if (selectRecord(state, 'rentPeriods', id)) return [];

  const record = buildRentPeriodRecordCached(selectRecord(state, 'leases', leaseId), month);
  return [
    {
      method: 'POST',
      url: '/rent-periods',
      body: { leaseId, month },
      changes: [upsertRecord('rentPeriods', record)],
    },
  ];
}
