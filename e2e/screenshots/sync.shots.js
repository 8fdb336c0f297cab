const { expect, MAIN_VARIANTS, test } = require('../support');
const {
  addFailingTenant,
  addRefusedTenant,
  payRefusedAdjustment,
  saveTenantForm,
} = require('../support/rejections');

test('pending and rejected changes', async ({ page, app, landlord, capture }) => {
  const { tenant } = await landlord.createRental();
  await app.open(landlord);
  await app.navigate('PendingItems');
  await capture('sync/empty');

  await addRefusedTenant(page, app);
  await app.navigate('Home');
  await expect(page.getByText('1 change needs your attention').first()).toBeVisible();
  await capture('sync/home-rejected');

  await app.goOffline();
  await saveTenantForm(page, app, { tenantId: tenant.id }, { 'Phone (optional)': '0612345678' });
  await app.navigate('PendingItems');
  await capture('sync/pending-and-rejected', MAIN_VARIANTS);

  await page.getByRole('button', { name: 'Discard', exact: true }).click();
  await capture('sync/discard-dialog');
});

test('a change that keeps failing', async ({ page, app, landlord, capture }) => {
  const { tenant } = await landlord.createRental();
  await app.open(landlord);
  await addFailingTenant(page, app);
  await saveTenantForm(page, app, { tenantId: tenant.id }, { 'Phone (optional)': '0612345678' });
  await app.navigate('PendingItems');
  await capture('sync/failing', MAIN_VARIANTS);

  await page.getByRole('button', { name: 'Discard', exact: true }).click();
  await capture('sync/failing-discard-dialog');
});

test('a refused adjustment', async ({ page, app, landlord, capture }) => {
  await payRefusedAdjustment(page, app, landlord);
  await capture('sync/refused-adjustment');

  await page.getByRole('button', { name: 'Fix', exact: true }).click();
  await capture('sync/refused-adjustment-dialog');
});
