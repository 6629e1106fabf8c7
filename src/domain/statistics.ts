import type { LocalDate } from '../types/calendar';
import type { Category, Item } from '../types/item';
import { countByCategory, countOccurrences } from './closetFilter';
import { findNamedColor } from './colors';
import { addDays, combineDateAndTime } from './dates';
import type { WearSummaries } from './wear';

export const UNWORN_DAY_COUNT = 60;

export interface ItemStatistics {
  item: Item;
  wearCount: number;
  lastWornDate: LocalDate | null;
  /** Null without a price. */
  costPerWear: number | null;
  /** Added within the last 60 days. */
  isNew: boolean;
}

export interface ClosetStatistics {
  itemCount: number;
  categoryCounts: Record<Category, number>;
  /** By main color, most frequent first. */
  colorFamilyCounts: [family: string, count: number][];
  /** The fraction of items worn in the last 60 days. */
  rotationRatio: number;
  /** Total price over total wears of the priced items. Null until one of them has been worn. */
  averageCostPerWear: number | null;
  unworn: ItemStatistics[];
  mostWorn: ItemStatistics[];
  leastWorn: ItemStatistics[];
  costPerWear: ItemStatistics[];
}

/** An item that was never worn costs its full price for the first wear. */
export function getCostPerWear(price: number | null, wearCount: number): number | null {
  return price === null ? null : price / Math.max(1, wearCount);
}

/** Longest unworn first; new items come last because they are not neglected. */
function sortUnworn(entries: ItemStatistics[]): ItemStatistics[] {
  const getUnwornSince = ({ item, lastWornDate }: ItemStatistics): string => lastWornDate ?? item.createdAt;
  const sorted = entries.sort((first, second) => (getUnwornSince(first) < getUnwornSince(second) ? -1 : 1));
  return [...sorted.filter((entry) => !entry.isNew), ...sorted.filter((entry) => entry.isNew)];
}

function getAverageCostPerWear(pricedEntries: ItemStatistics[]): number | null {
  const totalWearCount = pricedEntries.reduce((sum, { wearCount }) => sum + wearCount, 0);
  const totalPrice = pricedEntries.reduce((sum, { item }) => sum + (item.price ?? 0), 0);
  return totalWearCount > 0 ? totalPrice / totalWearCount : null;
}

/** Archived items are left out. */
export function computeStatistics(
  allItems: Iterable<Item>,
  wear: WearSummaries,
  today: LocalDate,
): ClosetStatistics {
  const items = [...allItems].filter((item) => !item.isArchived);
  const windowStart = addDays(today, 1 - UNWORN_DAY_COUNT);
  const windowStartTime = combineDateAndTime(windowStart, '00:00').getTime();
  const entries = items.map((item): ItemStatistics => {
    const { wearCount = 0, lastWornDate = null } = wear.get(item.id) ?? {};
    return {
      item,
      wearCount,
      lastWornDate,
      costPerWear: getCostPerWear(item.price, wearCount),
      isNew: Date.parse(item.createdAt) >= windowStartTime,
    };
  });
  const unworn = entries.filter(({ lastWornDate }) => lastWornDate === null || lastWornDate < windowStart);
  const leastWorn = [...entries].sort((first, second) => first.wearCount - second.wearCount);
  const priced = entries.filter(({ costPerWear }) => costPerWear !== null);
  const mainColors = items.map((item) => item.colors[0]).filter((hex) => hex !== undefined);

  return {
    itemCount: items.length,
    categoryCounts: countByCategory(items),
    colorFamilyCounts: countOccurrences(mainColors.map((hex) => findNamedColor(hex).family)),
    rotationRatio: items.length > 0 ? 1 - unworn.length / items.length : 0,
    averageCostPerWear: getAverageCostPerWear(priced),
    unworn: sortUnworn(unworn),
    mostWorn: leastWorn.filter(({ wearCount }) => wearCount > 0).reverse(),
    leastWorn,
    costPerWear: priced.sort((first, second) => (first.costPerWear ?? 0) - (second.costPerWear ?? 0)),
  };
}
