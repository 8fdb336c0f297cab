const { expect, test } = require('./support');
const { App } = require('./support/App');

const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });
const getSheet = (page, name) => page.getByRole('dialog', { name, exact: true });
const getRentField = (scope) => scope.getByRole('textbox', { name: 'Rent', exact: true });

async function openNewLeaseForm(app, landlord) {
  const property = await landlord.createProperty();
  const tenant = await landlord.createTenant();
  await app.open(landlord);
  await app.navigate('LeaseForm', { propertyId: property.id, tenantId: tenant.id });
}

async function openLease(app, landlord, lease) {
  await app.open(landlord);
  await app.navigate('LeaseDetail', { leaseId: lease.id });
}

async function chooseMenuAction(page, name) {
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function changeRent({ app, page }, rent, effectiveDate) {
  await getButton(page, 'Change rent').click();
  const sheet = getSheet(page, 'Change the rent');
  await getRentField(sheet).fill(rent);
  await app.pickDate(getButton(sheet, /^Applies from/), effectiveDate);
  await getButton(sheet, 'Save').click();
  await expect(sheet).toBeHidden();
}

async function requestEndDate({ app, page }, endDate) {
  await getButton(page, 'End lease').click();
  const sheet = getSheet(page, 'End the lease');
  await app.pickDate(getButton(sheet, /^Last day/), endDate);
  await getButton(sheet, 'End lease').click();
}

function recordPayment(landlord, rentPeriod, amountCents = rentPeriod.totalCents) {
  const fields = {
    rentPeriodId: rentPeriod.id,
    amountCents,
    paidOn: rentPeriod.periodStart,
    method: 'transfer',
  };
  return landlord.api.create('/payments', fields);
}

async function issueReceipt(landlord, rentPeriod) {
  await recordPayment(landlord, rentPeriod);
  return landlord.api.create('/documents', { kind: 'receipt', rentPeriodId: rentPeriod.id });
}

/** Polls the server's periods as `{month: field}`. */
function pollPeriods(landlord, field) {
  return expect.poll(async () => {
    const periods = await landlord.getRecords('rentPeriods');
    return Object.fromEntries(periods.map((period) => [period.month, period[field]]));
  });
}

const pollLease = (landlord, lease) => expect.poll(() => landlord.api.get(`/leases/${lease.id}`));

test('a lease from 16 April at 900 euros has a first rent of 450 euros', async ({
  app,
  page,
  landlord,
}) => {
  await openNewLeaseForm(app, landlord);

  await getRentField(page).fill('900');
  await app.pickDate(getButton(page, /^Start date/), '2027-04-16');
  await expect(page.getByText('First rent of €450.00 due on 16 April, for 15 days.')).toBeVisible();
  await getButton(page, 'Save lease').click();

  await expect(getButton(page, /^April 2027/)).toContainText('€450.00');
  await pollPeriods(landlord, 'rentCents').toEqual({ '2027-04': 45_000 });
});

test('a property and a tenant are created inside the lease form', async ({
  app,
  page,
  landlord,
}) => {
  await app.open(landlord);
  await app.navigate('LeaseForm');

  await getButton(page, /^Property/).click();
  await page.getByLabel('Name', { exact: true }).fill('T2 / RDC');
  await page.getByLabel('Address').fill('3 rue Bouffard, Bordeaux');
  await getButton(page, 'Add this property').click();
  await getButton(page, 'Add a tenant').click();
  await page.getByLabel('First name').fill('Zoé');
  await page.getByLabel('Last name').fill('D’Haëne-Œuvray');
  await getButton(page, 'Add this tenant').click();
  await expect(getButton(page, 'Remove Zoé D’Haëne-Œuvray')).toBeVisible();
  await getRentField(page).fill('1 024,10 €');
  await getButton(page, 'Save lease').click();

  await expect(
    page.getByText('Zoé D’Haëne-Œuvray · T2 / RDC', { exact: true }).last(),
  ).toBeVisible();
  await pollPeriods(landlord, 'totalCents').toEqual({ '2027-04': 102_410 });
});

test('an invalid rent is refused and the input is kept', async ({ app, page, landlord }) => {
  await openNewLeaseForm(app, landlord);

  await getRentField(page).fill('12,3456');
  await page.getByLabel('Charges').fill('50');
  await getButton(page, 'Save lease').click();

  await expect(page.getByText('Enter an amount like 850 or 850.50.')).toBeVisible();
  await expect(getRentField(page)).toHaveValue('12,3456');
  await expect(page.getByLabel('Charges')).toHaveValue('50');
  expect(await landlord.getRecords('leases')).toEqual([]);
});

test('editing the lead days leaves every other field unchanged', async ({
  app,
  page,
  landlord,
}) => {
  const { lease } = await landlord.createRental({
    lease: { autoSendNotice: true, rentCents: 80_922 },
  });
  await openLease(app, landlord, lease);

  await getButton(page, 'Edit lease').click();
  await getButton(page, /^When the notice goes out/).click();
  await page.getByRole('radio', { name: '10 days before' }).click();
  await getButton(page, 'Save').click();

  await pollLease(landlord, lease).toEqual({ ...lease, noticeLeadDays: 10 });
});

test('an earlier end date voids the receipt and shows the refund', async ({
  app,
  page,
  landlord,
}) => {
  const { lease, rentPeriod } = await landlord.createRental();
  await issueReceipt(landlord, rentPeriod);
  await openLease(app, landlord, lease);

  await requestEndDate({ app, page }, '2027-04-15');
  const dialog = getSheet(page, 'Correct a month already on record?');
  await expect(dialog).toContainText('Q-2027-0001');
  await expect(dialog).toContainText('€425.00 to refund');
  await getButton(page, 'Void it and save').click();

  await expect(getButton(page, /^April 2027/)).toContainText('Overpaid');
  await pollPeriods(landlord, 'totalCents').toEqual({ '2027-04': 42_500 });
  expect(await landlord.getRecords('documents')).toMatchObject([{ voidedAt: expect.any(String) }]);
});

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
  await getButton(page, 'Review the documents').click();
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

  await getButton(page, 'Edit lease').click();
  await getButton(page, 'Add a tenant').click();
  await page.getByRole('radio', { name: /Noé Perrin/ }).click();
  await getButton(page, 'Save').click();

  await pollPeriods(landlord, 'tenantIds').toEqual({ '2027-04': [tenant.id] });
});

test('undoing a rent change restores the amount', async ({ app, page, landlord }) => {
  const { lease } = await landlord.createRental();
  await landlord.api.patch(`/leases/${lease.id}`, {
    rentCents: 90_000,
    effectiveDate: '2027-04-16',
  });
  await openLease(app, landlord, lease);

  await getButton(page, 'Undo the change of 16 April 2027').click();
  await getButton(page, 'Undo the change').click();

  await pollLease(landlord, lease).toEqual(lease);
  await expect(getButton(page, /^April 2027/)).toContainText('€850.00');
});

test('a lease without history is deleted with its period', async ({ app, page, landlord }) => {
  const { lease } = await landlord.createRental();
  await openLease(app, landlord, lease);

  await chooseMenuAction(page, 'Delete the lease');
  await getButton(page, 'Delete').click();

  await pollPeriods(landlord, 'id').toEqual({});
  expect(await landlord.getRecords('leases')).toEqual([]);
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

test.describe('in January 2027', () => {
  test.use({ now: '2027-01-11T10:00:00Z' });

  test('earlier months added as paid give no arrears and no email', async ({
    app,
    page,
    landlord,
  }) => {
    await openNewLeaseForm(app, landlord);
    await getRentField(page).fill('850');
    await app.pickDate(getButton(page, /^Start date/), '2024-01-01');
    await page.getByRole('switch', { name: 'Send receipts for me' }).click();

    await getButton(page, 'Save lease').click();
    await expect(page.getByText('3 months · €2,550.00')).toBeVisible();
    await getButton(page, 'Add months').click();

    await expect(getButton(page, /^December 2026/)).toContainText('Running balance €0.00');
    await pollPeriods(landlord, 'status').toEqual({
      '2026-10': 'paid',
      '2026-11': 'paid',
      '2026-12': 'paid',
      '2027-01': 'due',
    });
    expect(await landlord.getSentEmails()).toEqual([]);
  });
});

test.describe('in May 2027', () => {
  test.use({ now: '2027-05-03T10:00:00Z' });

  test('a lease that ended on 31 May keeps its balance and has no June period', async ({
    app,
    page,
    landlord,
    server,
  }) => {
    const { lease, rentPeriod } = await landlord.createRental({
      lease: { startDate: '2027-05-01' },
    });
    await recordPayment(landlord, rentPeriod, 40_000);
    await openLease(app, landlord, lease);
    await requestEndDate({ app, page }, '2027-05-31');
    await pollLease(landlord, lease).toMatchObject({ endDate: '2027-05-31' });

    await app.setClock('2027-06-15T10:00:00Z');
    await server.runJobs();

    await expect(page.getByText('Ended', { exact: true })).toBeVisible();
    await expect(getButton(page, /^May 2027/)).toContainText('Running balance €450.00');
    await expect(getButton(page, /^June 2027/)).toBeHidden();
    await pollPeriods(landlord, 'paidCents').toEqual({ '2027-05': 40_000 });
  });
});

test.describe('in August 2027', () => {
  test.use({ now: '2027-08-03T10:00:00Z' });

  test('a rent change on 7 September pro-rates September and leaves August', async ({
    app,
    page,
    landlord,
  }) => {
    const { lease, rentPeriod } = await landlord.createRental({ lease: { chargesCents: 0 } });
    const receipt = await issueReceipt(landlord, rentPeriod);
    await app.setClock('2027-09-03T10:00:00Z');
    await openLease(app, landlord, lease);

    await changeRent({ app, page }, '809,22', '2027-09-07');

    await expect(getButton(page, /^September 2027/)).toContainText('€807.38');
    await pollPeriods(landlord, 'rentCents').toEqual({ '2027-08': 80_000, '2027-09': 80_738 });
    expect(await landlord.getRecords('documents')).toMatchObject([
      { snapshot: receipt.snapshot, voidedAt: null },
    ]);
  });

  test('an extension by a year creates exactly one September period', async ({
    app,
    page,
    landlord,
  }) => {
    const { lease } = await landlord.createRental({ lease: { endDate: '2027-08-31' } });
    await app.setClock('2027-09-03T10:00:00Z');
    await openLease(app, landlord, lease);

    await getButton(page, 'Extend the lease').click();
    await expect(page.getByText('Rent runs until 31 August 2028')).toBeVisible();
    await getButton(page, 'Extend lease').click();

    await pollPeriods(landlord, 'totalCents').toEqual({ '2027-08': 85_000, '2027-09': 85_000 });
    await expect(getButton(page, /^September 2027/)).toHaveCount(1);
  });

  test('a co-tenant added from September is on that period only', async ({
    app,
    page,
    landlord,
  }) => {
    const { lease, tenant } = await landlord.createRental();
    const coTenant = await landlord.createTenant({ firstName: 'Noé', lastName: 'Perrin' });
    await app.setClock('2027-08-31T10:00:00Z');
    await openLease(app, landlord, lease);

    await chooseMenuAction(page, 'Change the tenants');
    await getButton(page, 'Add another tenant').click();
    await page.getByRole('radio', { name: /Noé Perrin/ }).click();
    await getButton(page, 'Save').click();

    await expect(page.getByText('Moving in: Noé Perrin')).toBeVisible();
    await pollPeriods(landlord, 'tenantIds').toEqual({
      '2027-08': [tenant.id],
      '2027-09': [tenant.id, coTenant.id],
    });
  });
});
