import { screen } from '@testing-library/react-native';
import axios from 'axios';

import { createScriptedApi } from '../test/createScriptedApi';
import { createTestAdapters } from '../test/createTestAdapters';
import { LANDLORD_ID } from '../test/factories';
import { pressButton } from '../test/formActions';
import { renderWithStore } from '../test/renderApp';
import { BillingControls } from './BillingControls';
import { createFakeBilling } from './fakeBilling';

const buyYearlyPlan = (billing) => billing.purchase('yearly', { accountId: LANDLORD_ID });

async function renderControls() {
  const account = { outcome: 'purchased', isOnTrial: true, purchase: null };
  jest.spyOn(axios, 'get').mockImplementation(async () => ({ data: { ...account } }));
  jest
    .spyOn(axios, 'patch')
    .mockImplementation(async (url, changes) => ({ data: Object.assign(account, changes) }));
  const api = createScriptedApi();
  const billing = createFakeBilling(createTestAdapters());
  await renderWithStore(<BillingControls />, { billing, httpAdapter: api.httpAdapter });
  return { api, billing };
}

test.each([
  ['Trial', 'trial'],
  ['Trial ended', 'none'],
  ['Monthly', 'monthly'],
  ['Yearly', 'yearly'],
])('%s makes the store report %s', async (label, expectedPlan) => {
  const { billing } = await renderControls();

  await pressButton(label);

  expect((await billing.getStatus()).plan).toBe(expectedPlan);
});

test('Trial ending moves the end of the trial on the server', async () => {
  const { api } = await renderControls();

  await pressButton('Trial ending');

  expect(api.getWrites()).toMatchObject([
    { route: 'PUT /dev/subscription', body: { trialDaysLeft: 2 } },
  ]);
});

test.each([
  ['failed', 'purchase_failed'],
  ['unavailable', 'store_unavailable'],
])('the %s outcome rejects a purchase with %s', async (outcome, code) => {
  const { billing } = await renderControls();

  await pressButton(outcome);

  await expect(buyYearlyPlan(billing)).rejects.toMatchObject({ code });
});

test('Cancel renewal notifies the app that the purchase changed', async () => {
  const { billing } = await renderControls();
  await pressButton('Yearly');
  const onChange = jest.fn();
  billing.subscribe(onChange);

  await pressButton('Cancel renewal');

  expect(onChange).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Resume renewal' })).toBeOnTheScreen();
});
