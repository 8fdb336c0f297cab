/** What `PATCH /leases/{id}` does to a lease and its periods. The server applies the same rules. */
import { getLater } from './dates';
import { getFirstMonth, getLeaseStatus } from './leases';
import { applyTermChange, moveTermsStart } from './leaseTerms';
import { buildRentPeriodRecord, calculateTotalCents } from './rentPeriods';

/** The period fields that a document prints, and whose change makes that document wrong. */
const BILLED_FIELDS = ['periodStart', 'periodEnd', 'rentCents', 'chargesCents', 'tenantIds'];

const EMPTY_AMOUNTS = { rentCents: 0, chargesCents: 0, adjustments: [], totalCents: 0 };

function buildUpdatedTerms(lease, changes) {
  const startDate = changes.startDate ?? lease.startDate;
  const movedTerms = changes.startDate ? moveTermsStart(lease.terms, startDate) : lease.terms;
  if (!changes.effectiveDate) return movedTerms;

  // An earlier date could precede a term that is already in force on startDate.
  const effectiveDate = getLater(changes.effectiveDate, startDate);
  return applyTermChange(movedTerms, { ...changes, effectiveDate });
}

/** Returns lease after changes. Its rentCents, chargesCents and tenantIds are the last term's. */
export function applyLeaseChanges(lease, changes, today) {
  const { effectiveDate, ...fields } = changes;
  const terms = buildUpdatedTerms(lease, changes);
  const { rentCents, chargesCents, tenantIds } = terms[terms.length - 1];
  const updatedLease = { ...lease, ...fields, terms, rentCents, chargesCents, tenantIds };

  return {
    ...updatedLease,
    firstMonth: getFirstMonth(updatedLease),
    status: getLeaseStatus(updatedLease, today),
  };
}

/**
 * Returns period under the updated lease, or null when it must be deleted. A period with a payment
 * or a document (hasHistory) keeps its due date, and stays at zero when it falls outside the lease.
 */
export function reconcilePeriod(period, lease, hasHistory) {
  const rebuilt = buildRentPeriodRecord(lease, period.month);
  if (!rebuilt) return hasHistory ? { ...period, ...EMPTY_AMOUNTS } : null;

  return {
    ...period,
    ...rebuilt,
    dueDate: hasHistory ? getLater(period.dueDate, rebuilt.periodStart) : rebuilt.dueDate,
    adjustments: period.adjustments,
    totalCents: calculateTotalCents(rebuilt, period.adjustments),
  };
}

export function hasBilledField(changedFields) {
  return BILLED_FIELDS.some((field) => field in changedFields);
}
