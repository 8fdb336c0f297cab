import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createTestNotifications } from '../../../test/createTestNotifications';
import { buildRental } from '../../../test/factories';
import { renderWithStore } from '../../../test/renderApp';
import { refreshToday } from '../../sync';
import { saveProfile } from '../profile/profileThunks';
import { PermissionHint } from './PermissionNotice';
import { ReminderScheduler, RESCHEDULE_DELAY_MS } from './ReminderScheduler';

async function renderScheduler({ permission, records = buildRental().records } = {}) {
  const notifications = createTestNotifications({ permission });
  const element = (
    <>
      <ReminderScheduler />
      <PermissionHint />
    </>
  );
  return { notifications, ...(await renderWithStore(element, { records, notifications })) };
}

const advanceToReschedule = () => act(() => jest.advanceTimersByTimeAsync(RESCHEDULE_DELAY_MS));
const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const setAppState = (appState) =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
  );

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
});
afterEach(() => jest.useRealTimers());

test('a change is rescheduled after a delay, outside the gesture handler', async () => {
  const { store, notifications } = await renderScheduler();
  await advanceToReschedule();

  await act(() => store.dispatch(saveProfile({ remindWhenLate: false })));
  expect(notifications.listRequests()).toHaveLength(39);
  await advanceToReschedule();

  expect(notifications.listRequests()).toHaveLength(26);
});

test('leaving the app reschedules without the delay', async () => {
  const { notifications } = await renderScheduler();

  await setAppState('background');

  expect(notifications.listRequests()).toHaveLength(39);
});

test('an account without a lease is not asked for permission', async () => {
  const { notifications } = await renderScheduler({ permission: 'requestable', records: {} });

  expect(screen.queryByText('Never miss a due date')).toBeNull();
  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

test('accepting the invitation schedules the reminders', async () => {
  const { notifications } = await renderScheduler({ permission: 'requestable' });

  await pressButton('Turn on reminders');
  await advanceToReschedule();

  expect(notifications.listRequests()).toHaveLength(39);
});

test('a first refusal on Android shows the hint, and can be asked again', async () => {
  const { notifications } = await renderScheduler({ permission: 'requestable' });
  notifications.requestPermission.mockResolvedValueOnce('requestable');

  await pressButton('Turn on reminders');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Turn on reminders' })).toBeOnTheScreen();
});

test('a blocked permission leads to the phone’s settings', async () => {
  const { notifications } = await renderScheduler({ permission: 'blocked' });

  await pressButton('Open phone settings');

  expect(notifications.openSettings).toHaveBeenCalled();
});

test('a permission granted in the phone’s settings removes the hint on return', async () => {
  const { notifications } = await renderScheduler({ permission: 'blocked' });
  await setAppState('background');

  notifications.getPermission.mockResolvedValue('granted');
  await setAppState('active');

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test.each([
  ['2027-05-02T12:00:00Z', 0],
  ['2027-05-03T12:00:00Z', 1],
])('after Not now, on %s the hint count is %i', async (now, expectedCount) => {
  const { store, adapters } = await renderScheduler({ permission: 'blocked' });
  await pressButton('Not now');

  adapters.clock.setNow(now);
  act(() => store.dispatch(refreshToday()));

  expect(screen.queryAllByText('Notifications are off')).toHaveLength(expectedCount);
});
