import { getRecordKey } from '../domain/records';
import type { Collections, StoredData } from '../types/storedData';
import { FORMAT_VERSION, parseRecord } from './migrations';
import { COLLECTION_NAMES, SINGLETON_NAMES, type RecordName } from './schemas';

/** A key and its value. Null means that the key is absent. */
export type Row = readonly [key: string, value: string | null];

/**
 * In UTF-16 code units, each at most three bytes of UTF-8.
 * Android can write a row larger than its 2 MB cursor window, but every later read of it fails.
 */
export const MAX_ROW_LENGTH = 500_000;

export function getStorageKey(name: keyof Collections, recordKey: string): string {
  return `${name}/${recordKey}`;
}

/** Returns undefined for a key that this version of the app does not own. */
export function getRecordName(key: string): RecordName | undefined {
  return (
    COLLECTION_NAMES.find((name) => key.startsWith(`${name}/`)) ??
    SINGLETON_NAMES.find((name) => key === name)
  );
}

export function serializeRecord(record: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, record });
}

export interface DataBuilder {
  data: StoredData;
  /** Returns false, and changes nothing, when the row is invalid, newer, or stored under the wrong key. */
  addRow(row: Row): boolean;
}

/** Assembles `StoredData` from rows. `defaults` supplies the values that no row holds. */
export function createDataBuilder(defaults: StoredData): DataBuilder {
  const collections = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, new Map<string, unknown>()]));
  const data: StoredData = { ...defaults, ...collections };

  function addRecord(key: string, name: RecordName, record: unknown, version: number): void {
    if (name === 'settings') {
      data.settings = { ...defaults.settings, ...parseRecord(name, record, version) };
    } else if (key === name) {
      Object.assign(data, { [name]: parseRecord(name, record, version) });
    } else {
      const collectionName = name as keyof Collections;
      const parsedRecord = parseRecord(collectionName, record, version);
      const recordKey = getRecordKey(parsedRecord);
      if (key !== getStorageKey(collectionName, recordKey)) {
        throw new Error(`key "${key}" holds the record "${recordKey}"`);
      }
      collections[name]?.set(recordKey, parsedRecord);
    }
  }

  return {
    data,
    addRow([key, value]) {
      const name = getRecordName(key);
      if (!name || value === null) return false;
      try {
        const { record, version } = JSON.parse(value);
        addRecord(key, name, record, version);
        return true;
      } catch {
        return false;
      }
    },
  };
}

/**
 * Returns the rows that turn `previous` into `next`, in batches to apply in order. Records are compared by reference.
 * A referenced record is written first and removed last, so an interruption leaves no dangling reference.
 */
export function getChangedRowBatches(previous: StoredData, next: StoredData): Row[][] {
  const changedNames = COLLECTION_NAMES.filter((name) => next[name] !== previous[name]);
  const writes = changedNames.map((name) => {
    const rows: Row[] = [];
    next[name].forEach((record, key) => {
      if (previous[name].get(key) !== record) rows.push([getStorageKey(name, key), serializeRecord(record)]);
    });
    return rows;
  });
  const removals = changedNames.map((name) =>
    [...previous[name].keys()]
      .filter((key) => !next[name].has(key))
      .map((key): Row => [getStorageKey(name, key), null]),
  );
  const singletonWrites = SINGLETON_NAMES.filter((name) => next[name] !== previous[name]).map((name): Row => [
    name,
    serializeRecord(next[name]),
  ]);
  return [...writes, ...removals.reverse(), singletonWrites].filter((rows) => rows.length > 0);
}
