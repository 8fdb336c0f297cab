import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../../i18n/errorMessages';
import { shadows } from '../../theme/tokens';
import { announceText } from '../announcements';
import { Icon } from '../Icon';
import { useFocusedFooterHeight } from '../scaffold/footerHeight';
import { Text } from '../Text';

const TAB_BAR_HEIGHT = 58;
const BOTTOM_MARGIN = 14;

const TONE_ICONS = {
  success: { name: 'check-circle', color: 'inverse-success' },
  error: { name: 'alert-circle', color: 'inverse-error' },
  info: { name: 'information', color: 'inverse-muted' },
};

/** `message` is a string, or an element that renders a string and can subscribe to the store. */
export function showSnackbar({ durationMs = 4000, ...content }) {
  Toast.show({ type: 'snackbar', visibilityTime: durationMs, props: content });
  announceText(content.title, content.message);
}

function hideSnackbar() {
  Toast.hide();
}

export function showErrorSnackbar(error, namespace) {
  showSnackbar({ tone: 'error', title: getErrorMessage(error, namespace), durationMs: 6000 });
}

function SnackbarAction({ label, icon, primary, onPress }) {
  return (
    <Pressable
      role="button"
      // Toast would otherwise take over a tap as soon as the finger moves by 2 points.
      cancelable={false}
      onPress={() => {
        hideSnackbar();
        onPress();
      }}
      className={`min-h-11 flex-row items-center gap-1.5 rounded-control active:opacity-70 ${primary ? 'bg-action px-3' : 'px-2.5'}`}
    >
      {icon && <Icon name={icon} size={18} color="white" />}
      <Text variant="label" color="white">
        {label}
      </Text>
    </Pressable>
  );
}

function Snackbar({ title, message, tone = 'success', actions = [] }) {
  return (
    <View className="w-full px-3">
      <View
        role="status"
        className="min-h-14 flex-row flex-wrap content-center items-center justify-end gap-1 rounded-card bg-inverse py-2.5 pl-3.5 pr-2.5"
        style={shadows.floating}
      >
        <View className="min-w-36 flex-1 flex-row items-center gap-2">
          <Icon {...TONE_ICONS[tone]} />
          <View className="flex-1">
            <Text variant="label" color="white">
              {title}
            </Text>
            {Boolean(message) && (
              <Text variant="secondary" color="inverse-muted">
                {message}
              </Text>
            )}
          </View>
        </View>
        <View className="flex-row gap-1">
          {actions.filter(Boolean).map((action) => (
            <SnackbarAction key={action.label} {...action} />
          ))}
        </View>
      </View>
    </View>
  );
}

// Toast keeps hidden content mounted, where a screen reader could still activate its actions.
const TOAST_CONFIG = {
  snackbar: ({ isVisible, props }) => (isVisible ? <Snackbar {...props} /> : null),
};

export function SnackbarHost() {
  const insets = useSafeAreaInsets();
  // Toast avoids the keyboard only on iOS, and without clearing the footer pinned above it.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const barHeight = Math.max(useFocusedFooterHeight(), TAB_BAR_HEIGHT);
  return (
    <Toast
      config={TOAST_CONFIG}
      type="snackbar"
      position="bottom"
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + barHeight + BOTTOM_MARGIN}
    />
  );
}
