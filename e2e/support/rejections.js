const { fillFields, pressButton } = require('./forms');
const { getSnackbar, openAdjustmentSheet } = require('./rent');

async function saveTenantForm(page, app, params, textsByLabel) {
  await app.navigate('TenantForm', params);
  await fillFields(page, textsByLabel);
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Save', exact: true }).waitFor({ state: 'hidden' });
}

/** Adds a tenant whose reserved email domain passes the form and is refused by the server. */
function addRefusedTenant(page, app) {
  return saveTenantForm(page, app, undefined, {
    'First name': 'Hugo',
    'Last name': 'Marchand',
    'Email (optional)': 'hugo@marchand.invalid',
  });
}

/** Offline, adjusts a month, pays it and sends its receipt, while another phone issues its notice. */
async function payRefusedAdjustment(page, app, landlord) {
  const { rentPeriod } = await landlord.createRental();
  await app.open(landlord);
  await app.navigate('RentPeriodDetail', { rentPeriodId: rentPeriod.id });
  await app.goOffline();
  await openAdjustmentSheet(page);
  await fillFields(page, { Label: 'Waste tax', Amount: '50' });
  await pressButton(page, 'Save adjustment');
  // The new row moves the button below it, so a tap before the sheet has closed can miss.
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'Remove: Waste tax' }).waitFor();
  await page.getByRole('button', { name: /^Mark.* paid/ }).click();
  await pressButton(getSnackbar(page), 'Send');
  await landlord.api.create('/documents', { kind: 'notice', rentPeriodId: rentPeriod.id });
  await app.goOnline();
  await page.getByText('Not saved to your account').waitFor();
}

/** Adds a tenant whose request gets a 500 until the app flags it. */
async function addFailingTenant(page, app) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(`${app.server.url}/tenants`, (route) =>
    route.fulfill({ status: 500, headers, json: { code: 'internal_error' } }),
  );
  await saveTenantForm(page, app, undefined, { 'First name': 'Hugo', 'Last name': 'Marchand' });
  for (let attempt = 0; attempt < 5; attempt += 1) await app.synchronize();
}

module.exports = { addFailingTenant, addRefusedTenant, payRefusedAdjustment, saveTenantForm };
