import type { Category, Item } from '../../types/item';
import type { Occasion } from '../../types/outfit';
import { isOnePiece } from '../garments';
import { isColdExpected, isOuterwearNeeded, isPrecipitationExpected } from '../weather';
import type { DayConditions } from './conditions';
import { isSuggestible, suitsOccasion } from './eligibility';
import { MAX_ACCESSORY_COUNT } from './validity';

const WARMTH_TOLERANCE = 1;
const BLAZER_OCCASIONS: readonly Occasion[] = ['work', 'date', 'party'];
const MAX_BLAZER_TARGET_WARMTH = 3;
const SUN_ACCESSORY_TYPES = ['sunglasses', 'cap'];

export interface Candidates {
  occasion: Occasion;
  slots: Record<Category, Item[]>;
  /** Items that every outfit must contain. Each is also in `slots`. */
  lockedItems: Item[];
  /** False when the weather needs outerwear but the closet has none that the occasion allows. */
  isOuterwearRequired: boolean;
}

export function getWarmthDifference(item: Item, conditions: DayConditions): number {
  return Math.abs(item.warmth - conditions.targetWarmth);
}

/** Returns the items that pass `predicate`, or all of `items` when none does. */
function preferItems(items: Item[], predicate: (item: Item) => boolean): Item[] {
  const preferredItems = items.filter(predicate);
  return preferredItems.length > 0 ? preferredItems : items;
}

function keepLowest(items: Item[], getValue: (item: Item) => number): Item[] {
  const lowest = items.reduce((minimum, item) => Math.min(minimum, getValue(item)), Infinity);
  return items.filter((item) => getValue(item) === lowest);
}

function suitsSeason(item: Item, { season }: DayConditions): boolean {
  return season === null || item.seasons.length === 0 || item.seasons.includes(season);
}

function suitsWarmth(item: Item, conditions: DayConditions): boolean {
  return conditions.outlook === null || getWarmthDifference(item, conditions) <= WARMTH_TOLERANCE;
}

function suitsWeather(item: Item, conditions: DayConditions): boolean {
  return suitsSeason(item, conditions) && suitsWarmth(item, conditions);
}

/** Never empties a slot: it drops the season filter first, then widens the warmth range. */
function filterRequiredSlot(items: Item[], conditions: DayConditions): Item[] {
  const itemsInRange = items.filter((item) => suitsWarmth(item, conditions));
  return itemsInRange.length > 0
    ? preferItems(itemsInRange, (item) => suitsSeason(item, conditions))
    : keepLowest(items, (item) => getWarmthDifference(item, conditions));
}

function filterShoes(shoes: Item[], conditions: DayConditions): Item[] {
  const outdoorShoes = preferItems(shoes, (item) => item.type !== 'slippers');
  const needsClosedShoes = isOuterwearNeeded(conditions.outlook);
  return filterRequiredSlot(
    preferItems(outdoorShoes, (item) => !needsClosedShoes || item.type !== 'sandals'),
    conditions,
  );
}

/** For a day that needs outerwear. A coat that suits the weather outranks one that suits `occasion`. */
export function filterCoats(outerwear: Item[], conditions: DayConditions, occasion: Occasion): Item[] {
  const isWet = conditions.outlook !== null && isPrecipitationExpected(conditions.outlook);
  const allowsVest = occasion === 'sports' && !isWet;
  const coats = preferItems(outerwear, (item) => allowsVest || item.type !== 'vest');
  const isRainOnly = conditions.outlook !== null && !isColdExpected(conditions.outlook);
  const suitableCoats = isRainOnly
    ? keepLowest(coats, (item) => item.warmth)
    : filterRequiredSlot(coats, conditions);
  const allowsBlazer =
    BLAZER_OCCASIONS.includes(occasion) && !isWet && conditions.targetWarmth <= MAX_BLAZER_TARGET_WARMTH;
  const protectiveCoats = preferItems(suitableCoats, (item) => allowsBlazer || item.type !== 'blazer');
  return preferItems(protectiveCoats, (item) => suitsOccasion(item, occasion));
}

function suitsSunshine(accessory: Item, { outlook }: DayConditions): boolean {
  if (!SUN_ACCESSORY_TYPES.includes(accessory.type)) return true;
  return outlook?.icon === 'clear-day' && !isPrecipitationExpected(outlook);
}

/** A locked item bypasses the weather and occasion filters, and is the only candidate of its slot. */
export function filterCandidates(
  closet: readonly Item[],
  conditions: DayConditions,
  occasion: Occasion,
  lockedItems: readonly Item[] = [],
): Candidates {
  const suggestibleItems = closet.filter(isSuggestible);
  const eligibleItems = suggestibleItems.filter((item) => suitsOccasion(item, occasion));
  const filterCategory = (items: readonly Item[], category: Category): Item[] =>
    items.filter((item) => item.category === category);
  const getEligible = (category: Category): Item[] => filterCategory(eligibleItems, category);
  const getOptional = (category: Category): Item[] =>
    getEligible(category).filter((item) => suitsWeather(item, conditions));
  const getLocked = (category: Category): Item[] => filterCategory(lockedItems, category);
  const applyLock = (category: Category, items: Item[]): Item[] =>
    getLocked(category).length > 0 ? getLocked(category) : items;

  const bottom = applyLock('bottom', filterRequiredSlot(getEligible('bottom'), conditions));
  const usableTops = getEligible('top').filter((item) =>
    isOnePiece(item) ? getLocked('bottom').length === 0 : bottom.length > 0,
  );
  const needsOuterwear = isOuterwearNeeded(conditions.outlook);
  const allowedOuterwear = filterCategory(
    occasion === 'party' ? eligibleItems : suggestibleItems,
    'outerwear',
  );
  const outerwear = applyLock(
    'outerwear',
    needsOuterwear ? filterCoats(allowedOuterwear, conditions, occasion) : getOptional('outerwear'),
  );
  const isOuterwearRequired = needsOuterwear && outerwear.length > 0;

  // Top, bottom, shoes and outerwear leave room for one accessory.
  const hasFourGarments =
    (isOuterwearRequired || getLocked('outerwear').length > 0) && !lockedItems.some(isOnePiece);
  const lockedAccessories = getLocked('accessory').slice(0, hasFourGarments ? 1 : MAX_ACCESSORY_COUNT);
  const otherAccessories = getOptional('accessory').filter(
    (item) => suitsSunshine(item, conditions) && !lockedAccessories.includes(item),
  );

  return {
    occasion,
    slots: {
      top: applyLock('top', filterRequiredSlot(usableTops, conditions)),
      bottom,
      shoes: applyLock('shoes', filterShoes(getEligible('shoes'), conditions)),
      outerwear,
      accessory: [...lockedAccessories, ...otherAccessories],
    },
    lockedItems: [...lockedItems.filter((item) => item.category !== 'accessory'), ...lockedAccessories],
    isOuterwearRequired,
  };
}

export function listCandidateItems(candidates: Candidates): Item[] {
  return Object.values(candidates.slots).flat();
}
