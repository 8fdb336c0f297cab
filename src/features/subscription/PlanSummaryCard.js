import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Chip, Divider, IconDisc, Text, ValueRow } from '../../components';
import { hasEnded } from '../../domain/subscription';

const PAUSED_CHIP = { tone: 'neutral', icon: 'pause-circle-outline' };
const CHIPS_BY_STATE = {
  trial: { tone: 'due', icon: 'timer-sand' },
  renewing: { tone: 'paid', icon: 'check-circle' },
  cancelled: { tone: 'partial', icon: 'autorenew-off' },
  trialEnded: PAUSED_CHIP,
  expired: PAUSED_CHIP,
};

export function PlanSummaryCard({ summary }) {
  const { t } = useTranslation('account');
  const { state, daysLeft, planName, endDateText } = summary;
  return (
    <Card raised className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconDisc icon="crown-outline" size={52} tone={hasEnded(summary) ? 'neutral' : 'accent'} />
        <View className="flex-1 items-start gap-1">
          <Text role="heading" variant="heading">
            {planName}
          </Text>
          <Chip
            {...CHIPS_BY_STATE[state]}
            label={t(`subscription.states.${state}`, { count: daysLeft })}
          />
        </View>
      </View>
      <Divider />
      <ValueRow label={t(`subscription.dateLabels.${state}`)} value={endDateText} />
    </Card>
  );
}
