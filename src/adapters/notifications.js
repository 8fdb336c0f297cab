import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that arrives while the app is in the foreground is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  // Android 13 reports `denied` before the first request, so canAskAgain decides. It also reports
  // `granted: true` when the permission is held but the app's notifications are switched off.
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

/** The system's notification center. A permission is `granted`, `requestable` or `blocked`. */
export const notifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  /** Creates or renames Android's channel, which must exist before the permission request. */
  async setChannelName(name) {
    if (Platform.OS !== 'android') return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
  },

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  /** `fireAt` is a Date. iOS rejects one that is not in the future. */
  async schedule({ id, fireAt, title, body, data }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** Removes the scheduled notifications, the delivered ones and any unhandled tap. */
  async clear() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /**
   * Calls `listener(data)` once for each tapped notification, local or remote, including the one
   * that launched the app. Returns the unsubscribe.
   */
  onOpen(listener) {
    let lastHandledId = null;

    function handleResponse(response) {
      const { identifier, content } = response.notification.request;
      Notifications.clearLastNotificationResponse();
      // The launching tap can arrive both as the last response and as an event.
      if (identifier === lastHandledId) return;
      lastHandledId = identifier;
      listener(content.data ?? {});
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
