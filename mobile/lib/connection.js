import { MINUTE_MS } from '@fyeka/domain/time';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getRuntime } from './runtime';

// Each ping costs mobile data. A failed request triggers one at once, so the interval can be long.
const ONLINE_PING_INTERVAL_MS = 5 * MINUTE_MS;

/** Tells TanStack Query whether our server is reachable and whether the app is in the foreground. */
export function startConnectionMonitor() {
  NetInfo.configure({
    reachabilityUrl: `${getRuntime().functionsUrl}/ping`,
    reachabilityTest: async (response) => response.status === 204,
    reachabilityLongTimeout: ONLINE_PING_INTERVAL_MS,
    useNativeReachability: false,
  });

  // Both fields are null until NetInfo knows, and requests should not wait for that.
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // Data Saver and a USSD PIN prompt cut a background app's connection, and NetInfo can miss its return.
      if (state === 'active' && !onlineManager.isOnline()) NetInfo.refresh();
      setFocused(state === 'active');
    });
    return () => subscription.remove();
  });
}

export function recheckConnection() {
  if (onlineManager.isOnline()) NetInfo.refresh();
}
