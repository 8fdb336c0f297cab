import { weakMapMemoize } from '@reduxjs/toolkit';

import { getLeaseStatus, listAllTenantIds } from '../../domain/leases';
import {
  getMostUrgentStatus,
  isActiveTenant,
  sumMonthlyCents,
  sumOwedCents,
} from '../../domain/occupancy';
import { selectRecords, selectToday } from '../../sync';
import { selectLeasePeriods } from '../leases/periodSelectors';

const RELATIONS = {
  properties: {
    hasLease: (id, lease) => lease.propertyId === id,
    hasActiveLease: (id, lease, today) => getLeaseStatus(lease, today) === 'active',
    hasPeriod: () => true,
  },
  tenants: {
    hasLease: (id, lease) => listAllTenantIds(lease).includes(id),
    hasActiveLease: (id, lease, today) => isActiveTenant(lease, id, today),
    hasPeriod: (id, period) => period.tenantIds.includes(id),
  },
};

const filterLeases = weakMapMemoize((leases, collection, id) =>
  leases
    .filter((lease) => RELATIONS[collection].hasLease(id, lease))
    .sort((first, second) => second.startDate.localeCompare(first.startDate)),
);

const filterActiveLeases = weakMapMemoize((leases, collection, id, today) =>
  leases.filter((lease) => RELATIONS[collection].hasActiveLease(id, lease, today)),
);

/** Selects every lease of a property or a tenant, latest start first. */
export function selectRecordLeases(state, collection, id) {
  return filterLeases(selectRecords(state, 'leases'), collection, id);
}

export function selectActiveLeases(state, collection, id) {
  return filterActiveLeases(
    selectRecordLeases(state, collection, id),
    collection,
    id,
    selectToday(state),
  );
}

/**
 * Selects {hasActiveLease, monthlyCents, owedCents, status} for a property or a tenant; compare it
 * with shallowEqual. `status` is a rent status, or null when no rent is expected.
 */
export function selectRentSummary(state, collection, id) {
  const today = selectToday(state);
  const activeLeases = selectActiveLeases(state, collection, id);
  const hasActiveLease = activeLeases.length > 0;
  const periods = selectRecordLeases(state, collection, id)
    .flatMap((lease) => selectLeasePeriods(state, lease.id))
    .filter((period) => RELATIONS[collection].hasPeriod(id, period));
  const owedCents = sumOwedCents(periods, today);
  const status = getMostUrgentStatus(periods, today) ?? 'upcoming';
  return {
    hasActiveLease,
    monthlyCents: sumMonthlyCents(activeLeases, today),
    owedCents,
    status: hasActiveLease || owedCents > 0 ? status : null,
  };
}

/** Returns what removing the record does: `blocked`, `archive` or `delete`. */
export function selectRemovalMode(state, collection, id) {
  if (selectActiveLeases(state, collection, id).length > 0) return 'blocked';
  return selectRecordLeases(state, collection, id).length > 0 ? 'archive' : 'delete';
}
