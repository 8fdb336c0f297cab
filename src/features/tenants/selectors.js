import { createSelector } from '@reduxjs/toolkit';

import { sumOwedCents } from '../../domain/occupancy';
import { sortByText } from '../../domain/search';
import { getTenantName } from '../../domain/tenants';
import { selectRecord, selectRecords, selectToday } from '../../sync';
import { selectRentPeriods } from '../leases/periodSelectors';
import { selectActiveLeases } from '../records/selectors';

/** Omits an id whose tenant was deleted on another phone. */
export function selectTenants(state, tenantIds) {
  return tenantIds.map((id) => selectRecord(state, 'tenants', id)).filter(Boolean);
}

export const selectSortedTenants = createSelector(
  [(state) => selectRecords(state, 'tenants')],
  (tenants) => sortByText(tenants, getTenantName),
);

/** Selects the labels of the properties that the tenant rents, as one string. */
export function selectRentedPropertyLabels(state, tenantId) {
  return selectActiveLeases(state, 'tenants', tenantId)
    .map((lease) => selectRecord(state, 'properties', lease.propertyId)?.label)
    .join(', ');
}

export function selectTenantTotals(state) {
  const tenants = selectRecords(state, 'tenants').filter((tenant) => !tenant.archived);
  return {
    tenantCount: tenants.length,
    activeCount: tenants.filter(({ id }) => selectActiveLeases(state, 'tenants', id).length > 0)
      .length,
    owedCents: sumOwedCents(selectRentPeriods(state), selectToday(state)),
  };
}
