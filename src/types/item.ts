export const CATEGORIES = ['top', 'bottom', 'shoes', 'outerwear', 'accessory'] as const;
export type Category = (typeof CATEGORIES)[number];

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

export const AI_STATUSES = ['pending', 'done', 'failed'] as const;
export type AiStatus = (typeof AI_STATUSES)[number];

export const DETECTED_FIELDS = ['category', 'type', 'colors', 'seasons', 'warmth', 'formality'] as const;
export type DetectedField = (typeof DETECTED_FIELDS)[number];

export const MAX_COLOR_COUNT = 3;
export const MAX_TYPE_LENGTH = 40;

/** Paths are file names inside the `ImageStore`; the absolute directory changes with iOS app updates. */
export interface ItemImages {
  imageOriginalPath: string;
  imageCutoutPath: string | null;
  /** A small copy of the displayed image, for tiles. */
  imageThumbnailPath: string;
  /** Width divided by height of the displayed image. */
  imageAspectRatio: number;
  /** True when the user chose the original photo over the cut-out. */
  prefersOriginalImage: boolean;
}

export type SourceImages = Pick<ItemImages, 'imageOriginalPath' | 'imageCutoutPath' | 'prefersOriginalImage'>;

export interface Item extends ItemImages {
  id: string;
  /** Null until detection or the user sets it. */
  category: Category | null;
  /** A catalog type, free text, or empty while unknown. */
  type: string;
  alternativeTypes: string[];
  /** Hex values, main color first. */
  colors: string[];
  seasons: Season[];
  /** 1 (lightest) to 5. */
  warmth: number;
  /** 1 (most casual) to 5. */
  formality: number;
  /** Null means that the type decides. */
  sportsOverride: boolean | null;
  price: number | null;
  brand: string;
  notes: string;
  tags: string[];
  favorite: boolean;
  isInLaundry: boolean;
  isArchived: boolean;
  isExcludedFromSuggestions: boolean;
  /** ISO 8601 timestamp. */
  createdAt: string;
  aiStatus: AiStatus;
  /** Fields that the user set. Late detection and type defaults leave them unchanged. */
  editedFields: DetectedField[];
}
