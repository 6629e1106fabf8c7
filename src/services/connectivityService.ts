import NetInfo from '@react-native-community/netinfo';

export interface ConnectivityService {
  /** Reports the current state and each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createPhoneConnectivityService(): ConnectivityService {
  // NetInfo's default reachability probe requests a third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
