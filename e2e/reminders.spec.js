const { test, expect, dragRight } = require('./support');
const { pressButton } = require('./support/forms');
const {
  getBanner,
  getBell,
  listScheduledReminders,
  openWithPush,
  runJobsAt,
} = require('./support/notifications');
const { getRentRow } = require('./support/rent');

const DAY_BEFORE_DUE = '2027-04-04T09:00:00+02:00';

const getPeriodHeading = (page) => page.getByRole('heading', { name: 'April 2027' });
const pollFirstFireTime = (page) =>
  expect.poll(async () => (await listScheduledReminders(page))[0]?.fireAt);

async function signOut(app) {
  await app.navigate('Settings');
  await pressButton(app.page, 'Sign out');
  await pressButton(app.page.getByRole('dialog'), 'Sign out');
}

test.beforeEach(({ app }) => app.updateSettings({ areBannersHidden: false }));

test('a local reminder fires offline, and a tap opens the period', async ({
  page,
  app,
  landlord,
}) => {
  await landlord.createRental();
  await app.open(landlord);
  await pollFirstFireTime(page).toBe('2027-04-04T07:00:00.000Z');
  await app.goOffline();

  await app.setClock(DAY_BEFORE_DUE);
  await getBanner(page).filter({ hasText: 'Rent due tomorrowLéa Fontaine: €850.00' }).click();

  await expect(getPeriodHeading(page)).toBeVisible();
});

test('a tap opens the period from a cold start', async ({ page, app, landlord }) => {
  await landlord.createRental();
  await app.open(landlord);
  await pollFirstFireTime(page).toBeDefined();
  const [{ data }] = await listScheduledReminders(page);

  await app.updateSettings({ launchNotificationData: data });
  await app.restart();

  await expect(getPeriodHeading(page)).toBeVisible();
});

test('a swipe cancels the month’s reminders, and Undo restores them', async ({
  page,
  app,
  landlord,
}) => {
  await landlord.createRental();
  await app.open(landlord);

  await dragRight(getRentRow(page));
  await pollFirstFireTime(page).toBe('2027-05-04T07:00:00.000Z');
  await pressButton(page, 'Undo');

  await pollFirstFireTime(page).toBe('2027-04-04T07:00:00.000Z');
});

test('reminders keep their local time across the end of summer time', async ({
  page,
  app,
  landlord,
}) => {
  await landlord.createRental();

  await app.open(landlord);

  await expect
    .poll(async () => (await listScheduledReminders(page)).map(({ fireAt }) => fireAt))
    .toEqual(expect.arrayContaining(['2027-10-05T07:00:00.000Z', '2027-11-05T08:00:00.000Z']));
});

test('a device registered for push gets each reminder once', async ({ page, app, landlord }) => {
  await landlord.createRental();
  await openWithPush(app, landlord);

  await runJobsAt(app, DAY_BEFORE_DUE);

  await expect(getBanner(page)).toHaveText(['Rent due tomorrowLéa Fontaine: €850.00']);
  expect(await listScheduledReminders(page)).toEqual([]);
});

test('a tapped push opens the period and is marked as read', async ({ page, app, landlord }) => {
  await landlord.createRental();
  await openWithPush(app, landlord);
  await runJobsAt(app, DAY_BEFORE_DUE);

  await getBanner(page).click();

  await expect(getPeriodHeading(page)).toBeVisible();
  await expect
    .poll(() => landlord.getRecords('notifications'))
    .toMatchObject([{ readAt: expect.any(String) }]);
});

test('sign-out clears the local reminders', async ({ page, app, landlord }) => {
  await landlord.createRental();
  await app.open(landlord);
  await pollFirstFireTime(page).toBeDefined();

  await signOut(app);

  await expect.poll(() => listScheduledReminders(page)).toEqual([]);
});

test('sign-out stops the pushes', async ({ page, app, server, landlord }) => {
  await landlord.createRental();
  const { pushToken } = await openWithPush(app, landlord);
  const revocation = page.waitForResponse(
    (response) => response.url().endsWith('/auth/sign-out') && response.status() === 204,
  );

  await signOut(app);
  await revocation;
  await runJobsAt(app, DAY_BEFORE_DUE);

  expect(await server.api.get(`/dev/pushes?pushToken=${pushToken}`)).toEqual({ items: [] });
});

test('refusing the permission shows the hint on Home', async ({ page, app, landlord }) => {
  await landlord.createRental();
  await app.updateSettings({ notificationPermission: 'requestable' });
  await app.open(landlord);
  page.once('dialog', (dialog) => dialog.dismiss());

  await pressButton(page, 'Turn on reminders');

  await expect(page.getByText('Notifications are off')).toBeVisible();
});

test.describe('the dev menu', () => {
  test.beforeEach(async ({ page, app, landlord }) => {
    await landlord.createRental();
    await app.updateSettings({ isDevMenuHidden: false, areBannersHidden: true });
    await app.open(landlord);
    await pressButton(page, 'Dev menu');
  });

  test('moves both clocks and runs the jobs', async ({ page }) => {
    await pressButton(page, '+1 day');
    await pressButton(page, 'Close');

    await expect(getRentRow(page, /Léa Fontaine.*due tomorrow/)).toBeVisible();
    await expect(getBell(page)).toHaveAccessibleName('Notifications, 1 unread');
  });

  test('takes the app offline', async ({ page }) => {
    await page.getByRole('switch', { name: /Offline/ }).click();
    await pressButton(page, 'Close');
    await expect(page.getByRole('dialog')).toBeHidden();

    await dragRight(getRentRow(page));

    await expect(page.getByText('1 pending')).toBeVisible();
  });

  test('moves the reminders from the phone to the server', async ({ page }) => {
    await pollFirstFireTime(page).toBeDefined();

    await page.getByRole('switch', { name: /Remote push/ }).click();

    await expect.poll(() => listScheduledReminders(page)).toEqual([]);
  });
});
