const { LONG_NAMES, MAIN_VARIANTS, test } = require('../support');
const { getButton, openLease } = require('../support/leaseActions');
const {
  applyRevision,
  applyRevisionTooLate,
  createArrears,
  deductPaidRent,
  ENDED_LEASE,
  fillIndexes,
  REVISABLE_LEASE,
} = require('../support/letters');

test('revision', async ({ page, app, landlord, capture }) => {
  const { lease } = await landlord.createRental({ lease: { startDate: '2026-05-01' } });
  await openLease(app, landlord, lease);
  await capture('letters/lease-unset', ['tall', 'fr-tall']);
  await getButton(page, /Set the revision date/).click();
  await page.getByRole('radio', { name: 'Q4' }).click();
  await capture('letters/revision-settings', ['fr']);
  await getButton(page, 'Save').click();
  await getButton(page, /Record the deposit/).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('900');
  await capture('letters/deposit-sheet', ['fr']);
  await getButton(page, 'Save').click();
  await capture('letters/lease-open', ['tall', 'fr-tall']);

  await getButton(page, 'Revise the rent').click();
  await capture('letters/revision-empty', ['fr']);
  await fillIndexes(page, '148.37', '146.68');
  await capture('letters/revision-swapped', ['fr']);
  await fillIndexes(page, '', '14837');
  await getButton(page, 'Apply and create the letter').click();
  await capture('letters/revision-errors', ['fr']);
  await fillIndexes(page);
  await capture('letters/revision', MAIN_VARIANTS);
  await applyRevision(page);
  await capture('letters/revision-letter', ['fr']);
  await getButton(page, 'Back').click();
  await capture('letters/lease-revised', ['tall', 'fr-tall']);
  await app.navigate('RentRevision', { leaseId: lease.id });
  await capture('letters/revision-scheduled', ['fr']);
});

test.describe('refused letter', () => {
  test.use({ now: '2027-04-28T10:00:00Z' });

  test('and its fix', async ({ page, app, landlord, capture }) => {
    const lease = await applyRevisionTooLate(page, app, landlord);
    await capture('letters/revision-refused', ['fr-narrow']);
    await app.navigate('LeaseDetail', { leaseId: lease.id });
    await capture('letters/lease-revision-refused');
    await getButton(page, 'Fix').click();
    await capture('letters/revision-fix', ['fr']);
  });
});

test('refused deposit statement', async ({ page, app, landlord, capture }) => {
  await deductPaidRent(page, app, landlord);
  await app.synchronize();
  await capture('letters/deposit-refused', ['fr-narrow']);
  await getButton(page, 'Fix').click();
  await capture('letters/deposit-fix', ['fr-tall']);
});

test('frozen rent', async ({ app, landlord, capture }) => {
  const { lease } = await landlord.createRental({
    property: { energyClass: 'F' },
    lease: REVISABLE_LEASE,
  });
  await openLease(app, landlord, lease);
  await capture('letters/lease-frozen', ['tall', 'fr-tall']);
  await app.navigate('RentRevision', { leaseId: lease.id });
  await capture('letters/revision-frozen', ['fr']);
});

test('demo deposit', async ({ page, app, server, capture }) => {
  await app.open(await server.createDemoLandlord());
  await capture('letters/home', MAIN_VARIANTS);
  await getButton(page, /Deposit to return by/).click();
  await capture('letters/deposit', MAIN_VARIANTS);
  await page.getByRole('checkbox', { name: /Floor/ }).click();
  await page.getByRole('textbox', { name: 'Amount deducted' }).fill('640');
  await getButton(page, 'Add a deduction').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Cleaning');
  await page.getByRole('textbox', { name: 'Amount deducted' }).last().fill('120');
  await capture('letters/deposit-owed', ['tall', 'fr-tall']);
  await getButton(page, 'Create the statement').click();
  await page.getByTestId('pdf-page').waitFor();
  await capture('letters/deposit-statement', ['fr']);
});

test('late deposit with long names', async ({ page, app, landlord, capture }) => {
  const { lease } = await landlord.createRental({
    ...LONG_NAMES,
    lease: { ...LONG_NAMES.lease, ...ENDED_LEASE, endDate: '2027-01-15', createdOn: '2027-01-01' },
  });
  await app.open(landlord);
  await getButton(page, /Deposit to return/).click();
  await capture('letters/deposit-no-keys', ['fr']);
  await getButton(page, 'Enter the date').click();
  await capture('letters/deposit-keys', MAIN_VARIANTS);
  await getButton(page, 'Save').click();
  await page.getByRole('checkbox').click();
  await capture('letters/deposit-late', ['fr', 'fr-narrow']);
  await getButton(page, 'Create the statement').click();
  await page.getByTestId('pdf-page').waitFor();
  await app.navigate('LeaseDetail', { leaseId: lease.id });
  await capture('letters/lease-settled', ['tall', 'fr-tall']);
  await app.navigate('DepositReturn', { leaseId: lease.id });
  await capture('letters/deposit-settled', ['fr']);

  const [statement] = await landlord.getRecords('documents');
  await landlord.api.post(`/documents/${statement.id}/void`);
  await app.restart();
  await app.synchronize();
  await app.navigate('DepositReturn', { leaseId: lease.id });
  await capture('letters/deposit-after-void', ['fr-narrow']);
});

test('overdue reminder', async ({ page, app, landlord, capture }) => {
  const march = await createArrears(landlord);
  await app.open(landlord);
  await app.navigate('RentPeriodDetail', { rentPeriodId: march.id });
  await capture('letters/reminder', MAIN_VARIANTS);
  await app.goOffline();
  await getButton(page, 'Send a reminder').click();
  await capture('letters/reminder-offline', ['fr']);
});
