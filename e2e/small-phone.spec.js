const { expect, LONG_NAMES } = require('./support');
const { setFontScale } = require('./support/fontScale');
const { pressButton } = require('./support/forms');
const { openPaywallAfterTrial, test } = require('./support/store');

test.use({ locale: 'fr-FR', viewport: { width: 320, height: 693 } });

const LABEL_LINE_HEIGHT = 22;

async function getLabelHeight(page, label) {
  const { height } = await page.getByText(label, { exact: true }).boundingBox();
  return height;
}

test('Change rent fits one line beside End lease', async ({ page, app, landlord }) => {
  const { lease } = await landlord.createRental();
  await app.open(landlord);

  await app.navigate('LeaseDetail', { leaseId: lease.id });

  expect(await getLabelHeight(page, 'Changer le loyer')).toBe(LABEL_LINE_HEIGHT);
});

test('Generate receipt fits one line beside Add payment', async ({ page, app, landlord }) => {
  const { rentPeriod } = await landlord.createRental();
  await app.open(landlord);

  await app.navigate('RentPeriodDetail', { rentPeriodId: rentPeriod.id });

  expect(await getLabelHeight(page, 'Créer la quittance')).toBe(LABEL_LINE_HEIGHT);
});

test('the payment sheet shows the whole amount at 130%', async ({ page, app, landlord }) => {
  const { rentPeriod } = await landlord.createRental(LONG_NAMES);
  await app.open(landlord);
  await setFontScale(page, 1.3);
  await app.navigate('RentPeriodDetail', { rentPeriodId: rentPeriod.id });

  await pressButton(page, 'Encaisser');

  const clippedWidth = await page
    .getByRole('textbox', { name: 'Montant' })
    .evaluate((input) => input.scrollWidth - input.clientWidth);
  expect(clippedWidth).toBe(0);
});

test('the paywall shows the price without scrolling at 130%', async ({ page, app, landlord }) => {
  await openPaywallAfterTrial(app, landlord);

  await setFontScale(page, 1.3);

  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
});
