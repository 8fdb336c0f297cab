import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { hasEnded, hasPaidPlan, isEndingSoon } from '../../domain/subscription';
import { useSubscriptionSummary } from './useSubscriptionSummary';

/** Warns on Home that the trial or a cancelled plan is about to end, or has ended. */
export function SubscriptionNotice() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const summary = useSubscriptionSummary();

  if (summary && hasEnded(summary)) {
    return (
      <Notice
        tone="partial"
        icon="pause-circle-outline"
        title={t(`paywall.titles.${summary.state}`)}
        message={t('notice.paused')}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  if (summary && isEndingSoon(summary)) {
    return (
      <Notice
        icon="timer-sand"
        title={t(`notice.${summary.state}`, { count: summary.daysLeft })}
        message={t('notice.keepGoing')}
        onPress={() => navigation.navigate(hasPaidPlan(summary) ? 'Subscription' : 'Paywall')}
      />
    );
  }
  return null;
}
