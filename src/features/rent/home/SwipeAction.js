import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, Text } from '../../../components';
import { useAdapters } from '../../../hooks/useAdapters';

const ACTIVATION_DISTANCE = 12;
const THRESHOLD_DISTANCE = 112;
const RETURN_SPRING = { duration: 320, dampingRatio: 1 };

/**
 * Reveals `action` (`{label, icon, className, run}`) under a row dragged to the right, and runs it
 * when the row is released past the threshold. `renderRow` receives the shared value `isSwiping`.
 */
export function SwipeAction({ rowId, action, renderRow }) {
  const { haptics } = useAdapters();
  const offset = useSharedValue(0);
  const isPastThreshold = useSharedValue(false);
  const isSwiping = useSharedValue(false);

  // The list recycles this component, and the next row must not inherit the offset.
  useLayoutEffect(() => offset.set(0), [offset, rowId]);

  const playThreshold = () => haptics.playThreshold();

  function resetSwipe() {
    'worklet';
    offset.set(withSpring(0, RETURN_SPRING, () => isSwiping.set(false)));
  }

  const runAction = () => action.run().finally(resetSwipe);

  const pan = Gesture.Pan()
    .withTestId(`swipe-${rowId}`)
    .enabled(Boolean(action))
    .activeOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])

    .onUpdate(({ translationX }) => {
      offset.set(Math.max(0, translationX));
      isSwiping.set(true);
      const isPast = translationX >= THRESHOLD_DISTANCE;
      if (isPast && !isPastThreshold.get()) scheduleOnRN(playThreshold);
      isPastThreshold.set(isPast);
    })
    .onEnd(({ translationX }, isCompleted) => {
      isPastThreshold.set(false);
      if (isCompleted && translationX >= THRESHOLD_DISTANCE) scheduleOnRN(runAction);
      else resetSwipe();
    });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: interpolate(offset.get(), [0, 1, THRESHOLD_DISTANCE], [0, 0.55, 1], 'clamp'),
  }));

  return (
    <View>
      {action && (
        <Animated.View aria-hidden style={[{ position: 'absolute', inset: 0 }, panelStyle]}>
          <View
            className={`flex-1 flex-row items-center gap-2 rounded-card px-4 ${action.className}`}
          >
            <Icon name={action.icon} size={26} color="white" />
            <Text variant="label" color="white">
              {action.label}
            </Text>
          </View>
        </Animated.View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={rowStyle}>{renderRow(isSwiping)}</Animated.View>
      </GestureDetector>
    </View>
  );
}
