import { hasCompleteProfile } from '../../domain/landlords';
import { selectLandlord, selectLoadState, selectRecords } from '../../sync';

export const STEP_COUNT = 3;

/** Selects whether each step is done, in order; compare it with shallowEqual. */
export function selectStepCompletions(state) {
  return [
    hasCompleteProfile(selectLandlord(state)),
    selectRecords(state, 'tenants').length > 0,
    selectRecords(state, 'leases').length > 0,
  ];
}

export function selectIsChecklistOpen(state) {
  return selectLoadState(state) === 'ready' && selectStepCompletions(state).includes(false);
}

function selectUnarchivedRecords(state, collection) {
  return selectRecords(state, collection).filter((record) => !record.archived);
}

/** Selects `[routeName, params]` for `step`. Only the lease form can choose among properties. */
export function selectStepRoute(state, step) {
  if (step === STEP_COUNT && selectUnarchivedRecords(state, 'properties').length > 1) {
    return ['LeaseForm', { tenantId: selectOnlyRecord(state, 'tenants')?.id }];
  }
  return ['Onboarding', { step }];
}

/** Selects the tenant or the property that a step continues with: the only one, if there is one. */
export function selectOnlyRecord(state, collection) {
  const records = selectUnarchivedRecords(state, collection);
  return records.length === 1 ? records[0] : undefined;
}
