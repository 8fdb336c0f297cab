import { useEffect } from 'react';
import { Pressable, View } from 'react-native';

import { TONES } from '../theme/tones';
import { announceText } from './announcements';
import { LinkButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS = {
  paid: 'check-circle',
  partial: 'alert-outline',
  late: 'alert-circle-outline',
};

/** Takes either `onPress`, which makes the whole notice a button, or `actions`. */
export function Notice({
  tone = 'accent',
  icon,
  title,
  message,
  onPress,
  actions = [],
  className = '',
}) {
  const { color, background } = TONES[tone];
  const isAccent = tone === 'accent';
  const classes = `min-h-11 flex-row items-center gap-3 rounded-control px-3.5 py-3 ${background} ${className}`;
  // An error with no control reports the action that just failed. The others describe a record.
  const isFailure = tone === 'late' && !onPress && actions.length === 0;
  useEffect(() => {
    if (isFailure) announceText(title, message);
  }, [isFailure, title, message]);

  const content = (
    <>
      <View className={actions.length > 0 ? 'self-start' : ''}>
        <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'} color={color} />
      </View>
      <View className="flex-1 gap-0.5">
        {Boolean(title) && (
          <Text variant="label" color={isAccent ? 'text' : color}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text
            variant={title ? 'secondary' : 'section'}
            weight="regular"
            color={isAccent ? 'neutral' : color}
          >
            {message}
          </Text>
        )}
        {actions.length > 0 && (
          <View className="flex-row flex-wrap gap-6 pb-0.5 pt-2.5">
            {actions.map((action) => (
              <LinkButton key={action.label} color={color} {...action} />
            ))}
          </View>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View role={tone === 'late' ? 'alert' : undefined} className={classes}>
        {content}
      </View>
    );
  }
  return (
    <Pressable role="button" onPress={onPress} className={`${classes} active:opacity-70`}>
      {content}
      <Icon name="chevron-right" color={color} />
    </Pressable>
  );
}
