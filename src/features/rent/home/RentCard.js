import { Pressable, View } from 'react-native';

import { Avatar, RentStatusChip, Text } from '../../../components';
import { shadows } from '../../../theme/tokens';

/** When the note wraps, its separator falls in the clipped margin, so no line starts with one. */
function Subtitle({ propertyLabel, note, noteColor }) {
  return (
    <View className="flex-1 overflow-hidden">
      <View className="-ml-3 flex-row flex-wrap">
        <Text variant="secondary" numberOfLines={1} className="max-w-full pl-3">
          {propertyLabel}
        </Text>
        <View className="max-w-full flex-row">
          <Text variant="secondary" className="w-3 text-center">
            ·
          </Text>
          <Text variant="secondary" color={noteColor} className="shrink">
            {note}
          </Text>
        </View>
      </View>
    </View>
  );
}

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
  return (
    <Pressable
      role="button"
      className="flex-row items-center gap-3 rounded-card bg-surface px-4 py-3.5 active:bg-tint"
      style={shadows.card}
      {...pressableProps}
    >
      <Avatar initials={initials} />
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
          <Subtitle propertyLabel={propertyLabel} note={note} noteColor={noteColor} />
          <View>
            <RentStatusChip status={status} />
          </View>
        </View>
      </View>
    </Pressable>
  );
}
