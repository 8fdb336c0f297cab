import { requireOptionalNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';

import { BillingError } from './BillingError';

const PLATFORM_STORE = Platform.select({ ios: 'appStore', android: 'playStore' });
const MANAGEMENT_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: 'https://play.google.com/store/account/subscriptions',
};

const findStoreModule = () => requireOptionalNativeModule('QuitusStoreBilling');

/** Resolves to `call(storeModule)`. A native failure rejects with `failureCode`. */
async function callStore(call, failureCode = 'store_unavailable') {
  const storeModule = findStoreModule();
  if (!storeModule) throw new BillingError('store_unavailable');
  try {
    return await call(storeModule);
  } catch (error) {
    throw new BillingError(failureCode, { cause: error });
  }
}

/** The Billing interface of docs/rules/subscription.md, on the store's native module. */
export const billing = {
  getPlans: () => callStore((storeModule) => storeModule.getPlans()),
  purchase: (plan, { accountId }) =>
    callStore((storeModule) => storeModule.purchase(plan, accountId), 'purchase_failed'),
  restore: () => callStore((storeModule) => storeModule.restore()),
  getStatus: () => callStore((storeModule) => storeModule.getStatus()),

  subscribe(onChange) {
    const subscription = findStoreModule()?.addListener('onPurchaseChange', onChange);
    return () => subscription?.remove();
  },

  /** Opens the subscriptions page of `store`, or of this phone's store if it is null. */
  async openManagement(store) {
    await Linking.openURL(MANAGEMENT_URLS[store ?? PLATFORM_STORE]);
  },
};
