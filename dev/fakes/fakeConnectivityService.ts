import type { ConnectivityService } from '../../src/services/connectivityService';

interface FakeConnectivityService extends ConnectivityService {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivityService(): FakeConnectivityService {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
