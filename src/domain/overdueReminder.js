/** Lists the late periods that every tenant of period owes: a newcomer owes no earlier month. */
export function listReminderPeriods(period, leasePeriods) {
  return leasePeriods.filter(
    (other) =>
      other.status === 'late' && period.tenantIds.every((id) => other.tenantIds.includes(id)),
  );
}
