import { Pressable, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';

export function Checkbox({ label, description, checked, disabled = false, onChange }) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className="min-h-[52px] flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={checked ? 'action' : 'muted'}
      />
      <View className="flex-1 gap-px">
        <Text variant="row" color={disabled ? 'muted' : 'text'}>
          {label}
        </Text>
        {Boolean(description) && <Text variant="secondary">{description}</Text>}
      </View>
    </Pressable>
  );
}
