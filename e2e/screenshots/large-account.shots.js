const { test } = require('../support');

test('an account with 50 leases', async ({ page, app, server, capture }) => {
  const landlord = await server.createDemoLandlord({ size: 'large' });
  const [lease] = await landlord.getRecords('leases');
  await app.open(landlord);
  await capture('large/home', ['fr-narrow']);

  for (const routeName of ['Properties', 'Tenants', 'Documents', 'Income']) {
    await app.navigate(routeName);
    await capture(`large/${routeName.toLowerCase()}`, ['fr-narrow']);
  }

  await app.navigate('LeaseDetail', { leaseId: lease.id });
  await capture('large/lease', ['tall']);
  await app.navigate('LeaseForm');
  await page.getByRole('button', { name: /^Property/ }).click();
  await capture('large/property-picker');
});
