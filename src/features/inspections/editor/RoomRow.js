import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, IconButton, Row, Text } from '../../../components';
import { getRoomProgress } from '../../../domain/inspections/progress';
import { joinDetails } from '../../../domain/text';
import { ICON_BY_ROOM_TYPE } from '../appearance';
import { useHasWideRows } from '../useHasWideRows';

function RoomChip({ isDone, worseCount }) {
  const { t } = useTranslation('inspections');
  if (worseCount > 0) {
    return <Chip tone="late" icon="arrow-down" label={t('room.worse', { count: worseCount })} />;
  }
  return isDone ? <Chip tone="paid" icon="check-circle" label={t('room.done')} /> : null;
}

export const RoomRow = memo(function RoomRow({ room, onOpen, onOpenMenu }) {
  const { t } = useTranslation('inspections');
  const { itemCount, checkedCount, worseCount, photoCount } = getRoomProgress(room);
  const isComplete = checkedCount === itemCount;
  const isChipTrailing = useHasWideRows();
  const chip = <RoomChip isDone={isComplete && itemCount > 0} worseCount={worseCount} />;

  return (
    <Row
      icon={ICON_BY_ROOM_TYPE[room.type]}
      title={room.name}
      subtitle={
        <View className="items-start gap-1">
          <Text variant="secondary">
            {joinDetails([
              isComplete
                ? t('counts.items', { count: itemCount })
                : t('progress.short', { count: checkedCount, itemCount }),
              photoCount > 0 && t('counts.photos', { count: photoCount }),
            ])}
          </Text>
          {!isChipTrailing && chip}
        </View>
      }
      trailing={isChipTrailing && chip}
      action={
        <View className="-mr-3">
          <IconButton
            icon="dots-vertical"
            label={t('item.more', { name: room.name })}
            onPress={() => onOpenMenu(room.id)}
          />
        </View>
      }
      onPress={() => onOpen(room.id)}
    />
  );
});
