// What the leases and rent periods of one property or one tenant add up to.
import { getMonth } from './dates';
import { getLeaseStatus } from './leases';
import { getTermOn, getTerms } from './leaseTerms';
import { sumCents } from './money';

const STATUSES_BY_PRIORITY = ['late', 'partial', 'due', 'paid'];

/** True when tenantId is in today's term of an active lease, or in a later term. */
export function isActiveTenant(lease, tenantId, today) {
  const remainingTerms = [
    getTermOn(lease, today),
    ...getTerms(lease).filter((term) => term.effectiveDate > today),
  ];
  return (
    getLeaseStatus(lease, today) === 'active' &&
    remainingTerms.some((term) => term.tenantIds.includes(tenantId))
  );
}

export function sumMonthlyCents(leases, today) {
  const terms = leases.map((lease) => getTermOn(lease, today));
  return sumCents(terms, 'rentCents') + sumCents(terms, 'chargesCents');
}

/** Adds up the balances of the periods up to today's month. */
export function sumOwedCents(periods, today) {
  return sumCents(
    periods.filter((period) => period.month <= getMonth(today)),
    'balanceCents',
  );
}

/** Returns the most urgent status of this month and of older arrears, or null without either. */
export function getMostUrgentStatus(periods, today) {
  const statuses = periods
    .filter(({ month, status }) => month === getMonth(today) || status === 'late')
    .map((period) => period.status);
  return STATUSES_BY_PRIORITY.find((status) => statuses.includes(status)) ?? null;
}
