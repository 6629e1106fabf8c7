import type { SuggestRequest } from '../api/wardrobeApi';
import { getRecords } from '../domain/records';
import { filterCandidates, listCandidateItems, type Candidates } from '../domain/suggestion/candidates';
import { getDayConditions } from '../domain/suggestion/conditions';
import { findFallbackOutfit } from '../domain/suggestion/fallback';
import type { OutfitContext } from '../domain/suggestion/revision';
import { isValidOutfit } from '../domain/suggestion/validity';
import { getOutfitHistory, hasPreviousTop, isOutfitShown } from '../domain/suggestion/variety';
import { buildOutfitName, buildReason } from '../domain/suggestion/wording';
import { CONDITION_LABELS, getExpectedPrecipitation, type WeatherOutlook } from '../domain/weather';
import { CATEGORIES, type Item } from '../types/item';
import type { Occasion, Outfit } from '../types/outfit';
import type { StoredData } from '../types/storedData';
import type { AppContext } from './appContext';

/** Leaves time to store and draw the fallback outfit within 2 s. */
export const SERVER_TIMEOUT_MS = 1700;
/** The server's limits for one request are 5,000 items and 500 sets. */
const MAX_SENT_ITEM_COUNT = 5000;
const MAX_EXCLUDED_SET_COUNT = 500;

interface OutfitSelection {
  items: Item[];
  reason: string | null;
}

export function getOutfitContext(data: StoredData, time: Date, occasion: Occasion): OutfitContext {
  const conditions = getDayConditions(data, time);
  const history = getOutfitHistory(data, conditions.date);
  return { closet: [...data.items.values()], conditions, occasion, history };
}

export function buildSuggestRequest(
  candidates: Candidates,
  { occasion, history }: OutfitContext,
  outlook: WeatherOutlook,
  warmthOffset: number,
): SuggestRequest {
  const isOverLimit = listCandidateItems(candidates).length > MAX_SENT_ITEM_COUNT;
  const maxSlotSize = isOverLimit ? MAX_SENT_ITEM_COUNT / CATEGORIES.length : Infinity;
  const precipitation = getExpectedPrecipitation(outlook);
  return {
    items: CATEGORIES.flatMap((category) =>
      candidates.slots[category].slice(0, maxSlotSize).map((item) => ({
        id: item.id,
        category,
        type: item.type,
        colors: item.colors,
        warmth: item.warmth,
        formality: item.formality,
        // Yesterday's top stays marked as such after it has also been shown today.
        daysSinceLastUse: history.previousTopIds.has(item.id) ? 1 : history.daysSinceLastUse.get(item.id),
        favorite: item.favorite,
      })),
    ),
    occasion,
    weather: {
      // The mean, so that the server derives the same target warmth as the candidate filter.
      tempC: outlook.meanTempC,
      feelsLikeC: outlook.feelsLikeC,
      minFeelsLikeC: outlook.minFeelsLikeC,
      precipProb: outlook.maxPrecipProb,
      conditions: precipitation ? CONDITION_LABELS[precipitation.kind] : outlook.conditions,
    },
    lockedItemIds: candidates.lockedItems.map((item) => item.id),
    excludedItemIdSets: history.recentItemIdSets.slice(0, MAX_EXCLUDED_SET_COUNT),
    warmthOffset,
    isOuterwearRequired: candidates.isOuterwearRequired,
  };
}

/** Resolves to null when the server fails, exceeds the timeout or returns an invalid outfit. */
async function fetchServerOutfit(
  app: AppContext,
  request: SuggestRequest,
  candidates: Candidates,
): Promise<OutfitSelection | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), SERVER_TIMEOUT_MS);
  try {
    const response = await app.services.api.suggestOutfit(request, controller.signal);
    const candidateItems = new Map(listCandidateItems(candidates).map((item) => [item.id, item]));
    const items = getRecords(candidateItems, response.itemIds);
    const isValid =
      items.length === response.itemIds.length &&
      candidates.lockedItems.every((item) => items.includes(item)) &&
      isValidOutfit(items, candidates.isOuterwearRequired);
    return isValid ? { items, reason: response.reason } : null;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves to the server's outfit, else the fallback's, or null when the closet has none. Stores nothing. */
export async function selectOutfit(
  app: AppContext,
  context: OutfitContext,
  lockedItems: readonly Item[] = [],
): Promise<OutfitSelection | null> {
  const { closet, conditions, occasion, history } = context;
  const candidates = filterCandidates(closet, conditions, occasion, lockedItems);
  const fallbackItems = findFallbackOutfit(candidates, conditions, history);
  if (!fallbackItems) return null;
  const fallback = { items: fallbackItems, reason: buildReason(fallbackItems, conditions) };
  if (!app.session.getState().isOnline || !conditions.outlook) return fallback;

  const { warmthOffset } = app.data.getState().settings;
  const request = buildSuggestRequest(candidates, context, conditions.outlook, warmthOffset);
  const selection = await fetchServerOutfit(app, request, candidates);
  if (!selection) return fallback;
  const repeatsAvoidably = [isOutfitShown, hasPreviousTop].some(
    (isRepeated) => isRepeated(selection.items, history) && !isRepeated(fallbackItems, history),
  );
  return repeatsAvoidably ? fallback : selection;
}

/** False when an item was edited or deleted while `selectOutfit` waited for the server. */
export function isSelectionCurrent(data: StoredData, selection: OutfitSelection): boolean {
  return selection.items.every((item) => data.items.get(item.id) === item);
}

export function createOutfitRecord(
  { services }: AppContext,
  { items, reason }: OutfitSelection,
  { conditions, occasion }: OutfitContext,
): Outfit {
  return {
    id: services.createId(),
    name: buildOutfitName(conditions, occasion),
    itemIds: items.map((item) => item.id),
    occasion,
    source: 'ai',
    reason,
    saved: false,
    createdAt: services.getNow().toISOString(),
    placements: null,
  };
}
