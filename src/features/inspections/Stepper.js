import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text, useChangeAnnouncement } from '../../components';

/** Calls `onStep(1)` or `onStep(-1)`, so that quick taps add up even before the next render. */
export function Stepper({ label, value, maximum, onStep }) {
  const { t } = useTranslation('inspections');
  useChangeAnnouncement(String(value));
  return (
    <View className="flex-row items-center rounded-control bg-inset">
      <IconButton
        icon="minus"
        color="accent"
        label={t('stepper.decrease', { label })}
        disabled={value <= 0}
        onPress={() => onStep(-1)}
      />
      <Text variant="row" className="min-w-7 text-center">
        {value}
      </Text>
      <IconButton
        icon="plus"
        color="accent"
        label={t('stepper.increase', { label })}
        disabled={value >= maximum}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
