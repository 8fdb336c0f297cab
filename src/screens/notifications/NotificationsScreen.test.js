import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestNotifications } from '../../../test/createTestNotifications';
import { buildNotification, buildPayment, buildPeriod, buildRental } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import { selectOperations, selectPendingItems } from '../../sync';

jest.useFakeTimers();

const { records, lease, tenant, rentPeriod } = buildRental({ tenant: { email: null } });

const renderList = (notifications, otherRecords) =>
  renderApp({ records: { ...records, notifications, ...otherRecords }, route: ['Notifications'] });
const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

function getCurrentRoute() {
  const { name, params } = navigationRef.getCurrentRoute();
  return [name, params];
}

const buildBlockedNotice = (reason, overrides) =>
  buildNotification(rentPeriod, {
    kind: 'sendBlocked',
    data: { documentKind: 'notice', reason },
    ...overrides,
  });

describe('the list', () => {
  test('the bell counts the unread notifications of known kinds', async () => {
    const notifications = [
      buildNotification(rentPeriod),
      buildNotification(rentPeriod, { readAt: '2027-04-03T10:00:00Z' }),
      buildNotification(rentPeriod, { kind: 'kindOfNewerServer' }),
    ];

    await renderApp({ records: { ...records, notifications } });

    expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  });

  test('an empty list says what will appear', async () => {
    await renderList([]);

    expect(screen.getByText('Nothing to report')).toBeOnTheScreen();
  });

  test('days are listed newest first', async () => {
    const instants = ['2027-03-20T10:00:00Z', '2027-04-03T10:00:00Z', '2027-04-02T10:00:00Z'];

    await renderList(instants.map((createdAt) => buildNotification(rentPeriod, { createdAt })));

    const headings = screen.getAllByRole('heading', { name: /day$|March$/ });
    expect(headings.map((heading) => heading.props.children)).toEqual([
      'Today',
      'Yesterday',
      '20 March',
    ]);
  });

  test.each([
    [
      'a reminder',
      buildNotification(rentPeriod),
      ['RentPeriodDetail', { rentPeriodId: rentPeriod.id }],
    ],
    [
      'a reminder of a period not created yet',
      buildNotification(buildPeriod(lease, '2027-09')),
      ['LeaseDetail', { leaseId: lease.id }],
    ],
    [
      'a missing address',
      buildBlockedNotice('tenant_email_missing', { tenantId: tenant.id }),
      ['TenantForm', { tenantId: tenant.id }],
    ],
    ['an incomplete profile', buildBlockedNotice('profile_incomplete'), ['ProfileForm', undefined]],
    [
      'a revision',
      buildNotification(rentPeriod, { kind: 'revisionDue', data: { revisionDate: '2027-05-01' } }),
      ['RentRevision', { leaseId: lease.id }],
    ],
  ])('%s leads to its screen', async (_, notification, expectedRoute) => {
    await renderList([notification]);

    await pressButton(/^Unread/);

    expect(getCurrentRoute()).toEqual(expectedRoute);
  });

  test('a notification about a deleted lease says so', async () => {
    await renderList([buildNotification(buildRental().rentPeriod)]);

    await pressButton(/^Unread/);

    expect(await screen.findByText('This item has since been deleted')).toBeOnTheScreen();
  });

  test('a revision that has since been applied no longer asks for it', async () => {
    const data = { revisionDate: '2027-05-01' };
    const notification = buildNotification(rentPeriod, { kind: 'revisionDue', data });

    await renderList([notification], { leases: [{ ...lease, revisionDate: '2028-05-01' }] });

    expect(
      screen.getByRole('button', { name: /Rent revision coming up.*Done$/ }),
    ).toBeOnTheScreen();
  });

  test('a late rent that has since been paid no longer asks for a payment', async () => {
    const notification = buildNotification(rentPeriod, { kind: 'rentLate' });

    await renderList([notification], { payments: [buildPayment(rentPeriod)] });

    expect(screen.getByText('Now paid')).toBeOnTheScreen();
    expect(screen.queryByText('Record a payment')).toBeNull();
  });

  test('Mark all as read works offline, as one request', async () => {
    const notifications = [buildNotification(rentPeriod), buildNotification(rentPeriod)];
    const { store } = await renderList(notifications);

    await pressButton('Mark all as read');

    expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull();
    expect(selectOperations(store.getState())).toMatchObject([
      { url: '/notifications/read', body: { ids: notifications.map(({ id }) => id) } },
    ]);
  });

  test('opening a read notification queues nothing', async () => {
    const readAt = '2027-04-03T10:00:00Z';
    const { store } = await renderList([buildNotification(rentPeriod, { readAt })]);

    await pressButton(/^Rent due on 5 April/);

    expect(selectPendingItems(store.getState())).toEqual([]);
  });
});

describe('a tapped system notification', () => {
  test.each([
    [{ kind: 'rentDueToday', rentPeriodId: rentPeriod.id }, 'RentPeriodDetail'],
    [{ kind: 'rentDueToday' }, 'Home'],
    [{ kind: 'sendFailed' }, 'Notifications'],
    [{}, 'Notifications'],
  ])('with data %j opens %s', async (data, expectedRouteName) => {
    const notifications = createTestNotifications();
    await renderApp({ records, notifications, route: ['Settings'] });

    await act(() => notifications.open(data));

    expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
  });

  test('a push marks its notification as read', async () => {
    const notification = buildNotification(rentPeriod);
    const notifications = createTestNotifications();
    const { store } = await renderApp({
      records: { ...records, notifications: [notification] },
      notifications,
    });

    await act(() =>
      notifications.open({ kind: notification.kind, notificationId: notification.id }),
    );

    expect(selectOperations(store.getState())).toMatchObject([
      { body: { ids: [notification.id] } },
    ]);
  });
});
