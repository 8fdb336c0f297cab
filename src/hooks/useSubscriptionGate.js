import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';

import { isSubscriptionActive } from '../domain/subscription';
import { selectSubscription } from '../sync';
import { useAdapters } from './useAdapters';

/** Returns `ensureSubscription()`, which is true with a trial or plan and else opens the Paywall. */
export function useSubscriptionGate() {
  const store = useStore();
  const navigation = useNavigation();
  const { clock } = useAdapters();

  return useCallback(() => {
    const subscription = selectSubscription(store.getState());
    // Before the first pull the subscription is unknown, and the server decides.
    if (!subscription || isSubscriptionActive(subscription, clock.now())) return true;
    navigation.navigate('Paywall');
    return false;
  }, [store, navigation, clock]);
}
