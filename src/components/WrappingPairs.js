import { Children } from 'react';
import { View } from 'react-native';

function groupInPairs(items) {
  return items.flatMap((_, index) => (index % 2 === 0 ? [items.slice(index, index + 2)] : []));
}

/** A row that wraps between pairs of children, so that four become two and two, not three and one. */
export function WrappingPairs({ className = '', children, ...viewProps }) {
  return (
    <View className={`flex-row flex-wrap ${className}`} {...viewProps}>
      {groupInPairs(Children.toArray(children)).map((pair) => (
        <View
          key={pair[0].key}
          className="max-w-full flex-row flex-wrap"
          style={{ flexGrow: pair.length }}
        >
          {pair}
        </View>
      ))}
    </View>
  );
}
