const { fillFields, pressButton } = require('./forms');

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

module.exports = { addRefusedTenant, saveTenantForm };
