import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, IconButton, Row } from '../../components';
import { getRoomProgress } from '../../domain/inspections/progress';
import { ICON_BY_ROOM_TYPE, joinDetails } from './labels';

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

  return (
    <Row
      icon={ICON_BY_ROOM_TYPE[room.type]}
      title={room.name}
      subtitle={joinDetails([
        isComplete
          ? t('counts.items', { count: itemCount })
          : t('progress.short', { count: checkedCount, itemCount }),
        photoCount > 0 && t('counts.photos', { count: photoCount }),
      ])}
      trailing={<RoomChip isDone={isComplete && itemCount > 0} worseCount={worseCount} />}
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
