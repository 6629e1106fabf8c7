import type { LocalDate, WearRecord } from '../types/calendar';

export interface WearSummary {
  wearCount: number;
  lastWornDate: LocalDate;
}

/** Keyed by item id. An item that was never worn has no entry. */
export type WearSummaries = ReadonlyMap<string, WearSummary>;

type WearRecords = ReadonlyMap<LocalDate, WearRecord>;

const summaryCache = new WeakMap<WearRecords, WearSummaries>();

/** Counts each item once a day, also when several of that day's outfits include it. */
export function summarizeWear(wearRecords: WearRecords): WearSummaries {
  const cached = summaryCache.get(wearRecords);
  if (cached) return cached;

  const summaries = new Map<string, WearSummary>();
  for (const { date, outfits } of wearRecords.values()) {
    for (const itemId of new Set(outfits.flatMap((outfit) => outfit.itemIds))) {
      const summary = summaries.get(itemId) ?? { wearCount: 0, lastWornDate: date };
      summary.wearCount += 1;
      if (date > summary.lastWornDate) summary.lastWornDate = date;
      summaries.set(itemId, summary);
    }
  }
  summaryCache.set(wearRecords, summaries);
  return summaries;
}

export function isOutfitWorn(wearRecord: WearRecord | undefined, outfitId: string): boolean {
  return wearRecord?.outfits.some((outfit) => outfit.outfitId === outfitId) ?? false;
}
