const { expect, test } = require('./support');

test('the demo landlord is one tap away from Welcome', async ({ page, app }) => {
  await app.open();

  await page.getByRole('button', { name: 'Demo landlord' }).click();
  await page.getByRole('tab', { name: 'Tenants' }).click();

  await expect(page.getByText('Léa Fontaine').filter({ visible: true }).first()).toBeVisible();
});

test('Welcome links to the captured emails', async ({ page, app, server }) => {
  await app.open();
  const inboxPromise = page.context().waitForEvent('page');

  await page.getByRole('button', { name: 'Emails' }).click();

  await expect(await inboxPromise).toHaveURL(`${server.url}/dev/inbox`);
});

test('offline mode persists after a restart and blocks the API', async ({ page, app, server }) => {
  const fetchHealth = () =>
    page.evaluate((url) => fetch(url).then(({ ok }) => ok), `${server.url}/health`);
  await app.open();

  await app.goOffline();
  await app.restart();
  await expect(fetchHealth()).rejects.toThrow('Failed to fetch');

  await app.goOnline();
  expect(await fetchHealth()).toBe(true);
});
