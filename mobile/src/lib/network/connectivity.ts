import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';

/** Makes `onlineManager` report whether the API answers, not only whether a network exists. */
export function monitorConnectivity(apiUrl: string): void {
  onlineManager.setEventListener((setOnline) => {
    NetInfo.configure({
      reachabilityUrl: `${apiUrl}/health`,
      reachabilityMethod: 'HEAD',
      reachabilityTest: async (response) => {
        setOnline(response.ok);
        return response.ok;
      },
      useNativeReachability: false,
    });
    // On Android, `isInternetReachable` can be the system's value instead of the probe's, even
    // without `useNativeReachability`. Only a probe's response may therefore set the app online.
    const unsubscribeFromNetwork = NetInfo.addEventListener((state) => {
      if (state.isConnected === false || state.isInternetReachable === false) setOnline(false);
    });
    // iOS sends no network events to an app in the background.
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) recheckConnectivity();
    });
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
    };
  });
}

export function recheckConnectivity(): void {
  void NetInfo.refresh();
}
