import { Pressable, View } from 'react-native';

import { Avatar, RentStatusChip, SeparatedTexts, Text } from '../../../components';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { shadows } from '../../../theme/tokens';

/** Stays opaque while pressed, since it slides over the swipe action. */
export function RentCard({
  initials,
  title,
  amount,
  status,
  propertyLabel,
  note,
  noteColor,
  ...pressableProps
}) {
  const isNarrow = useIsNarrow();
  return (
    <Pressable
      role="button"
      className="flex-row items-center gap-3 rounded-card bg-surface px-4 py-3.5 active:bg-tint"
      style={shadows.card}
      {...pressableProps}
    >
      {!isNarrow && <Avatar initials={initials} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <Text variant="row" numberOfLines={2} className="min-w-0 flex-1">
            {title}
          </Text>
          <Text variant="row" weight="bold">
            {amount}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SeparatedTexts first={propertyLabel} second={note} secondColor={noteColor} />
          </View>
          <View>
            <RentStatusChip status={status} />
          </View>
        </View>
      </View>
    </Pressable>
  );
}
