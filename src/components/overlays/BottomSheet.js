import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../Text';
import { ConfirmProvider } from './ConfirmProvider';
import { SheetScrollView } from './SheetScrollView';
import { ThemedModal } from './ThemedModal';

const CLOSE_DRAG_DISTANCE = 40;
const MIN_BOTTOM_PADDING = 16;

/** Tapping the handle, or dragging the header down, closes the sheet. */
function SheetHeader({ title, onClose }) {
  const { t } = useTranslation();
  const startY = useRef(0);
  return (
    <View
      onTouchStart={({ nativeEvent }) => {
        startY.current = nativeEvent.pageY;
      }}
      onTouchEnd={({ nativeEvent }) => {
        if (nativeEvent.pageY - startY.current > CLOSE_DRAG_DISTANCE) onClose();
      }}
    >
      <Pressable
        role="button"
        aria-label={t('actions.close')}
        onPress={onClose}
        className="-mb-4 h-11 items-center pt-2"
      >
        <View className="h-1 w-10 rounded-full bg-strong" />
      </Pressable>
      {Boolean(title) && (
        <Text role="heading" variant="heading" className="px-4 pb-3">
          {title}
        </Text>
      )}
    </View>
  );
}

/** `onClose` asks the owner to hide the sheet. `onClosed` runs once it has left the screen. */
export function BottomSheet({ visible, title, header, footer, onClose, onClosed, children }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, MIN_BOTTOM_PADDING);
  return (
    <ThemedModal
      visible={visible}
      label={title}
      onClose={onClose}
      onClosed={onClosed}
      className="justify-end"
    >
      <ConfirmProvider>
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the home indicator, so the padding that clears it can slide under.
          keyboardVerticalOffset={MIN_BOTTOM_PADDING - paddingBottom}
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
        >
          <View className="shrink rounded-t-sheet bg-surface" style={{ paddingBottom }}>
            <SheetHeader title={title} onClose={onClose} />
            {header && <View className="px-4 pb-2">{header}</View>}
            <SheetScrollView>{children}</SheetScrollView>
            {footer && <View className="gap-2.5 px-4 pt-4">{footer}</View>}
          </View>
        </KeyboardAvoidingView>
      </ConfirmProvider>
    </ThemedModal>
  );
}
