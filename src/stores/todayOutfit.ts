import { getRecords } from '../domain/records';
import { getDayConditions } from '../domain/suggestion/conditions';
import { getDailyOutfit, isOutfitPlanned } from '../domain/suggestion/dailyRecords';
import { findClosetGap, type ClosetGap } from '../domain/suggestion/eligibility';
import { findCoatToTake, findPlanWarning, type PlanWarning } from '../domain/suggestion/revision';
import { isOutfitWorn } from '../domain/wear';
import type { Item } from '../types/item';
import type { Occasion, Outfit } from '../types/outfit';
import type { StoredData } from '../types/storedData';
import type { SuggestionState } from './suggestionStore';

export interface ReadyOutfit {
  status: 'ready';
  outfit: Outfit;
  items: Item[];
  /** Today's outfits, oldest first. Includes `outfit`. */
  shownOutfits: Outfit[];
  keptItemIds: string[];
  isWorn: boolean;
  isPlanned: boolean;
  /** Set only for a planned outfit. */
  planWarning: PlanWarning | null;
  /** Set when the weather needs outerwear that the outfit lacks. */
  coatToTake: Item | null;
  /** True when there is no forecast, so that the season alone decided. */
  isSeasonOnly: boolean;
}

/**
 * `incomplete` with the occasion `everyday` is the empty closet.
 * `failed` means that storage failed; `prepareDailyOutfits` retries.
 */
export type TodayOutfit = { occasion: Occasion } & (
  ReadyOutfit | { status: 'incomplete'; gap: ClosetGap } | { status: 'loading' } | { status: 'failed' }
);

/** Derives what Today's outfit card shows. `occasion` is the selected chip. */
export function getTodayOutfit(data: StoredData, state: SuggestionState, now: Date): TodayOutfit {
  const closet = [...data.items.values()];
  const conditions = getDayConditions(data, now);
  const { date } = conditions;
  const outfit = getDailyOutfit(data, date);
  const occasion = state.pendingOccasion ?? outfit?.occasion ?? data.settings.defaultOccasion;

  const closetGap = outfit ? null : findClosetGap(closet, 'everyday');
  if (closetGap) return { status: 'incomplete', gap: closetGap, occasion };
  const occasionGap = state.unmetOccasion && findClosetGap(closet, state.unmetOccasion);
  if (occasionGap) return { status: 'incomplete', gap: occasionGap, occasion: occasionGap.occasion };
  if (!outfit) return { status: state.hasSaveFailed ? 'failed' : 'loading', occasion };

  const items = getRecords(data.items, outfit.itemIds);
  const isPlanned = isOutfitPlanned(data, date, outfit.id);
  return {
    status: 'ready',
    occasion,
    outfit,
    items,
    shownOutfits: getRecords(data.outfits, data.dailySuggestions.get(date)?.shownOutfitIds ?? []),
    keptItemIds: outfit.itemIds.filter((id) => state.keptItemIds.includes(id)),
    isWorn: isOutfitWorn(data.wearRecords.get(date), outfit.id),
    isPlanned,
    planWarning: isPlanned ? findPlanWarning(items, conditions) : null,
    coatToTake: findCoatToTake(items, closet, conditions),
    isSeasonOnly: conditions.outlook === null,
  };
}
