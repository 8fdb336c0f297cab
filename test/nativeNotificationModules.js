const mockAsyncFunction = (result) => jest.fn(async () => result);
const EVENT_METHODS = { removeListeners() {} };

/** The native side of expo-notifications, which jest-expo mocks only in part. */
export const nativeNotificationModules = {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: mockAsyncFunction() },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: mockAsyncFunction({ status: 'granted' }),
    requestPermissionsAsync: mockAsyncFunction({ status: 'granted' }),
  },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: mockAsyncFunction() },
  ExpoNotificationScheduler: {
    cancelAllScheduledNotificationsAsync: mockAsyncFunction(),
    cancelScheduledNotificationAsync: mockAsyncFunction(),
    getAllScheduledNotificationsAsync: mockAsyncFunction([]),
    scheduleNotificationAsync: mockAsyncFunction(),
  },
  ExpoNotificationsEmitter: {
    ...EVENT_METHODS,
    clearLastNotificationResponse: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
  },
  ExpoNotificationsHandlerModule: EVENT_METHODS,
  ExpoPushTokenManager: { ...EVENT_METHODS, getDevicePushTokenAsync: mockAsyncFunction() },
  ExpoTopicSubscriptionModule: {},
};
