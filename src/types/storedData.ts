import type { LocalDate, PlannedOutfit, WearRecord } from './calendar';
import type { Item } from './item';
import type { DailySuggestion, Outfit } from './outfit';
import type { CachedEntitlement, UsageCounter } from './premium';
import type { Settings } from './settings';
import type { WeatherSnapshot } from './weather';

export interface Collections {
  items: ReadonlyMap<string, Item>;
  /** Photos under review that are not in the closet yet. */
  drafts: ReadonlyMap<string, Item>;
  outfits: ReadonlyMap<string, Outfit>;
  wearRecords: ReadonlyMap<LocalDate, WearRecord>;
  plannedOutfits: ReadonlyMap<LocalDate, PlannedOutfit>;
  dailySuggestions: ReadonlyMap<LocalDate, DailySuggestion>;
}

export interface Singletons {
  settings: Settings;
  entitlement: CachedEntitlement | null;
  usage: UsageCounter | null;
  weatherSnapshot: WeatherSnapshot | null;
  /** ISO 8601 trigger times of the scheduled notifications. One in the past has fired. */
  notificationTimes: string[];
}

export type StoredData = Collections & Singletons;
