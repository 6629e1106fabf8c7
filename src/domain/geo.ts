import type { Coordinates } from '../types/weather';

const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(start: Coordinates, end: Coordinates): number {
  const haversine =
    Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(start.lat * RADIANS_PER_DEGREE) *
      Math.cos(end.lat * RADIANS_PER_DEGREE) *
      Math.sin(((end.lon - start.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Two decimals (about 1 km) suffice for a forecast and do not identify an address. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}
