import type { Category, Item } from '../../types/item';
import type { Occasion } from '../../types/outfit';
import { isOnePiece, suitsSports } from '../garments';

export const MIN_FORMALITY: Record<Occasion, number> = { everyday: 1, work: 3, sports: 1, date: 1, party: 4 };

export type RequiredCategory = Extract<Category, 'top' | 'bottom' | 'shoes'>;

export function isSuggestible(item: Item): boolean {
  return item.category !== null && !item.isInLaundry && !item.isArchived && !item.isExcludedFromSuggestions;
}

export function suitsOccasion(item: Item, occasion: Occasion): boolean {
  return occasion === 'sports' ? suitsSports(item) : item.formality >= MIN_FORMALITY[occasion];
}

/** Returns the change that makes an item pass the filter of `occasion`. */
export function getQualifyingChanges(occasion: Occasion): Partial<Item> {
  return occasion === 'sports' ? { sportsOverride: true } : { formality: MIN_FORMALITY[occasion] };
}

function findMissingCategories(items: readonly Item[]): RequiredCategory[] {
  const required: RequiredCategory[] = items.some(isOnePiece) ? ['shoes'] : ['top', 'bottom', 'shoes'];
  return required.filter((category) => !items.some((item) => item.category === category));
}

/** Why the closet has no outfit for `occasion`. */
export interface ClosetGap {
  occasion: Occasion;
  missingCategories: RequiredCategory[];
  /** The items that pass the occasion filter. */
  qualifyingItems: Item[];
  /** Items of the missing categories that fail only the occasion filter. */
  adjustableItems: Item[];
  /** Items of the missing categories that are in the laundry, archived or excluded. */
  unavailableItems: Item[];
  /** Those of `unavailableItems` that would qualify once they are clean. */
  laundryItems: Item[];
}

/** Returns null when an outfit exists. The weather never causes a gap, because its filter widens. */
export function findClosetGap(closet: readonly Item[], occasion: Occasion): ClosetGap | null {
  const qualifyingItems = closet.filter((item) => isSuggestible(item) && suitsOccasion(item, occasion));
  const missingCategories = findMissingCategories(qualifyingItems);
  if (missingCategories.length === 0) return null;
  const relevantItems = closet.filter((item) =>
    missingCategories.some((category) => category === item.category),
  );
  return {
    occasion,
    missingCategories,
    qualifyingItems,
    adjustableItems: relevantItems.filter(isSuggestible),
    unavailableItems: relevantItems.filter((item) => !isSuggestible(item)),
    laundryItems: relevantItems.filter(
      (item) =>
        item.isInLaundry && isSuggestible({ ...item, isInLaundry: false }) && suitsOccasion(item, occasion),
    ),
  };
}
