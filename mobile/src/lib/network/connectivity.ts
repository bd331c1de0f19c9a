import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

/** Makes `onlineManager` report whether the API answers, not only whether a network exists. */
export function monitorConnectivity(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      if (isConnected === false) setOnline(false);
      // null means that a probe is in progress, so the previous state stands.
      else if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );
}

export function recheckConnectivity(): void {
  void NetInfo.refresh();
}
