import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '../theme/ThemeProvider';
import { Card } from './Card';

/** A pulsing placeholder. `className` gives its size and radius. */
export function Skeleton({ className = '' }) {
  const colors = useColors();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  const radius = className.includes('rounded') ? '' : 'rounded-md';
  return (
    <View className={`overflow-hidden ${radius} ${className}`}>
      <Animated.View style={[{ flex: 1, backgroundColor: colors.border }, pulseStyle]} />
    </View>
  );
}

export function SkeletonList({ rowCount = 4 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-2.5">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-[42px] w-[42px] rounded-control" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/5" />
            <Skeleton className="h-3 w-4/5" />
          </View>
          <Skeleton className="h-5 w-14 rounded-full" />
        </Card>
      ))}
    </View>
  );
}
