import { Platform, Pressable, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { ThemeScope } from '../../theme/ThemeProvider';

const ANIMATION_MS = 220;
const BACKDROP_STYLE = { flex: 1, backgroundColor: 'black' };
// On iOS, onModalHide precedes the native dismissal, during which UIKit refuses to present the next
// modal, the camera or the share sheet. onDismiss follows it, and exists only on iOS.
const CLOSED_EVENT_PROP = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

/** Covers the screen. The backdrop and Android's back button call `onClose`. */
export function ThemedModal({
  visible,
  label,
  onClose,
  onClosed,
  className,
  children,
  ...modalProps
}) {
  const { width, height } = useWindowDimensions();
  const durationMs = useReducedMotion() ? 1 : ANIMATION_MS;
  return (
    <Modal
      isVisible={visible}
      aria-label={label}
      // The default backdrop is an unlabelled button to a screen reader.
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={BACKDROP_STYLE} />
      }
      onBackButtonPress={onClose}
      {...{ [CLOSED_EVENT_PROP]: () => onClosed?.() }}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.5}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      navigationBarTranslucent
      style={{ margin: 0 }}
      {...modalProps}
    >
      <ThemeScope
        pointerEvents="box-none"
        onAccessibilityEscape={onClose}
        className={`flex-1 ${className}`}
      >
        {children}
      </ThemeScope>
    </Modal>
  );
}
