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

export function getUnpaidCents(period) {
  return Math.max(0, period.totalCents - period.paidCents);
}

export function getExcessCents(period) {
  return Math.max(0, period.paidCents - period.totalCents);
}

/**
 * Allocates `amountCents` to `period` first, then to the unpaid `otherPeriods` in month order.
 * The amount that no period can take stays on `period` as an excess, so the parts always add up
 * to `amountCents`.
 *
 * @returns {{period: object, amountCents: number}[]} at most one part for each period
 */
export function splitPayment(amountCents, period, otherPeriods) {
  const ownUnpaidCents = Math.min(amountCents, getUnpaidCents(period));
  const orderedPeriods = [...otherPeriods].sort((first, second) =>
    first.month.localeCompare(second.month),
  );

  let remainingCents = amountCents - ownUnpaidCents;
  const otherParts = [];
  for (const otherPeriod of orderedPeriods) {
    const partCents = Math.min(remainingCents, getUnpaidCents(otherPeriod));
    otherParts.push({ period: otherPeriod, amountCents: partCents });
    remainingCents -= partCents;
  }

  const ownPart = { period, amountCents: ownUnpaidCents + remainingCents };
  return [ownPart, ...otherParts].filter((part) => part.amountCents > 0);
}

/** An excess on one period counts as collected, and never offsets what another period owes. */
export function summarizePeriods(periods) {
  const sumCents = (getCents) => periods.reduce((sum, period) => sum + getCents(period), 0);
  return {
    expectedCents: sumCents((period) => period.totalCents),
    collectedCents: sumCents((period) => period.paidCents),
    outstandingCents: sumCents(getUnpaidCents),
    paidCount: periods.filter((period) => getUnpaidCents(period) === 0).length,
    periodCount: periods.length,
  };
}
