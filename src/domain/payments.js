import { sumCents } from './money';

export const PAYMENT_METHODS = ['transfer', 'cheque', 'cash', 'other'];

const DEFAULT_PAYMENT_METHOD = 'transfer';

/** Returns a copy ordered by `paidOn`, then by `createdAt`. */
export function sortPayments(payments) {
  return [...payments].sort(
    (first, second) =>
      first.paidOn.localeCompare(second.paidOn) ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

export function getLastPaymentMethod(payments) {
  return sortPayments(payments).at(-1)?.method ?? DEFAULT_PAYMENT_METHOD;
}

/**
 * Allocates `amountCents` to `period` first, then to the unpaid `otherPeriods` in month order.
 * The amount that no period can take stays on `period` as an excess, so the parts always add up
 * to `amountCents`.
 *
 * @returns {{period: object, amountCents: number}[]} at most one part for each period
 */
export function splitPayment(amountCents, period, otherPeriods) {
  const ownBalanceCents = Math.min(amountCents, period.balanceCents);
  const orderedPeriods = [...otherPeriods].sort((first, second) =>
    first.month.localeCompare(second.month),
  );

  let remainingCents = amountCents - ownBalanceCents;
  const otherParts = [];
  for (const otherPeriod of orderedPeriods) {
    const partCents = Math.min(remainingCents, otherPeriod.balanceCents);
    otherParts.push({ period: otherPeriod, amountCents: partCents });
    remainingCents -= partCents;
  }

  const ownPart = { period, amountCents: ownBalanceCents + remainingCents };
  return [ownPart, ...otherParts].filter((part) => part.amountCents > 0);
}

/** An excess on one period counts as collected, and never offsets what another period owes. */
export function summarizePeriods(periods) {
  return {
    expectedCents: sumCents(periods, 'totalCents'),
    collectedCents: sumCents(periods, 'paidCents'),
    outstandingCents: sumCents(periods, 'balanceCents'),
    paidCount: periods.filter((period) => period.status === 'paid').length,
    periodCount: periods.length,
  };
}
