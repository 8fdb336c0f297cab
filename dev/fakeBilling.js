import axios from 'axios';
import { addMonths } from 'date-fns/addMonths';

import { BillingError } from '../src/adapters/BillingError';

const PLANS = [
  { plan: 'monthly', price: 5.99, currencyCode: 'EUR' },
  { plan: 'yearly', price: 49.99, currencyCode: 'EUR' },
];
const MONTH_COUNTS = { monthly: 1, yearly: 12 };

/**
 * The Billing interface without a store. As with a real one, the store account is not on the phone:
 * the dev server keeps it, so its purchase survives a reinstall and can be verified.
 *
 * The account's `outcome` decides each purchase: `purchased`, `cancelled`, `failed`, `pending`, or
 * `unavailable`, which fails every call.
 */
export function createFakeBilling({ config, clock, crypto }) {
  const accountUrl = `${config.apiUrl}/dev/store/accounts/${config.storeAccountId ?? 'default'}`;
  const listeners = new Set();

  const getAccount = async () => (await axios.get(accountUrl)).data;
  const saveAccount = async (changes) => (await axios.patch(accountUrl, changes)).data;

  async function connectToStore() {
    const account = await getAccount().catch(() => null);
    if (!account || account.outcome === 'unavailable') throw new BillingError('store_unavailable');
    return account;
  }

  function buildPurchase(plan, accountId, isPending = false) {
    const expiresAt = addMonths(clock.now(), MONTH_COUNTS[plan]).toISOString();
    return { token: crypto.createUuid(), accountId, plan, expiresAt, willRenew: true, isPending };
  }

  function buildStatus({ purchase, isOnTrial }) {
    if (!purchase || purchase.isPending || new Date(purchase.expiresAt) <= clock.now()) {
      return { plan: isOnTrial ? 'trial' : 'none', purchase: null };
    }
    const { plan, token, accountId } = purchase;
    return { plan, purchase: { store: 'appStore', token, accountId } };
  }

  const getStatus = async () => buildStatus(await connectToStore());

  async function updateAccount(changes) {
    await saveAccount(changes);
    listeners.forEach((onChange) => onChange());
  }

  async function updatePurchase(changes) {
    const { purchase } = await getAccount();
    if (purchase) await updateAccount({ purchase: { ...purchase, ...changes } });
  }

  return {
    getStatus,
    restore: getStatus,

    async getPlans() {
      await connectToStore();
      return PLANS;
    },

    async purchase(plan, { accountId }) {
      const { outcome } = await connectToStore();
      if (outcome === 'failed') throw new BillingError('purchase_failed');
      if (outcome === 'cancelled') return { outcome, purchase: null };
      const purchase = buildPurchase(plan, accountId, outcome === 'pending');
      return { outcome, purchase: buildStatus(await saveAccount({ purchase })).purchase };
    },

    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },

    /** Stands in for a visit to the store's page, where the user cancels or resumes the plan. */
    async openManagement() {
      const { purchase } = await connectToStore();
      if (!purchase) throw new BillingError('store_unavailable');
      await updatePurchase({ willRenew: !purchase.willRenew });
    },

    /** The dev menu's controls, which are not part of the Billing interface. */
    simulation: {
      getAccount,
      updatePurchase,
      setOutcome: (outcome) => updateAccount({ outcome }),
      setStatus: (plan, accountId) =>
        updateAccount({
          isOnTrial: plan === 'trial',
          purchase: plan in MONTH_COUNTS ? buildPurchase(plan, accountId) : null,
        }),
    },
  };
}
