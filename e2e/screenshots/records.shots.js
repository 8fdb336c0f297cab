const { LONG_NAMES, MAIN_VARIANTS, test } = require('../support');
const { fillFields, pressButton } = require('../support/forms');

test('empty lists and forms', async ({ page, app, landlord, capture }) => {
  await app.open(landlord);
  await app.navigate('Properties');
  await capture('properties/empty', ['dark']);
  await app.navigate('Tenants');
  await capture('tenants/empty', ['dark']);

  await app.navigate('TenantForm');
  await fillFields(page, {
    'First name': 'Zoé',
    'Email (optional)': 'zoe@example',
    'Phone (optional)': '06',
  });
  await pressButton(page, 'Save');
  await capture('tenants/form-invalid', ['dark']);

  await app.navigate('PropertyForm');
  await capture('properties/form');
  await page.getByRole('button', { name: /^More details/ }).click();
  await capture('properties/form-details', ['fr-tall']);
  await page.getByRole('button', { name: /^Type/ }).click();
  await capture('properties/type-sheet');
});

test('a lived-in account', async ({ app, server, capture }) => {
  const landlord = await server.createDemoLandlord();
  const [lease] = await landlord.getRecords('leases');
  await app.open(landlord);

  await app.navigate('Properties');
  await capture('properties/list', MAIN_VARIANTS);
  await app.navigate('Tenants');
  await capture('tenants/list', MAIN_VARIANTS);
  await app.navigate('PropertyDetail', { propertyId: lease.propertyId });
  await capture('properties/detail', MAIN_VARIANTS);
  await app.navigate('TenantDetail', { tenantId: lease.tenantIds[0] });
  await capture('tenants/detail', MAIN_VARIANTS);
});

test('long names and blocked deletion', async ({ page, app, landlord, capture }) => {
  const { property, tenant } = await landlord.createRental(LONG_NAMES);
  await app.open(landlord);

  await app.navigate('Properties');
  await capture('properties/list-long', ['fr-narrow']);
  await app.navigate('PropertyDetail', { propertyId: property.id });
  await capture('properties/detail-long', ['fr-narrow']);
  await app.navigate('TenantDetail', { tenantId: tenant.id });
  await capture('tenants/detail-long', ['fr-narrow']);
  await pressButton(page, 'More actions');
  await capture('tenants/menu');
  await pressButton(page, 'Delete');
  await page.getByText('This tenant is on an active lease').waitFor();
  await capture('tenants/delete-blocked');
});

test('search, archive and offline', async ({ page, app, landlord, capture }) => {
  const { tenant } = await landlord.createRental({
    lease: { startDate: '2027-01-01', endDate: '2027-03-31' },
  });
  await landlord.api.delete(`/tenants/${tenant.id}`);
  for (const firstName of ['Anne', 'Bruno', 'Chloé', 'David', 'Élise', 'Farid', 'Gaëlle']) {
    await landlord.createTenant({ firstName, lastName: 'Martin' });
  }
  await app.open(landlord);

  await app.navigate('Tenants');
  await page.getByRole('searchbox').fill('ga');
  await capture('tenants/search');
  await page.getByRole('searchbox').fill('Dupont');
  await capture('tenants/no-results');
  await app.navigate('TenantDetail', { tenantId: tenant.id });
  await capture('tenants/detail-archived');

  await app.goOffline();
  await app.navigate('PropertyForm');
  await fillFields(page, { Name: 'Parking Victoire', Address: '8 rue Leyteire, Bordeaux' });
  await pressButton(page, 'Save');
  await capture('properties/detail-pending');
  await app.navigate('Properties');
  await capture('properties/list-offline');
});

test('a bounced address', async ({ app, landlord, capture }) => {
  const { tenant, rentPeriod } = await landlord.createRental({
    tenant: { email: 'refuse@example.com', phone: '06 12 34 56 78' },
  });
  const notice = await landlord.api.create('/documents', {
    kind: 'notice',
    rentPeriodId: rentPeriod.id,
  });
  await landlord.api.post(`/documents/${notice.id}/send`, {});
  await landlord.server.runJobs();
  await app.open(landlord);

  await app.navigate('Tenants');
  await capture('tenants/list-bounced');
  await app.navigate('TenantDetail', { tenantId: tenant.id });
  await capture('tenants/detail-bounced', ['dark', 'fr-narrow']);
});
