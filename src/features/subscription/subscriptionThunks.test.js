import { createScriptedApi } from '../../../test/createScriptedApi';
import { createTestBilling, TEST_PURCHASE } from '../../../test/createTestBilling';
import { createTestStore } from '../../../test/createTestStore';
import { refreshPurchase } from './subscriptionThunks';

async function getRefreshWrites(purchase) {
  const api = createScriptedApi();
  const billing = createTestBilling({ getStatus: async () => ({ plan: 'yearly', purchase }) });
  const { store } = createTestStore({ billing, httpAdapter: api.httpAdapter });
  await store.dispatch(refreshPurchase());
  return api.getWrites();
}

test('refreshPurchase submits only the store and the token', async () => {
  const [request] = await getRefreshWrites(TEST_PURCHASE);

  expect(request.body).toEqual({ store: 'appStore', token: 'store-token' });
});

test('refreshPurchase does not claim a purchase made from another account', async () => {
  expect(await getRefreshWrites({ ...TEST_PURCHASE, accountId: 'other' })).toEqual([]);
});
