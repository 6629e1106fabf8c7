import { removeOutfits } from '../domain/deletion';
import { getIdSetKey, getRecords, removeRecords, upsertRecords } from '../domain/records';
import { showPlannedOutfit, storeEditedOutfit } from '../domain/suggestion/dailyRecords';
import type { LocalDate } from '../types/calendar';
import type { Occasion, Outfit, Placement } from '../types/outfit';
import type { AppContext } from './appContext';
import { getToday } from './clockActions';

export interface OutfitDetails {
  name: string;
  occasion: Occasion;
}

export function updateOutfitDetails(
  app: AppContext,
  outfitId: string,
  details: OutfitDetails,
): Promise<void> {
  return app.data.update((data) => {
    const outfit = data.outfits.get(outfitId);
    return outfit ? storeEditedOutfit(data, getToday(app), { ...outfit, ...details }) : {};
  });
}

/** Creates the outfit, or replaces the one that has `outfitId`. */
export function saveCanvasOutfit(
  app: AppContext,
  outfitId: string,
  placements: Placement[],
  details: OutfitDetails,
): Promise<void> {
  return app.data.update((data) => {
    const previous = data.outfits.get(outfitId);
    const itemIds = placements.map((placement) => placement.itemId);
    const hasSameItems = previous !== undefined && getIdSetKey(previous.itemIds) === getIdSetKey(itemIds);
    const outfit: Outfit = {
      ...details,
      id: outfitId,
      itemIds,
      placements,
      source: hasSameItems ? previous.source : 'manual',
      reason: hasSameItems ? previous.reason : null,
      saved: true,
      createdAt: previous?.createdAt ?? app.services.getNow().toISOString(),
    };
    return storeEditedOutfit(data, getToday(app), outfit);
  });
}

/** An outfit that a daily suggestion refers to stays as an unsaved suggestion, so Today does not change. */
export function deleteOutfit(app: AppContext, outfitId: string): Promise<void> {
  return app.data.update((data) => {
    const withoutOutfit = removeOutfits(data, [outfitId]);
    const wasSuggested = [...data.dailySuggestions.values()].some(({ shownOutfitIds }) =>
      shownOutfitIds.includes(outfitId),
    );
    if (!wasSuggested) return withoutOutfit;
    return {
      plannedOutfits: withoutOutfit.plannedOutfits,
      outfits: upsertRecords(
        data.outfits,
        getRecords(data.outfits, [outfitId]).map((outfit) => ({ ...outfit, saved: false })),
      ),
    };
  });
}

export function planOutfit(app: AppContext, date: LocalDate, outfitId: string): Promise<void> {
  return app.data.update((data) => {
    const outfit = data.outfits.get(outfitId);
    if (!outfit) return {};
    return {
      // `applyPlan` skips an outfit that today has already shown.
      ...(date === getToday(app) && showPlannedOutfit(data, date, outfit)),
      plannedOutfits: upsertRecords(data.plannedOutfits, [{ date, outfitId }]),
    };
  });
}

export function removePlannedOutfit(app: AppContext, date: LocalDate): Promise<void> {
  return app.data.update(({ plannedOutfits }) => ({ plannedOutfits: removeRecords(plannedOutfits, [date]) }));
}
