import type { CityTable } from '../domain/cities';

/** The module is evaluated on the first call, which keeps 26,000 cities out of the app's startup. */
export function loadCityTable(): CityTable {
  return require('./cities.json');
}
