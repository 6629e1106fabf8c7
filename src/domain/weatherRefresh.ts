import type { Coordinates, WeatherSnapshot } from '../types/weather';
import { MINUTE_MS } from './dates';
import { getDistanceKm } from './geo';

const MAX_SNAPSHOT_AGE_MS = 30 * MINUTE_MS;
const MAX_SNAPSHOT_DISTANCE_KM = 5;

export interface WeatherLocation extends Coordinates {
  /** Absent for the phone's position, which is labeled with the nearest city. */
  name?: string;
}

/** The absolute difference also expires a snapshot after the phone's clock is set back. */
export function isSnapshotExpired(snapshot: WeatherSnapshot, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(snapshot.fetchedAt)) > MAX_SNAPSHOT_AGE_MS;
}

export function isSnapshotForLocation(snapshot: WeatherSnapshot, location: WeatherLocation): boolean {
  if (location.name !== undefined && location.name !== snapshot.cityName) return false;
  return getDistanceKm(snapshot, location) <= MAX_SNAPSHOT_DISTANCE_KM;
}

export function needsWeatherRefresh(
  snapshot: WeatherSnapshot | null,
  location: WeatherLocation,
  now: Date,
): boolean {
  return !snapshot || isSnapshotExpired(snapshot, now) || !isSnapshotForLocation(snapshot, location);
}
