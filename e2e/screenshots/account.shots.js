const { LONG_NAMES, MAIN_VARIANTS } = require('../support');
const { pressButton } = require('../support/forms');
const { AFTER_TRIAL, openPaywallAfterTrial, test } = require('../support/store');

const NEAR_TRIAL_END = '2027-04-14T10:00:00Z';

test('settings', async ({ page, app, server, capture }) => {
  await app.open(await server.createDemoLandlord());
  await app.navigate('Settings');
  await capture('account/settings', [...MAIN_VARIANTS, 'tall']);

  for (const [rowName, name] of [
    [/^Time zone/, 'time-zone'],
    [/^Appearance/, 'appearance'],
    [/^Document language/, 'document-language'],
  ]) {
    await page.getByRole('button', { name: rowName }).click();
    await capture(`account/${name}`, ['fr']);
    await page.getByRole('radio', { checked: true }).click();
  }
  for (const [routeName, name] of [
    ['ReminderSettings', 'reminders'],
    ['Privacy', 'privacy'],
    ['Terms', 'terms'],
  ]) {
    await app.navigate(routeName);
    await capture(`account/${name}`, ['dark', 'fr-narrow']);
  }
});

test('settings with no profile, and signing out', async ({ page, app, server, capture }) => {
  await app.open(await server.createLandlord({ profile: null }));
  await app.navigate('Settings');
  await capture('account/settings-no-profile');
  await pressButton(page, 'Sign out');
  await capture('account/sign-out');
  await pressButton(page, 'Cancel');

  await app.goOffline();
  await page.getByRole('button', { name: /^Document language/ }).click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await pressButton(page, 'Sign out');
  await capture('account/sign-out-pending');
});

test('trial', async ({ app, landlord, capture }) => {
  await landlord.createRental(LONG_NAMES);
  await app.setClock(NEAR_TRIAL_END);
  await app.open(landlord);
  await capture('account/home-trial-ending', ['fr-narrow']);
  await app.navigate('Subscription');
  await capture('account/subscription-trial', ['fr-narrow']);
  await app.navigate('Paywall');
  await capture('account/paywall-trial');

  await app.setClock(AFTER_TRIAL);
  await app.navigate('Home');
  await capture('account/home-trial-ended', ['dark', 'fr-narrow']);
  await app.navigate('Subscription');
  await capture('account/subscription-none');
});

test('paywall', async ({ page, app, landlord, storeAccount, capture }) => {
  await openPaywallAfterTrial(app, landlord);
  await capture('account/paywall', MAIN_VARIANTS);
  await pressButton(page, 'Restore purchases');
  await capture('account/paywall-nothing-to-restore');
  for (const outcome of ['cancelled', 'failed', 'pending']) {
    await storeAccount.update({ outcome });
    await pressButton(page, 'Subscribe yearly');
    await capture(`account/paywall-${outcome}`, ['fr-narrow']);
  }
  await storeAccount.updatePurchase({ isPending: false });
  await pressButton(page, 'Restore purchases');
  await capture('account/paywall-purchased', ['fr-narrow']);
});

test('purchase not confirmed', async ({ page, app, server, landlord, capture }) => {
  await openPaywallAfterTrial(app, landlord);
  await page.route(`${server.url}/subscription/purchases`, (route) => route.abort());
  await pressButton(page, 'Subscribe yearly');
  await capture('account/paywall-unconfirmed', ['fr-narrow']);
});

test('purchase refused', async ({ page, app, server, landlord, storeAccount, capture }) => {
  await storeAccount.addPurchase({ landlord: await server.createLandlord() });
  await openPaywallAfterTrial(app, landlord);
  await pressButton(page, 'Restore purchases');
  await capture('account/paywall-refused', ['fr-narrow']);
});

test('paywall without a store', async ({ page, app, landlord, storeAccount, capture }) => {
  await storeAccount.update({ outcome: 'unavailable' });
  await openPaywallAfterTrial(app, landlord);
  await capture('account/paywall-unavailable', ['fr-narrow']);

  await page.route('**/dev/store/**', () => {});
  await pressButton(page, 'Try again');
  await capture('account/paywall-loading');
});

test('paid plan', async ({ page, app, landlord, storeAccount, capture }) => {
  await storeAccount.addPurchase({ landlord, accountId: landlord.session.landlordId });
  await app.open(landlord);
  await app.navigate('Subscription');
  await page.getByRole('button', { name: /^Restore purchases/ }).click();
  await capture('account/subscription-restored', MAIN_VARIANTS);
  await page.getByRole('button', { name: /^Change or cancel/ }).click();
  await capture('account/subscription-cancelled');

  await app.setClock('2028-04-05T10:00:00Z');
  await app.navigate('Paywall');
  await capture('account/paywall-expired');
});
