import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconDisc, Screen, Text } from '../../components';

/** Shows the translated policy `policyName`, with a card for each key of `iconsBySection`. */
export function PolicyScreen({ policyName, iconsBySection }) {
  const { t } = useTranslation('account', { keyPrefix: policyName });
  return (
    <Screen overlap title={t('title')}>
      <Card raised>
        <Text variant="row">{t('summary')}</Text>
      </Card>
      {Object.entries(iconsBySection).map(([section, icon]) => (
        <Card key={section} tabIndex={0} className="gap-2.5">
          <View className="flex-row items-center gap-3">
            <IconDisc icon={icon} size={36} />
            <Text role="heading" variant="row" className="flex-1">
              {t(`${section}.title`)}
            </Text>
          </View>
          <Text color="neutral">{t(`${section}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
