import type { LocalDate } from '../../types/calendar';
import type { Outfit } from '../../types/outfit';
import type { StoredData } from '../../types/storedData';
import { addDays } from '../dates';
import { getReferencedOutfitIds } from '../maintenance';
import { getRecords, removeRecords, upsertRecords } from '../records';
import { isOutfitWorn } from '../wear';
import { RECENT_DAY_COUNT } from './variety';

export type DailyRecords = Pick<StoredData, 'outfits' | 'dailySuggestions'>;

export function getDailyOutfit(data: DailyRecords, date: LocalDate): Outfit | undefined {
  const suggestion = data.dailySuggestions.get(date);
  return suggestion && data.outfits.get(suggestion.outfitId);
}

export function isOutfitPlanned(data: StoredData, date: LocalDate, outfitId: string): boolean {
  return data.plannedOutfits.get(date)?.outfitId === outfitId;
}

/** Makes `outfit` the outfit of `date`. A new one goes after the outfits shown before. */
export function showOutfit(
  data: StoredData,
  date: LocalDate,
  outfit: Outfit,
  chosenItemIds: readonly string[] = [],
): DailyRecords {
  const previous = data.dailySuggestions.get(date);
  return {
    outfits: upsertRecords(data.outfits, [outfit]),
    dailySuggestions: upsertRecords(data.dailySuggestions, [
      {
        date,
        outfitId: outfit.id,
        weatherSnapshotId: data.weatherSnapshot?.id ?? null,
        occasion: outfit.occasion,
        shownOutfitIds: [...new Set([...(previous?.shownOutfitIds ?? []), outfit.id])],
        chosenItemIds: [...new Set([...(previous?.chosenItemIds ?? []), ...chosenItemIds])],
      },
    ]),
  };
}

/** Whether an outfit of `date` may be edited in place, because the user has not saved, planned or worn it. */
export function isOutfitEditable(data: StoredData, date: LocalDate, outfit: Outfit): boolean {
  return (
    !outfit.saved &&
    !isOutfitPlanned(data, date, outfit.id) &&
    !isOutfitWorn(data.wearRecords.get(date), outfit.id)
  );
}

/** Shows the planned `outfit`, unless the outfit that `date` already has is worn. */
export function showPlannedOutfit(data: StoredData, date: LocalDate, outfit: Outfit): Partial<DailyRecords> {
  const suggestion = data.dailySuggestions.get(date);
  const isWorn = suggestion && isOutfitWorn(data.wearRecords.get(date), suggestion.outfitId);
  return isWorn ? {} : showOutfit(data, date, outfit);
}

/** Stores an `outfit` that the user edited. When `date` has shown it, its items count as chosen by the user. */
export function storeEditedOutfit(data: StoredData, date: LocalDate, outfit: Outfit): Partial<DailyRecords> {
  const outfits = upsertRecords(data.outfits, [outfit]);
  const suggestion = data.dailySuggestions.get(date);
  if (!suggestion?.shownOutfitIds.includes(outfit.id)) return { outfits };
  const chosenItemIds = [...new Set([...(suggestion.chosenItemIds ?? []), ...outfit.itemIds])];
  return {
    outfits,
    dailySuggestions: upsertRecords(data.dailySuggestions, [{ ...suggestion, chosenItemIds }]),
  };
}

/**
 * Removes `outfit` from `date`, whose latest remaining outfit, if any, replaces it.
 * The record stays for `removeExpiredSuggestions`, because another date can refer to it.
 */
export function withdrawOutfit(data: StoredData, date: LocalDate, outfit: Outfit): Partial<DailyRecords> {
  const suggestion = data.dailySuggestions.get(date);
  const shownOutfitIds = suggestion?.shownOutfitIds.filter((id) => id !== outfit.id) ?? [];
  const latest = getRecords(data.outfits, shownOutfitIds).at(-1);
  return {
    dailySuggestions:
      suggestion && latest
        ? upsertRecords(data.dailySuggestions, [
            { ...suggestion, shownOutfitIds, outfitId: latest.id, occasion: latest.occasion },
          ])
        : removeRecords(data.dailySuggestions, [date]),
  };
}

/** Removes the suggestions that variety no longer reads, then each unsaved outfit that nothing refers to. */
export function removeExpiredSuggestions(data: StoredData, today: LocalDate): Partial<DailyRecords> {
  const firstRecentDate = addDays(today, -RECENT_DAY_COUNT);
  const expiredDates = [...data.dailySuggestions.keys()].filter((date) => date < firstRecentDate);
  const dailySuggestions = removeRecords(data.dailySuggestions, expiredDates);
  const referencedIds = new Set(getReferencedOutfitIds({ ...data, dailySuggestions }));
  const unreferencedIds = [...data.outfits.values()]
    .filter((outfit) => !outfit.saved && !referencedIds.has(outfit.id))
    .map((outfit) => outfit.id);
  if (expiredDates.length === 0 && unreferencedIds.length === 0) return {};
  return { dailySuggestions, outfits: removeRecords(data.outfits, unreferencedIds) };
}
