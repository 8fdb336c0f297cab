import { isOwedBy } from './rentPeriods';

/** Lists the late periods that the tenants of period owe. */
export function listReminderPeriods(period, leasePeriods) {
  return leasePeriods.filter(
    (other) => other.status === 'late' && isOwedBy(other, period.tenantIds),
  );
}
