import { addDays, HOUR_MS } from '../../src/domain/dates';
import { createDraft } from '../../src/domain/drafts';
import { findGarmentType } from '../../src/domain/garments';
import { SEASONS, type Item } from '../../src/types/item';
import type { Outfit } from '../../src/types/outfit';
import type { WeatherSnapshot } from '../../src/types/weather';

/** A Tuesday morning in the local time zone. */
export const TEST_NOW = new Date(2027, 0, 12, 8, 0);
export const TEST_TODAY = '2027-01-12';
export const TEST_TOMORROW = addDays(TEST_TODAY, 1);

/** Builds a detected item with the catalog defaults of `type`. */
export function buildItem(id: string, type: string, overrides: Partial<Item> = {}): Item {
  const garmentType = findGarmentType(type);
  const images = {
    imageOriginalPath: `${id}-original.jpg`,
    imageCutoutPath: `${id}-cutout.png`,
    imageThumbnailPath: `${id}-thumbnail.png`,
    imageAspectRatio: 1,
    prefersOriginalImage: false,
  };
  return {
    ...createDraft(id, images, new Date('2026-06-01T12:00:00Z')),
    category: garmentType?.category ?? 'top',
    type,
    colors: ['#141414'],
    seasons: garmentType?.seasons ?? [...SEASONS],
    warmth: garmentType?.warmth ?? 3,
    formality: garmentType?.formality ?? 3,
    aiStatus: 'done',
    ...overrides,
  };
}

export function buildOutfit(id: string, itemIds: string[], overrides: Partial<Outfit> = {}): Outfit {
  return {
    id,
    name: id,
    itemIds,
    occasion: 'everyday',
    source: 'manual',
    reason: null,
    saved: true,
    createdAt: '2026-06-02T12:00:00.000Z',
    placements: null,
    ...overrides,
  };
}

/** Builds a London snapshot whose seven days of hours all repeat its current readings. */
export function buildSnapshot(overrides: Partial<WeatherSnapshot> = {}): WeatherSnapshot {
  const { tempC = 20, feelsLikeC = tempC, precipProb = 0, windKph = 8, icon = 'cloudy' } = overrides;
  const { fetchedAt = TEST_NOW.toISOString() } = overrides;
  const readings = { tempC, feelsLikeC, precipProb, windKph, icon };
  const hourly = Array.from({ length: 7 * 24 }, (_, index) => ({
    ...readings,
    time: new Date(Date.parse(fetchedAt) + index * HOUR_MS).toISOString(),
  }));
  return {
    ...readings,
    id: 'snapshot',
    lat: 51.51,
    lon: -0.13,
    cityName: 'London',
    conditions: 'Cloudy',
    fetchedAt,
    hourly,
    ...overrides,
  };
}
