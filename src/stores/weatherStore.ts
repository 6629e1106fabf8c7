import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionState } from '../types/permission';

/** The state of weather refreshes. The snapshot itself is in the `DataStore`. */
export interface WeatherState {
  /** The outcome of the last refresh that ended. */
  outcome: 'succeeded' | 'failed' | 'noLocation' | null;
  isRefreshing: boolean;
  /** True once the first refresh has ended or could not start. */
  hasSettled: boolean;
  locationPermission: PermissionState;
  /** Identifies the latest refresh. The results of earlier ones are discarded. */
  refreshId: number;
  refreshStartedAtMs: number;
}

export type WeatherStore = StoreApi<WeatherState>;

export function createWeatherStore(): WeatherStore {
  return createStore<WeatherState>(() => ({
    outcome: null,
    isRefreshing: false,
    hasSettled: false,
    locationPermission: 'undetermined',
    refreshId: 0,
    refreshStartedAtMs: 0,
  }));
}
