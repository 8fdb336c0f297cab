import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ignoreFailure } from '../../hooks/ignoreFailure';
import { useAdapters } from '../../hooks/useAdapters';
import { retryRejectedOperations, selectIsOnline, selectSubscription } from '../../sync';
import { refreshPurchase } from './subscriptionThunks';

/** Reports the store's changes to the server, and resumes refused work once a plan is active. */
export function useSubscriptionSync() {
  const dispatch = useDispatch();
  const { billing } = useAdapters();
  const subscription = useSelector(selectSubscription);
  const isOnline = useSelector(selectIsOnline);
  const canRefresh = isOnline && Boolean(subscription);
  const isActiveOnServer = subscription?.active;
  const expiresAt = subscription?.expiresAt;

  useEffect(() => {
    if (!canRefresh) return undefined;
    const reportPurchase = () => dispatch(refreshPurchase()).catch(ignoreFailure);
    reportPurchase();
    const unsubscribeFromStore = billing.subscribe(reportPurchase);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') reportPurchase();
    });
    return () => {
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [dispatch, billing, canRefresh]);

  // A rejection does not trigger this effect, so a second 402 cannot start a retry loop.
  useEffect(() => {
    if (isActiveOnServer && expiresAt) {
      dispatch(retryRejectedOperations('subscription_required')).catch(ignoreFailure);
    }
  }, [dispatch, isActiveOnServer, expiresAt]);
}
