import { createSelector } from '@reduxjs/toolkit';

import { getTermOn } from '../../domain/leaseTerms';
import { sumMonthlyCents } from '../../domain/occupancy';
import { sortByText } from '../../domain/search';
import { summarizeTenantNames } from '../../domain/tenants';
import { selectRecords, selectToday } from '../../sync';
import { selectActiveLeases } from '../records/selectors';
import { selectTenants } from '../tenants/selectors';

export const selectSortedProperties = createSelector(
  [(state) => selectRecords(state, 'properties')],
  (properties) => sortByText(properties, (property) => property.label),
);

/** Selects "Inès Benali +1" over all the active leases of the property. */
export function selectOccupantNames(state, propertyId) {
  const tenantIds = selectActiveLeases(state, 'properties', propertyId).flatMap(
    (lease) => getTermOn(lease, selectToday(state)).tenantIds,
  );
  return summarizeTenantNames(selectTenants(state, [...new Set(tenantIds)]));
}

/** A lease that has not started counts neither as rented nor towards the monthly total. */
export function selectPropertyTotals(state) {
  const today = selectToday(state);
  const properties = selectRecords(state, 'properties').filter((property) => !property.archived);
  const runningLeases = properties
    .flatMap(({ id }) => selectActiveLeases(state, 'properties', id))
    .filter((lease) => lease.startDate <= today);
  return {
    propertyCount: properties.length,
    rentedCount: new Set(runningLeases.map((lease) => lease.propertyId)).size,
    monthlyCents: sumMonthlyCents(runningLeases, today),
  };
}
