export const APPEARANCES_BY_KIND = {
  rentDueTomorrow: { icon: 'calendar-clock-outline', tone: 'due' },
  rentDueToday: { icon: 'calendar-today-outline', tone: 'due' },
  rentLate: { icon: 'clock-alert-outline', tone: 'late' },
  revisionDue: { icon: 'trending-up', tone: 'accent' },
  documentSent: { icon: 'email-check-outline', tone: 'paid' },
  sendFailed: { icon: 'email-remove-outline', tone: 'late' },
  emailBounced: { icon: 'email-alert-outline', tone: 'late' },
  sendBlocked: { icon: 'email-off-outline', tone: 'partial' },
};

/** A newer server can add kinds that this version of the app has no text for. */
export function isKnownKind(kind) {
  return kind in APPEARANCES_BY_KIND;
}
