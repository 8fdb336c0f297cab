const { dragRight, expect, test } = require('../support');
const { addRefusedTenant } = require('../support/rejections');
const { getRentRow, getSnackbar } = require('../support/rent');

const TAB_NAMES = ['Properties', 'Tenants', 'Documents'];

test('tabs before the first pull', async ({ app, landlord, capture }) => {
  await app.openBeforeFirstPull(landlord);
  for (const tabName of TAB_NAMES) {
    await app.navigate(tabName);
    await capture(`${tabName.toLowerCase()}/loading`);
  }

  await app.goOffline();
  for (const tabName of TAB_NAMES) {
    await app.navigate(tabName);
    await capture(`${tabName.toLowerCase()}/load-failed`);
  }
});

test('storage that cannot be read', async ({ page, app, landlord, capture }) => {
  await app.open(landlord);
  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new DOMException('The test refuses every read.', 'UnknownError');
    };
  });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('app/storage-unreadable', ['dark', 'fr-narrow-large']);
});

test('storage that is full', async ({ page, app, landlord, capture }) => {
  await landlord.createRental();
  await app.open(landlord);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The test refuses every write.', 'QuotaExceededError');
    };
  });
  await landlord.createTenant();
  await app.synchronize();
  await dragRight(getRentRow(page));
  await expect(getSnackbar(page)).toContainText('Free up some space');
  await capture('app/storage-full');
  await app.navigate('PendingItems');
  await capture('sync/storage-full', ['fr-narrow']);
});

test('a tenant that the server refused', async ({ page, app, landlord, capture }) => {
  await app.open(landlord);
  await addRefusedTenant(page, app);
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
  await capture('tenants/detail-rejected', ['fr-narrow']);

  await page.getByRole('button', { name: 'Fix', exact: true }).click();
  await capture('tenants/form-rejected');
  await app.navigate('Tenants');
  await capture('tenants/list-rejected');
});

test('a record deleted on another phone', async ({ page, app, landlord, capture }) => {
  const tenant = await landlord.createTenant();
  await app.open(landlord);
  await app.navigate('TenantDetail', { tenantId: tenant.id });
  await landlord.api.delete(`/tenants/${tenant.id}`);
  await expect(page.getByText('This is no longer here')).toBeVisible();
  await capture('tenants/detail-missing');
});

test('a crash', async ({ page, app, server, landlord, capture }) => {
  await landlord.createRental();
  // A tenant without a name makes Home throw while it renders.
  await page.route(`${server.url}/sync*`, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace('"firstName"', '"unknownField"');
    await route.fulfill({ response, body });
  });
  await app.open(landlord);
  await expect(page.getByRole('button', { name: 'Restart Quitus' })).toBeVisible();
  await capture('app/crash', ['fr-dark']);
});
