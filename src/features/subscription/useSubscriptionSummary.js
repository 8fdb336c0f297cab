import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { toDateString } from '../../domain/dates';
import { getSubscriptionStatus, hasEnded, hasPaidPlan } from '../../domain/subscription';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { selectSubscription } from '../../sync';

function getPlan(subscription, status) {
  if (hasEnded(status)) return 'none';
  return hasPaidPlan(status) ? subscription.plan : 'trial';
}

/** Returns the subscription's status with its translated texts, or null before the first pull. */
export function useSubscriptionSummary() {
  const { t } = useTranslation('account');
  const { clock } = useAdapters();
  const { formatDate } = useFormatters();
  const subscription = useSelector(selectSubscription);
  // The days left change at midnight.
  useToday();
  if (!subscription) return null;

  const status = getSubscriptionStatus(subscription, clock.now());
  const endDate = toDateString(status.endsAt);
  return {
    ...status,
    store: subscription.store,
    endDateText: formatDate(endDate),
    planName: t(`subscription.plans.${getPlan(subscription, status)}`),
    detail: t(`subscription.details.${status.state}`, { date: formatDate(endDate, 'medium') }),
  };
}
