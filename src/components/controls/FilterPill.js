import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';

/** A selected pill with `onClear` shows a cross, and pressing it clears the filter. */
export function FilterPill({ label, selected = false, chevron = true, onPress, onClear }) {
  const { t } = useTranslation();
  const isClearable = selected && Boolean(onClear);
  const color = selected ? 'white' : 'text';
  const colorClasses = selected ? 'border-action bg-action' : 'border-border bg-surface';
  return (
    <Pressable
      role="button"
      aria-label={isClearable ? t('clearFilter', { label }) : label}
      accessibilityState={{ selected }}
      onPress={isClearable ? onClear : onPress}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={`min-h-9 flex-row items-center gap-1 rounded-full border px-3.5 ${colorClasses}`}
      >
        <Text
          variant="secondary"
          weight="semibold"
          color={color}
          numberOfLines={1}
          className="max-w-44"
        >
          {label}
        </Text>
        {(isClearable || chevron) && (
          <Icon name={isClearable ? 'close' : 'chevron-down'} size={16} color={color} />
        )}
      </View>
    </Pressable>
  );
}
