import type { LocalDate } from '../../types/calendar';
import type { Outfit } from '../../types/outfit';
import type { StoredData } from '../../types/storedData';
import { addDays } from '../dates';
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

/** Takes `outfit` off `date`. The latest remaining outfit of that date, if any, becomes its outfit. */
export function withdrawOutfit(data: StoredData, date: LocalDate, outfit: Outfit): DailyRecords {
  const suggestion = data.dailySuggestions.get(date);
  const shownOutfitIds = suggestion?.shownOutfitIds.filter((id) => id !== outfit.id) ?? [];
  const latest = getRecords(data.outfits, shownOutfitIds).at(-1);
  return {
    outfits: isOutfitEditable(data, date, outfit) ? removeRecords(data.outfits, [outfit.id]) : data.outfits,
    dailySuggestions:
      suggestion && latest
        ? upsertRecords(data.dailySuggestions, [
            { ...suggestion, shownOutfitIds, outfitId: latest.id, occasion: latest.occasion },
          ])
        : removeRecords(data.dailySuggestions, [date]),
  };
}

/** Removes the suggestions that variety no longer reads, and their unsaved outfits. Wear records keep their items. */
export function removeExpiredSuggestions(data: StoredData, today: LocalDate): Partial<DailyRecords> {
  const firstRecentDate = addDays(today, -RECENT_DAY_COUNT);
  const expired = [...data.dailySuggestions.values()].filter(({ date }) => date < firstRecentDate);
  if (expired.length === 0) return {};
  const plannedIds = new Set([...data.plannedOutfits.values()].map((plan) => plan.outfitId));
  const outfitIds = expired
    .flatMap((suggestion) => suggestion.shownOutfitIds)
    .filter((id) => !data.outfits.get(id)?.saved && !plannedIds.has(id));
  return {
    outfits: removeRecords(data.outfits, outfitIds),
    dailySuggestions: removeRecords(
      data.dailySuggestions,
      expired.map(({ date }) => date),
    ),
  };
}
