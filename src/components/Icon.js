import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { View } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { TONES } from '../theme/tones';
import { Text } from './Text';

/** A decorative glyph, hidden from screen readers. `color` is the name of a palette token. */
export function Icon({ name, size = 22, color = 'muted' }) {
  const colors = useColors();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}

export function IconDisc({ icon, tone = 'accent', size = 42 }) {
  return (
    <View
      className={`items-center justify-center rounded-control ${TONES[tone].background}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={TONES[tone].color} />
    </View>
  );
}

export function Avatar({ initials, tone = 'accent', size = 42 }) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${TONES[tone].background}`}
      style={{ width: size, height: size }}
    >
      <Text
        variant={size > 48 ? 'heading' : 'section'}
        weight="bold"
        color={TONES[tone].color}
        allowFontScaling={false}
      >
        {initials}
      </Text>
    </View>
  );
}
