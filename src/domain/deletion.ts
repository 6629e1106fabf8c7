import { MIN_OUTFIT_SIZE, type Outfit } from '../types/outfit';
import type { Collections } from '../types/storedData';
import { removeRecords, upsertRecords } from './records';

interface DeletionImpact {
  /** Saved outfits that contain at least one of the items. */
  affectedOutfitCount: number;
  /** Those of them that would be left with fewer than two items, and so are deleted. */
  deletedOutfitCount: number;
}

/** Returns the outfits that contain any of `itemIds`, as they are without those items. */
function getReducedOutfits(outfits: Collections['outfits'], itemIds: ReadonlySet<string>): Outfit[] {
  return [...outfits.values()]
    .filter((outfit) => outfit.itemIds.some((id) => itemIds.has(id)))
    .map((outfit) => ({
      ...outfit,
      itemIds: outfit.itemIds.filter((id) => !itemIds.has(id)),
      placements: outfit.placements?.filter((placement) => !itemIds.has(placement.itemId)) ?? null,
      // The reason names the items, so it is no longer true.
      reason: null,
    }));
}

function isTooSmall(outfit: Outfit): boolean {
  return outfit.itemIds.length < MIN_OUTFIT_SIZE;
}

export function getDeletionImpact(
  outfits: Collections['outfits'],
  itemIds: readonly string[],
): DeletionImpact {
  const savedOutfits = getReducedOutfits(outfits, new Set(itemIds)).filter((outfit) => outfit.saved);
  return {
    affectedOutfitCount: savedOutfits.length,
    deletedOutfitCount: savedOutfits.filter(isTooSmall).length,
  };
}

type OutfitCollections = Pick<Collections, 'outfits' | 'plannedOutfits' | 'dailySuggestions'>;

/** Removes the outfits and every plan or daily suggestion that refers to them. */
export function removeOutfits(data: OutfitCollections, outfitIds: readonly string[]): OutfitCollections {
  const removedIds = new Set(outfitIds);
  const plans = [...data.plannedOutfits.values()].filter((plan) => removedIds.has(plan.outfitId));
  const dailySuggestions = new Map(data.dailySuggestions);
  for (const suggestion of data.dailySuggestions.values()) {
    const shownOutfitIds = suggestion.shownOutfitIds.filter((id) => !removedIds.has(id));
    if (shownOutfitIds.length === suggestion.shownOutfitIds.length) continue;
    const outfitId = removedIds.has(suggestion.outfitId) ? shownOutfitIds.at(-1) : suggestion.outfitId;
    if (outfitId) dailySuggestions.set(suggestion.date, { ...suggestion, outfitId, shownOutfitIds });
    else dailySuggestions.delete(suggestion.date);
  }
  return {
    outfits: removeRecords(data.outfits, outfitIds),
    plannedOutfits: removeRecords(
      data.plannedOutfits,
      plans.map((plan) => plan.date),
    ),
    dailySuggestions,
  };
}

/** Removes the items from the closet and from all outfits. Wear records keep their ids, which readers skip. */
export function removeItems(data: Collections, itemIds: readonly string[]): Partial<Collections> {
  const reducedOutfits = getReducedOutfits(data.outfits, new Set(itemIds));
  const outfits = upsertRecords(data.outfits, reducedOutfits);
  return {
    ...removeOutfits(
      { ...data, outfits },
      reducedOutfits.filter(isTooSmall).map((outfit) => outfit.id),
    ),
    items: removeRecords(data.items, itemIds),
  };
}
