import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a third-party URL on iOS. API replies already show reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `onChange(isOnline)` with the current state and each change; returns the unsubscribe. */
  subscribe(onChange) {
    // isConnected is null while unknown, which must not hold requests back.
    return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  },
};
