const { dragRight, expect } = require('./support');
const { createRentDocument } = require('./support/documents');
const { pressButton } = require('./support/forms');
const { getRentRow } = require('./support/rent');
const { AFTER_TRIAL, openPaywallAfterTrial, StoreAccount, test } = require('./support/store');

const getSubscription = async (landlord) => (await landlord.getRecords('subscriptions'))[0];
const getConfirmation = (page) => page.getByRole('heading', { name: 'You’re all set' });

/** Swipes offline during the trial, and reconnects after it, so that the receipt gets a 402. */
async function queueRefusedReceipt(app, landlord) {
  await landlord.createRental();
  await app.open(landlord);
  await app.goOffline();
  await dragRight(getRentRow(app.page));
  await expect(getRentRow(app.page)).toContainText('Paid');
  await app.setClock(AFTER_TRIAL);
  await app.goOnline();
  await expect(app.page.getByText('1 change needs your attention')).toBeVisible();
}

test('after the trial a swipe opens the Paywall, and Documents still open', async ({
  page,
  app,
  landlord,
}) => {
  await createRentDocument(landlord, { kind: 'notice', paidCents: 0 });
  await app.setClock(AFTER_TRIAL);
  await app.open(landlord);

  await dragRight(getRentRow(page));

  await expect(page.getByRole('heading', { name: 'Your free trial has ended' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Yearly/ })).toContainText('€49.99');
  expect(await landlord.getRecords('payments')).toEqual([]);
  await pressButton(page, 'Close');
  await page.getByRole('tab', { name: 'Documents' }).click();
  await page.getByRole('button', { name: /A-2027-0001/ }).click();
  await expect(page.getByTestId('pdf-page')).toContainText('A-2027-0001');
});

test('after a reinstall, Restore purchases shows the yearly plan', async ({
  page,
  app,
  landlord,
}) => {
  await openPaywallAfterTrial(app, landlord);
  await pressButton(page, 'Subscribe yearly');
  await expect(getConfirmation(page)).toBeVisible();
  await app.uninstall();
  await app.open();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await app.open(landlord);

  await pressButton(page, 'Settings');
  await page.getByRole('button', { name: /^Subscription/ }).click();
  await page.getByRole('button', { name: /^Restore purchases/ }).click();

  await expect(page.getByText('Purchase restored. Your plan is active.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Yearly plan' })).toBeVisible();
  await expect(page.getByText('18 April 2028', { exact: true })).toBeVisible();
});

test('Restore activates a purchase that the server has never seen', async ({
  page,
  app,
  landlord,
  storeAccount,
}) => {
  await storeAccount.addPurchase();
  await openPaywallAfterTrial(app, landlord);

  await pressButton(page, 'Restore purchases');

  await expect(getConfirmation(page)).toBeVisible();
  expect(await getSubscription(landlord)).toMatchObject({ plan: 'yearly', active: true });
});

test('Restore refuses the purchase of another account', async ({
  page,
  app,
  server,
  landlord,
  storeAccount,
}) => {
  await storeAccount.addPurchase({ landlord: await server.createLandlord() });
  await openPaywallAfterTrial(app, landlord);

  await pressButton(page, 'Restore purchases');

  await expect(page.getByRole('alert')).toContainText('belongs to another Quitus account');
  expect(await getSubscription(landlord)).toMatchObject({ active: false });
});

test('a pending payment activates the plan once the store approves it', async ({
  page,
  app,
  landlord,
  storeAccount,
}) => {
  await storeAccount.update({ outcome: 'pending' });
  await openPaywallAfterTrial(app, landlord);
  await pressButton(page, 'Subscribe yearly');
  await expect(page.getByText(/awaiting approval/)).toBeVisible();
  expect(await getSubscription(landlord)).toMatchObject({ active: false });

  await storeAccount.updatePurchase({ isPending: false });
  await app.restart();

  await expect
    .poll(() => getSubscription(landlord))
    .toMatchObject({ plan: 'yearly', active: true });
});

test('a paid purchase that did not reach the server is submitted at the next start', async ({
  page,
  app,
  server,
  landlord,
}) => {
  await openPaywallAfterTrial(app, landlord);
  await page.route(`${server.url}/subscription/purchases`, (route) => route.abort());
  await pressButton(page, 'Subscribe yearly');
  await expect(page.getByText(/Don’t buy again/)).toBeVisible();

  await page.unrouteAll();
  await app.restart();

  await expect.poll(() => getSubscription(landlord)).toMatchObject({ active: true });
});

test('cancelling in the store reaches the server and keeps the paid time', async ({
  page,
  app,
  landlord,
  storeAccount,
}) => {
  await storeAccount.addPurchase({ landlord, accountId: landlord.session.landlordId });
  await app.open(landlord);
  await app.navigate('Subscription');

  await page.getByRole('button', { name: /^Change or cancel/ }).click();

  await expect(page.getByText('Won’t renew')).toBeVisible();
  expect(await getSubscription(landlord)).toMatchObject({ willRenew: false, active: true });
});

test('a renewal moves the date that the app shows', async ({
  page,
  app,
  server,
  landlord,
  storeAccount,
}) => {
  await storeAccount.addPurchase({ landlord, plan: 'monthly', expiresAt: '2027-05-03T10:00:00Z' });
  await app.setClock('2027-05-04T10:00:00Z');
  await server.runJobs();

  await app.open(landlord);
  await app.navigate('Subscription');

  await expect(page.getByText('2 June 2027', { exact: true })).toBeVisible();
});

test('an offline swipe refused after the trial gets its receipt after subscribing', async ({
  page,
  app,
  landlord,
}) => {
  await queueRefusedReceipt(app, landlord);
  expect(await landlord.getRecords('payments')).toHaveLength(1);
  expect(await landlord.getRecords('documents')).toEqual([]);

  await page.getByRole('button', { name: /Your free trial has ended/ }).click();
  await pressButton(page, 'Subscribe yearly');
  await pressButton(page, 'Continue');

  await expect
    .poll(() => landlord.getRecords('documents'))
    .toMatchObject([{ number: 'Q-2027-0001' }]);
  await expect(page.getByText('1 change needs your attention')).toBeHidden();
});

test('a plan bought on another phone releases the refused receipt', async ({
  app,
  server,
  landlord,
}) => {
  await queueRefusedReceipt(app, landlord);

  await new StoreAccount(server).addPurchase({ landlord });

  await expect
    .poll(() => landlord.getRecords('documents'))
    .toMatchObject([{ number: 'Q-2027-0001' }]);
});

test('automatic notices pause after the trial and resume with a plan', async ({
  app,
  landlord,
  storeAccount,
}) => {
  await landlord.createRental({ lease: { dueDay: 25, noticeLeadDays: 5, autoSendNotice: true } });
  await app.setClock('2027-04-20T08:00:00Z');
  expect(await landlord.getSentEmails()).toEqual([]);

  await storeAccount.addPurchase({ landlord });
  await app.setClock('2027-04-21T08:00:00Z');

  await expect.poll(() => landlord.getSentEmails()).toHaveLength(1);
});
