import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from '../../theme/ThemeProvider';
import { Text } from '../Text';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

function SwitchTrack({ isOn }) {
  const colors = useColors();
  const positionStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }] }),
    [isOn],
  );
  const thumbStyle = {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE,
    backgroundColor: colors.white,
  };
  return (
    <View className={`w-[50px] rounded-full p-0.5 ${isOn ? 'bg-action' : 'bg-strong'}`}>
      <Animated.View style={[thumbStyle, positionStyle]} />
    </View>
  );
}

/** The whole row is the switch, so its label is part of the touch target. */
export function SwitchRow({ label, description, value, disabled = false, onChange }) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-3 py-3 active:opacity-70"
    >
      <View className="flex-1 gap-px">
        <Text variant="label" color={disabled ? 'muted' : 'text'}>
          {label}
        </Text>
        {Boolean(description) && <Text variant="secondary">{description}</Text>}
      </View>
      <SwitchTrack isOn={value} />
    </Pressable>
  );
}
