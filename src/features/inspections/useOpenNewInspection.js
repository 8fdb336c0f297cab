import { useNavigation } from '@react-navigation/native';

import { useSubscriptionGate } from '../../hooks/useSubscriptionGate';

/** Returns a function that opens New Inspection with `params`, or the Paywall without a plan. */
export function useOpenNewInspection() {
  const navigation = useNavigation();
  const ensureSubscription = useSubscriptionGate();

  return (params) => {
    if (ensureSubscription()) navigation.navigate('NewInspection', params);
  };
}
