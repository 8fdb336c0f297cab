import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useAdapters } from '../../hooks/useAdapters';
import { selectIsOnline } from '../../sync';

const DISPLAY_ORDER = ['yearly', 'monthly'];
const LOADING = { plans: null, hasFailed: false };
const FAILED = { plans: null, hasFailed: true };

async function loadPlans(billing) {
  const offers = await billing.getPlans();
  const plans = DISPLAY_ORDER.flatMap((plan) => offers.filter((offer) => offer.plan === plan));
  return plans.length > 0 ? { plans, hasFailed: false } : FAILED;
}

/** Loads the store's plans, and again on `reload()` or when the connection changes. */
export function useStorePlans() {
  const { billing } = useAdapters();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState(LOADING);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadPlans(billing)
      .catch(() => FAILED)
      .then((nextResult) => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, reloadCount]);

  function reload() {
    setResult(LOADING);
    setReloadCount(reloadCount + 1);
  }

  return { ...result, reload };
}
