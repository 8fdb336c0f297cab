import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconDisc, Text } from '../../components';

const ICONS_BY_BENEFIT = {
  receipts: 'gesture-swipe-right',
  sending: 'email-fast-outline',
  inspections: 'draw',
};

export function BenefitsCard({ raised }) {
  const { t } = useTranslation('account');
  return (
    <Card raised={raised} className="gap-3.5">
      {Object.entries(ICONS_BY_BENEFIT).map(([benefit, icon]) => (
        <View key={benefit} accessible className="flex-row items-center gap-3">
          <IconDisc icon={icon} />
          <View className="flex-1 gap-px">
            <Text variant="label">{t(`paywall.benefits.${benefit}.title`)}</Text>
            <Text variant="secondary">{t(`paywall.benefits.${benefit}.text`)}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
