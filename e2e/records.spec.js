const { expect, test } = require('./support');
const { chooseMenuAction, fillFields, pressButton } = require('./support/forms');

test('invalid tenant input is named beside its field and kept', async ({ page, app, landlord }) => {
  await app.open(landlord);
  await app.navigate('TenantForm');

  await fillFields(page, { 'First name': 'Zoé', 'Email (optional)': 'zoe@example' });
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText([
    'This is required.',
    'Enter an address like name@example.com.',
  ]);
  await expect(page.getByRole('textbox', { name: 'Last name' })).toBeFocused();
  await expect(page.getByRole('textbox', { name: 'Email (optional)' })).toHaveValue('zoe@example');
});

test('the keyboard’s Next key moves to the following field', async ({ page, app, landlord }) => {
  await app.open(landlord);
  await app.navigate('TenantForm');

  await page.getByRole('textbox', { name: 'First name' }).press('Enter');

  await expect(page.getByRole('textbox', { name: 'Last name' })).toBeFocused();
});

test('a property added offline reaches the server with all its fields', async ({
  page,
  app,
  landlord,
}) => {
  await app.open(landlord);
  await app.goOffline();
  await page.getByRole('tab', { name: 'Properties' }).click();
  await pressButton(page, 'Add a property');

  await fillFields(page, {
    Name: 'T2 / RDC',
    Address: '3 rue Bouffard',
    'Surface (optional)': '44,5',
  });
  await page.getByRole('switch', { name: 'Furnished' }).click();
  await page.getByRole('button', { name: /^More details/ }).click();
  await page.getByRole('button', { name: /^Energy class/ }).click();
  await page.getByRole('radio', { name: 'D', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await fillFields(page, { 'Other owner': 'SCI Dupont & Fils <b>' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'T2 / RDC' })).toBeVisible();
  await app.goOnline();

  await expect
    .poll(() => landlord.getRecords('properties'))
    .toMatchObject([
      {
        label: 'T2 / RDC',
        surfaceM2: 44.5,
        furnished: true,
        energyClass: 'D',
        ownerName: 'SCI Dupont & Fils <b>',
      },
    ]);
});

test('deleting a tenant on an active lease is blocked', async ({ page, app, landlord }) => {
  const { tenant } = await landlord.createRental();
  await app.open(landlord);
  await app.navigate('TenantDetail', { tenantId: tenant.id });

  await chooseMenuAction(page, 'Delete');

  await expect(
    page.getByRole('dialog', { name: 'This tenant is on an active lease' }).getByRole('button'),
  ).toHaveText(['Open the lease', 'Cancel']);
});

test('a tenant without a lease is deleted after a confirmation', async ({
  page,
  app,
  landlord,
}) => {
  const tenant = await landlord.createTenant();
  await app.open(landlord);
  await app.navigate('TenantDetail', { tenantId: tenant.id });

  await chooseMenuAction(page, 'Delete');
  await pressButton(page.getByRole('dialog', { name: 'Delete Léa Fontaine?' }), 'Delete');

  await expect(page.getByText('Tenant deleted')).toBeVisible();
  await expect.poll(() => landlord.getRecords('tenants')).toEqual([]);
});

test('a property with a past lease is archived, then restored', async ({ page, app, landlord }) => {
  const { property } = await landlord.createRental({
    lease: { startDate: '2027-01-01', endDate: '2027-03-31' },
  });
  await app.open(landlord);
  await app.navigate('Properties');
  await app.navigate('PropertyDetail', { propertyId: property.id });

  await chooseMenuAction(page, 'Archive');
  await pressButton(page.getByRole('dialog', { name: 'Archive Studio Croix-Rousse?' }), 'Archive');
  await expect.poll(() => landlord.getRecords('properties')).toMatchObject([{ archived: true }]);
  await pressButton(page, 'Show 1 archived property');
  await page.getByRole('button', { name: /^Studio Croix-Rousse/ }).click();
  await pressButton(page, 'Restore');

  await expect.poll(() => landlord.getRecords('properties')).toMatchObject([{ archived: false }]);
});
