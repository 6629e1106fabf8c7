import { useShallow } from 'zustand/react/shallow';

import { getRecords } from '../domain/records';
import type { Item } from '../types/item';
import { useData } from './useApp';

/** Re-renders only when one of these items changes. Deleted items are skipped. */
export function useOutfitItems(itemIds: readonly string[]): Item[] {
  return useData(useShallow((data) => getRecords(data.items, itemIds)));
}
