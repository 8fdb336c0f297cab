import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Text } from '../../../components';
import { hasEntryItems, hasUncheckedItems } from '../../../domain/inspections/progress';
import { useAdapters } from '../../../hooks/useAdapters';

/** Once all is checked, a banner of the same height replaces it, so that the items do not shift. */
export function CheckRemainingButton({ rooms, onPress }) {
  const { t } = useTranslation('inspections');
  const { haptics } = useAdapters();

  if (!rooms.some(hasUncheckedItems)) {
    return (
      <View className="min-h-11 flex-row items-center justify-center gap-2 rounded-control bg-paid-tint px-4">
        <Icon name="check-circle" size={18} color="paid" />
        <Text variant="label" color="paid" className="shrink">
          {t('room.allChecked')}
        </Text>
      </View>
    );
  }
  return (
    <Button
      variant="tint"
      size="small"
      icon="check-all"
      label={t(rooms.some(hasEntryItems) ? 'room.markRestUnchanged' : 'room.markRestGood')}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
    />
  );
}
