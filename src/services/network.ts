import NetInfo from '@react-native-community/netinfo';

/** Calls `listener` with the current connectivity and each change. Returns an unsubscribe function. */
export type WatchNetwork = (listener: (isOnline: boolean) => void) => () => void;

export function createNetworkWatcher(apiUrl: string): WatchNetwork {
  // NetInfo's default reachability check polls a third-party host. API errors already report an unreachable server.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  return (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
