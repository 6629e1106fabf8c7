import type { Backup, ImportPreview } from '../types/backup';
import type { WearRecord, WornOutfit } from '../types/calendar';
import type { Item } from '../types/item';
import type { Outfit } from '../types/outfit';
import type { Settings } from '../types/settings';
import type { StoredData } from '../types/storedData';
import { getImagePaths } from './garments';
import { repairReferences } from './maintenance';
import { getIdSetKey } from './records';
import { clearOutdatedReasons } from './suggestion/reasons';

type MergeRecord<Value> = (local: Value, imported: Value) => Value;

function mergeCollection<Value>(
  local: ReadonlyMap<string, Value>,
  imported: ReadonlyMap<string, Value>,
  mergeRecord: MergeRecord<Value> = (localRecord) => localRecord,
): ReadonlyMap<string, Value> {
  const merged = new Map(local);
  imported.forEach((record, key) => {
    const localRecord = local.get(key);
    merged.set(key, localRecord ? mergeRecord(localRecord, record) : record);
  });
  return merged;
}

/** An unsaved outfit is invisible and expires, so the backup's saved version replaces it. */
function mergeOutfit(local: Outfit, imported: Outfit): Outfit {
  return imported.saved && !local.saved ? imported : local;
}

function getWornOutfitKey({ outfitId, itemIds }: WornOutfit): string {
  return outfitId ?? getIdSetKey(itemIds);
}

function mergeWearRecord(local: WearRecord, imported: WearRecord): WearRecord {
  const localKeys = new Set(local.outfits.map(getWornOutfitKey));
  const addedOutfits = imported.outfits.filter((worn) => !localKeys.has(getWornOutfitKey(worn)));
  return addedOutfits.length > 0 ? { ...local, outfits: [...local.outfits, ...addedOutfits] } : local;
}

function shouldRestoreSettings(data: StoredData): boolean {
  return data.items.size === 0;
}

/** A city that was entered on this phone is newer than the backup's location setting. */
function restoreSettings(settings: Settings, backup: Backup): Settings {
  const restored = { ...settings, ...backup.settings };
  return {
    ...restored,
    manualCity: settings.manualCity ?? restored.manualCity,
    hasCompletedOnboarding: settings.hasCompletedOnboarding,
  };
}

/** Adds the records that `data` lacks and deletes none. On a key conflict, `data` takes precedence. */
export function mergeBackup(data: StoredData, backup: Backup): StoredData {
  const items = mergeCollection(data.items, backup.items);
  // A backup has dangling references when a record was in quarantine during the export.
  const imported = repairReferences({ ...backup, items, drafts: new Map() }, () => false);
  const importedOutfits = clearOutdatedReasons(imported.outfits, backup.items, items);
  return {
    ...data,
    items,
    outfits: mergeCollection(data.outfits, importedOutfits, mergeOutfit),
    wearRecords: mergeCollection(data.wearRecords, imported.wearRecords, mergeWearRecord),
    plannedOutfits: mergeCollection(data.plannedOutfits, imported.plannedOutfits),
    dailySuggestions: mergeCollection(data.dailySuggestions, imported.dailySuggestions),
    settings: shouldRestoreSettings(data) ? restoreSettings(data.settings, backup) : data.settings,
  };
}

export function getNewItems(data: StoredData, backup: Backup): Item[] {
  return [...backup.items.values()].filter((item) => !data.items.has(item.id));
}

export interface ImageInventory {
  storedPaths: ReadonlySet<string>;
  archivedPaths: ReadonlySet<string>;
}

/** Returns the images of `item` that the phone has lost and the backup holds. */
export function getRestorablePaths(item: Item, { storedPaths, archivedPaths }: ImageInventory): string[] {
  return getImagePaths(item).filter((path) => !storedPaths.has(path) && archivedPaths.has(path));
}

function getChangedRecords<Value>(
  previous: ReadonlyMap<string, Value>,
  next: ReadonlyMap<string, Value>,
): Value[] {
  return [...next].filter(([key, record]) => previous.get(key) !== record).map(([, record]) => record);
}

export function getImportPreview(data: StoredData, backup: Backup, images: ImageInventory): ImportPreview {
  const merged = mergeBackup(data, backup);
  const newItems = getNewItems(data, backup);
  const calendarRecords = [
    ...getChangedRecords(data.wearRecords, merged.wearRecords),
    ...getChangedRecords(data.plannedOutfits, merged.plannedOutfits),
  ];
  const hasMissingImage = (item: Item): boolean =>
    getImagePaths(item).some((path) => !images.archivedPaths.has(path));
  return {
    exportedAt: backup.exportedAt,
    newItemCount: newItems.length,
    existingItemCount: backup.items.size - newItems.length,
    newOutfitCount: getChangedRecords(data.outfits, merged.outfits).filter((outfit) => outfit.saved).length,
    newCalendarDayCount: new Set(calendarRecords.map((record) => record.date)).size,
    restoredPhotoCount: [...data.items.values()].filter((item) => getRestorablePaths(item, images).length > 0)
      .length,
    missingPhotoCount: newItems.filter(hasMissingImage).length,
    restoresSettings: shouldRestoreSettings(data),
    totalItemCount: merged.items.size,
  };
}

export function hasImportChanges(preview: ImportPreview): boolean {
  const { newItemCount, newOutfitCount, newCalendarDayCount, restoredPhotoCount } = preview;
  return (
    preview.restoresSettings || newItemCount + newOutfitCount + newCalendarDayCount + restoredPhotoCount > 0
  );
}
