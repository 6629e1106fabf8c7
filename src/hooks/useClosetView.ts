import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import {
  EMPTY_FILTER,
  filterItems,
  sortItems,
  type ClosetFilter,
  type ClosetSortOrder,
} from '../domain/closetFilter';
import type { Category, Item } from '../types/item';
import { useData } from './useApp';
import { useWearSummaries } from './useWearSummaries';

interface ClosetView {
  /** Every item, in `sortOrder`. */
  allItems: Item[];
  /** The items that pass `filter`, in any category. */
  matchingItems: Item[];
  visibleItems: Item[];
  filter: ClosetFilter;
  category: Category | null;
  sortOrder: ClosetSortOrder;
  changeFilter: (changes: Partial<ClosetFilter>) => void;
  setCategory: (category: Category | null) => void;
  setSortOrder: (order: ClosetSortOrder) => void;
}

export function useClosetView(): ClosetView {
  // Deferred so that an edit on another screen shows before the closet is sorted again.
  const items = useDeferredValue(useData((data) => data.items));
  const wear = useWearSummaries();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [category, setCategory] = useState<Category | null>(null);
  const [sortOrder, setSortOrder] = useState<ClosetSortOrder>('newest');

  const allItems = useMemo(() => sortItems(items.values(), sortOrder, wear), [items, sortOrder, wear]);
  // Deferred so that a filter's chip shows before the items are filtered.
  const appliedFilter = useDeferredValue(filter);
  const matchingItems = useMemo(() => filterItems(allItems, appliedFilter), [allItems, appliedFilter]);
  const visibleItems = useMemo(
    () => (category ? matchingItems.filter((item) => item.category === category) : matchingItems),
    [category, matchingItems],
  );
  const changeFilter = useCallback(
    (changes: Partial<ClosetFilter>): void => setFilter((current) => ({ ...current, ...changes })),
    [],
  );

  return {
    allItems,
    matchingItems,
    visibleItems,
    filter,
    category,
    sortOrder,
    changeFilter,
    setCategory,
    setSortOrder,
  };
}
