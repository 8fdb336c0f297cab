const { test, expect, LONG_NAMES, MAIN_VARIANTS } = require('../support');
const { createRentDocument, sendDocument } = require('../support/documents');
const { pressButton } = require('../support/forms');
const {
  exhaustRetries,
  getBanner,
  getBell,
  openWithPush,
  runJobsAt,
} = require('../support/notifications');
const { createPayment } = require('../support/rent');

const buildTenant = (firstName, lastName, email) => ({ firstName, lastName, email });

/** Produces one notification of each kind between 3 and 5 April. */
async function createNotifications(app, landlord) {
  const failed = await createRentDocument(landlord, {
    tenant: buildTenant('Théo', 'Garnier', 'defer@example.com'),
  });
  await sendDocument(landlord, failed.document);
  await exhaustRetries(app);

  const { rentPeriod } = await landlord.createRental({ lease: { dueDay: 4 } });
  await landlord.createRental({ ...LONG_NAMES, lease: { ...LONG_NAMES.lease, dueDay: 1 } });
  await landlord.createRental({
    tenant: buildTenant('Inès', 'Benali', 'ines@example.com'),
    lease: {
      startDate: '2026-05-05',
      revisionDate: '2027-05-05',
      dueDay: 10,
      autoSendNotice: true,
    },
  });
  await landlord.createRental({
    tenant: buildTenant('Manon', 'Leroy', null),
    lease: { dueDay: 10, autoSendNotice: true },
  });
  await runJobsAt(app, '2027-04-04T09:00:00+02:00');
  await runJobsAt(app, '2027-04-05T09:00:00+02:00');
  await createPayment(landlord, rentPeriod);
  const ids = (await landlord.getRecords('notifications')).map(({ id }) => id);
  await landlord.api.post('/notifications/read', { ids });

  await runJobsAt(app, '2027-04-06T09:00:00+02:00');
  await app.setClock('2027-04-06T11:20:00+02:00');
  const bounced = await createRentDocument(landlord, {
    tenant: buildTenant('Hugo', 'Marchand', 'refuse@example.com'),
  });
  await sendDocument(landlord, bounced.document);
}

test('list', async ({ page, app, landlord, capture }) => {
  await createNotifications(app, landlord);
  await app.open(landlord);
  await capture('notifications/bell');

  await getBell(page).click();
  await expect(page.getByText('Email not delivered')).toBeVisible();
  await capture('notifications/list', [...MAIN_VARIANTS, 'tall', 'fr-tall']);
});

test('empty', async ({ app, landlord, capture }) => {
  await app.open(landlord);
  await app.navigate('Notifications');
  await capture('notifications/empty', ['dark', 'fr-narrow']);
});

test('first load', async ({ app, landlord, capture }) => {
  await app.openBeforeFirstPull(landlord);
  await app.navigate('Notifications');
  await capture('notifications/loading', ['dark']);
});

test('first load fails', async ({ page, app, server, landlord, capture }) => {
  await page.route(`${server.url}/sync*`, (route) => route.abort());
  await app.open(landlord);
  await app.navigate('Notifications');
  await capture('notifications/load-failed');
});

test('permission', async ({ page, app, landlord, capture }) => {
  await landlord.createRental();
  await app.updateSettings({ notificationPermission: 'requestable' });
  await app.open(landlord);
  await capture('notifications/invitation', ['dark', 'fr-narrow']);

  page.once('dialog', (dialog) => dialog.dismiss());
  await pressButton(page, 'Turn on reminders');
  await capture('notifications/refused-home', ['dark', 'fr-narrow']);
  await app.navigate('Notifications');
  await capture('notifications/refused-list');
  await app.navigate('ReminderSettings');
  await capture('notifications/refused-settings');
});

test('push', async ({ page, app, landlord, capture }) => {
  await landlord.createRental();
  await openWithPush(app, landlord);
  await runJobsAt(app, '2027-04-04T09:00:00+02:00');
  await expect(getBanner(page)).toBeVisible();
  await capture('notifications/push');
});

test('dev menu', async ({ page, app, landlord, capture }) => {
  await landlord.createRental();
  await app.updateSettings({ isDevMenuHidden: false });
  await app.open(landlord);
  await capture('dev-menu/handle');
  await pressButton(page, 'Dev menu');
  await capture('dev-menu/open', ['tall']);
});
