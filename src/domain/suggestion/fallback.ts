import outfitRules from '../../api/generated/outfitRules.json';
import type { Item } from '../../types/item';
import type { Occasion } from '../../types/outfit';
import { isOnePiece } from '../garments';
import { getWarmthDifference, type Candidates } from './candidates';
import type { DayConditions } from './conditions';
import { getHueRelation, getMainHue, type Hue } from './harmony';
import { MAX_SUGGESTION_SIZE } from './validity';
import { getRepetitionPenalty, RECENT_DAY_COUNT, type OutfitHistory } from './variety';

/** 30 items form at most 8 × 8 × 7 × 7 combinations, so the search of a free closet is exhaustive. */
const MAX_COMBINATION_COUNT = 8 * 8 * 7 * 7;
/** The bonus of an outfit in which every pair of items is harmonious. */
const MAX_HARMONY_BONUS = 2;
const SCORE_EPSILON = 1e-9;
const MAX_FORMALITY_SPREAD = 2;
const MAX_ACCESSORY_FORMALITY_DIFFERENCE = 1;
const DATE_FORMALITY = 3;

interface RatedItem {
  item: Item;
  warmthDifference: number;
  hue: Hue;
  unusedDayCount: number;
}

interface RankedOutfit {
  items: Item[];
  penalty: number;
  score: number;
  tieBreaker: number;
}

function countUnusedDays(item: Item, history: OutfitHistory): number {
  return Math.min(history.daysSinceLastUse.get(item.id) ?? Infinity, RECENT_DAY_COUNT + 1);
}

/** Minus the mean warmth difference, plus a bonus in proportion to the harmonious pairs. */
function scoreOutfit(outfit: readonly RatedItem[]): number {
  let warmthDifference = 0;
  let clashCount = 0;
  const hues: Hue[] = [];
  for (const rated of outfit) {
    warmthDifference += rated.warmthDifference;
    if (rated.hue === null) continue;
    for (const hue of hues) if (getHueRelation(hue, rated.hue) === 'clashing') clashCount += 1;
    hues.push(rated.hue);
  }
  const pairCount = (outfit.length * (outfit.length - 1)) / 2;
  return MAX_HARMONY_BONUS * (1 - clashCount / pairCount) - warmthDifference / outfit.length;
}

/** Among equal scores, formality that is consistent and suits a date wins, then the items that have been unused longest. */
function getTieBreaker(outfit: readonly RatedItem[], occasion: Occasion): number {
  let unusedDayCount = 0;
  let minFormality = Infinity;
  let maxFormality = -Infinity;
  for (const rated of outfit) {
    unusedDayCount += rated.unusedDayCount;
    if (rated.item.formality < minFormality) minFormality = rated.item.formality;
    if (rated.item.formality > maxFormality) maxFormality = rated.item.formality;
  }
  const isConsistent = maxFormality - minFormality <= MAX_FORMALITY_SPREAD;
  const isUnderdressed = occasion === 'date' && minFormality < DATE_FORMALITY;
  const styleRank = Number(isConsistent) - Number(isUnderdressed);
  return styleRank * (RECENT_DAY_COUNT + 1) + unusedDayCount / outfit.length;
}

/** Returns the largest slot size at which the combinations fit `MAX_COMBINATION_COUNT`. */
function getShortlistSize(slotSizes: readonly number[]): number {
  const countCombinations = (limit: number): number =>
    slotSizes.reduce((product, size) => product * Math.max(1, Math.min(size, limit)), 1);
  const largestSize = Math.max(...slotSizes);
  let limit = 1;
  while (limit < largestSize && countCombinations(limit + 1) <= MAX_COMBINATION_COUNT) limit += 1;
  return limit;
}

/** Keeps the `size` items that are nearest the target warmth and, among those, unused longest. */
function shortlistItems(
  items: readonly Item[],
  size: number,
  conditions: DayConditions,
  history: OutfitHistory,
): RatedItem[] {
  const itemsByRank: Item[][] = [];
  for (const item of items) {
    const warmthRank = history.previousTopIds.has(item.id) ? 5 : getWarmthDifference(item, conditions);
    const rank = (warmthRank + 1) * (RECENT_DAY_COUNT + 2) - countUnusedDays(item, history);
    (itemsByRank[rank] ??= []).push(item);
  }
  return itemsByRank
    .flat()
    .slice(0, size)
    .map((item) => ({
      item,
      warmthDifference: getWarmthDifference(item, conditions),
      hue: getMainHue(item),
      unusedDayCount: countUnusedDays(item, history),
    }));
}

function listCombinations(
  { slots, lockedItems, isOuterwearRequired }: Candidates,
  conditions: DayConditions,
  history: OutfitHistory,
): RatedItem[][] {
  const hasOuterwear = isOuterwearRequired || lockedItems.some((item) => item.category === 'outerwear');
  const slotItems = [slots.top, slots.bottom, slots.shoes, hasOuterwear ? slots.outerwear : []];
  const size = getShortlistSize(slotItems.map((items) => items.length));
  const [tops = [], bottoms = [], shoes = [], coats = []] = slotItems.map((items) =>
    shortlistItems(items, size, conditions, history),
  );
  const extendOutfits = (outfits: RatedItem[][], options: RatedItem[]): RatedItem[][] =>
    outfits.flatMap((outfit) => options.map((option) => [...outfit, option]));

  const clothes = tops.flatMap((top) => (isOnePiece(top.item) ? [[top]] : extendOutfits([[top]], bottoms)));
  const bases = extendOutfits(clothes, shoes);
  return hasOuterwear ? extendOutfits(bases, coats) : bases;
}

function compareQuality(score: number, tieBreaker: number, other: RankedOutfit): number {
  return Math.abs(score - other.score) > SCORE_EPSILON ? score - other.score : tieBreaker - other.tieBreaker;
}

/**
 * Returns the highest-scoring garments among those that the variety rule leaves, followed by the locked
 * accessories. Returns null when `candidates` form no valid outfit.
 */
export function findBestOutfit(
  candidates: Candidates,
  conditions: DayConditions,
  history: OutfitHistory,
): Item[] | null {
  let best: RankedOutfit | null = null;
  for (const outfit of listCombinations(candidates, conditions, history)) {
    const score = scoreOutfit(outfit);
    const tieBreaker = getTieBreaker(outfit, candidates.occasion);
    const isBetter: boolean = best === null || compareQuality(score, tieBreaker, best) > 0;
    // The penalty is the expensive part, and nothing is lower than 0.
    if (!isBetter && best?.penalty === 0) continue;
    const items = outfit.map((rated) => rated.item);
    const penalty = getRepetitionPenalty(items, history);
    if (best === null || penalty < best.penalty || (penalty === best.penalty && isBetter)) {
      best = { items, penalty, score, tieBreaker };
    }
  }
  return best && [...best.items, ...candidates.lockedItems.filter((item) => item.category === 'accessory')];
}

function suitsOutfit(accessory: Item, items: readonly Item[]): boolean {
  const hasBeltLoops = items.some((item) => outfitRules.beltedTypes.includes(item.type));
  if (accessory.type === 'belt' && !hasBeltLoops) return false;
  const hue = getMainHue(accessory);
  return items.every(
    (item) =>
      Math.abs(item.formality - accessory.formality) <= MAX_ACCESSORY_FORMALITY_DIFFERENCE &&
      getHueRelation(hue, getMainHue(item)) !== 'clashing',
  );
}

/** Adds the longest-unused accessory that suits the garments, unless it was used the day before. */
function addAccessory(items: Item[], accessories: readonly Item[], history: OutfitHistory): Item[] {
  if (items.length >= MAX_SUGGESTION_SIZE || items.some((item) => item.category === 'accessory'))
    return items;
  let chosen: Item | null = null;
  let chosenDayCount = 1;
  for (const accessory of accessories) {
    const dayCount = countUnusedDays(accessory, history);
    if (dayCount <= chosenDayCount || !suitsOutfit(accessory, items)) continue;
    chosen = accessory;
    chosenDayCount = dayCount;
  }
  return chosen ? [...items, chosen] : items;
}

/** The outfit for when the server is slow, unreachable or wrong. */
export function findFallbackOutfit(
  candidates: Candidates,
  conditions: DayConditions,
  history: OutfitHistory,
): Item[] | null {
  const items = findBestOutfit(candidates, conditions, history);
  return items && addAccessory(items, candidates.slots.accessory, history);
}
