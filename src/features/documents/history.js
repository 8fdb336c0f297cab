/** Ordering, filtering and grouping of the Documents tab. */
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { getMonth, getYear } from '../../domain/dates';
import { matchesSearch } from '../../domain/search';
import { getTenantName } from '../../domain/tenants';
import { selectRecords } from '../../sync';

export const NO_FILTERS = { year: null, kind: null, propertyId: null, tenantId: null };

function compareDescending(first, second) {
  if (first === second) return 0;
  return first < second ? 1 : -1;
}

/** Returns a copy with the newest document first. */
export function sortDocuments(documents) {
  return [...documents].sort(
    (first, second) =>
      compareDescending(first.issuedOn, second.issuedOn) ||
      compareDescending(first.createdAt, second.createdAt) ||
      compareDescending(first.number, second.number),
  );
}

export const selectSortedDocuments = createSelector(
  [(state) => selectRecords(state, 'documents')],
  sortDocuments,
);

/** Lists the years of sortedDocuments, latest first. */
export function listDocumentYears(sortedDocuments) {
  return [...new Set(sortedDocuments.map((document) => getYear(document.issuedOn)))];
}

function matchesFilters(document, { year, kind, propertyId, tenantId }) {
  return (
    (!kind || document.kind === kind) &&
    (!propertyId || document.propertyId === propertyId) &&
    (!tenantId || document.tenantIds.includes(tenantId)) &&
    (!year || getYear(document.issuedOn) === year)
  );
}

/** Every word of query must occur in the number, or in a tenant's printed or current name. */
function buildQueryPredicate(query, tenantsById) {
  // Thousands of documents share a few dozen names, so each name is compared once a word.
  const wordMatchers = query
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => {
      const matchesName = weakMapMemoize((name) => matchesSearch(word, [name]));
      const matchesTenant = weakMapMemoize(
        (tenantId) => tenantId in tenantsById && matchesName(getTenantName(tenantsById[tenantId])),
      );
      const numberText = word.toUpperCase();
      return ({ number, snapshot, tenantIds }) =>
        number?.includes(numberText) ||
        snapshot.tenantNames.some((name) => matchesName(name)) ||
        tenantIds.some((tenantId) => matchesTenant(tenantId));
    });
  return (document) => wordMatchers.every((matchesWord) => matchesWord(document));
}

/** Returns the first `limit` matches, so that the list costs the same on any account size. */
export function findDocuments(sortedDocuments, { filters, query, tenantsById, limit }) {
  const matchesQuery = buildQueryPredicate(query, tenantsById);
  const matches = [];
  for (const document of sortedDocuments) {
    if (matches.length === limit) break;
    if (matchesFilters(document, filters) && matchesQuery(document)) matches.push(document);
  }
  return matches;
}

/** Flattens sortedDocuments into list items: a `month` heading, then that month's `document`s. */
export function buildHistoryItems(sortedDocuments) {
  const months = sortedDocuments.map((document) => getMonth(document.issuedOn));
  return sortedDocuments.flatMap(({ id }, index) => {
    const month = months[index];
    const isFirst = month !== months[index - 1];
    const item = { type: 'document', id, isFirst, isLast: month !== months[index + 1] };
    return isFirst ? [{ type: 'month', id: month }, item] : [item];
  });
}
