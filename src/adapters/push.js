import { addNotificationReceivedListener, getDevicePushTokenAsync } from 'expo-notifications';

/** The Push interface, on APNs or FCM. */
export const push = {
  /**
   * Resolves to `{pushToken, platform}`. Rejects when the push service is unreachable, or when the
   * build lacks its entitlement (iOS) or its Firebase configuration (Android).
   */
  async register() {
    const { type, data } = await getDevicePushTokenAsync();
    return { pushToken: data, platform: type };
  },

  /** Calls `listener({title, body, data})` for each push in the foreground; returns the unsubscribe. */
  onReceive(listener) {
    const subscription = addNotificationReceivedListener(({ request: { content, trigger } }) => {
      if (trigger?.type !== 'push') return;
      listener({ title: content.title, body: content.body, data: content.data });
    });
    return () => subscription.remove();
  },
};
