// The server builds the same values; contract/letters.json binds the two.
import { getDepositDeadline, settleDeposit } from '../deposit';
import { sumCents } from '../money';
import { calculateRevisedRent } from '../rentRevision';
import { buildPartiesSnapshot } from './parties';

/** `records` holds the parties, revision, and the term in force on its effective date. */
export function buildRevisionSnapshot(records) {
  const { revision, term } = records;
  const newRentCents = calculateRevisedRent(term.rentCents, revision);
  return {
    ...buildPartiesSnapshot(records),
    ...revision,
    previousRentCents: term.rentCents,
    newRentCents,
    chargesCents: term.chargesCents,
    totalCents: newRentCents + term.chargesCents,
  };
}

/** `records` holds the parties, lease, deductions and forwardingAddress. */
export function buildDepositSnapshot(records) {
  const { lease, deductions } = records;
  return {
    ...buildPartiesSnapshot(records),
    forwardingAddress: records.forwardingAddress,
    depositCents: lease.depositCents,
    depositReceivedOn: lease.depositReceivedOn,
    keysReturnedOn: lease.keysReturnedOn,
    deadline: getDepositDeadline(lease),
    deductions,
    ...settleDeposit(lease.depositCents, deductions),
    paymentInstructions: records.landlord.paymentInstructions || null,
  };
}

/** `records` holds the parties and latePeriods. */
export function buildReminderSnapshot(records) {
  const arrears = records.latePeriods
    .map(({ month, dueDate, totalCents, paidCents }) => ({
      month,
      dueDate,
      totalCents,
      paidCents,
      balanceCents: totalCents - paidCents,
    }))
    .sort((first, second) => first.month.localeCompare(second.month));
  return {
    ...buildPartiesSnapshot(records),
    arrears,
    amountDueCents: sumCents(arrears, 'balanceCents'),
    paymentInstructions: records.landlord.paymentInstructions || null,
  };
}
