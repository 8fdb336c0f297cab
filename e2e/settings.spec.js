const { expect, test } = require('./support');
const { createRentDocument } = require('./support/documents');
const { pressButton } = require('./support/forms');

async function openSettings(app, landlord) {
  await app.open(landlord);
  await pressButton(app.page, 'Settings');
}

async function chooseOption(page, rowName, optionName) {
  await page.getByRole('button', { name: rowName }).click();
  await page.getByRole('radio', { name: optionName }).click();
}

/** Resolves to the keys in all of the preview's IndexedDB databases: records, secrets and files. */
function listStoredKeys(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      const store = database.transaction('entries').objectStore('entries');
      keys.push(...(await getResult(store.getAllKeys())));
    }
    return keys;
  });
}

test('the app language reaches the server and survives a restart', async ({
  page,
  app,
  landlord,
}) => {
  await openSettings(app, landlord);

  await chooseOption(page, /^App language/, 'Français');

  await expect
    .poll(() => landlord.api.get('/landlord'))
    .toMatchObject({ appLanguage: 'fr', documentLanguage: 'en' });
  await app.restart();
  await expect(page.getByRole('button', { name: 'Réglages' })).toBeVisible();
});

test('a time zone is found without its accent and saved', async ({ page, app, landlord }) => {
  await openSettings(app, landlord);

  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByPlaceholder('Search').fill('reunion');
  await page.getByRole('radio', { name: 'Réunion' }).click();

  await expect
    .poll(() => landlord.api.get('/landlord'))
    .toMatchObject({ timeZone: 'Indian/Reunion' });
});

test('reminder settings changed offline reach the server later', async ({
  page,
  app,
  landlord,
}) => {
  await openSettings(app, landlord);
  await app.goOffline();
  await page.getByRole('button', { name: /^Reminders/ }).click();

  await app.pickDate(page.getByRole('button', { name: /^Reminder time/ }), '18:30');
  await page.getByRole('switch', { name: 'The day before' }).click();
  await app.goOnline();

  await expect
    .poll(() => landlord.api.get('/landlord'))
    .toMatchObject({ reminderTime: '18:30', remindDayBefore: false });
});

test('signing out leaves no record, file or token on the phone', async ({
  page,
  app,
  landlord,
}) => {
  const { document } = await createRentDocument(landlord);
  await app.open(landlord);
  await app.navigate('DocumentViewer', { documentId: document.id });
  await expect(page.getByTestId('pdf-page')).toBeVisible();
  expect(await listStoredKeys(page)).toContainEqual(expect.stringMatching(/\.pdf$/));
  await app.navigate('Settings');

  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await expect.poll(() => listStoredKeys(page)).toEqual([]);
});
