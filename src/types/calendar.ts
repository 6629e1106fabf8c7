/** A date in the phone's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** The item ids are copied from the outfit, so that history survives its editing or deletion. */
export interface WornOutfit {
  outfitId: string | null;
  itemIds: string[];
}

export interface WearRecord {
  date: LocalDate;
  outfits: WornOutfit[];
}

export interface PlannedOutfit {
  date: LocalDate;
  outfitId: string;
}
