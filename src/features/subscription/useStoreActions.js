import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { getErrorCode } from '../../api/ApiError';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { purchasePlan, restorePurchase } from './subscriptionThunks';

// After these outcomes a payment exists, so the Paywall must not invite a second one.
const PAID_OUTCOMES = ['activated', 'pending', 'unconfirmed'];

const getFailureCode = (error) =>
  error.name === 'BillingError' ? error.code : getErrorCode(error);

/** Runs one store action at a time. `outcome` is the last one's result or error code. */
export function useStoreActions() {
  const dispatch = useDispatch();
  const { billing, haptics } = useAdapters();
  const [activeAction, setActiveAction] = useState(null);
  const [outcome, setOutcome] = useState(null);

  const { run: runAction } = useAsyncAction(async (actionName, action) => {
    setActiveAction(actionName);
    setOutcome(null);
    const result = await action().catch(getFailureCode);
    if (result === 'activated') haptics.playSuccess();
    setOutcome(result ?? null);
    setActiveAction(null);
  });

  return {
    activeAction,
    outcome,
    hasPayment: PAID_OUTCOMES.includes(outcome),
    purchase: (plan) => runAction('purchase', () => dispatch(purchasePlan(plan))),
    restore: () => runAction('restore', () => dispatch(restorePurchase())),
    manage: (store) => runAction('manage', () => billing.openManagement(store)),
  };
}
