const { dragRight, expect, LONG_NAMES, test } = require('../support');
const { applyVariant } = require('../support/capture');
const { createRentDocument } = require('../support/documents');
const { fillFields, pressButton } = require('../support/forms');
const { getRentRow, getSnackbar } = require('../support/rent');

// A dialog or a snackbar keeps the language in which it opened, so this phone starts in French.
test.use({ locale: 'fr-FR' });

const DIALOG_VARIANTS = ['narrow', 'narrow-large'];
// A snackbar closes before a variant could be captured, so each layout runs the test again.
const SNACKBAR_LAYOUTS = ['regular', 'large', 'narrow', 'narrow-large'];

const getDialog = (page) => page.getByRole('dialog').last();

async function chooseMenuAction(page, name) {
  await pressButton(page, 'Plus d’actions');
  const action = await getDialog(page).getByRole('button', { name }).elementHandle();
  await action.click();
  await action.waitForElementState('hidden');
}

for (const layout of SNACKBAR_LAYOUTS) {
  test(`snackbars, ${layout}`, async ({ page, app, landlord, capture }) => {
    await landlord.createRental();
    await landlord.createRental({
      tenant: { firstName: 'Hugo' },
      lease: { autoSendReceipt: true },
    });
    await app.open(landlord);
    if (layout !== 'regular') await applyVariant(page, layout);

    await dragRight(getRentRow(page));
    await expect(getSnackbar(page)).toContainText('Q-2027-0001');
    await capture(`french/snackbar-receipt.${layout}`);

    await app.goOffline();
    await dragRight(getRentRow(page, /Hugo/));
    await capture(`french/snackbar-auto-send.${layout}`);
    await pressButton(getSnackbar(page), 'Annuler');
    await capture(`french/snackbar-undone.${layout}`);
  });
}

test('rent dialogs', async ({ page, app, landlord, capture }) => {
  await createRentDocument(landlord);
  await createRentDocument(landlord, LONG_NAMES);
  const { rentPeriod } = await landlord.createRental();
  await app.open(landlord);
  await pressButton(page, 'Envoyer 2 quittances');
  await capture('french/send-all', DIALOG_VARIANTS);
  await pressButton(getDialog(page), 'Annuler');

  await app.navigate('RentPeriodDetail', { rentPeriodId: rentPeriod.id });
  await pressButton(page, 'Encaisser');
  await fillFields(page, { Montant: '250' });
  await pressButton(page, 'Enregistrer le paiement');
  await page.getByRole('button', { name: 'Plus tard' }).waitFor();
  await capture('french/acknowledgment-offer', DIALOG_VARIANTS);
  await pressButton(page, 'Plus tard');

  await page.getByRole('button', { name: /^Virement/ }).click();
  await pressButton(page, 'Supprimer le paiement');
  await page.getByRole('button', { name: 'Annuler' }).waitFor();
  await capture('french/delete-payment', DIALOG_VARIANTS);
});

test('document and lease dialogs', async ({ page, app, landlord, capture }) => {
  const { document, lease, tenant } = await createRentDocument(landlord);
  await app.open(landlord);
  await app.navigate('DocumentViewer', { documentId: document.id });
  await chooseMenuAction(page, 'Annuler ce document');
  await capture('french/void-document', DIALOG_VARIANTS);
  await page.keyboard.press('Escape');

  await app.navigate('TenantDetail', { tenantId: tenant.id });
  await chooseMenuAction(page, 'Supprimer');
  await capture('french/delete-blocked', DIALOG_VARIANTS);
  await page.keyboard.press('Escape');

  await app.navigate('LeaseDetail', { leaseId: lease.id });
  await pressButton(page, 'Mettre fin');
  await app.pickDate(page.getByRole('button', { name: /^Dernier jour/ }), '2027-04-15');
  await pressButton(getDialog(page), 'Mettre fin au bail');
  await capture('french/end-lease', DIALOG_VARIANTS);
});

test('inspection dialogs', async ({ page, app, landlord, capture }) => {
  const { lease } = await landlord.createRental();
  await landlord.api.patch('/landlord', { documentLanguage: 'fr' });
  await app.updateSettings({ isCameraDenied: true });
  await app.open(landlord);
  await app.navigate('NewInspection', { leaseId: lease.id });
  await pressButton(page, 'Commencer l’état des lieux');
  await chooseMenuAction(page, 'Supprimer le brouillon');
  await capture('french/delete-draft', DIALOG_VARIANTS);
  await pressButton(getDialog(page), 'Annuler');

  await page.getByRole('button', { name: /^Cuisine/ }).click();
  await page.getByRole('button', { name: /^Ajouter une photo.*Murs/ }).click();
  await pressButton(page, 'Prendre une photo');
  await page.getByRole('button', { name: 'Continuer sans photo' }).waitFor();
  await capture('french/camera-denied', DIALOG_VARIANTS);
});

test('form and account dialogs', async ({ page, app, landlord, capture }) => {
  await app.open(landlord);
  await app.navigate('Settings');
  await pressButton(page, 'Se déconnecter');
  await capture('french/sign-out', DIALOG_VARIANTS);
  await pressButton(getDialog(page), 'Annuler');

  await app.navigate('DeleteAccount');
  await page.getByRole('checkbox').check();
  await pressButton(page, 'Supprimer mon compte');
  await capture('french/delete-account', DIALOG_VARIANTS);
  await pressButton(getDialog(page), 'Annuler');

  await app.goOffline();
  await app.navigate('Settings');
  await page.getByRole('button', { name: /^Langue des documents/ }).click();
  await page.getByRole('radio', { checked: false }).click();
  await pressButton(page, 'Se déconnecter');
  await capture('french/sign-out-pending', DIALOG_VARIANTS);
  await page.keyboard.press('Escape');

  await app.navigate('TenantForm');
  await fillFields(page, { Prénom: 'Zoé' });
  await pressButton(page, 'Retour');
  await capture('french/unsaved-changes', DIALOG_VARIANTS);
});
