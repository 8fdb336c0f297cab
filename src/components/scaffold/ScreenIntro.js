import { View } from 'react-native';

import { Text } from '../Text';

/** The heading and the explanation at the top of a step. */
export function ScreenIntro({ title, message }) {
  return (
    <View className="gap-1 pb-1 pt-1.5">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {Boolean(message) && <Text color="muted">{message}</Text>}
    </View>
  );
}
