const { expect, test } = require('./support');
const { App } = require('./support/App');
const {
  changeRent,
  getButton,
  getRentField,
  issueReceipt,
  openLease,
  openNewLeaseForm,
  pollPeriods,
  requestEndDate,
} = require('./support/leaseActions');

test('a receipt issued during an offline edit is voided only after a review', async ({
  app,
  page,
  landlord,
}) => {
  const { lease, rentPeriod } = await landlord.createRental();
  await openLease(app, landlord, lease);
  await app.goOffline();
  await changeRent({ app, page }, '700', '2027-04-01');
  await issueReceipt(landlord, rentPeriod);

  await app.goOnline();
  await getButton(page, 'Fix').click();
  await getButton(page, 'Void it and save').click();

  await pollPeriods(landlord, 'totalCents').toEqual({ '2027-04': 75_000 });
  await expect(page.getByText('Not saved to your account')).toBeHidden();
});

test('a lease rejected for a deleted tenant is fixed in its form', async ({
  app,
  page,
  landlord,
}) => {
  await openNewLeaseForm(app, landlord);
  await app.goOffline();
  await getRentField(page).fill('800');
  await getButton(page, 'Save lease').click();
  const [deletedTenant] = await landlord.getRecords('tenants');
  await landlord.api.delete(`/tenants/${deletedTenant.id}`);
  const tenant = await landlord.createTenant({ firstName: 'Noé', lastName: 'Perrin' });
  await app.goOnline();
  await expect(page.getByText('Not saved to your account')).toBeVisible();

  await getButton(page, 'Fix').click();
  await getButton(page, 'Add a tenant').click();
  await page.getByRole('radio', { name: /Noé Perrin/ }).click();
  await getButton(page, 'Save').click();

  await pollPeriods(landlord, 'tenantIds').toEqual({ '2027-04': [tenant.id] });
});

test('two phones converge after editing one lease offline', async ({
  app,
  page,
  landlord,
  browser,
  server,
  previewUrl,
  now,
}) => {
  const { lease } = await landlord.createRental();
  const secondPage = await browser.newPage();
  const secondApp = new App({ page: secondPage, server, previewUrl });
  await secondApp.install(now);
  for (const phone of [app, secondApp]) {
    await openLease(phone, landlord, lease);
    await phone.goOffline();
  }

  await changeRent({ app, page }, '900', '2027-04-11');
  await requestEndDate({ app: secondApp, page: secondPage }, '2027-04-20');
  await expect(secondPage.getByText('1 pending').last()).toBeVisible();
  await app.goOnline();
  await secondApp.goOnline();

  await pollPeriods(landlord, 'totalCents').toEqual({ '2027-04': 60_000 });
  for (const phone of [app, secondApp]) {
    await phone.synchronize();
    await expect(getButton(phone.page, /^April 2027/)).toContainText('€600.00');
  }
  await secondPage.close();
});
