import { getIdSetKey, removeRecords, upsertRecords } from '../domain/records';
import type { LocalDate, WornOutfit } from '../types/calendar';
import type { Outfit } from '../types/outfit';
import type { AppContext } from './appContext';

/** Replaces what was worn on `date`. A day left with no outfit loses its record. */
function updateWornOutfits(
  app: AppContext,
  date: LocalDate,
  getOutfits: (wornOutfits: WornOutfit[]) => WornOutfit[],
): Promise<void> {
  return app.data.update(({ wearRecords }) => {
    const outfits = getOutfits(wearRecords.get(date)?.outfits ?? []);
    return {
      wearRecords:
        outfits.length > 0
          ? upsertRecords(wearRecords, [{ date, outfits }])
          : removeRecords(wearRecords, [date]),
    };
  });
}

export function markOutfitWorn(app: AppContext, outfit: Outfit, date: LocalDate): Promise<void> {
  return updateWornOutfits(app, date, (wornOutfits) => [
    ...wornOutfits.filter((worn) => worn.outfitId !== outfit.id),
    { outfitId: outfit.id, itemIds: outfit.itemIds },
  ]);
}

export function unmarkOutfitWorn(app: AppContext, outfitId: string, date: LocalDate): Promise<void> {
  return updateWornOutfits(app, date, (wornOutfits) =>
    wornOutfits.filter((worn) => worn.outfitId !== outfitId),
  );
}

/** Sets the items of the day's outfit at `index`. It stays linked to its outfit while they are the same. */
export function setWornItems(
  app: AppContext,
  date: LocalDate,
  index: number,
  itemIds: string[],
): Promise<void> {
  const worn = app.data.getState().wearRecords.get(date)?.outfits[index];
  const outfitId = worn && getIdSetKey(worn.itemIds) === getIdSetKey(itemIds) ? worn.outfitId : null;
  return setWornOutfit(app, date, index, { outfitId, itemIds });
}

/** Sets the day's outfit at `index`. An index past the end appends it, and null removes it. */
export function setWornOutfit(
  app: AppContext,
  date: LocalDate,
  index: number,
  outfit: WornOutfit | null,
): Promise<void> {
  return updateWornOutfits(app, date, (wornOutfits) => [
    ...wornOutfits.slice(0, index),
    ...(outfit ? [outfit] : []),
    ...wornOutfits.slice(index + 1),
  ]);
}
