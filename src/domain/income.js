import { getMonth, getYear, listMonths } from './dates';
import { prorateCents, sumCents } from './money';
import { sortPayments } from './payments';

/** `due` counts a payment in the month that it pays, as Home does; `received` when it arrived. */
export const INCOME_BASES = ['due', 'received'];

/** Returns how much of the first `paidCents` paid on `period` goes to charges and adjustments. */
function getPaidChargesCents({ totalCents, rentCents }, paidCents) {
  if (totalCents <= rentCents) return 0;
  return prorateCents(totalCents - rentCents, Math.min(paidCents, totalCents), totalCents);
}

/**
 * Splits each payment of `period` into rent and charges, in the period's proportions. Rounding is
 * on the running total, so the payments of a paid period add up to its exact rent and charges.
 */
export function buildIncomeEntries(period, payments) {
  let paidCents = 0;
  return sortPayments(payments).map((payment) => {
    const { amountCents } = payment;
    const earlierChargesCents = getPaidChargesCents(period, paidCents);
    paidCents += amountCents;
    const chargesCents = getPaidChargesCents(period, paidCents) - earlierChargesCents;
    return { period, payment, amountCents, rentCents: amountCents - chargesCents, chargesCents };
  });
}

function getEntryMonth({ period, payment }, basis) {
  return basis === 'received' ? getMonth(payment.paidOn) : period.month;
}

/** Keeps the `entries` and `periods` that count in `year`. */
export function filterIncome({ entries, periods }, { year, basis }) {
  return {
    entries: entries.filter((entry) => getYear(getEntryMonth(entry, basis)) === year),
    periods: periods.filter((period) => getYear(period.month) === year),
  };
}

export function sumIncome({ entries, periods }) {
  return {
    collectedCents: sumCents(entries, 'amountCents'),
    rentCents: sumCents(entries, 'rentCents'),
    chargesCents: sumCents(entries, 'chargesCents'),
    expectedCents: sumCents(periods, 'totalCents'),
    outstandingCents: sumCents(periods, 'balanceCents'),
  };
}

/** Returns the totals of each of the twelve months of `year`. */
export function sumIncomeByMonth({ entries, periods }, { year, basis }) {
  return listMonths(`${year}-01`, `${year}-12`).map((month) => ({
    month,
    ...sumIncome({
      entries: entries.filter((entry) => getEntryMonth(entry, basis) === month),
      periods: periods.filter((period) => period.month === month),
    }),
  }));
}
