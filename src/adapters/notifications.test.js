import { DeviceEventEmitter, Platform } from 'react-native';

import { nativeNotificationModules } from '../../test/nativeNotificationModules';
import { notifications } from './notifications';
import { push } from './push';

// jest-expo reports Expo Go, which has no push; the app needs a development build.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// Only the native modules are mocked: the library's JavaScript runs, and checks the arguments.
const {
  ExpoNotificationChannelManager: ChannelManager,
  ExpoNotificationPermissionsModule: PermissionsModule,
  ExpoNotificationPresenter: Presenter,
  ExpoNotificationScheduler: Scheduler,
  ExpoNotificationsEmitter: EmitterModule,
  ExpoPushTokenManager: PushTokenManager,
} = nativeNotificationModules;

const buildNotification = (identifier, data, triggerType = 'date') => ({
  request: {
    identifier,
    content: { title: 'Title', body: 'Body', data },
    trigger: { type: triggerType },
  },
});
const buildResponse = (identifier, data) => ({ notification: buildNotification(identifier, data) });
const emitTap = (response) => DeviceEventEmitter.emit('onDidReceiveNotificationResponse', response);

beforeEach(() => jest.clearAllMocks());

test.each([
  ['allowed', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
  [
    'never requested on iOS',
    'requestable',
    { status: 'undetermined', granted: false, canAskAgain: true },
  ],
  [
    'never requested on Android 13',
    'requestable',
    { status: 'denied', granted: false, canAskAgain: true },
  ],
  ['refused for good', 'blocked', { status: 'denied', granted: false, canAskAgain: false }],
  [
    'held but switched off on Android',
    'blocked',
    { status: 'denied', granted: true, canAskAgain: true },
  ],
])('a permission %s is %s', async (_, expectedPermission, nativeReply) => {
  PermissionsModule.getPermissionsAsync.mockResolvedValueOnce(nativeReply);

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('a request reaches the system with its id, content and timestamp', async () => {
  const message = { title: 'Rent due today', body: 'Léa', data: { kind: 'rentDueToday' } };

  await notifications.schedule({ id: 'a', fireAt: new Date(1_806_908_400_000), ...message });

  expect(Scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'a',
    { ...message, sound: true },
    { type: 'date', timestamp: 1_806_908_400_000, channelId: 'reminders' },
  );
});

test('scheduled requests are listed by id', async () => {
  const { request } = buildNotification('a', {});
  Scheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([request]);

  expect(await notifications.listScheduledIds()).toEqual(['a']);
});

test('only Android gets a channel', async () => {
  await notifications.setChannelName('Rent reminders');

  expect(ChannelManager.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      android: [['reminders', { name: 'Rent reminders', importance: 6 }]],
      ios: [],
    }),
  );
});

test('clear removes scheduled and delivered notifications', async () => {
  await notifications.clear();

  expect(Scheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Presenter.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a tap reports the notification’s data', () => {
  const listener = jest.fn();
  const unsubscribe = notifications.onOpen(listener);

  emitTap(buildResponse('a', { kind: 'rentLate' }));
  unsubscribe();

  expect(listener.mock.calls).toEqual([[{ kind: 'rentLate' }]]);
});

test('the tap that launched the app is reported once', () => {
  const response = buildResponse('a', { kind: 'rentLate' });
  EmitterModule.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  const unsubscribe = notifications.onOpen(listener);
  emitTap(response);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[{ kind: 'rentLate' }]]);
  expect(EmitterModule.clearLastNotificationResponse).toHaveBeenCalled();
});

test('push registration gives the device’s token and platform', async () => {
  PushTokenManager.getDevicePushTokenAsync.mockResolvedValueOnce('token');

  expect(await push.register()).toEqual({ pushToken: 'token', platform: Platform.OS });
});

test('onReceive reports pushes and ignores local notifications', () => {
  const listener = jest.fn();
  const unsubscribe = push.onReceive(listener);

  DeviceEventEmitter.emit('onDidReceiveNotification', buildNotification('a', { kind: 'rentLate' }));
  DeviceEventEmitter.emit(
    'onDidReceiveNotification',
    buildNotification('b', { kind: 'sendFailed' }, 'push'),
  );
  unsubscribe();

  expect(listener.mock.calls).toEqual([
    [{ title: 'Title', body: 'Body', data: { kind: 'sendFailed' } }],
  ]);
});
