import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const ENDING_SOON_DAYS = 5;

/**
 * A phone that is offline at the renewal date cannot learn of the renewal, so a renewing plan counts
 * as paid until the server reports it inactive. The server enforces the real date.
 */
function isPlanPaid({ expiresAt, willRenew, active }, now) {
  return Boolean(expiresAt) && (now < new Date(expiresAt) || (willRenew && active));
}

/** Whether the trial or a paid plan covers the instant `now`. */
export function isSubscriptionActive(subscription, now) {
  return isPlanPaid(subscription, now) || now < new Date(subscription.trialEndsAt);
}

/**
 * Returns `{state, endsAt, daysLeft}` at the instant `now`. `state` is `trial`, `trialEnded`,
 * `renewing`, `cancelled` (paid until `endsAt`) or `expired`. `daysLeft` counts calendar days.
 */
export function getSubscriptionStatus(subscription, now) {
  const { trialEndsAt, expiresAt, willRenew } = subscription;
  const buildStatus = (state, endsAt) => ({
    state,
    endsAt,
    daysLeft: differenceInCalendarDays(new Date(endsAt), now),
  });

  if (isPlanPaid(subscription, now)) {
    return buildStatus(willRenew ? 'renewing' : 'cancelled', expiresAt);
  }
  if (now < new Date(trialEndsAt)) return buildStatus('trial', trialEndsAt);
  return expiresAt ? buildStatus('expired', expiresAt) : buildStatus('trialEnded', trialEndsAt);
}

export function hasPaidPlan(status) {
  return ['renewing', 'cancelled'].includes(status.state);
}

export function hasEnded(status) {
  return ['trialEnded', 'expired'].includes(status.state);
}

/** Whether access stops within ENDING_SOON_DAYS unless the landlord subscribes. */
export function isEndingSoon(status) {
  return ['trial', 'cancelled'].includes(status.state) && status.daysLeft <= ENDING_SOON_DAYS;
}

/** Returns the saving of the yearly price over 12 monthly ones, rounded down; 0 without one. */
export function getYearlySavingPercent(monthlyPrice, yearlyPrice) {
  const [monthlyCents, yearlyCents] = [monthlyPrice, yearlyPrice].map((price) =>
    Math.round(price * 100),
  );
  const fullCents = 12 * monthlyCents;
  return Math.max(0, Math.floor((100 * (fullCents - yearlyCents)) / fullCents));
}
