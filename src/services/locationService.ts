import * as Location from 'expo-location';

import { MINUTE_MS } from '../domain/dates';
import type { PermissionState } from '../types/permission';
import type { Coordinates } from '../types/weather';
import { toPermissionState } from './permissions';

const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;
const POSITION_TIMEOUT_MS = 10_000;

export interface LocationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Resolves to null when location services are off or no position arrives before the timeout. */
  getPosition(): Promise<Coordinates | null>;
}

async function readPosition(): Promise<Coordinates> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      // Automatic refreshes would otherwise reopen Android's dialog each time.
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lon: coords.longitude };
}

export const phoneLocationService: LocationService = {
  getPermission: async () => toPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermissionState(await Location.requestForegroundPermissionsAsync()),
  getPosition: () =>
    new Promise((resolve) => {
      // expo-location has no timeout option.
      const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      void readPosition()
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    }),
};
