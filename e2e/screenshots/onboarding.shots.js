const { createEmailAddress, drawSignature, MAIN_VARIANTS, test } = require('../support');
const { fillFields, pressButton } = require('../support/forms');
const { signInByEmail } = require('../support/signIn');

test('onboarding', async ({ page, app, server, capture }) => {
  await app.open();
  await signInByEmail(page, server, createEmailAddress());
  await fillFields(page, {
    'Full name': 'Claire Aubert',
    'Postal address': '8 rue Judaïque\n33000 Bordeaux',
  });
  await capture('onboarding/profile', MAIN_VARIANTS);

  await page.getByRole('button', { name: /^Add your signature/ }).click();
  await capture('onboarding/signature-empty');
  await drawSignature(page.getByTestId('signature-pad'));
  await capture('onboarding/signature', ['dark']);
  await pressButton(page, 'Use this signature');
  await capture('onboarding/profile-signed', ['dark']);

  await pressButton(page, 'Continue');
  await fillFields(page, { 'First name': 'Léa', 'Last name': 'Fontaine' });
  await capture('onboarding/tenant', ['fr-narrow']);
  await pressButton(page, 'Continue');
  await fillFields(page, { Name: 'T2 Saint-Michel', Address: '14 rue des Faures\n33800 Bordeaux' });
  await capture('onboarding/property', ['fr', 'fr-narrow']);
  await pressButton(page, 'Continue');
  await fillFields(page, { Rent: '800', Charges: '50' });
  await capture('onboarding/lease', ['fr-narrow']);

  await pressButton(page, 'Skip');
  await capture('onboarding/discard', ['dark']);
  await pressButton(page, 'Discard');
  await capture('onboarding/checklist', ['fr-narrow']);

  await app.navigate('ProfileForm');
  await capture('onboarding/profile-form', ['fr']);
});

test('the first pull is slow, then fails', async ({ page, app, server, capture }) => {
  await app.open();
  const pullPromise = new Promise((resolve) => page.route(/\/sync\?/, resolve));
  await signInByEmail(page, server, createEmailAddress());
  const pull = await pullPromise;
  await capture('onboarding/loading');

  await pull.abort();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await capture('onboarding/load-failed', ['dark']);
});
