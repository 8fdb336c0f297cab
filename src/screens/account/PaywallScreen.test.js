import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorReply, createScriptedApi, LOST_REPLY } from '../../../test/createScriptedApi';
import { createTestBilling } from '../../../test/createTestBilling';
import { buildSubscription, LANDLORD_ID } from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { BillingError } from '../../adapters/BillingError';

jest.useFakeTimers();

const PURCHASE_ROUTE = 'POST /subscription/purchases';

async function renderPaywall(billingOverrides) {
  const api = createScriptedApi();
  const billing = createTestBilling(billingOverrides);
  await renderApp({
    route: ['Paywall'],
    now: '2027-04-20T10:00:00Z',
    billing,
    httpAdapter: api.httpAdapter,
  });
  return { api, billing };
}

test('the yearly plan is selected, with its saving and monthly equivalent', async () => {
  await renderPaywall();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    /Yearly.*Save 30%.*€4\.17 a month.*€49\.99/,
  );
});

test('the selected plan is bought for the signed-in account', async () => {
  const { billing } = await renderPaywall();

  fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));
  await pressButton('Subscribe monthly');

  expect(billing.purchase).toHaveBeenCalledWith('monthly', { accountId: LANDLORD_ID });
});

test('a purchase that the server verified shows the plan', async () => {
  const { api } = await renderPaywall();
  const subscription = buildSubscription({
    plan: 'yearly',
    expiresAt: '2028-04-20T10:00:00Z',
    willRenew: true,
  });
  api.scriptReply(PURCHASE_ROUTE, { data: subscription });
  api.scriptPull({ records: { subscriptions: [subscription] }, version: 2 });

  await pressButton('Subscribe yearly');

  expect(await screen.findByText('20 April 2028')).toBeOnTheScreen();
});

test('a second tap starts no second purchase', async () => {
  const { billing } = await renderPaywall({ purchase: jest.fn(() => new Promise(() => {})) });

  await pressButton('Subscribe yearly');
  await pressButton('Subscribe yearly');

  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test.each([
  ['cancelled', /You weren’t charged/],
  ['pending', /awaiting approval/],
])('a %s purchase is explained and not submitted', async (outcome, expectedText) => {
  const { api } = await renderPaywall({ purchase: async () => ({ outcome, purchase: null }) });

  await pressButton('Subscribe yearly');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(api.getWrites()).toEqual([]);
});

test('a pending payment is not offered again', async () => {
  await renderPaywall({ purchase: async () => ({ outcome: 'pending', purchase: null }) });

  await pressButton('Subscribe yearly');

  expect(screen.queryByRole('button', { name: 'Subscribe yearly' })).toBeNull();
});

test('a failed payment says what to check', async () => {
  await renderPaywall({
    purchase: jest.fn().mockRejectedValue(new BillingError('purchase_failed')),
  });

  await pressButton('Subscribe yearly');

  expect(await screen.findByText(/Check your payment method/)).toBeOnTheScreen();
});

test.each([
  ['a lost reply', LOST_REPLY, /Don’t buy again/],
  ['a 503', buildErrorReply(503, 'purchases_unavailable'), /Don’t buy again/],
  ['a refused token', buildErrorReply(422, 'purchase_invalid'), /doesn’t recognise/],
])('%s after paying is explained', async (_, reply, expectedText) => {
  const { api } = await renderPaywall();
  api.scriptReply(PURCHASE_ROUTE, reply);

  await pressButton('Subscribe yearly');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Restore says when the store has no purchase', async () => {
  await renderPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/Nothing to restore/)).toBeOnTheScreen();
});

test('the plans load on a retry after the store was unavailable', async () => {
  const { getPlans } = createTestBilling();
  getPlans.mockRejectedValueOnce(new BillingError('store_unavailable'));
  await renderPaywall({ getPlans });
  expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await screen.findByText('€49.99')).toBeOnTheScreen();
});
