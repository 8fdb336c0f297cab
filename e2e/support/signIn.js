const { expect } = require('@playwright/test');

/** Goes from Welcome to the code screen. */
async function requestCode(page, email) {
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

/** Signs in from Welcome with the code that the server emailed. */
async function signInByEmail(page, server, email) {
  await requestCode(page, email);
  await page.getByLabel('Six-digit code').fill(await server.getSignInCode(email));
}

/** Makes the server refuse the session's token, as it does once the token has expired. */
async function expireSession(app, landlord) {
  await landlord.api.post('/auth/sign-out');
  await app.synchronize();
}

module.exports = { expireSession, requestCode, signInByEmail };
