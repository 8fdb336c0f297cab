const { createEmailAddress, expect, MAIN_VARIANTS, test } = require('../support');
const { fillFields, pressButton } = require('../support/forms');
const { expireSession } = require('../support/signIn');

test('sign-in', async ({ page, app, capture }) => {
  await app.open();
  await capture('auth/welcome', MAIN_VARIANTS);

  await pressButton(page, 'Continue with email');
  await capture('auth/email', ['fr-narrow']);
  await fillFields(page, { Email: 'claire@example' });
  await pressButton(page, 'Send me a code');
  await capture('auth/email-invalid');

  await fillFields(page, { Email: createEmailAddress() });
  await app.goOffline();
  await pressButton(page, 'Send me a code');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('auth/email-unreachable');

  await app.goOnline();
  await pressButton(page, 'Try again');
  await fillFields(page, { 'Six-digit code': '482' });
  await capture('auth/code', ['dark', 'fr-narrow']);
  await fillFields(page, { 'Six-digit code': '482913' });
  await expect(page.getByText('Invalid or expired code.')).toBeVisible();
  await capture('auth/code-invalid');
});

test('expired session', async ({ app, landlord, capture }) => {
  await app.open(landlord);
  await expireSession(app, landlord);
  await capture('auth/expired', ['fr']);
});
