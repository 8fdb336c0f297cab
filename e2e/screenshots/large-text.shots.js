const { LONG_NAMES } = require('../support');
const { createRentDocument } = require('../support/documents');
const { fillFields, pressButton } = require('../support/forms');
const { InspectionFlow } = require('../support/InspectionFlow');
const { openPaywallAfterTrial, test } = require('../support/store');

const TAB_NAMES = ['Home', 'Properties', 'Tenants', 'Inspections', 'Documents'];
const VARIANTS = ['fr-large', 'fr-narrow-large'];
const SCROLLING_VARIANTS = [...VARIANTS, 'fr-narrow-tall-large'];

test('welcome', async ({ app, capture }) => {
  await app.open();
  await capture('large-text/welcome', VARIANTS);
});

test('tabs and settings', async ({ app, server, capture }) => {
  await app.open(await server.createDemoLandlord());
  for (const routeName of [...TAB_NAMES, 'Settings', 'Income']) {
    await app.navigate(routeName);
    await capture(`large-text/${routeName.toLowerCase()}`, SCROLLING_VARIANTS);
  }
});

test('one rental', async ({ page, app, landlord, capture }) => {
  const { document, lease, property, rentPeriod, tenant } = await createRentDocument(landlord, {
    ...LONG_NAMES,
    kind: 'acknowledgment',
    paidCents: 40_000,
  });
  await app.open(landlord);
  await capture('large-text/home-long-names', VARIANTS);
  await app.navigate('PropertyDetail', { propertyId: property.id });
  await capture('large-text/property', VARIANTS);
  await app.navigate('TenantDetail', { tenantId: tenant.id });
  await capture('large-text/tenant', VARIANTS);
  await app.navigate('DocumentViewer', { documentId: document.id });
  await capture('large-text/viewer', VARIANTS);
  await app.navigate('LeaseDetail', { leaseId: lease.id });
  await capture('large-text/lease', SCROLLING_VARIANTS);
  await app.navigate('RentPeriodDetail', { rentPeriodId: rentPeriod.id });
  await capture('large-text/period', SCROLLING_VARIANTS);
  await pressButton(page, 'Add payment');
  await capture('large-text/payment-sheet', VARIANTS);
});

test('lease form', async ({ page, app, landlord, capture }) => {
  const property = await landlord.createProperty();
  await landlord.createTenant();
  await app.open(landlord);
  await app.navigate('LeaseForm', { propertyId: property.id });
  await fillFields(page, { Rent: '1250.50', Charges: '120' });
  await capture('large-text/lease-form', SCROLLING_VARIANTS);
});

test('inspection', async ({ app, landlord, capture }) => {
  const flow = new InspectionFlow(app);
  await landlord.api.patch('/landlord', { documentLanguage: 'fr' });
  await flow.start(await flow.openRental(landlord));
  await flow.getRow('Séjour').click();
  await flow.getCondition('Murs', 'Good').click();
  await flow.addComment('Sol', 'Parquet en chêne vitrifié, rayé devant la fenêtre.');
  await flow.addPhotos('Sol', 1);
  await capture('large-text/room', SCROLLING_VARIANTS);
  await flow.press('Back');
  await capture('large-text/editor', SCROLLING_VARIANTS);
  await flow.openSignatures();
  await flow.signAs('Claire Moreau');
  await flow.drawAndApprove();
  await capture('large-text/signature', VARIANTS);
});

test('paywall', async ({ app, landlord, capture }) => {
  await openPaywallAfterTrial(app, landlord);
  await capture('large-text/paywall', SCROLLING_VARIANTS);
});
