import fc from 'fast-check';

import {
  getSubscriptionStatus,
  getYearlySavingPercent,
  hasEnded,
  isEndingSoon,
  isSubscriptionActive,
} from './subscription';

const TRIAL = { trialEndsAt: '2027-04-15T12:00:00', expiresAt: null, willRenew: false };
const PLAN = { ...TRIAL, expiresAt: '2027-05-10T12:00:00', willRenew: true, active: true };
const CANCELLED_PLAN = { ...PLAN, willRenew: false };
const REFUNDED_PLAN = { ...TRIAL, expiresAt: '2027-04-05T12:00:00' };

test.each([
  ['trial', TRIAL, '2027-04-15T11:59:59'],
  ['trialEnded', TRIAL, '2027-04-15T12:00:00'],
  ['renewing', PLAN, '2027-04-10T12:00:00'],
  ['renewing', PLAN, '2027-05-12T12:00:00'],
  ['expired', { ...PLAN, active: false }, '2027-05-12T12:00:00'],
  ['cancelled', CANCELLED_PLAN, '2027-05-09T12:00:00'],
  ['expired', CANCELLED_PLAN, '2027-05-10T12:00:00'],
  ['trial', REFUNDED_PLAN, '2027-04-10T12:00:00'],
])('the state is %s for %j at %s', (expectedState, subscription, now) => {
  expect(getSubscriptionStatus(subscription, new Date(now)).state).toBe(expectedState);
});

test('daysLeft counts calendar days', () => {
  expect(getSubscriptionStatus(TRIAL, new Date('2027-04-14T23:00:00')).daysLeft).toBe(1);
});

test.each([
  [false, TRIAL, '2027-04-09T12:00:00'],
  [true, TRIAL, '2027-04-10T12:00:00'],
  [false, PLAN, '2027-05-09T12:00:00'],
  [true, CANCELLED_PLAN, '2027-05-09T12:00:00'],
])('isEndingSoon is %s for %j at %s', (expected, subscription, now) => {
  expect(isEndingSoon(getSubscriptionStatus(subscription, new Date(now)))).toBe(expected);
});

test('the displayed status agrees with the subscription gate', () => {
  const instant = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });
  const isoInstant = instant.map((date) => date.toISOString());
  const subscriptions = fc.record({
    trialEndsAt: isoInstant,
    expiresAt: fc.option(isoInstant),
    willRenew: fc.boolean(),
    active: fc.boolean(),
  });

  fc.assert(
    fc.property(subscriptions, instant, (subscription, now) => {
      expect(hasEnded(getSubscriptionStatus(subscription, now))).toBe(
        !isSubscriptionActive(subscription, now),
      );
    }),
    { seed: 1 },
  );
});

test.each([
  [5.99, 49.99, 30],
  [4.99, 29.94, 50],
  [5, 70, 0],
])('%d a month against %d a year saves %d percent', (monthlyPrice, yearlyPrice, expected) => {
  expect(getYearlySavingPercent(monthlyPrice, yearlyPrice)).toBe(expected);
});
