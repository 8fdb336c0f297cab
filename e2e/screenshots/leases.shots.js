const { LONG_NAMES, MAIN_VARIANTS, test } = require('../support');

const pressLastButton = (page, name) =>
  page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .last()
    .click();
const fillRent = (page, text) =>
  page.getByRole('textbox', { name: 'Rent', exact: true }).fill(text);

async function closeSheet(page) {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Creates a lease from 2025 with a co-tenant, a rent change, six earlier months and a receipt. */
async function createLongLease(landlord, overrides = {}) {
  const { lease, tenant, rentPeriod } = await landlord.createRental({
    ...overrides,
    lease: { startDate: '2025-09-01', dueDay: 10, autoSendNotice: true, ...overrides.lease },
  });
  const leaseUrl = `/leases/${lease.id}`;
  const coTenant = await landlord.createTenant({
    firstName: 'Noé',
    lastName: 'Perrin',
    email: 'noe.perrin@example.com',
  });
  await landlord.api.patch(leaseUrl, {
    tenantIds: [tenant.id, coTenant.id],
    effectiveDate: '2026-06-01',
  });
  await landlord.api.patch(leaseUrl, {
    rentCents: lease.rentCents + 922,
    effectiveDate: '2027-09-07',
  });
  await landlord.api.post(`${leaseUrl}/earlier-periods`, { fromMonth: '2027-03', paid: false });
  await landlord.api.post(`${leaseUrl}/earlier-periods`, { fromMonth: '2026-10', paid: true });
  const payment = { amountCents: rentPeriod.totalCents, paidOn: '2027-04-02', method: 'transfer' };
  await landlord.api.create('/payments', { ...payment, rentPeriodId: rentPeriod.id });
  await landlord.api.create('/documents', { kind: 'receipt', rentPeriodId: rentPeriod.id });
  return lease;
}

test('onboarding step', async ({ app, page, landlord, capture }) => {
  const property = await landlord.createProperty();
  await app.open(landlord);
  await app.navigate('Onboarding', { step: 3, propertyId: property.id });
  await capture('leases/onboarding-no-tenant');

  await landlord.createTenant();
  await app.synchronize();
  await app.restart();
  await app.navigate('Onboarding', { step: 3, propertyId: property.id });
  await fillRent(page, '800');
  await page.getByRole('switch', { name: 'Send due notices for me' }).click();
  await page.getByLabel('Charges').fill('50');
  await capture('leases/onboarding', MAIN_VARIANTS);

  await pressLastButton(page, /^Due day/);
  await capture('leases/due-day', ['fr-narrow']);
});

test('new lease', async ({ app, page, landlord, capture }) => {
  await landlord.createProperty();
  await landlord.createTenant({ email: null });
  await app.open(landlord);
  await app.navigate('LeaseForm');
  await capture('leases/form-empty');
  await pressLastButton(page, 'Save lease');
  await capture('leases/form-errors');

  await pressLastButton(page, /^Property/);
  await capture('leases/property-picker');
  await pressLastButton(page, 'New property');
  await page.getByLabel('Address').waitFor();
  await capture('leases/new-property');
  await closeSheet(page);
  await pressLastButton(page, /^Property/);
  await page.getByRole('radio', { name: /Studio/ }).click();
  await pressLastButton(page, 'Add a tenant');
  await page.getByRole('radio', { name: /Léa/ }).click();
  await fillRent(page, '900');
  await app.pickDate(page.getByRole('button', { name: /^Start date/ }), '2025-09-01');
  await page.getByRole('switch', { name: 'Send due notices for me' }).click();
  await capture('leases/form', ['tall', 'fr-tall', 'dark-tall', 'fr-narrow']);

  await pressLastButton(page, 'Save lease');
  await capture('leases/earlier-months-offer', MAIN_VARIANTS);
});

test('detail and its sheets', async ({ app, page, landlord, capture }) => {
  const lease = await createLongLease(landlord);
  await app.open(landlord);
  await app.navigate('LeaseDetail', { leaseId: lease.id });
  await capture('leases/detail', ['tall', 'fr-tall', 'dark-tall', 'fr-narrow']);

  await pressLastButton(page, 'More actions');
  await capture('leases/menu', ['fr']);
  await pressLastButton(page, 'Change the tenants');
  await page.getByText('Applies from').waitFor();
  await capture('leases/change-tenants', ['fr-narrow']);
  await closeSheet(page);

  await pressLastButton(page, 'Change rent');
  await capture('leases/change-rent', ['fr-narrow']);
  await closeSheet(page);

  await pressLastButton(page, 'End lease');
  await app.pickDate(page.getByRole('button', { name: /^Last day/ }), '2027-04-15');
  await capture('leases/end', ['fr']);
  await pressLastButton(page, 'End lease');
  await capture('leases/confirm-void', ['narrow', 'dark']);
  await pressLastButton(page, 'Void it and save');
  await page.getByRole('dialog').first().waitFor({ state: 'hidden' });
  await app.setClock('2027-06-03T10:00:00Z');
  await capture('leases/detail-ended', ['tall']);

  await pressLastButton(page, 'Extend the lease');
  await capture('leases/extend', ['fr']);
});

test('edit', async ({ app, page, landlord, capture }) => {
  const lease = await createLongLease(landlord);
  await app.open(landlord);
  await app.navigate('LeaseForm', { leaseId: lease.id });
  await fillRent(page, '820');
  await capture('leases/edit', ['tall']);
});

test('long names', async ({ app, page, landlord, capture }) => {
  const lease = await createLongLease(landlord, LONG_NAMES);
  await app.open(landlord);
  await app.navigate('LeaseDetail', { leaseId: lease.id });
  await app.setClock('2027-04-20T10:00:00Z');
  await page.setViewportSize({ width: 320, height: 2100 });
  await capture('leases/detail-long-names-paused', ['fr']);
});

test('rejected change', async ({ app, page, landlord, capture }) => {
  const { lease, rentPeriod } = await landlord.createRental();
  await app.open(landlord);
  await app.navigate('LeaseDetail', { leaseId: lease.id });
  await app.goOffline();
  await pressLastButton(page, 'End lease');
  await app.pickDate(page.getByRole('button', { name: /^Last day/ }), '2027-04-15');
  await pressLastButton(page, 'End lease');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await capture('leases/detail-offline');

  await landlord.api.create('/documents', { kind: 'notice', rentPeriodId: rentPeriod.id });
  await app.goOnline();
  await page.getByRole('button', { name: 'Fix' }).waitFor();
  await capture('leases/detail-rejected');
});
