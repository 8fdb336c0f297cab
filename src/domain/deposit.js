// The deposit (loi 89-462, art. 22). contract/letter-rules.json binds the server.
import { v5 as createUuidV5 } from 'uuid';

import { addMonthsToDate } from './dates';
import { getTerms } from './leaseTerms';
import { sumCents } from './money';
import { isHousing } from './properties';

export const MAX_DEDUCTION_COUNT = 100;

/** Returns the legal maximum, which follows the rent at signing, or null when there is none. */
export function getDepositCapCents(lease, property) {
  if (!isHousing(property)) return null;
  return getTerms(lease)[0].rentCents * (property.furnished ? 2 : 1);
}

export function getDepositDeadline({ keysReturnedOn, exitMatchesEntry }) {
  return addMonthsToDate(keysReturnedOn, exitMatchesEntry ? 1 : 2);
}

/** Whether the lease has a deposit and its tenant has left. */
export function isDepositReturnable({ depositCents, keysReturnedOn, endDate }, today) {
  return depositCents > 0 && Boolean(keysReturnedOn || (endDate && endDate < today));
}

/** At most one of refundCents and owedCents is above 0. */
export function settleDeposit(depositCents, deductions) {
  const deductedCents = sumCents(deductions, 'amountCents');
  return {
    deductedCents,
    refundCents: Math.max(depositCents - deductedCents, 0),
    owedCents: Math.max(deductedCents - depositCents, 0),
  };
}

/** Returns the id of the payment that a statement records for the rent of month. */
export function getDepositPaymentId(statementId, month) {
  return createUuidV5(month, statementId);
}

/**
 * Lists the { month, amountCents } of deducted rent that the deposit covers, oldest first.
 * `earlierAllocations` are those that a void statement recorded, and are not repeated.
 */
export function allocateDepositToRent(depositCents, deductions, earlierAllocations = []) {
  let remainingCents = depositCents - sumCents(earlierAllocations, 'amountCents');
  return deductions
    .filter((deduction) => deduction.month)
    .sort((first, second) => first.month.localeCompare(second.month))
    .map(({ month, amountCents }) => {
      const unpaidCents = amountCents - sumAllocatedCents(earlierAllocations, month);
      const coveredCents = Math.min(unpaidCents, remainingCents);
      remainingCents -= coveredCents;
      return { month, amountCents: coveredCents };
    })
    .filter(({ amountCents }) => amountCents > 0);
}

export function sumAllocatedCents(allocations, month) {
  return sumCents(
    allocations.filter((allocation) => allocation.month === month),
    'amountCents',
  );
}
