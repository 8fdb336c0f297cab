import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  EmptyState,
  GroupedItem,
  HeaderButton,
  ListScreen,
  SectionHeader,
  showErrorSnackbar,
} from '../../components';
import { addDaysToDate } from '../../domain/dates';
import { NotificationRow } from '../../features/notifications/NotificationRow';
import { selectPermission } from '../../features/notifications/notificationsSlice';
import { markNotificationsRead } from '../../features/notifications/notificationThunks';
import { PermissionNotice } from '../../features/notifications/PermissionNotice';
import { selectNotificationItems, selectUnreadIds } from '../../features/notifications/selectors';
import { LoadFallback } from '../../features/records/LoadFallback';
import { useFormatters } from '../../hooks/useFormatters';
import { selectLoadState, selectToday, synchronize } from '../../sync';

function DayHeader({ date, ...headerProps }) {
  const { t } = useTranslation('notifications');
  const { formatDate } = useFormatters();
  const today = useSelector(selectToday);
  const relativeTitles = { [today]: t('today'), [addDaysToDate(today, -1)]: t('yesterday') };
  const title = relativeTitles[date] ?? formatDate(date, 'dayMonth');
  return <SectionHeader title={title} className="pb-2.5" {...headerProps} />;
}

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const dispatch = useDispatch();
  const items = useSelector(selectNotificationItems);
  const unreadIds = useSelector(selectUnreadIds);
  const isLoaded = useSelector(selectLoadState) === 'ready';
  const isPermitted = useSelector(selectPermission) === 'granted';

  const openSettings = () => navigation.navigate('ReminderSettings');
  const markAllAction = {
    actionLabel: t('markAllRead'),
    onAction: () => dispatch(markNotificationsRead(unreadIds)).catch(showErrorSnackbar),
  };

  const renderItem = ({ item: { notification, date, isFirstOfDay, isLastOfDay }, index }) => (
    <>
      {isFirstOfDay && (
        <DayHeader date={date} {...(index === 0 && unreadIds.length > 0 && markAllAction)} />
      )}
      <GroupedItem isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <NotificationRow notification={notification} />
      </GroupedItem>
    </>
  );

  const emptyState = (
    <EmptyState
      illustration="notifications"
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('settings')}
      onAction={openSettings}
    />
  );

  return (
    <ListScreen
      title={t('title')}
      actions={
        isLoaded && (
          <HeaderButton icon="tune-variant" label={t('settings')} onPress={openSettings} />
        )
      }
      header={!isPermitted && <PermissionNotice />}
      data={items}
      keyExtractor={({ notification }) => notification.id}
      renderItem={renderItem}
      empty={isLoaded ? emptyState : <LoadFallback />}
      onRefresh={() => dispatch(synchronize())}
    />
  );
}
