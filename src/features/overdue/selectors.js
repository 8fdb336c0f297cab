import { selectLetters } from '../letters/selectors';

function isAddressedTo(letter, tenantIds) {
  return (
    letter.tenantIds.length === tenantIds.length &&
    letter.tenantIds.every((id) => tenantIds.includes(id))
  );
}

/** Selects the newest reminder, void ones aside, to exactly the tenants of `period`. */
export function selectLatestReminder(state, { leaseId, tenantIds }) {
  return selectLetters(state, leaseId, 'overdueReminder').find(
    (reminder) => !reminder.voidedAt && isAddressedTo(reminder, tenantIds),
  );
}
