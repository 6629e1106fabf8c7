import type { KeyValueStorage } from '../services/keyValueStorage';
import type { Collections, Singletons, StoredData } from '../types/storedData';
import { COLLECTION_SCHEMAS, SINGLETON_SCHEMAS } from './schemas';

export const FORMAT_VERSION = 1;

const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as (keyof Collections)[];
const SINGLETON_NAMES = Object.keys(SINGLETON_SCHEMAS) as (keyof Singletons)[];

export interface LoadResult {
  data: StoredData;
  unreadableKeys: string[];
}

function serializeRecord(record: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, record });
}

/** Reads every record. `defaults` supplies the values that were never stored. */
export async function readStoredData(storage: KeyValueStorage, defaults: StoredData): Promise<LoadResult> {
  const rows = await storage.multiGet(await storage.getAllKeys());
  const collections = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, new Map<string, unknown>()]));
  const singletons: Record<string, unknown> = {};
  const unreadableKeys: string[] = [];

  for (const [key, value] of rows) {
    const [name = '', recordKey = ''] = key.split('/');
    try {
      if (name in COLLECTION_SCHEMAS) {
        collections[name]?.set(
          recordKey,
          COLLECTION_SCHEMAS[name as keyof Collections].parse(JSON.parse(value ?? '').record),
        );
      } else if (name in SINGLETON_SCHEMAS) {
        singletons[name] = SINGLETON_SCHEMAS[name as keyof Singletons].parse(JSON.parse(value ?? '').record);
      }
    } catch {
      unreadableKeys.push(key);
    }
  }
  return { data: { ...defaults, ...collections, ...singletons }, unreadableKeys };
}

/**
 * Writes the records of `next` that are not reference-equal to those of `previous`.
 * Referenced records are written first and removed last, so an interruption leaves no dangling reference.
 */
export async function writeChangedRecords(
  storage: KeyValueStorage,
  previous: StoredData,
  next: StoredData,
): Promise<void> {
  const changedNames = COLLECTION_NAMES.filter((name) => next[name] !== previous[name]);

  for (const name of changedNames) {
    const rows: [string, string][] = [];
    next[name].forEach((record, key) => {
      if (previous[name].get(key) !== record) rows.push([`${name}/${key}`, serializeRecord(record)]);
    });
    if (rows.length > 0) await storage.multiSet(rows);
  }
  for (const name of changedNames.reverse()) {
    const removedKeys = [...previous[name].keys()].filter((key) => !next[name].has(key));
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys.map((key) => `${name}/${key}`));
  }
  for (const name of SINGLETON_NAMES) {
    if (next[name] !== previous[name]) await storage.multiSet([[name, serializeRecord(next[name])]]);
  }
}
