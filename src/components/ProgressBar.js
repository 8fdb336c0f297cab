import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from '../theme/ThemeProvider';

/** `value` is a ratio from 0 to 1. `label` names the bar for screen readers. */
export function ProgressBar({ value, label, className = '' }) {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }), [percent]);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-2 overflow-hidden rounded-full bg-border ${className}`}
    >
      <Animated.View
        style={[{ height: '100%', borderRadius: 4, backgroundColor: colors.success }, widthStyle]}
      />
    </View>
  );
}
