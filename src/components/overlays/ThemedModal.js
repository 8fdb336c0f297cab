import { useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { ThemeScope } from '../../theme/ThemeProvider';

const ANIMATION_MS = 220;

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
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={() => onClosed?.()}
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
