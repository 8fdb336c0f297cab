import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { getErrorCode } from '../../api/ApiError';
import { useAdapters } from '../../hooks/useAdapters';
import { purchasePlan, restorePurchase } from './subscriptionThunks';

const getFailureCode = (error) =>
  error.name === 'BillingError' ? error.code : getErrorCode(error);

/** Runs one store action at a time. `outcome` is the last one's result or error code. */
export function useStoreActions() {
  const dispatch = useDispatch();
  const { billing, haptics } = useAdapters();
  const [activeAction, setActiveAction] = useState(null);
  const [outcome, setOutcome] = useState(null);
  // State is not updated yet when a second tap lands in the same frame.
  const isRunningRef = useRef(false);

  async function runAction(actionName, action) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setActiveAction(actionName);
    setOutcome(null);
    const result = await action().catch(getFailureCode);
    if (result === 'activated') haptics.playSuccess();
    setOutcome(result ?? null);
    setActiveAction(null);
    isRunningRef.current = false;
  }

  return {
    activeAction,
    outcome,
    purchase: (plan) => runAction('purchase', () => dispatch(purchasePlan(plan))),
    restore: () => runAction('restore', () => dispatch(restorePurchase())),
    manage: (store) => runAction('manage', () => billing.openManagement(store)),
  };
}
