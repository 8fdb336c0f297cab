import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSelector } from 'react-redux';

import { Icon, Text } from '../../../components';
import { useFileUri } from '../../../hooks/useFileUri';
import { useColors } from '../../../theme/ThemeProvider';
import { selectCanDownload } from './photoSelectors';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

function PhotoPlaceholder() {
  const { t } = useTranslation('inspections');
  const colors = useColors();
  const canDownload = useSelector(selectCanDownload);

  if (canDownload) {
    return <ActivityIndicator size="large" color={colors.white} aria-label={t('photos.loading')} />;
  }
  return (
    <>
      <Icon name="cloud-off-outline" size={40} color="white" />
      <Text color="white" className="px-8 text-center">
        {t('photos.notDownloaded')}
      </Text>
    </>
  );
}

/** Pinch or double-tap to zoom. Without zoom, a swipe calls `onSwipe(1)` (next) or `onSwipe(-1)`. */
export function ZoomablePhoto({ url, label, onSwipe }) {
  const uri = useFileUri(url);
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset, length) {
    'worklet';
    const maxOffset = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const pinch = Gesture.Pinch().onChange((event) => {
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .onChange((event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height));
    })
    .onEnd((event) => {
      if (scale.get() === 1 && Math.abs(event.translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width) },
      { translateY: clampOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        className="flex-1 items-center justify-center gap-2 overflow-hidden"
      >
        {uri ? (
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <Image
              source={{ uri }}
              accessibilityLabel={label}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        ) : (
          <PhotoPlaceholder />
        )}
      </View>
    </GestureDetector>
  );
}
