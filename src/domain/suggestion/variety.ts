import type { LocalDate } from '../../types/calendar';
import type { Item } from '../../types/item';
import type { Collections } from '../../types/storedData';
import { addDays, countDaysBetween } from '../dates';
import { getIdSetKey, getRecords } from '../records';
import { summarizeWear } from '../wear';

export const RECENT_DAY_COUNT = 30;

// Each penalty exceeds the sum of those below it, so comparing totals compares the rules in order.
const SHOWN_OUTFIT_PENALTY = 400;
const SHOWN_BASE_PENALTY = 200;
const PREVIOUS_TOP_PENALTY = 100;

/** What was suggested and worn up to one date. Later dates are ignored. */
export interface OutfitHistory {
  /** Item ids of the outfits shown on the date, then of the recent days' outfits, newest first. */
  recentItemIdSets: string[][];
  shownOutfitKeys: ReadonlySet<string>;
  /** Days since each combination of top, bottom and shoes was last used. 0 is the date itself. */
  baseAges: ReadonlyMap<string, number>;
  previousTopIds: ReadonlySet<string>;
  /** Keyed by item id. An item that was never worn or recently suggested has no entry. */
  daysSinceLastUse: ReadonlyMap<string, number>;
}

export function getOutfitKey(items: readonly Item[]): string {
  return getIdSetKey(items.map((item) => item.id));
}

/** Outfits that differ only in outerwear or accessories have the same key. */
function getBaseKey(items: readonly Item[]): string {
  return getOutfitKey(items.filter((item) => item.category !== 'outerwear' && item.category !== 'accessory'));
}

type HistoryData = Pick<Collections, 'items' | 'outfits' | 'wearRecords' | 'dailySuggestions'>;

function getUsedOutfits(data: HistoryData, date: LocalDate, includesAllShown: boolean): Item[][] {
  const suggestion = data.dailySuggestions.get(date);
  const outfitIds = !suggestion ? [] : includesAllShown ? suggestion.shownOutfitIds : [suggestion.outfitId];
  const outfits = [...getRecords(data.outfits, outfitIds), ...(data.wearRecords.get(date)?.outfits ?? [])];
  return outfits.map((outfit) => getRecords(data.items, outfit.itemIds));
}

export function getOutfitHistory(data: HistoryData, date: LocalDate): OutfitHistory {
  const outfitsByAge = Array.from({ length: RECENT_DAY_COUNT + 1 }, (_, age) =>
    getUsedOutfits(data, addDays(date, -age), age === 0),
  );
  const baseAges = new Map<string, number>();
  const daysSinceLastUse = new Map<string, number>();
  for (const [itemId, { lastWornDate }] of summarizeWear(data.wearRecords)) {
    daysSinceLastUse.set(itemId, Math.max(0, countDaysBetween(lastWornDate, date)));
  }
  // Oldest first, so that the most recent use is the last write.
  for (const [age, outfits] of [...outfitsByAge.entries()].reverse()) {
    for (const items of outfits) {
      baseAges.set(getBaseKey(items), age);
      for (const item of items) daysSinceLastUse.set(item.id, age);
    }
  }
  const [shownOutfits = [], previousOutfits = []] = outfitsByAge;
  const previousTops = previousOutfits.flat().filter((item) => item.category === 'top');
  return {
    recentItemIdSets: outfitsByAge.flat().map((items) => items.map((item) => item.id)),
    shownOutfitKeys: new Set(shownOutfits.map(getGarmentKey)),
    baseAges,
    previousTopIds: new Set(previousTops.map((item) => item.id)),
    daysSinceLastUse,
  };
}

export function getGarmentKey(items: readonly Item[]): string {
  return getOutfitKey(items.filter((item) => item.category !== 'accessory'));
}

/** Accessories are ignored. */
export function isOutfitShown(items: readonly Item[], history: OutfitHistory): boolean {
  return history.shownOutfitKeys.has(getGarmentKey(items));
}

export function hasPreviousTop(items: readonly Item[], history: OutfitHistory): boolean {
  return items.some((item) => history.previousTopIds.has(item.id));
}

/** Returns 0 for an outfit that repeats nothing. The variety rule leaves the outfits with the lowest penalty. */
export function getRepetitionPenalty(items: readonly Item[], history: OutfitHistory): number {
  const topPenalty = hasPreviousTop(items, history) ? PREVIOUS_TOP_PENALTY : 0;
  const age = history.baseAges.get(getBaseKey(items));
  if (age === undefined) return topPenalty;
  if (age > 0) return topPenalty + RECENT_DAY_COUNT + 1 - age;
  return topPenalty + SHOWN_BASE_PENALTY + (isOutfitShown(items, history) ? SHOWN_OUTFIT_PENALTY : 0);
}
