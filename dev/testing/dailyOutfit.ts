import { getDailyOutfit } from '../../src/domain/suggestion/dailyRecords';
import { prepareDailyOutfits } from '../../src/stores/dailyOutfitActions';
import { getTodayOutfit, type TodayOutfit } from '../../src/stores/todayOutfit';
import type { Item } from '../../src/types/item';
import type { Outfit } from '../../src/types/outfit';
import type { WeatherSnapshot } from '../../src/types/weather';
import { buildItem, buildSnapshot, TEST_TODAY } from './records';
import { createTestApp, type TestApp, type TestAppOptions } from './testApp';

export const BASIC_TYPES = ['t-shirt', 'jeans', 'sneakers'];
export const CLOSET_TYPES = [...BASIC_TYPES, 'shirt', 'trousers', 'sweater', 'coat'];

/** Each item's id is its type. */
export function buildItemsOfTypes(types: readonly string[]): Item[] {
  return types.map((type) => buildItem(type, type));
}

/** Returns an app on a warm, dry day whose daily outfits are prepared. */
export async function createAppWithOutfits(
  types: readonly string[],
  options: TestAppOptions = {},
): Promise<TestApp> {
  const app = await createTestApp({
    items: buildItemsOfTypes(types),
    weatherSnapshot: buildSnapshot(),
    ...options,
  });
  await prepareDailyOutfits(app);
  return app;
}

/** Stores a forecast that was fetched at `now`, and prepares the daily outfits for it. */
export async function changeWeather(
  app: TestApp,
  weather: Partial<WeatherSnapshot>,
  now: Date = app.services.getNow(),
): Promise<void> {
  app.services.setNow(now);
  await app.data.update(() => ({
    weatherSnapshot: buildSnapshot({ ...weather, id: 'changed', fetchedAt: now.toISOString() }),
  }));
  await prepareDailyOutfits(app);
}

export function requireDailyOutfit(app: TestApp, date = TEST_TODAY): Outfit {
  const outfit = getDailyOutfit(app.data.getState(), date);
  if (!outfit) throw new Error(`There is no daily outfit for date ${date}`);
  return outfit;
}

export function readTodayOutfit(app: TestApp): TodayOutfit {
  return getTodayOutfit(app.data.getState(), app.suggestion.getState(), app.services.getNow());
}
