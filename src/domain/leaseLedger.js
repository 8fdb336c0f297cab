import { getMonth } from './dates';
import { sumCents } from './money';

/** A period of a later month is upcoming until it is paid: it is not owed yet. */
function isUpcomingPeriod(period, today) {
  return period.month > getMonth(today) && period.status !== 'paid';
}

/**
 * Returns { period, isUpcoming, runningBalanceCents } for each of periods, which ascend by month.
 * The running balance is all that was billed minus all that was paid, so a credit is negative.
 */
export function buildLedger(periods, today) {
  let runningBalanceCents = 0;
  return periods.map((period) => {
    const isUpcoming = isUpcomingPeriod(period, today);
    if (!isUpcoming) runningBalanceCents += period.totalCents - period.paidCents;
    return { period, isUpcoming, runningBalanceCents };
  });
}

export function summarizeLedger(periods, today) {
  const owedPeriods = periods.filter((period) => !isUpcomingPeriod(period, today));
  return {
    paidCents: sumCents(periods, 'paidCents'),
    balanceCents: sumCents(owedPeriods, 'balanceCents'),
    excessCents: sumCents(periods, 'excessCents'),
    isLate: periods.some((period) => period.status === 'late'),
  };
}
