const { createEmailAddress, expect, test } = require('./support');
const { openGoogleSignIn, signInWithGoogle } = require('./support/accountData');
const { signInByEmail } = require('./support/signIn');

const createGmailAddress = () => createEmailAddress().replace('example.com', 'gmail.com');

test('a first Google sign-in leads to onboarding', async ({ page, app }) => {
  await app.open();

  await signInWithGoogle(page, createGmailAddress());

  await expect(page.getByText('Step 1 of 3')).toBeVisible();
});

for (const method of ['Google', 'email']) {
  test(`a Gmail address reaches its account by ${method}`, async ({ page, app, server }) => {
    const email = createGmailAddress();
    await (await server.createLandlord({ email })).createRental();
    await app.open();

    if (method === 'Google') await signInWithGoogle(page, email);
    else await signInByEmail(page, server, email);

    await expect(page.getByRole('button', { name: /Léa Fontaine/ })).toBeVisible();
  });
}

test('an unverified address stays signed out', async ({ page, app, server }) => {
  const email = createGmailAddress();
  await server.createLandlord({ email });
  await app.open();

  await signInWithGoogle(page, email, { isVerified: false });

  await expect(page.getByRole('alert')).toContainText('Google can’t confirm');
});

test('closing the browser returns to Welcome without an error', async ({ page, app }) => {
  await app.open();

  await (await openGoogleSignIn(page)).close();

  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
});
