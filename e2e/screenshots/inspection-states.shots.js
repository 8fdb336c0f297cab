const { expect } = require('../support');
const { test } = require('../support/InspectionFlow');

test('inspection states: first load', async ({ page, app, server, landlord, capture }) => {
  const pulls = [];
  await page.route(`${server.url}/sync*`, (route) => pulls.push(route));
  await app.open();
  const session = { ...landlord.session, isNewAccount: false };
  await page.evaluate((value) => void window.preview.signIn(value), session);
  await page.getByText('Inspections', { exact: true }).click();
  await capture('inspections/tab-loading');

  await app.goOffline();
  await Promise.all(pulls.map((route) => route.abort()));
  await capture('inspections/tab-failed', ['fr-narrow']);
  await app.navigate('NewInspection');
  await capture('inspections/new-failed');
});

test('inspection states: rejected signing', async ({ app, landlord, flow, capture }) => {
  const lease = await flow.openRental(landlord);
  await flow.start(lease);
  await flow.signWhileTenantIsAdded(landlord, lease);
  await capture('inspections/signed-rejected', ['fr-narrow', 'dark']);

  await flow.discardRejectedSigning();
  await expect(flow.getText('Everyone needs to sign again')).toBeVisible();
  await capture('inspections/editor-stale', ['fr-narrow']);
  await flow.press('Continue signing');
  await capture('inspections/signature-stale', ['fr-narrow']);

  const { tenantIds, startDate } = lease;
  await landlord.api.patch(`/leases/${lease.id}`, { tenantIds, effectiveDate: startDate });
  await app.synchronize();
  await capture('inspections/signature-complete', ['fr-narrow']);
});

test('inspection states: entry photos not downloaded', async ({ app, landlord, flow, capture }) => {
  const lease = await flow.openRental(landlord);
  await flow.signEntryWithPhoto(lease);
  await flow.switchPhone(landlord);
  await app.goOffline();
  await flow.start(lease);
  await flow.getRow('Bedroom').click();
  await flow.addComment('Walls', 'Marks behind the headboard. '.repeat(70));
  await capture('inspections/room-offline', ['fr-narrow']);
  await flow.press('Floor, at move-in, photo 1');
  await capture('inspections/photo-offline');
});

test('inspection states: ten tenants', async ({ landlord, flow, capture }) => {
  const firstNames = ['Léa', 'Hugo', 'Zoé', 'Inès', 'Théo', 'Anne', 'Paul', 'Nour', 'Éva', 'Jules'];
  const tenantIds = [];
  for (const firstName of firstNames)
    tenantIds.push((await landlord.createTenant({ firstName })).id);
  await flow.start(await flow.openRental(landlord, { lease: { tenantIds } }));
  await flow.openSignatures();
  await flow.signAs('Claire Moreau');
  await capture('inspections/signature-ten', ['fr-narrow']);
});
