import { View } from 'react-native';

import { useChangeAnnouncement } from '../announcements';
import { IconButton } from '../Button';
import { Text } from '../Text';

/** Steps through months or years in a card's corner. `previous` and `next` are IconButton props. */
export function PeriodSwitch({ label, previous, next }) {
  useChangeAnnouncement(String(label));
  return (
    <View className="-my-3 -mr-3.5 ml-auto flex-row items-center">
      <IconButton icon="chevron-left" color="accent" {...previous} />
      <Text
        variant="label"
        color="accent"
        className="-mx-2"

        pointerEvents="none"
      >
        {label}
      </Text>
      <IconButton icon="chevron-right" color="accent" {...next} />
    </View>
  );
}
