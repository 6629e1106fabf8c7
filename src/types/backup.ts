import type { Settings } from './settings';
import type { Collections } from './storedData';

/** Drafts, the entitlement, the usage counter and the weather belong to one phone, and are not exported. */
export type BackupCollections = Omit<Collections, 'drafts'>;

export interface Backup extends BackupCollections {
  /** ISO 8601 timestamp. */
  exportedAt: string;
  settings: Partial<Settings>;
}

export interface ImportPreview {
  exportedAt: string;
  newItemCount: number;
  /** Items of the backup that the closet already has. They stay as they are. */
  existingItemCount: number;
  /** Saved outfits only. */
  newOutfitCount: number;
  /** Days that gain a worn or planned outfit. */
  newCalendarDayCount: number;
  /** Items on the phone whose lost image the backup restores. */
  restoredPhotoCount: number;
  /** New items whose image the backup lacks. */
  missingPhotoCount: number;
  restoresSettings: boolean;
  /** The closet's size after the import. */
  totalItemCount: number;
}
