const { expect, test } = require('./support');
const {
  getButton,
  getRentField,
  openLease,
  openNewLeaseForm,
  pollLease,
  pollPeriods,
} = require('./support/leaseActions');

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
