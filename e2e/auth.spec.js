const { createEmailAddress, expect, test } = require('./support');
const { fillFields, pressButton } = require('./support/forms');
const { expireSession, requestCode, signInByEmail } = require('./support/signIn');

test('a returning landlord signs in with the emailed code and stays signed in', async ({
  page,
  app,
  server,
}) => {
  const email = createEmailAddress();
  await server.createLandlord({ email });
  await app.open();

  await signInByEmail(page, server, email);
  await expect(page.getByRole('heading', { name: 'Hello, Claire' })).toBeVisible();
  await app.restart();

  await expect(page.getByRole('heading', { name: 'Hello, Claire' })).toBeVisible();
});

test('a wrong code is refused, and the right one still works', async ({ page, app, server }) => {
  const email = createEmailAddress();
  await app.open();
  await requestCode(page, email);
  const code = await server.getSignInCode(email);

  await fillFields(page, { 'Six-digit code': code === '000000' ? '000001' : '000000' });
  await expect(page.getByText('Invalid or expired code.')).toBeVisible();
  await fillFields(page, { 'Six-digit code': code });

  await expect(page.getByRole('heading', { name: 'Step 1 of 3' })).toBeVisible();
});

test('a malformed address is named and kept', async ({ page, app }) => {
  await app.open();
  await pressButton(page, 'Continue with email');

  await fillFields(page, { Email: 'claire@example' });
  await pressButton(page, 'Send me a code');

  await expect(page.getByText('Enter an address like name@example.com.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('claire@example');
});

test('an unreachable server offers a retry', async ({ page, app }) => {
  await app.open();
  await pressButton(page, 'Continue with email');
  await fillFields(page, { Email: createEmailAddress() });
  await app.goOffline();
  await pressButton(page, 'Send me a code');
  await expect(page.getByText('Quitus can’t be reached.')).toBeVisible();

  await app.goOnline();
  await pressButton(page, 'Try again');

  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
});

test('signing in again after the session expired returns to the form in progress', async ({
  page,
  app,
  server,
}) => {
  const email = createEmailAddress();
  const landlord = await server.createLandlord({ email });
  await app.open(landlord);
  await app.navigate('TenantForm');
  await fillFields(page, { 'First name': 'Zoé' });

  await expireSession(app, landlord);
  await pressButton(page, 'Send me a code');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await fillFields(page, { 'Six-digit code': await server.getSignInCode(email) });

  await expect(page.getByRole('textbox', { name: 'First name' })).toHaveValue('Zoé');
});
