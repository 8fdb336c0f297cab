const { dragRight, expect, MAIN_VARIANTS, test } = require('../support');
const {
  confirmDeletion,
  openGoogleSignIn,
  requestDeletion,
  signInWithGoogle,
} = require('../support/accountData');
const { pressButton } = require('../support/forms');

test('Google sign-in', async ({ page, app, capture }) => {
  await app.open();
  const popup = await openGoogleSignIn(page);
  await capture('account-data/google-waiting');
  await popup.close();

  await signInWithGoogle(page, 'claire@gmail.com', { isVerified: false });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('account-data/google-refused', ['dark', 'fr-narrow']);
});

test('export', async ({ page, app, server, capture }) => {
  await app.open(await server.createDemoLandlord());
  await app.navigate('Documents');
  await capture('account-data/documents');
  await pressButton(page, 'Export my data');
  await expect(page.getByText('Everything in one file')).toBeVisible();
  await capture('account-data/export', MAIN_VARIANTS);

  await pressButton(page, 'Create my export');
  await expect(page.getByText('Your export is ready')).toBeVisible({ timeout: 90_000 });
  await capture('account-data/export-ready', MAIN_VARIANTS);

  await page.route(`${server.url}/export/archive`, () => {}, { times: 1 });
  await pressButton(page, 'Save or share');
  await capture('account-data/export-downloading');
  await pressButton(page, 'Cancel');
  await app.goOffline();
  await pressButton(page, 'Save or share');
  await expect(page.getByText(/The download didn’t finish/)).toBeVisible();
  await capture('account-data/export-download-failed');
});

// These states pass too quickly, or need a fault, so the reply is substituted.
for (const status of ['building', 'failed']) {
  test(`export ${status}`, async ({ page, app, server, landlord, capture }) => {
    await app.open(landlord);
    await page.route(`${server.url}/export`, (route) =>
      route.fulfill({ json: { status, progress: 0.42, expiresAt: null } }),
    );
    await app.navigate('Export');
    await capture(`account-data/export-${status}`, ['fr-narrow']);
  });
}

test('export with missing photos', async ({ page, app, server, landlord, capture }) => {
  await landlord.api.post('/export');
  await server.runJobs();
  const json = { ...(await landlord.api.get('/export')), photoCount: 18, missingPhotoCount: 3 };
  await app.open(landlord);
  await page.route(`${server.url}/export`, (route) => route.fulfill({ json }));
  await app.navigate('Export');
  await capture('account-data/export-missing-photos', ['fr-narrow']);
});

test('export loading, then offline', async ({ page, app, server, landlord, capture }) => {
  await app.open(landlord);
  await page.route(`${server.url}/export`, () => {}, { times: 1 });
  await app.navigate('Export');
  await capture('account-data/export-loading');
  await app.goOffline();
  await expect(page.getByText('Export isn’t available right now')).toBeVisible();
  await capture('account-data/export-offline');
});

test('export with work still on the phone', async ({ page, app, server, landlord, capture }) => {
  await landlord.createRental();
  await app.open(landlord);
  await page.route(`${server.url}/payments`, (route) => route.abort());
  await dragRight(page.getByRole('button', { name: /Léa Fontaine/ }));
  await expect(page.getByText(/1 pending/)).toBeVisible();
  await app.restart();
  await app.navigate('Export');
  await expect(page.getByText(/1 change is only on this phone/)).toBeVisible();
  await capture('account-data/export-pending');
});

test('deletion', async ({ page, app, server, capture }) => {
  await app.open(await server.createDemoLandlord());
  await app.navigate('DeleteAccount');
  await capture('account-data/delete', MAIN_VARIANTS);
  await requestDeletion(page);
  await capture('account-data/delete-confirm');

  await page.route(`${server.url}/landlord`, (route) => route.abort(), { times: 1 });
  await confirmDeletion(page);
  await expect(page.getByText(/Quitus can’t be reached/)).toBeVisible();
  await capture('account-data/delete-failed');

  await requestDeletion(page);
  await confirmDeletion(page);
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await capture('account-data/delete-done');
});

test('deletion from another phone', async ({ page, app, landlord, capture }) => {
  await app.open(landlord);
  await landlord.api.delete('/landlord');
  await app.synchronize();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await capture('account-data/delete-elsewhere');
});

test('deletion offline, on trial', async ({ app, landlord, capture }) => {
  await app.open(landlord);
  await app.goOffline();
  await app.navigate('DeleteAccount');
  await capture('account-data/delete-offline');
});
