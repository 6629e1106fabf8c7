import type { Item } from '../../types/item';
import type { Occasion } from '../../types/outfit';
import { isOnePiece } from '../garments';
import { isOuterwearNeeded } from '../weather';
import { filterCandidates, filterCoats, getWarmthDifference, listCandidateItems } from './candidates';
import type { DayConditions } from './conditions';
import { isSuggestible, suitsOccasion } from './eligibility';
import { findBestOutfit } from './fallback';
import { isValidOutfit } from './validity';
import type { OutfitHistory } from './variety';

/** The target warmth drifts by a step during an ordinary day, which must not change an outfit in use. */
const CONFIRMED_WARMTH_TOLERANCE = 2;

/** The closet and the day that an outfit is checked against. */
export interface OutfitContext {
  closet: readonly Item[];
  conditions: DayConditions;
  occasion: Occasion;
  history: OutfitHistory;
}

interface RevisionOptions {
  /** True for an outfit chosen in advance or without weather, which must pass the full candidate filter. */
  isProvisional: boolean;
  /** Items that the user chose, which neither the weather nor the occasion removes. */
  chosenItemIds: readonly string[];
}

/** Fills the slots that `keptItems` leave empty. Returns null when the closet cannot. */
function completeOutfit(keptItems: Item[], context: OutfitContext): Item[] | null {
  const { closet, conditions, occasion, history } = context;
  const candidates = filterCandidates(closet, conditions, occasion, keptItems);
  if (isValidOutfit(keptItems, candidates.isOuterwearRequired)) return keptItems;
  return findBestOutfit(candidates, conditions, history);
}

/** Replaces only the items that no longer suit, and adds missing ones. Returns null when no outfit exists. */
export function reviseOutfit(
  items: readonly Item[],
  context: OutfitContext,
  { isProvisional, chosenItemIds }: RevisionOptions,
): Item[] | null {
  const { closet, conditions, occasion, history } = context;
  const candidates = filterCandidates(closet, conditions, occasion);
  const bottoms = items.filter((item) => item.category === 'bottom');
  const candidateItems = new Set([
    ...listCandidateItems(candidates),
    // With a bottom in the outfit, the top competes with separate tops only.
    ...filterCandidates(closet, conditions, occasion, bottoms).slots.top,
  ]);
  const hasAlternativeTop = candidates.slots.top.some((top) => !history.previousTopIds.has(top.id));
  const suitsProvisionalOutfit = (item: Item): boolean =>
    candidateItems.has(item) && !(hasAlternativeTop && history.previousTopIds.has(item.id));
  const suitsConfirmedOutfit = (item: Item): boolean =>
    candidateItems.has(item) ||
    ((item.category === 'outerwear' || suitsOccasion(item, occasion)) &&
      (conditions.outlook === null || getWarmthDifference(item, conditions) <= CONFIRMED_WARMTH_TOLERANCE));
  const isSuitable = isProvisional ? suitsProvisionalOutfit : suitsConfirmedOutfit;

  const keptItems = removeSlotConflicts(
    items.filter((item) => isSuggestible(item) && (chosenItemIds.includes(item.id) || isSuitable(item))),
  );
  // A kept bottom rules out one-pieces, so it is removed when no separate top can replace a removed one.
  const hasSeparateTop = [...keptItems, ...candidates.slots.top.filter(isSuitable)].some(
    (item) => item.category === 'top' && !isOnePiece(item),
  );
  const lockedItems = keptItems.filter((item) => hasSeparateTop || item.category !== 'bottom');
  return completeOutfit(lockedItems, context) ?? completeOutfit([], context);
}

/** Keeps the first item of each garment slot. An edit of an item's category or type can put two in one. */
function removeSlotConflicts(items: readonly Item[]): Item[] {
  const keptItems = items.filter(
    (item) =>
      item.category === 'accessory' || items.find(({ category }) => category === item.category) === item,
  );
  return keptItems.some(isOnePiece) ? keptItems.filter((item) => item.category !== 'bottom') : keptItems;
}

export interface SwapOptions {
  /** Items that suit the weather and the occasion. */
  suitableItems: Item[];
  otherItems: Item[];
}

/** Lists the replacements for `item` in the outfit `items`, nearest to the target warmth first. */
export function listSwapOptions(
  item: Item,
  items: readonly Item[],
  { closet, conditions, occasion }: Omit<OutfitContext, 'history'>,
): SwapOptions {
  const candidates = filterCandidates(closet, conditions, occasion);
  const candidateItems = new Set(listCandidateItems(candidates));
  const lacksBottom = isOnePiece(item) && candidates.slots.bottom.length === 0;
  const options = closet
    .filter((option) => option.category === item.category && isSuggestible(option) && !items.includes(option))
    .filter((option) => !lacksBottom || isOnePiece(option))
    .sort(
      (first, second) => getWarmthDifference(first, conditions) - getWarmthDifference(second, conditions),
    );
  return {
    suitableItems: options.filter((option) => candidateItems.has(option)),
    otherItems: options.filter((option) => !candidateItems.has(option)),
  };
}

/** A one-piece as the replacement removes the bottom, and replacing a one-piece adds a bottom. */
export function swapOutfitItem(
  items: readonly Item[],
  itemId: string,
  replacement: Item,
  context: OutfitContext,
): Item[] | null {
  // A manual outfit can have two items in one slot, and the replacement must be the one that stays.
  const swappedItems = items
    .map((item) => (item.id === itemId ? replacement : item))
    .filter(
      (item) =>
        item === replacement || item.category === 'accessory' || item.category !== replacement.category,
    );
  return completeOutfit(removeSlotConflicts(swappedItems), context);
}

/** Returns the coat to take when the weather needs one and `items` have none, as in some party outfits. */
export function findCoatToTake(
  items: readonly Item[],
  closet: readonly Item[],
  conditions: DayConditions,
): Item | null {
  if (!isOuterwearNeeded(conditions.outlook) || items.some((item) => item.category === 'outerwear'))
    return null;
  const outerwear = closet.filter((item) => item.category === 'outerwear' && isSuggestible(item));
  const coats = filterCoats(outerwear, conditions, 'everyday');
  return coats.sort((first, second) => second.formality - first.formality)[0] ?? null;
}

export type PlanWarning = 'inLaundry' | 'needsOuterwear' | 'tooLight' | 'tooWarm';

/** Checks an outfit that the user planned, which is never replaced. Returns null when it still suits the day. */
export function findPlanWarning(items: readonly Item[], conditions: DayConditions): PlanWarning | null {
  if (items.some((item) => item.isInLaundry)) return 'inLaundry';
  const { outlook, targetWarmth } = conditions;
  if (!outlook) return null;
  const hasOuterwear = items.some((item) => item.category === 'outerwear');
  if (isOuterwearNeeded(outlook) && !hasOuterwear) return 'needsOuterwear';

  const garments = items.filter((item) => item.category !== 'accessory');
  const isLayer = (item: Item): boolean => item.category === 'top' || item.category === 'outerwear';
  const warmestLayer = Math.max(...garments.filter(isLayer).map((item) => item.warmth));
  const hasLightGarment = garments.some(
    (item) => item.category !== 'top' && targetWarmth - item.warmth > CONFIRMED_WARMTH_TOLERANCE,
  );
  if (hasLightGarment || (garments.some(isLayer) && targetWarmth - warmestLayer > 1)) return 'tooLight';
  const isRainCoat = (item: Item): boolean => item.category === 'outerwear' && isOuterwearNeeded(outlook);
  return garments.some((item) => isLayer(item) && !isRainCoat(item) && item.warmth - targetWarmth > 1)
    ? 'tooWarm'
    : null;
}
