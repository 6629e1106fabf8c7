import { toggleValue } from '../domain/closetFilter';
import { countRemainingSuggestions, incrementUsage } from '../domain/limits';
import { getRecords, upsertRecords } from '../domain/records';
import { getSavedOutfits } from '../domain/savedOutfits';
import { getDayConditions } from '../domain/suggestion/conditions';
import { getDailyOutfit, isOutfitEditable, showOutfit } from '../domain/suggestion/dailyRecords';
import {
  findClosetGap,
  getQualifyingChanges,
  isSuggestible,
  suitsOccasion,
} from '../domain/suggestion/eligibility';
import { listSwapOptions, swapOutfitItem, type SwapOptions } from '../domain/suggestion/revision';
import { isOutfitShown } from '../domain/suggestion/variety';
import { buildOutfitName, buildReason } from '../domain/suggestion/wording';
import type { Item } from '../types/item';
import type { Occasion, Outfit } from '../types/outfit';
import type { AppContext } from './appContext';
import { getToday } from './clockActions';
import { hasPremium } from './entitlementActions';
import { createOutfitRecord, getOutfitContext, isSelectionCurrent, selectOutfit } from './outfitSelection';

/**
 * - `shown`: the outfit is on screen. Only this result can use a suggestion.
 * - `limitReached`: open the Paywall.
 * - `noAlternative`: every possible outfit was already shown today.
 * - `noOutfit`: the closet has no outfit for the request.
 * - `itemUnavailable`: the item to style is in the laundry, archived, excluded or has no category.
 * - `busy`: another request is in progress; ignore the tap.
 *
 * Every action in this file rejects only when storage fails, and then changes nothing.
 */
export type SuggestionResult =
  'shown' | 'limitReached' | 'noAlternative' | 'noOutfit' | 'itemUnavailable' | 'busy';

/** Returns `Infinity` for premium. */
function getRemainingSuggestionCount(app: AppContext): number {
  return countRemainingSuggestions(app.data.getState().usage, getToday(app), hasPremium(app));
}

function getCurrentOutfit(app: AppContext): Outfit | undefined {
  return getDailyOutfit(app.data.getState(), getToday(app));
}

function getCurrentOccasion(app: AppContext): Occasion {
  return getCurrentOutfit(app)?.occasion ?? app.data.getState().settings.defaultOccasion;
}

function hasClosetGap(app: AppContext, occasion: Occasion): boolean {
  return findClosetGap([...app.data.getState().items.values()], occasion) !== null;
}

function getSuggestibleItems(app: AppContext, itemIds: readonly string[]): Item[] {
  return getRecords(app.data.getState().items, itemIds).filter(isSuggestible);
}

function getKeptItems(app: AppContext): Item[] {
  const { keptItemIds } = app.suggestion.getState();
  const itemIds = getCurrentOutfit(app)?.itemIds.filter((id) => keptItemIds.includes(id)) ?? [];
  return getSuggestibleItems(app, itemIds);
}

/** Returns the latest outfit shown today for `occasion` that satisfies `predicate`. */
function findShownOutfit(
  app: AppContext,
  occasion: Occasion,
  predicate: (outfit: Outfit) => boolean,
): Outfit | undefined {
  const { outfits, dailySuggestions } = app.data.getState();
  const shownOutfits = getRecords(outfits, dailySuggestions.get(getToday(app))?.shownOutfitIds ?? []);
  return shownOutfits.filter((outfit) => outfit.occasion === occasion && predicate(outfit)).at(-1);
}

function containsItems(outfit: Outfit, items: readonly Item[]): boolean {
  return items.every((item) => outfit.itemIds.includes(item.id));
}

async function showNewOutfit(
  app: AppContext,
  occasion: Occasion,
  lockedItems: Item[],
): Promise<SuggestionResult> {
  const context = getOutfitContext(app.data.getState(), app.services.getNow(), occasion);
  const selection = await selectOutfit(app, context, lockedItems);
  if (!selection) return 'noOutfit';
  const isRepeat =
    isOutfitShown(selection.items, context.history) &&
    findShownOutfit(app, occasion, (outfit) => containsItems(outfit, lockedItems)) !== undefined;
  if (isRepeat) return 'noAlternative';

  const { date } = context.conditions;
  const lockedItemIds = lockedItems.map((item) => item.id);
  let isStored = false;
  await app.data.update((data) => {
    isStored = isSelectionCurrent(data, selection);
    if (!isStored) return {};
    return {
      ...showOutfit(data, date, createOutfitRecord(app, selection, context), lockedItemIds),
      usage: hasPremium(app) ? data.usage : incrementUsage(data.usage, date),
    };
  });
  if (!isStored) return showNewOutfit(app, occasion, getSuggestibleItems(app, lockedItemIds));
  app.suggestion.setState({ unmetOccasion: null, keptItemIds: lockedItemIds });
  return 'shown';
}

/** `pendingOccasion` is set before the first await and until the usage is stored, so a double tap counts once. */
async function requestOutfit(
  app: AppContext,
  occasion: Occasion,
  lockedItems: Item[],
): Promise<SuggestionResult> {
  if (app.suggestion.getState().pendingOccasion) return 'busy';
  if (getRemainingSuggestionCount(app) === 0) return 'limitReached';
  if (hasClosetGap(app, occasion)) {
    app.suggestion.setState({ unmetOccasion: occasion });
    return 'noOutfit';
  }
  app.suggestion.setState({ pendingOccasion: occasion });
  try {
    return await showNewOutfit(app, occasion, lockedItems);
  } finally {
    app.suggestion.setState({ pendingOccasion: null });
  }
}

/** Shows another outfit for the selected occasion, around the kept items. Uses one suggestion. */
export function regenerateOutfit(app: AppContext): Promise<SuggestionResult> {
  const { unmetOccasion } = app.suggestion.getState();
  if (unmetOccasion && hasClosetGap(app, unmetOccasion)) return requestOutfit(app, unmetOccasion, []);
  return requestOutfit(app, getCurrentOccasion(app), getKeptItems(app));
}

/** Returns to today's latest outfit for `occasion`, which is free, or uses one suggestion for a new one. */
export async function selectOccasion(app: AppContext, occasion: Occasion): Promise<SuggestionResult> {
  if (app.suggestion.getState().pendingOccasion) return 'busy';
  const keptItems = getKeptItems(app).filter((item) => suitsOccasion(item, occasion));
  const shownOutfit = findShownOutfit(app, occasion, (outfit) => containsItems(outfit, keptItems));
  if (!shownOutfit) return requestOutfit(app, occasion, keptItems);
  await showEarlierOutfit(app, shownOutfit.id);
  return 'shown';
}

/** "Style this": shows an outfit around the item, whatever the weather, and keeps it. Uses one suggestion. */
export async function styleItem(app: AppContext, itemId: string): Promise<SuggestionResult> {
  const item = app.data.getState().items.get(itemId);
  if (!item || !isSuggestible(item)) return 'itemUnavailable';
  const currentOccasion = getCurrentOccasion(app);
  const keepsOccasion = suitsOccasion(item, currentOccasion) && !hasClosetGap(app, currentOccasion);
  const occasion = keepsOccasion ? currentOccasion : 'everyday';

  const result = await requestOutfit(app, occasion, [item]);
  const shownOutfit = findShownOutfit(app, occasion, (outfit) => containsItems(outfit, [item]));
  if (result !== 'noAlternative' || !shownOutfit) return result;
  await showEarlierOutfit(app, shownOutfit.id);
  return 'shown';
}

/** Returns to an outfit shown earlier today. Free. */
export async function showEarlierOutfit(app: AppContext, outfitId: string): Promise<void> {
  const today = getToday(app);
  await app.data.update((data) => {
    const outfit = data.outfits.get(outfitId);
    const isShown = data.dailySuggestions.get(today)?.shownOutfitIds.includes(outfitId);
    return outfit && isShown ? showOutfit(data, today, outfit) : {};
  });
  app.suggestion.setState({ unmetOccasion: null });
}

/** Keeps an item of the outfit on screen for the next outfits, or releases it. */
export function toggleKeptItem(app: AppContext, itemId: string): void {
  app.suggestion.setState(({ keptItemIds }) => ({ keptItemIds: toggleValue(keptItemIds, itemId) }));
}

/** Lists what can replace an item of the outfit on screen. */
export function getSwapOptions(app: AppContext, itemId: string): SwapOptions {
  const data = app.data.getState();
  const outfit = getCurrentOutfit(app);
  const item = data.items.get(itemId);
  if (!outfit || !item) return { suitableItems: [], otherItems: [] };
  const context = getOutfitContext(data, app.services.getNow(), outfit.occasion);
  return listSwapOptions(item, getRecords(data.items, outfit.itemIds), context);
}

/** Replaces one item of the outfit on screen. Free. A saved or worn outfit stays as it is, and a copy is shown. */
export function swapItem(app: AppContext, itemId: string, replacementId: string): Promise<void> {
  return app.data.update((data) => {
    const today = getToday(app);
    const outfit = getDailyOutfit(data, today);
    const replacement = data.items.get(replacementId);
    if (!outfit?.itemIds.includes(itemId) || !replacement) return {};
    const context = getOutfitContext(data, app.services.getNow(), outfit.occasion);
    const items = swapOutfitItem(getRecords(data.items, outfit.itemIds), itemId, replacement, context);
    if (!items) return {};
    const swapped = createOutfitRecord(
      app,
      { items, reason: buildReason(items, context.conditions) },
      context,
    );
    const id = isOutfitEditable(data, today, outfit) ? outfit.id : swapped.id;
    return showOutfit(data, today, { ...swapped, id }, swapped.itemIds);
  });
}

/** Saves a suggestion under a name such as "Rainy Tuesday" that no saved outfit has. */
export function saveSuggestedOutfit(app: AppContext, outfitId: string): Promise<void> {
  return app.data.update((data) => {
    const outfit = data.outfits.get(outfitId);
    if (!outfit || outfit.saved) return {};
    const savedNames = new Set(getSavedOutfits(data.outfits).map(({ name }) => name));
    const conditions = getDayConditions(data, app.services.getNow());
    const name = savedNames.has(outfit.name)
      ? buildOutfitName(conditions, outfit.occasion, savedNames)
      : outfit.name;
    return { outfits: upsertRecords(data.outfits, [{ ...outfit, name, saved: true }]) };
  });
}

/**
 * Raises the items' formality to the occasion's minimum, or marks them for sports, then requests the outfit.
 * Resolves to `noOutfit` while another category is still missing.
 */
export async function qualifyItemsForOccasion(
  app: AppContext,
  itemIds: readonly string[],
  occasion: Occasion,
): Promise<SuggestionResult> {
  const qualifyItem = (item: Item): Item => ({
    ...item,
    ...getQualifyingChanges(occasion),
    editedFields:
      occasion === 'sports' ? item.editedFields : [...new Set([...item.editedFields, 'formality' as const])],
  });
  await app.data.update(({ items }) => {
    const failingItems = getRecords(items, itemIds).filter((item) => !suitsOccasion(item, occasion));
    return { items: upsertRecords(items, failingItems.map(qualifyItem)) };
  });
  return selectOccasion(app, occasion);
}
