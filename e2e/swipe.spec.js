const { createEmailAddress, dragRight, expect, test } = require('./support');
const { createRentDocument } = require('./support/documents');
const { fillFields, pressButton } = require('./support/forms');
const { getRentRow, getSnackbar, waitForEmailedPdfs } = require('./support/rent');
const { expireSession } = require('./support/signIn');

const AUTO_SEND = { lease: { autoSendReceipt: true } };

async function openHome(app, landlord, overrides) {
  await landlord.createRental(overrides);
  await app.open(landlord);
  await expect(getRentRow(app.page)).toContainText('Due');
}

async function swipeAndPress(page, buttonName) {
  await dragRight(getRentRow(page));
  await pressButton(getSnackbar(page), buttonName);
}

async function expectOneReceiptSent(page, landlord) {
  await waitForEmailedPdfs(landlord, 1);
  await expect(getRentRow(page)).toContainText('receipt sent');
  expect(await landlord.getRecords('payments')).toMatchObject([{ amountCents: 85_000 }]);
  expect(await landlord.getRecords('documents')).toMatchObject([{ number: 'Q-2027-0001' }]);
  expect(await landlord.getRecords('sendLogs')).toMatchObject([{ state: 'sent' }]);
}

test('a swipe pays the rent and numbers its receipt', async ({ page, app, landlord }) => {
  await openHome(app, landlord);

  await dragRight(getRentRow(page));

  await expect(getRentRow(page)).toContainText('Paid');
  await expect(getSnackbar(page)).toContainText('Q-2027-0001');
  await expect(getSnackbar(page).getByRole('button', { name: 'Send' })).toBeVisible();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await expect(page.getByRole('button', { name: /Q-2027-0001/ })).toBeVisible();
});

test('Send emails the tenant the numbered PDF', async ({ page, app, landlord }) => {
  await openHome(app, landlord);

  await swipeAndPress(page, 'Send');

  const [pdfText] = await waitForEmailedPdfs(landlord, 1);
  for (const text of ['Q-2027-0001', 'Léa Fontaine', 'Claire Moreau', '€800.00', '€50.00']) {
    expect(pdfText).toContain(text);
  }
  expect(await landlord.getSentEmails()).toMatchObject([{ to: ['lea.fontaine@example.com'] }]);
  await expect(getRentRow(page)).toContainText('receipt sent');
});

test('a row follows the drag, and springs back when released early', async ({
  page,
  app,
  landlord,
}) => {
  await openHome(app, landlord);
  const getLeftEdge = async () => (await getRentRow(page).boundingBox()).x;
  const restingLeftEdge = await getLeftEdge();

  await dragRight(getRentRow(page), { distance: 90, release: false });
  await expect.poll(getLeftEdge).toBeGreaterThan(restingLeftEdge + 60);
  await page.mouse.up();

  await expect.poll(getLeftEdge).toBe(restingLeftEdge);
  await expect(getRentRow(page)).toContainText('Due');
});

test('Undo removes the payment and voids the numbered receipt', async ({ page, app, landlord }) => {
  await openHome(app, landlord);
  await dragRight(getRentRow(page));
  await expect(getSnackbar(page)).toContainText('Q-2027-0001');

  await pressButton(getSnackbar(page), 'Undo');

  await expect(getRentRow(page)).toContainText('Due');
  await expect.poll(() => landlord.getRecords('payments')).toEqual([]);
  expect(await landlord.getRecords('documents')).toMatchObject([{ voidedAt: expect.any(String) }]);
});

test('Undo with auto-send leaves no receipt and no email', async ({ page, app, landlord }) => {
  await openHome(app, landlord, AUTO_SEND);

  await swipeAndPress(page, 'Undo');

  await expect(getRentRow(page)).toContainText('Due');
  await app.synchronize();
  expect(await landlord.getRecords('documents')).toEqual([]);
  expect(await landlord.getSentEmails()).toEqual([]);
});

test('auto-send emails the receipt after the Undo delay', async ({ page, app, landlord }) => {
  await openHome(app, landlord, AUTO_SEND);

  await dragRight(getRentRow(page));

  await expect(getSnackbar(page)).toContainText('It will be sent for you');
  await expect(getSnackbar(page)).toBeHidden();
  await expectOneReceiptSent(page, landlord);
});

test('auto-send together with Send gives one email', async ({ page, app, landlord }) => {
  await openHome(app, landlord, AUTO_SEND);

  await swipeAndPress(page, 'Send');

  await expectOneReceiptSent(page, landlord);
});

test('an offline send is 1 pending, then completes', async ({ page, app, landlord }) => {
  await openHome(app, landlord);
  await app.goOffline();

  await swipeAndPress(page, 'Send');
  await expect(page.getByText('1 pending', { exact: true })).toBeVisible();
  await app.goOnline();

  await expectOneReceiptSent(page, landlord);
  await expect(page.getByText('1 pending', { exact: true })).toBeHidden();
});

test('an offline swipe survives a restart and syncs once', async ({ page, app, landlord }) => {
  await openHome(app, landlord);
  await app.goOffline();
  await swipeAndPress(page, 'Send');
  await expect(getRentRow(page)).toContainText('queued');

  await app.restart();
  await expect(getRentRow(page)).toContainText('Paid');
  await app.goOnline();

  await expectOneReceiptSent(page, landlord);
});

test('replies lost after the commit give one payment, number and email', async ({
  page,
  app,
  landlord,
}) => {
  await openHome(app, landlord);
  for (const path of ['/payments', '/documents', '/documents/*/send']) {
    await app.dropNextReply('POST', path);
  }

  await swipeAndPress(page, 'Send');

  await expect(getRentRow(page)).toContainText('receipt sent', { timeout: 60_000 });
  await expectOneReceiptSent(page, landlord);
});

test('a swipe made with an expired token is sent after signing in', async ({
  page,
  app,
  server,
}) => {
  const email = createEmailAddress();
  const landlord = await server.createLandlord({ email });
  await openHome(app, landlord);
  await expireSession(app, landlord);
  await pressButton(page, 'Close');
  await swipeAndPress(page, 'Send');

  await page.getByRole('button', { name: /1 pending/ }).click();
  await pressButton(page, 'Sign in again');
  await pressButton(page, 'Send me a code');
  await fillFields(page, { 'Six-digit code': await server.getSignInCode(email) });
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  await pressButton(page, 'Back');

  await expectOneReceiptSent(page, await server.createLandlord({ email, profile: null }));
});

test('a swipe on a period that another phone has paid records nothing more', async ({
  page,
  app,
  landlord,
}) => {
  const { rentPeriod } = await landlord.createRental();
  await app.open(landlord);
  await app.goOffline();
  await swipeAndPress(page, 'Send');
  const rentPeriodId = rentPeriod.id;
  await landlord.api.create('/payments', {
    rentPeriodId,
    amountCents: 85_000,
    paidOn: '2027-04-03',
    method: 'cash',
  });
  await landlord.api.create('/documents', { rentPeriodId, kind: 'receipt' });

  await app.goOnline();

  await expectOneReceiptSent(page, landlord);
});

test('the unsent receipts of the month are sent in one action', async ({ page, app, landlord }) => {
  await createRentDocument(landlord);
  await createRentDocument(landlord, { tenant: { firstName: 'Hugo', email: 'hugo@example.com' } });
  await app.open(landlord);

  await pressButton(page, 'Send 2 receipts');
  await pressButton(page, 'Send');

  await waitForEmailedPdfs(landlord, 2);
  await expect(getRentRow(page, /receipt sent/)).toHaveCount(2);
});
