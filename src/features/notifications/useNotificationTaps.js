import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { showErrorSnackbar } from '../../components';
import { REMINDER_KINDS } from '../../domain/reminders';
import { useAdapters } from '../../hooks/useAdapters';
import { selectRecord } from '../../sync';
import { selectNotificationRoute } from './notificationRoutes';
import { ensureNotification, markNotificationsRead } from './notificationThunks';

/**
 * Opens the screen of each tapped system notification. The tabs call it, because they mount once
 * the account is loaded: the tap that launched the app waits in the adapter until then.
 */
export function useNotificationTaps() {
  const store = useStore();
  const navigation = useNavigation();
  const { notifications } = useAdapters();

  useEffect(() => {
    async function openNotification(data) {
      const isReminder = REMINDER_KINDS.includes(data.kind);
      const pull = store.dispatch(ensureNotification(data.notificationId));
      // A reminder's lease is on the phone already, but a document may come with the pull.
      if (!isReminder) await pull;

      const state = store.getState();
      const notification = selectRecord(state, 'notifications', data.notificationId) ?? data;
      const route = selectNotificationRoute(state, notification);
      // navigate() would give an open screen of the same name other params under its open sheet.
      if (route) navigation.push(...route);
      else if (isReminder) navigation.popTo('Tabs', { screen: 'Home' });
      else navigation.navigate('Notifications');

      await pull;
      await store.dispatch(markNotificationsRead([data.notificationId]));
    }
    return notifications.onOpen((data) => openNotification(data).catch(showErrorSnackbar));
  }, [store, navigation, notifications]);
}
