const { expect, LONG_NAMES, MAIN_VARIANTS, test } = require('../support');
const { createRentDocument, sendDocument } = require('../support/documents');
const { pressButton } = require('../support/forms');

async function openDocument({ page, app }, landlord, document) {
  await app.open(landlord);
  await app.navigate('DocumentViewer', { documentId: document.id });
  await expect(page.getByTestId('pdf-page')).toBeVisible();
}

test('history', async ({ page, app, server, capture }) => {
  await app.open(await server.createDemoLandlord());
  await app.navigate('Documents');
  await capture('documents/history', MAIN_VARIANTS);

  await pressButton(page, 'Type');
  await capture('documents/filter-sheet', ['fr']);
  await page.getByRole('radio', { name: 'Due notice' }).click();
  await capture('documents/filtered');

  await page.getByPlaceholder('Search by tenant or number').fill('Nobody');
  await capture('documents/no-results', ['fr-narrow']);
});

test('empty history', async ({ app, landlord, capture }) => {
  await app.open(landlord);
  await app.navigate('Documents');
  await capture('documents/empty', ['fr-dark']);
});

test('viewer', async ({ page, app, landlord, capture }) => {
  const { document } = await createRentDocument(landlord);
  await openDocument({ page, app }, landlord, document);
  await capture('documents/viewer', MAIN_VARIANTS);

  await pressButton(page, 'More actions');
  await capture('documents/viewer-menu', ['fr']);
  await page.getByRole('button', { name: 'Void this document' }).click();
  await expect(page.getByText('Void this document?')).toBeVisible();
  await capture('documents/void-dialog', ['narrow']);
  await pressButton(page, 'Void');
  await expect(page.getByTestId('pdf-page')).toContainText('voided');
  await capture('documents/viewer-void', ['fr-narrow']);

  await app.goOffline();
  await pressButton(page, 'Reissue');
  await expect(page.getByTestId('pdf-page')).toContainText('Number pending');
  await capture('documents/viewer-number-pending');
  await pressButton(page, 'Send');
  await capture('documents/viewer-waiting', ['fr']);
  await app.navigate('Documents');
  await capture('documents/history-offline', ['fr-narrow']);
});

test('bounce', async ({ page, app, landlord, capture }) => {
  const tenant = { ...LONG_NAMES.tenant, email: 'refuse+marie-charlotte@example.com' };
  const { document } = await createRentDocument(landlord, { ...LONG_NAMES, tenant });
  await sendDocument(landlord, document);
  await openDocument({ page, app }, landlord, document);
  await capture('documents/viewer-bounced', MAIN_VARIANTS);

  await pressButton(page, 'Fix address');
  await capture('documents/fix-address', ['fr-narrow']);
  await page.getByLabel(/^Email of/).fill('marie-charlotte@example.com');
  await pressButton(page, 'Save and send');
  await page.getByRole('button', { name: /Q-2027-0001.*Sent/ }).click();
  await capture('documents/send-history', ['fr-dark']);
});

test('failed send', async ({ page, app, server, landlord, capture }) => {
  const options = { kind: 'notice', paidCents: 0, tenant: { email: 'defer@example.com' } };
  const { document } = await createRentDocument(landlord, options);
  await sendDocument(landlord, document);
  for (const now of ['2027-04-03T10:05:00Z', '2027-04-03T10:20:00Z', '2027-04-03T11:30:00Z']) {
    await app.setClock(now);
    await server.runJobs();
  }
  await openDocument({ page, app }, landlord, document);
  await capture('documents/viewer-failed', ['fr']);
});

test('missing address', async ({ page, app, landlord, capture }) => {
  const options = { kind: 'acknowledgment', paidCents: 40_000, tenant: { email: null } };
  const { document } = await createRentDocument(landlord, options);
  await openDocument({ page, app }, landlord, document);
  await pressButton(page, 'Send');
  await pressButton(page, 'Save and send');
  await capture('documents/missing-address', ['fr-dark']);
});

test('PDF that cannot be printed', async ({ page, app, landlord, capture }) => {
  const { document } = await createRentDocument(landlord);
  await app.open(landlord);
  const printRequest = new Promise((resolve) => page.route('**/preview/print*', resolve));
  await app.navigate('DocumentViewer', { documentId: document.id });
  await capture('documents/viewer-loading');

  await (await printRequest).abort();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('documents/viewer-error', ['fr-narrow']);
});

test('send refused by the server', async ({ page, app, landlord, capture }) => {
  const { document, tenant } = await createRentDocument(landlord);
  await openDocument({ page, app }, landlord, document);
  await app.goOffline();
  await pressButton(page, 'Send');
  await landlord.api.patch(`/tenants/${tenant.id}`, { email: null });
  await app.goOnline();
  await expect(page.getByRole('button', { name: /Q-2027-0001.*Refused/ })).toBeVisible();
  await capture('documents/viewer-rejected', ['fr-narrow']);
});
