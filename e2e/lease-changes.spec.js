const { expect, test } = require('./support');
const { chooseMenuAction } = require('./support/forms');
const {
  changeRent,
  getButton,
  getSheet,
  issueReceipt,
  openLease,
  pollLease,
  pollPeriods,
  requestEndDate,
} = require('./support/leaseActions');
const { createPayment } = require('./support/rent');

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

test('an end date asks before it removes a later adjustment', async ({ app, page, landlord }) => {
  const { lease } = await landlord.createRental();
  const mayPeriod = await landlord.api.post('/rent-periods', {
    leaseId: lease.id,
    month: '2027-05',
  });
  await landlord.api.patch(`/rent-periods/${mayPeriod.id}`, {
    adjustments: [{ label: 'Charges 2026', amountCents: 30_000 }],
  });
  await openLease(app, landlord, lease);

  await requestEndDate({ app, page }, '2027-04-30');
  await expect(getSheet(page, 'Remove an adjustment?')).toContainText('Charges 2026 · May 2027');
  await getButton(page, 'Remove and save').click();

  await pollPeriods(landlord, 'totalCents').toEqual({ '2027-04': 85_000 });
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
    await createPayment(landlord, rentPeriod, { amountCents: 40_000, paidOn: '2027-05-01' });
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
