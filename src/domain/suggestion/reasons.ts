import type { Collections } from '../../types/storedData';
import { describeItem } from '../garments';
import { upsertRecords } from '../records';

/** Clears each reason that was written for `describedItems` and names a color or type that `items` no longer have. */
export function clearOutdatedReasons(
  outfits: Collections['outfits'],
  describedItems: Collections['items'],
  items: Collections['items'],
): Collections['outfits'] {
  const hasNewDescription = (itemId: string): boolean => {
    const [item, described] = [items.get(itemId), describedItems.get(itemId)];
    return !!item && !!described && item !== described && describeItem(item) !== describeItem(described);
  };
  const outdatedOutfits = [...outfits.values()]
    .filter((outfit) => outfit.reason !== null && outfit.itemIds.some(hasNewDescription))
    .map((outfit) => ({ ...outfit, reason: null }));
  return outdatedOutfits.length > 0 ? upsertRecords(outfits, outdatedOutfits) : outfits;
}
