import { View } from 'react-native';

import { Text } from '../../../components';

export function LabelledText({ label, text }) {
  return (
    <View className="gap-0.5 py-2.5">
      <Text variant="secondary">{label}</Text>
      <Text>{text}</Text>
    </View>
  );
}
