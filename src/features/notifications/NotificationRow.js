import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { Chip, Icon, IconDisc, showErrorSnackbar, showSnackbar, Text } from '../../components';
import { formatTime } from '../../domain/dates';
import { APPEARANCES_BY_KIND } from './kinds';
import { selectNotificationRoute } from './notificationRoutes';
import { markNotificationsRead } from './notificationThunks';
import { selectResolution } from './selectors';
import { useNotificationText } from './useNotificationText';

function FixLink({ label }) {
  return (
    <View className="flex-row items-center pt-1">
      <Text variant="section" color="accent" className="shrink">
        {label}
      </Text>
      <Icon name="chevron-right" size={18} color="accent" />
    </View>
  );
}

export function NotificationRow({ notification }) {
  const { t } = useTranslation('notifications');
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const { title, body, action } = useNotificationText(notification);
  const resolution = useSelector((state) => selectResolution(state, notification));
  const { icon, tone } = APPEARANCES_BY_KIND[notification.kind];
  const isUnread = !notification.readAt;
  const time = formatTime(notification.createdAt);
  const resolutionLabel = resolution && t(`resolutions.${resolution}`);
  const spokenParts = [isUnread && t('unread'), title, body, time, resolutionLabel ?? action];

  function openNotification() {
    const route = selectNotificationRoute(store.getState(), notification);
    if (route) navigation.navigate(...route);
    else showSnackbar({ tone: 'info', title: t('missingRecord') });
    dispatch(markNotificationsRead([notification.id])).catch(showErrorSnackbar);
  }

  return (
    <Pressable
      role="button"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={openNotification}
      className="flex-row gap-3 py-3.5 active:opacity-60"
    >
      <IconDisc icon={icon} tone={resolution ? 'neutral' : tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text variant="label" weight={isUnread ? 'bold' : 'medium'} className="flex-1">
            {title}
          </Text>
          <View className="flex-row items-center gap-1.5 pt-0.5">
            <Text variant="caption" color={isUnread ? 'accent' : 'muted'}>
              {time}
            </Text>
            {isUnread && <View className="h-2 w-2 rounded-full bg-action" />}
          </View>
        </View>
        <Text variant="secondary" color={isUnread ? 'text' : 'muted'}>
          {body}
        </Text>
        {resolution && (
          <View className="flex-row pt-1">
            <Chip tone="paid" icon="check-circle" label={resolutionLabel} />
          </View>
        )}
        {!resolution && Boolean(action) && <FixLink label={action} />}
      </View>
    </Pressable>
  );
}
