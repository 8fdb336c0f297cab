import { NETWORK_UNREACHABLE } from '../../api/ApiError';
import { selectLandlordId, synchronize } from '../../sync';

/** Has the server verify `purchase`. Resolves to whether the account then has a paid plan. */
const submitPurchase =
  ({ store, token }) =>
  async (dispatch, getState, { api }) => {
    const { data: subscription } = await api.post('/subscription/purchases', { store, token });
    await dispatch(synchronize());
    return ['monthly', 'yearly'].includes(subscription.plan);
  };

/** Resolves to `activated`, `cancelled`, `pending`, or `unconfirmed`: paid, but not verified yet. */
export const purchasePlan =
  (plan) =>
  async (dispatch, getState, { adapters: { billing } }) => {
    const accountId = selectLandlordId(getState());
    const { outcome, purchase } = await billing.purchase(plan, { accountId });
    if (outcome !== 'purchased') return outcome;
    try {
      return (await dispatch(submitPurchase(purchase))) ? 'activated' : 'unconfirmed';
    } catch (error) {
      // The store has charged the landlord, and refreshPurchase submits the purchase again.
      if (error.code === NETWORK_UNREACHABLE || error.status >= 500) return 'unconfirmed';
      throw error;
    }
  };

/** Resolves to `activated` or `nothingToRestore`. */
export const restorePurchase =
  () =>
  async (dispatch, getState, { adapters: { billing } }) => {
    const { purchase } = await billing.restore();
    const isActive = purchase && (await dispatch(submitPurchase(purchase)));
    return isActive ? 'activated' : 'nothingToRestore';
  };

/** Reports a renewal, a cancellation or a purchase that completed while the app was closed. */
export const refreshPurchase =
  () =>
  async (dispatch, getState, { adapters: { billing } }) => {
    const { purchase } = await billing.getStatus();
    // A purchase made from another account is claimed only on request, by restorePurchase.
    if (purchase && purchase.accountId === selectLandlordId(getState())) {
      await dispatch(submitPurchase(purchase));
    }
  };
