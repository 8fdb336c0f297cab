import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '../../../components';
import { useIsShortViewport } from '../../../hooks/useIsShortViewport';

export function RoomFooter({ inspection, room, isFromSummary }) {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  const isShort = useIsShortViewport();
  const { id: inspectionId, rooms } = inspection;
  const index = rooms.indexOf(room);
  const nextRoom = rooms[index + 1];

  function getNextStep() {
    if (isFromSummary) {
      return { label: t('room.backToSummary'), onPress: () => navigation.goBack() };
    }
    if (nextRoom) {
      return {
        label: t('room.next', { name: nextRoom.name }),
        onPress: () => navigation.replace('InspectionRoom', { inspectionId, roomId: nextRoom.id }),
      };
    }
    return {
      label: t('editor.review'),
      onPress: () => navigation.replace('InspectionSummary', { inspectionId }),
    };
  }

  return (
    <View className="flex-row items-center gap-4">
      {!isShort && (
        <Text variant="secondary">
          {t('room.position', { number: index + 1, total: rooms.length })}
        </Text>
      )}
      <Button className="flex-1" {...getNextStep()} />
    </View>
  );
}
