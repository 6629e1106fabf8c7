import type { ManualCity } from '../types/settings';
import type { Coordinates } from '../types/weather';
import { getDistanceKm, RADIANS_PER_DEGREE } from './geo';
import { normalizeSearchText } from './text';

const MAX_RESULT_COUNT = 30;
const MAX_CITY_DISTANCE_KM = 30;
/** @public scripts/generate-cities.mjs imports this at run time. */
export const COORDINATE_SCALE = 100;

/** Latin letters that Unicode normalization does not decompose. */
const ASCII_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ə: 'a',
};

/** Parallel arrays in descending order of population. They compile to far less bytecode than one object a city. */
export interface CityTable {
  names: string[];
  searchKeys: string[];
  /** Degrees multiplied by `COORDINATE_SCALE`. */
  latitudes: number[];
  longitudes: number[];
  regionIndexes: number[];
  regionLabels: string[];
  regionSearchKeys: string[];
}

export interface City extends ManualCity {
  id: number;
  /** "Maine, United States" */
  region: string;
}

/**
 * Returns lower-case words without accents or punctuation, each after a space, so `includes` matches word prefixes.
 * @public scripts/generate-cities.mjs imports this at run time.
 */
export function toCitySearchKey(text: string): string {
  return normalizeSearchText(text)
    .replace(/[ßæœøłđðþıħə]/g, (letter) => ASCII_LETTERS[letter] ?? letter)
    .replace(/['‘’ʻʼ`.]/g, '')
    .split(/[\s,()/–-]+/)
    .filter((word) => word !== '')
    .map((word) => ` ${word}`)
    .join('');
}

function getCity(table: CityTable, index: number): City {
  return {
    id: index,
    name: table.names[index]!,
    region: table.regionLabels[table.regionIndexes[index]!]!,
    lat: table.latitudes[index]! / COORDINATE_SCALE,
    lon: table.longitudes[index]! / COORDINATE_SCALE,
  };
}

/** The first word of `query` must match the name; later words match the name, region or country. Largest first. */
export function searchCities(table: CityTable, query: string): City[] {
  const [firstWord, ...laterWords] = toCitySearchKey(query).match(/ \S+/g) ?? [];
  if (!firstWord) return [];

  const { searchKeys, regionIndexes, regionSearchKeys } = table;
  const cities: City[] = [];
  for (let index = 0; index < searchKeys.length && cities.length < MAX_RESULT_COUNT; index++) {
    const cityKey = searchKeys[index]!;
    if (!cityKey.includes(firstWord)) continue;
    const regionKey = regionSearchKeys[regionIndexes[index]!]!;
    if (laterWords.every((word) => cityKey.includes(word) || regionKey.includes(word))) {
      cities.push(getCity(table, index));
    }
  }
  return cities;
}

/** Compares planar distances, which avoids trigonometry for each row. */
function findNearestCity(table: CityTable, { lat, lon }: Coordinates): City {
  const longitudeWeight = Math.cos(lat * RADIANS_PER_DEGREE);
  let nearestIndex = 0;
  let minSquaredDistance = Infinity;
  table.latitudes.forEach((latitude, index) => {
    const longitudeDelta = Math.abs(table.longitudes[index]! / COORDINATE_SCALE - lon);
    const deltaX = Math.min(longitudeDelta, 360 - longitudeDelta) * longitudeWeight;
    const deltaY = latitude / COORDINATE_SCALE - lat;
    const squaredDistance = deltaX * deltaX + deltaY * deltaY;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      nearestIndex = index;
    }
  });
  return getCity(table, nearestIndex);
}

/** "London", or "Near Alice Springs" beyond `MAX_CITY_DISTANCE_KM`. */
export function getLocationLabel(table: CityTable, coordinates: Coordinates): string {
  const city = findNearestCity(table, coordinates);
  return getDistanceKm(city, coordinates) > MAX_CITY_DISTANCE_KM ? `Near ${city.name}` : city.name;
}
