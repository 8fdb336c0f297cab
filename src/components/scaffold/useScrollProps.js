import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

/** Returns the props that the scroll views of Screen and ListScreen share. */
export function useScrollProps({ overlap, hasBottomBar, onRefresh }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: spacing.gutter,
      paddingBottom: 24 + (hasBottomBar ? 0 : insets.bottom),
      backgroundColor: colors.background,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={overlap ? colors.white : colors.muted}
        colors={[colors.action]}
      />
    ),
  };
}
