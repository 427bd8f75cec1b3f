import NetInfo from '@react-native-community/netinfo';

// NetInfo's reachability check polls a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  /** Calls `listener(isOnline)` now and on each change. An unknown state counts as online. */
  subscribe(listener) {
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
