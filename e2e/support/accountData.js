const { pressButton } = require('./forms');

/** Taps Continue with Google, and resolves to the fake provider's page. */
async function openGoogleSignIn(page) {
  const popupPromise = page.waitForEvent('popup');
  await pressButton(page, 'Continue with Google');
  return popupPromise;
}

async function signInWithGoogle(page, email, { isVerified = true } = {}) {
  const popup = await openGoogleSignIn(page);
  await popup.getByLabel('Gmail address').fill(email);
  await popup.getByLabel('Google verified this address').setChecked(isVerified);
  await popup.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });
}

/** Opens the confirmation dialog of the Delete account screen. */
async function requestDeletion(page) {
  const checkbox = page.getByRole('checkbox', { name: 'I understand this is permanent' });
  await checkbox.check();
  await pressButton(page, 'Delete my account');
}

const confirmDeletion = (page) => page.getByRole('button', { name: 'Delete', exact: true }).click();

module.exports = { confirmDeletion, openGoogleSignIn, requestDeletion, signInWithGoogle };
