import { LANDLORD_ID } from './factories';

export const TEST_PURCHASE = { store: 'appStore', token: 'store-token', accountId: LANDLORD_ID };

/** A store with two plans and no purchase, where buying succeeds. */
export function createTestBilling(overrides) {
  return {
    getPlans: jest.fn(async () => [
      { plan: 'monthly', price: 5.99, currencyCode: 'EUR' },
      { plan: 'yearly', price: 49.99, currencyCode: 'EUR' },
    ]),
    purchase: jest.fn(async () => ({ outcome: 'purchased', purchase: TEST_PURCHASE })),
    restore: jest.fn(async () => ({ plan: 'none', purchase: null })),
    getStatus: jest.fn(async () => ({ plan: 'none', purchase: null })),
    subscribe: jest.fn(() => () => {}),
    openManagement: jest.fn(async () => {}),
    ...overrides,
  };
}
