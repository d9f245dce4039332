import NetInfo from '@react-native-community/netinfo';
import { trimEnd } from 'es-toolkit';

export interface NetworkStatus {
  /** Calls `listener` once the status is known and on each change. Returns the unsubscriber. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

/** Call once per process: `NetInfo.configure` removes existing listeners. */
export function createNativeNetworkStatus(apiUrl: string): NetworkStatus {
  // The default reachabilityUrl is a Google server.
  NetInfo.configure({
    reachabilityUrl: `${trimEnd(apiUrl, '/')}/health`,
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // isInternetReachable is null or undefined until the first /health response.
        const isOnline = isConnected && isInternetReachable;
        if (typeof isOnline !== 'boolean' || isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
