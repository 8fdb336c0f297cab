const { readFile } = require('node:fs/promises');

const { expect, test } = require('./support');
const { confirmDeletion, requestDeletion } = require('./support/accountData');
const { pressButton } = require('./support/forms');

const BUILD_TIMEOUT = { timeout: 60_000 };

test('the export is saved from Documents after the trial', async ({ page, app, landlord }) => {
  const { rentPeriod } = await landlord.createRental();
  await landlord.api.create('/documents', { kind: 'notice', rentPeriodId: rentPeriod.id });
  await app.setClock('2027-04-20T10:00Z');
  await app.open(landlord);
  await app.navigate('Documents');
  await pressButton(page, 'Export my data');
  await pressButton(page, 'Create my export');
  await expect(page.getByText('Your export is ready')).toBeVisible(BUILD_TIMEOUT);

  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Save or share');

  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe('Quitus-export-2027-04-20.zip');
  expect(await readFile(await download.path(), 'latin1')).toContain(
    'Studio-Croix-Rousse/2027/A-2027-0001_Due-notice_2027-04_Lea-Fontaine.pdf',
  );
});

test('the Export screen recovers when the connection returns', async ({ page, app, landlord }) => {
  await app.open(landlord);
  await app.goOffline();
  await app.navigate('Export');
  await expect(page.getByText('Export isn’t available right now')).toBeVisible();

  await app.goOnline();

  await expect(page.getByRole('button', { name: 'Create my export' })).toBeEnabled();
});

test('deleting the account signs out and erases it', async ({ page, app, server, landlord }) => {
  await landlord.createRental();
  const { signInEmail } = await landlord.api.get('/landlord');
  await app.open(landlord);
  await app.navigate('Settings');
  await pressButton(page, 'Delete account');

  await requestDeletion(page);
  await confirmDeletion(page);

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  const newLandlord = await server.createLandlord({ email: signInEmail });
  expect(await newLandlord.getRecords('tenants')).toEqual([]);
});

test('a deletion whose reply was lost completes on the second attempt', async ({
  page,
  app,
  landlord,
}) => {
  await app.open(landlord);
  await app.navigate('DeleteAccount');
  await app.dropNextReply('DELETE', '/landlord');
  await requestDeletion(page);
  await confirmDeletion(page);
  await expect(page.getByText(/Quitus can’t be reached/)).toBeVisible();

  await requestDeletion(page);
  await confirmDeletion(page);

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
});

test('a phone erases an account that another phone deleted', async ({ page, app, landlord }) => {
  await landlord.createRental();
  await app.open(landlord);

  await landlord.api.delete('/landlord');
  await app.synchronize();

  await expect(page.getByText('Its data was erased from this phone.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});
