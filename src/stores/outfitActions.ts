import { removeOutfits } from '../domain/deletion';
import { getRecords, removeRecords, upsertRecords } from '../domain/records';
import type { LocalDate } from '../types/calendar';
import type { Occasion, Outfit, Placement } from '../types/outfit';
import type { AppContext } from './appContext';

export interface OutfitDetails {
  name: string;
  occasion: Occasion;
}

export function updateOutfitDetails(
  app: AppContext,
  outfitId: string,
  details: OutfitDetails,
): Promise<void> {
  return app.data.update(({ outfits }) => ({
    outfits: upsertRecords(
      outfits,
      getRecords(outfits, [outfitId]).map((outfit) => ({ ...outfit, ...details })),
    ),
  }));
}

/** Creates the outfit, or replaces the one that has `outfitId`. */
export function saveCanvasOutfit(
  app: AppContext,
  outfitId: string,
  placements: Placement[],
  details: OutfitDetails,
): Promise<void> {
  return app.data.update(({ outfits }) => {
    const previous = outfits.get(outfitId);
    const itemIds = placements.map((placement) => placement.itemId);
    const hasSameItems =
      previous?.itemIds.length === itemIds.length && itemIds.every((id) => previous.itemIds.includes(id));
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
    return { outfits: upsertRecords(outfits, [outfit]) };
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
  return app.data.update(({ plannedOutfits }) => ({
    plannedOutfits: upsertRecords(plannedOutfits, [{ date, outfitId }]),
  }));
}

export function removePlannedOutfit(app: AppContext, date: LocalDate): Promise<void> {
  return app.data.update(({ plannedOutfits }) => ({ plannedOutfits: removeRecords(plannedOutfits, [date]) }));
}
