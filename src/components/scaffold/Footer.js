import { Children, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../Text';
import { useFooterHeightReport } from './footerHeight';

const PADDING = 12;

/** Stays above the home indicator, and above the keyboard while it is open. */
export function Footer({ onLayout, children }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, PADDING);
  const [height, setHeight] = useState(0);
  useFooterHeightReport(height - insets.bottom);

  function handleLayout(event) {
    setHeight(event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - PADDING }}>
      <View
        testID="footer"
        onLayout={handleLayout}
        className="gap-2.5 border-t border-border bg-surface px-4"
        style={{ paddingTop: PADDING, paddingBottom }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

/** Each button grows from its label's width, and they stack when their labels overflow one row. */
export function FooterActions({ hint, children }) {
  return (
    <View className="gap-2.5">
      {Boolean(hint) && (
        <Text variant="secondary" className="text-center">
          {hint}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2.5">
        {Children.toArray(children).map((child) => (
          <View key={child.key} className="max-w-full grow basis-auto">
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}
