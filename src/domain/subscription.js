/** Whether the trial or a paid plan covers the instant `now`. */
export function isSubscriptionActive(subscription, now) {
  const endTimes = [subscription.trialEndsAt, subscription.expiresAt].filter(Boolean);
  return endTimes.some((endTime) => now < new Date(endTime));
}
