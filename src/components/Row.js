import { Pressable, View } from 'react-native';

import { LinkButton } from './Button';
import { Card } from './Card';
import { Icon, IconDisc } from './Icon';
import { Text } from './Text';

const ROW_CLASSES = 'min-h-14 flex-1 flex-row items-center gap-3 py-3';

/** `action` is a control beside the pressable area, since buttons cannot be nested. */
export function Row({
  icon,
  leading,
  title,
  subtitle,
  trailing,
  chevron = false,
  action,
  destructive = false,
  disabled = false,
  onPress,
  ...pressableProps
}) {
  const activeTone = destructive ? 'late' : 'accent';
  const activeColor = destructive ? 'late' : 'text';
  const content = (
    <>
      {icon ? <IconDisc icon={icon} tone={disabled ? 'neutral' : activeTone} /> : leading}
      <View className="flex-1 gap-px">
        <Text variant="label" color={disabled ? 'muted' : activeColor} numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? <Text variant="secondary">{subtitle}</Text> : subtitle}
      </View>
      {trailing}
      {chevron && <Icon name="chevron-right" />}
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Pressable
          role="button"
          disabled={disabled}
          onPress={onPress}
          className={`${ROW_CLASSES} active:opacity-60`}
          {...pressableProps}
        >
          {content}
        </Pressable>
      ) : (
        <View className={ROW_CLASSES} {...pressableProps}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

export function ValueRow({ label, value, color, strong = false }) {
  return (
    <View accessible className="flex-row items-start justify-between gap-4 py-[3px]">
      <Text
        variant={strong ? 'label' : 'body'}
        color={strong ? 'text' : 'muted'}
        className="flex-1"
      >
        {label}
      </Text>
      <Text weight={strong ? 'bold' : 'semibold'} color={color} className="max-w-[65%] text-right">
        {value}
      </Text>
    </View>
  );
}

export function SectionHeader({ title, actionLabel, onAction, className = '' }) {
  return (
    <View className={`flex-row items-center justify-between gap-3 px-0.5 pt-2 ${className}`}>
      <Text role="heading" variant="section" className="flex-1">
        {title}
      </Text>
      {actionLabel && <LinkButton label={actionLabel} onPress={onAction} />}
    </View>
  );
}

export function StatsCard({ stats }) {
  return (
    <Card raised className="flex-row flex-wrap gap-2">
      {stats.map(({ value, label, color }) => (
        <View key={label} accessible className="grow basis-auto items-center gap-0.5">
          <Text variant="heading" color={color}>
            {value}
          </Text>
          <Text variant="secondary">{label}</Text>
        </View>
      ))}
    </Card>
  );
}
