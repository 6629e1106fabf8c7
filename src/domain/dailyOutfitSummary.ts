import type { LocalDate } from '../types/calendar';
import type { Category, Item } from '../types/item';
import type { StoredData } from '../types/storedData';
import { describeItem } from './garments';
import { getRecords } from './records';
import { getDailyOutfit } from './suggestion/dailyRecords';
import { findClosetGap } from './suggestion/eligibility';
import { capitalizeFirst, joinWithAnd } from './text';

const DISPLAY_ORDER: (Category | null)[] = ['outerwear', 'top', 'bottom', 'shoes', 'accessory', null];

/** The records from which the widget and the notifications are built. */
export type SummaryData = Pick<
  StoredData,
  'items' | 'outfits' | 'dailySuggestions' | 'settings' | 'weatherSnapshot'
>;

export function selectSummaryData(data: StoredData): SummaryData {
  const { items, outfits, dailySuggestions, settings, weatherSnapshot } = data;
  return { items, outfits, dailySuggestions, settings, weatherSnapshot };
}

/** Outerwear first and accessories last. Empty when `date` has no outfit. */
export function listDailyOutfitItems(data: SummaryData, date: LocalDate): Item[] {
  return getRecords(data.items, getDailyOutfit(data, date)?.itemIds ?? []).sort(
    (first, second) => DISPLAY_ORDER.indexOf(first.category) - DISPLAY_ORDER.indexOf(second.category),
  );
}

/** "Olive sweater, navy jeans and brown boots" */
export function describeOutfitItems(items: readonly Item[]): string {
  return capitalizeFirst(joinWithAnd(items.map(describeItem)));
}

export function canSuggestOutfit({ items }: SummaryData): boolean {
  return findClosetGap([...items.values()], 'everyday') === null;
}
