// The server builds the same values; contract/snapshots.json binds the two.
import { sumCents } from '../money';
import { buildPartiesSnapshot } from './parties';

export const RENT_DOCUMENT_KINDS = ['receipt', 'acknowledgment', 'notice'];

const PERIOD_FIELDS = [
  'month',
  'periodStart',
  'periodEnd',
  'dueDate',
  'rentCents',
  'chargesCents',
  'adjustments',
  'totalCents',
];

function copyPayments(payments) {
  return payments
    .map(({ amountCents, paidOn, method, payerName }) => ({
      amountCents,
      paidOn,
      method,
      payerName: payerName || null,
    }))
    .sort(
      (first, second) =>
        first.paidOn.localeCompare(second.paidOn) || first.amountCents - second.amountCents,
    );
}

function listArrears(periods) {
  return periods
    .filter((period) => period.paidCents < period.totalCents)
    .map((period) => ({ month: period.month, balanceCents: period.totalCents - period.paidCents }))
    .sort((first, second) => first.month.localeCompare(second.month));
}

/**
 * Builds the snapshot of a receipt, an acknowledgment or a notice. `records` holds landlord,
 * property, tenants, rentPeriod and payments, and for a notice earlierPeriods.
 */
export function buildRentSnapshot(kind, records) {
  const { rentPeriod, payments } = records;
  const paidCents = sumCents(payments, 'amountCents');
  const snapshot = {
    ...buildPartiesSnapshot(records),
    period: Object.fromEntries(PERIOD_FIELDS.map((field) => [field, rentPeriod[field]])),
    payments: copyPayments(payments),
    paidCents,
    balanceCents: rentPeriod.totalCents - paidCents,
  };
  if (kind !== 'notice') return snapshot;

  const arrears = listArrears(records.earlierPeriods);
  return {
    ...snapshot,
    arrears,
    amountDueCents: Math.max(snapshot.balanceCents, 0) + sumCents(arrears, 'balanceCents'),
    paymentInstructions: records.landlord.paymentInstructions || null,
  };
}
