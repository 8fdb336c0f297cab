const { dragRight, expect, LONG_NAMES, MAIN_VARIANTS, test } = require('../support');
const { createRentDocument, sendDocument } = require('../support/documents');
const { fillFields, pressButton } = require('../support/forms');
const {
  addPayment,
  createPayment,
  getRentRow,
  getSnackbar,
  openAdjustmentSheet,
} = require('../support/rent');

test.use({ now: '2027-04-04T10:00:00Z' });

const buildOverrides = (firstName, lastName, label, lease) => ({
  tenant: { firstName, lastName, email: 'tenant@example.com' },
  property: { label },
  lease,
});

async function createSharedFlat(landlord) {
  const tenants = [
    await landlord.createTenant({ firstName: 'Inès', lastName: 'Benali' }),
    await landlord.createTenant({ firstName: 'Noé', lastName: 'Perrin' }),
  ];
  const lease = {
    tenantIds: tenants.map(({ id }) => id),
    rentCents: 102_000,
    chargesCents: 8_000,
    dueDay: 10,
  };
  return createRentDocument(landlord, {
    kind: 'acknowledgment',
    paidCents: 40_000,
    property: { label: 'T3 Chartrons' },
    lease,
  });
}

async function createMonth(landlord) {
  await landlord.createRental(
    buildOverrides('Hugo', 'Marchand', 'Studio Gambetta', {
      rentCents: 51_000,
      dueDay: 1,
      createdOn: '2027-04-01',
    }),
  );
  await landlord.createRental({ property: { label: 'T2 Saint-Michel' } });
  await createSharedFlat(landlord);
  const { document } = await createRentDocument(
    landlord,
    buildOverrides('Théo', 'Garnier', 'T2 Bastide', { rentCents: 73_000 }),
  );
  await sendDocument(landlord, document);
}

test('home and the swipe', async ({ page, app, landlord, capture }) => {
  await createMonth(landlord);
  await app.open(landlord);
  await capture('rent/home', MAIN_VARIANTS);

  await dragRight(getRentRow(page), { distance: 156, release: false });
  await capture('rent/mid-swipe');
  await page.mouse.up();
  await expect(getSnackbar(page)).toContainText('Q-2027-0002');
  await capture('rent/after-swipe');

  await app.goOffline();
  await dragRight(getRentRow(page, /Hugo/));
  await capture('rent/offline-swipe', ['dark']);
  await pressButton(page, 'Send 2 receipts');
  await capture('rent/send-all');
});

test('home of the demo account', async ({ app, server, capture }) => {
  await app.open(await server.createDemoLandlord());
  await capture('rent/home-demo', ['fr', 'tall']);
});

test('home with arrears, long names and a bounce', async ({ app, landlord, capture }) => {
  const { lease } = await landlord.createRental({
    ...LONG_NAMES,
    lease: { ...LONG_NAMES.lease, startDate: '2026-12-01' },
  });
  await landlord.api.post('/rent-periods', { leaseId: lease.id, month: '2026-12' });
  await landlord.createRental(
    buildOverrides('Zoé', 'Leroy', 'Parking Victoire', { startDate: '2027-06-01' }),
  );
  const { document } = await createRentDocument(landlord, {
    tenant: { email: 'refuse@example.com' },
  });
  await sendDocument(landlord, document);
  await app.open(landlord);
  await capture('rent/home-arrears', ['fr-narrow', 'tall']);
});

test('home of a new account', async ({ page, app, server, landlord, capture }) => {
  await app.openBeforeFirstPull(landlord);
  await capture('rent/home-loading');
  await app.goOffline();
  await capture('rent/home-load-failed', ['fr-narrow']);

  await page.unroute(`${server.url}/sync*`);
  await app.goOnline();
  await app.restart();
  await expect(page.getByText('Add your first property')).toBeVisible();
  await capture('rent/home-empty', MAIN_VARIANTS);

  await landlord.createRental();
  await app.synchronize();
  await capture('rent/home-first-rent', ['fr']);
});

test('period detail', async ({ page, app, landlord, capture }) => {
  const { rentPeriod } = await createSharedFlat(landlord);
  const notice = await landlord.api.create('/documents', {
    kind: 'notice',
    rentPeriodId: rentPeriod.id,
  });
  await sendDocument(landlord, notice);
  await app.open(landlord);
  await getRentRow(page, /Inès/).click();
  await capture('rent/detail-partial', MAIN_VARIANTS);

  await pressButton(page, 'New document');
  await capture('rent/new-document', ['fr']);
  await pressButton(page, 'Close');

  await pressButton(page, 'Add payment');
  await capture('rent/payment-sheet', MAIN_VARIANTS);
  await fillFields(page, { Amount: '2000' });
  await capture('rent/payment-split', ['fr-narrow']);
  await fillFields(page, { Amount: '250' });
  await pressButton(page, 'Name who paid');
  await pressButton(page, 'Housing benefit (CAF)');
  await capture('rent/payment-payer', ['fr']);
  await pressButton(page, 'Save payment');
  await expect(page.getByText('Create the acknowledgment?')).toBeVisible();
  await capture('rent/acknowledgment-offer');
  await pressButton(page, 'Not now');

  await openAdjustmentSheet(page);
  await pressButton(page, 'Waste tax');
  await fillFields(page, { Amount: '96.40' });
  await capture('rent/adjustment-sheet', ['fr-narrow']);
  await pressButton(page, 'Void and save');
  await addPayment(app, '546.40');
  await pressButton(page, 'Generate receipt');
  await capture('rent/detail-paid', ['tall']);

  await page
    .getByRole('button', { name: /^Transfer/ })
    .first()
    .click();
  await capture('rent/payment-menu');
  await pressButton(page, 'Correct payment');
  await expect(page.getByText('Correct the payment')).toBeVisible();
  await capture('rent/payment-correction', ['fr']);
});

test('period detail without payments, then overpaid', async ({ app, landlord, capture }) => {
  const { rentPeriod } = await landlord.createRental({
    ...LONG_NAMES,
    lease: { ...LONG_NAMES.lease, startDate: '2027-04-16' },
  });
  await app.open(landlord);
  await app.navigate('RentPeriodDetail', { rentPeriodId: rentPeriod.id });
  await capture('rent/detail-due', ['fr-narrow']);

  await createPayment(landlord, rentPeriod, { amountCents: 700_000 });
  await app.synchronize();
  await capture('rent/detail-excess', ['dark']);
});
