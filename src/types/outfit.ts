import type { LocalDate } from './calendar';

export const OCCASIONS = ['everyday', 'work', 'sports', 'date', 'party'] as const;
export type Occasion = (typeof OCCASIONS)[number];

export const MIN_OUTFIT_SIZE = 2;
export const MAX_OUTFIT_SIZE = 6;
export const MAX_OUTFIT_NAME_LENGTH = 40;

/** The transform of one item on a square board. Lengths are fractions of the board's side. */
export interface Placement {
  itemId: string;
  centerX: number;
  centerY: number;
  /** The long edge of the item's image. */
  size: number;
  /** Clockwise, in degrees. */
  rotation: number;
}

export interface Outfit {
  id: string;
  name: string;
  itemIds: string[];
  occasion: Occasion;
  source: 'ai' | 'manual';
  reason: string | null;
  saved: boolean;
  /** ISO 8601 timestamp. */
  createdAt: string;
  /** Back to front. Null means the automatic flat lay. */
  placements: Placement[] | null;
}

export interface DailySuggestion {
  date: LocalDate;
  /** The outfit that Today, the widget and the notification show. */
  outfitId: string;
  weatherSnapshotId: string | null;
  occasion: Occasion;
  /** Every outfit shown on this date, oldest first. Includes `outfitId`. */
  shownOutfitIds: string[];
  /** Items that the user kept, styled or swapped in on this date. A weather change never removes them. */
  chosenItemIds?: string[];
}
