/** The confirmed records with the queue applied over them. Unchanged results keep their identity. */
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

const NO_RECORDS = Object.freeze([]);
const NO_RECORDS_BY_ID = Object.freeze({});

const appliedChanges = new WeakMap();

function applyChange(record, change) {
  // An update of a record that another device deleted would show a partial record.
  if (!change.fields || (change.isUpdate && !record)) return undefined;
  const cached = appliedChanges.get(change);
  if (cached && cached.record === record) return cached.result;
  const result = { ...record, ...change.fields };
  appliedChanges.set(change, { record, result });
  return result;
}

function getVisibleChanges({ state, changes }) {
  return state === 'rejected' ? changes.filter((change) => change.fields) : changes;
}

function getIndexKeys(record, field) {
  return record ? [record[field]].flat() : [];
}

function groupRecords(records, field) {
  const groups = new Map();
  for (const record of records) {
    for (const key of getIndexKeys(record, field)) {
      if (groups.has(key)) groups.get(key).push(record);
      else groups.set(key, [record]);
    }
  }
  return groups;
}

function reuseEqualGroups(groups, previousGroups) {
  for (const [key, records] of groups) {
    const previousRecords = previousGroups.get(key);
    if (shallowEqual(records, previousRecords)) groups.set(key, previousRecords);
  }
  return groups;
}

/**
 * Indexes the confirmed records once a pull, and keeps the groups that the queue touches apart,
 * so that a local write costs the same on any account size.
 */
function createIndexSelector(selectConfirmed, selectPending, field) {
  let confirmedGroups = new Map();
  let pendingGroups = new Map();

  const selectConfirmedGroups = createSelector([selectConfirmed], (confirmed) => {
    const groups = groupRecords(Object.values(confirmed), field);
    confirmedGroups = reuseEqualGroups(groups, confirmedGroups);
    return confirmedGroups;
  });

  const selectPendingGroups = createSelector(
    [selectConfirmed, selectConfirmedGroups, selectPending],
    (confirmed, groups, pending) => {
      const changedGroups = groupRecords(pending.values(), field);
      const formerKeys = [...pending.keys()].flatMap((id) => getIndexKeys(confirmed[id], field));
      const merged = [...new Set([...formerKeys, ...changedGroups.keys()])].map((key) => {
        const unchanged = (groups.get(key) ?? []).filter(({ id }) => !pending.has(id));
        return [key, [...unchanged, ...(changedGroups.get(key) ?? [])]];
      });
      pendingGroups = reuseEqualGroups(new Map(merged), pendingGroups);
      return pendingGroups;
    },
  );

  return (state, key) =>
    selectPendingGroups(state).get(key) ?? selectConfirmedGroups(state).get(key) ?? NO_RECORDS;
}

function createCollectionSelectors(collection) {
  const selectConfirmed = (state) => state.sync.records[collection] ?? NO_RECORDS_BY_ID;

  const selectChanges = createSelector(
    [(state) => state.sync.operations],
    (operations) =>
      operations.flatMap(getVisibleChanges).filter((change) => change.collection === collection),
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );

  const selectPending = createSelector([selectConfirmed, selectChanges], (confirmed, changes) => {
    const pending = new Map();
    for (const change of changes) {
      const record = pending.has(change.id) ? pending.get(change.id) : confirmed[change.id];
      pending.set(change.id, applyChange(record, change));
    }
    return pending;
  });

  const selectById = createSelector([selectConfirmed, selectPending], (confirmed, pending) => {
    if (pending.size === 0) return confirmed;
    const recordsById = { ...confirmed };
    for (const [id, record] of pending) {
      if (record) recordsById[id] = record;
      else delete recordsById[id];
    }
    return recordsById;
  });

  const selectAll = createSelector([selectById], (recordsById) => Object.values(recordsById));
  return { selectConfirmed, selectPending, selectById, selectAll, indexSelectors: {} };
}

const selectorsByCollection = {};

function getSelectors(collection) {
  selectorsByCollection[collection] ??= createCollectionSelectors(collection);
  return selectorsByCollection[collection];
}

export function selectRecord(state, collection, id) {
  const { selectConfirmed, selectPending } = getSelectors(collection);
  const pending = selectPending(state);
  return pending.has(id) ? pending.get(id) : selectConfirmed(state)[id];
}

/** Returns the record as of the last pull, without the changes of the queue. */
export function selectConfirmedRecord(state, collection, id) {
  return getSelectors(collection).selectConfirmed(state)[id];
}

export function selectRecordsById(state, collection) {
  return getSelectors(collection).selectById(state);
}

export function selectRecords(state, collection) {
  return getSelectors(collection).selectAll(state);
}

/** Returns, in no set order, the records whose `field` equals or, for an array, contains `value`. */
export function selectRecordsBy(state, collection, field, value) {
  const { selectConfirmed, selectPending, indexSelectors } = getSelectors(collection);
  indexSelectors[field] ??= createIndexSelector(selectConfirmed, selectPending, field);
  return indexSelectors[field](state, value);
}

/** @returns {import('../api/types').Landlord | undefined} */
export function selectLandlord(state) {
  return selectRecord(state, 'landlords', state.sync.landlordId);
}

/** @returns {import('../api/types').Subscription | undefined} */
export function selectSubscription(state) {
  return selectRecord(state, 'subscriptions', state.sync.landlordId);
}
