const { LONG_NAMES, MAIN_VARIANTS, test } = require('../support');
const { pressButton } = require('../support/forms');

test.use({ now: '2027-10-04T10:00:00Z' });

test('a year of income', async ({ page, app, server, capture }) => {
  const landlord = await server.createDemoLandlord();
  await landlord.createRental({ ...LONG_NAMES, lease: { rentCents: 123_456 } });
  await app.open(landlord);
  await app.navigate('Income');
  await capture('income/year', [...MAIN_VARIANTS, 'tall', 'fr-narrow-tall']);

  await pressButton(page, 'Tax view');
  await pressButton(page, 'Property');
  await capture('income/property-sheet');
  await page.getByRole('radio', { name: 'T3 Chartrons' }).click();
  await capture('income/tax-view');

  await pressButton(page, 'Export payments');
  await capture('income/export-sheet', ['fr']);
});

test('no income yet', async ({ app, landlord, capture }) => {
  await app.open(landlord);
  await app.navigate('Income');
  await capture('income/empty');
});
