import type { Category, Item } from '../types/item';
import { findNamedColor, NAMED_COLORS } from './colors';
import { compareNewestFirst } from './records';
import { normalizeSearchText } from './text';
import type { WearSummaries } from './wear';

export type ClosetSortOrder = 'newest' | 'mostWorn' | 'leastWorn';

/** Archived items appear only under `archived`. */
export type ClosetStatus = 'active' | 'inLaundry' | 'notSuggested' | 'archived';

export interface ClosetFilter {
  query: string;
  status: ClosetStatus;
  favoritesOnly: boolean;
  /** An item matches when it has any of these. */
  colorFamilies: string[];
  /** An item matches when it has all of these. */
  tags: string[];
}

export const EMPTY_FILTER: ClosetFilter = {
  query: '',
  status: 'active',
  favoritesOnly: false,
  colorFamilies: [],
  tags: [],
};

const searchTextCache = new WeakMap<Item, string>();

function getSearchText(item: Item): string {
  let text = searchTextCache.get(item);
  if (text === undefined) {
    text = normalizeSearchText([item.type, item.category, item.brand, item.notes, ...item.tags].join(' '));
    searchTextCache.set(item, text);
  }
  return text;
}

/** Naming an item's colors is the slow part of a search, so it is skipped for a `word` that is in no color name. */
function createWordMatcher(word: string): (item: Item) => boolean {
  const matchingColors = new Set(
    NAMED_COLORS.filter(({ name, family }) => name.includes(word) || family.includes(word)),
  );
  return (item) =>
    getSearchText(item).includes(word) ||
    (matchingColors.size > 0 && item.colors.some((hex) => matchingColors.has(findNamedColor(hex))));
}

export function getColorFamilies(item: Item): string[] {
  return [...new Set(item.colors.map((hex) => findNamedColor(hex).family))];
}

export function hasStatus(item: Item, status: ClosetStatus): boolean {
  if (item.isArchived) return status === 'archived';
  if (status === 'inLaundry') return item.isInLaundry;
  if (status === 'notSuggested') return item.isExcludedFromSuggestions;
  return status === 'active';
}

export function filterItems(items: readonly Item[], filter: ClosetFilter): Item[] {
  const { status, favoritesOnly, colorFamilies, tags } = filter;
  // A plural ending is dropped so that "shirts" finds a shirt.
  const wordMatchers = normalizeSearchText(filter.query)
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => (word.length > 3 ? word.replace(/(ss|sh|ch|x)es$|s$/, '$1') : word))
    .map(createWordMatcher);
  return items.filter(
    (item) =>
      hasStatus(item, status) &&
      (!favoritesOnly || item.favorite) &&
      (colorFamilies.length === 0 ||
        item.colors.some((hex) => colorFamilies.includes(findNamedColor(hex).family))) &&
      tags.every((tag) => item.tags.includes(tag)) &&
      wordMatchers.every((matchesWord) => matchesWord(item)),
  );
}

/** Items with equal wear counts are ordered newest first. */
export function sortItems(items: Iterable<Item>, order: ClosetSortOrder, wear: WearSummaries): Item[] {
  const newestFirst = [...items].sort(compareNewestFirst);
  if (order === 'newest') return newestFirst;
  const direction = order === 'mostWorn' ? -1 : 1;
  return newestFirst
    .map((item) => ({ item, rank: direction * (wear.get(item.id)?.wearCount ?? 0) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}

export function countByCategory(items: readonly Item[]): Record<Category, number> {
  const counts = { top: 0, bottom: 0, shoes: 0, outerwear: 0, accessory: 0 };
  for (const { category } of items) {
    if (category) counts[category] += 1;
  }
  return counts;
}

/** Returns each distinct value with its count, most frequent first. */
export function countOccurrences(values: readonly string[]): [value: string, count: number][] {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((first, second) => second[1] - first[1]);
}

/** Adds `value` when it is absent and removes it otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
