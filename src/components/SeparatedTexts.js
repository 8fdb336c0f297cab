import { View } from 'react-native';

import { Text } from './Text';

/**
 * Shows two secondary texts as "first · second", and wraps between them. The separator then falls
 * in the clipped margin, so no line starts or ends with it.
 */
export function SeparatedTexts({ first, second, secondColor, textClassName = '' }) {
  return (
    <View className="overflow-hidden">
      <View className="-ml-3 flex-row flex-wrap">
        <Text variant="secondary" numberOfLines={1} className={`max-w-full pl-3 ${textClassName}`}>
          {first}
        </Text>
        <View className="max-w-full flex-row">
          <Text variant="secondary" className="w-3 text-center">
            ·
          </Text>
          <Text variant="secondary" color={secondColor} className={`shrink ${textClassName}`}>
            {second}
          </Text>
        </View>
      </View>
    </View>
  );
}
