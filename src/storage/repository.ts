import type { KeyValueStorage } from '../services/keyValueStorage';
import type { StoredData } from '../types/storedData';
import { createQuarantineRow, getNoticeKey, getOriginalKey, isNoticeKey } from './quarantine';
import { createDataBuilder, getChangedRowBatches, getRecordName, MAX_ROW_LENGTH, type Row } from './rows';

export interface LoadResult {
  data: StoredData;
  /** Keys of the records that this load moved to quarantine. */
  unreadableKeys: string[];
  /** Keys of all records, from any load, that exist only in quarantine. */
  quarantinedKeys: ReadonlySet<string>;
  /** The number of records, from any load, that were quarantined since the last `clearQuarantineNotices`. */
  unreportedRecordCount: number;
}

/** One row for each record. Calls must not overlap. */
export interface Repository {
  /** Rejects, and writes nothing, when the storage cannot be read. */
  load(defaults: StoredData): Promise<LoadResult>;
  /** Writes the difference. On failure it restores `previous` and rejects. */
  save(previous: StoredData, next: StoredData): Promise<void>;
  clearQuarantine(): Promise<void>;
  clearQuarantineNotices(): Promise<void>;
}

interface ParsedRows extends LoadResult {
  /** The batches that move rows into and out of quarantine. Each copy precedes the removal of its source. */
  moves: Row[][];
}

function parseRows(rows: readonly Row[], defaults: StoredData): ParsedRows {
  const { data, addRow } = createDataBuilder(defaults);
  const loadedKeys = new Set<string>();
  const unreadableRows: Row[] = [];
  const quarantineRows: Row[] = [];
  for (const row of rows) {
    const [key] = row;
    if (addRow(row)) loadedKeys.add(key);
    else if (getRecordName(key)) unreadableRows.push(row);
    else quarantineRows.push(row);
  }

  const storedQuarantine = new Map(quarantineRows);
  const unreadableKeys = unreadableRows.map(([key]) => key);
  const moves = [
    unreadableRows.map((row) => createQuarantineRow(row, storedQuarantine)),
    unreadableKeys.map((key): Row => [getNoticeKey(key), '']),
    unreadableKeys.map((key): Row => [key, null]),
  ];
  const quarantinedKeys = new Set(unreadableKeys);
  const noticeKeys = new Set(
    [...storedQuarantine.keys(), ...unreadableKeys.map(getNoticeKey)].filter(isNoticeKey),
  );

  // A record that a newer version wrote becomes readable again after an app update.
  for (const [quarantineKey, value] of quarantineRows) {
    const key = getOriginalKey(quarantineKey);
    if (key === undefined || loadedKeys.has(key)) continue;
    if (addRow([key, value])) {
      loadedKeys.add(key);
      quarantinedKeys.delete(key);
      moves.push([[key, value]], [[quarantineKey, null]]);
      // An older copy does not replace the record that this load found unreadable.
      if (!unreadableKeys.includes(key) && noticeKeys.delete(getNoticeKey(key)))
        moves.push([[getNoticeKey(key), null]]);
    } else {
      quarantinedKeys.add(key);
    }
  }
  return {
    data,
    unreadableKeys,
    quarantinedKeys,
    unreportedRecordCount: noticeKeys.size,
    moves: moves.filter((batch) => batch.length > 0),
  };
}

function checkRowLengths(rows: readonly Row[]): void {
  for (const [key, value] of rows) {
    if (value !== null && value.length > MAX_ROW_LENGTH) {
      throw new RangeError(`row "${key}" has length ${value.length}; the maximum is ${MAX_ROW_LENGTH}`);
    }
  }
}

export function createRepository(storage: KeyValueStorage): Repository {
  /** Unwritten batches that make the storage match memory: quarantine moves, or the rollback of a failed save. */
  let pendingBatches: Row[][] = [];

  async function writeBatch(rows: readonly Row[]): Promise<void> {
    const writtenRows = rows.filter((row): row is [string, string] => row[1] !== null);
    const removedKeys = rows.filter(([, value]) => value === null).map(([key]) => key);
    if (writtenRows.length > 0) await storage.multiSet(writtenRows);
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
  }

  async function writePendingBatches(): Promise<void> {
    for (const rows of [...pendingBatches]) {
      // Skipping the rows that are already stored lets a rollback finish on a full disk.
      const storedValues = new Map(await storage.multiGet(rows.map(([key]) => key)));
      await writeBatch(rows.filter(([key, value]) => value === null || storedValues.get(key) !== value));
      pendingBatches.shift();
    }
  }

  /** A failure leaves the batches pending, and the next save writes them first. */
  async function tryWritePendingBatches(): Promise<void> {
    await writePendingBatches().catch(() => undefined);
  }

  async function removeRows(matchesKey: (key: string) => boolean): Promise<void> {
    await writePendingBatches();
    const keys = (await storage.getAllKeys()).filter(matchesKey);
    await writeBatch(keys.map((key) => [key, null]));
  }

  return {
    async load(defaults) {
      const keys = await storage.getAllKeys();
      const rows = keys.length > 0 ? await storage.multiGet(keys) : [];
      const { moves, ...result } = parseRows(rows, defaults);
      pendingBatches = moves;
      await tryWritePendingBatches();
      return result;
    },

    async save(previous, next) {
      const batches = getChangedRowBatches(previous, next);
      if (batches.length === 0) return;
      batches.forEach(checkRowLengths);
      await writePendingBatches();
      try {
        for (const rows of batches) await writeBatch(rows);
      } catch (error) {
        pendingBatches = getChangedRowBatches(next, previous);
        await tryWritePendingBatches();
        throw error;
      }
    },

    clearQuarantine: () => removeRows((key) => getOriginalKey(key) !== undefined || isNoticeKey(key)),
    clearQuarantineNotices: () => removeRows(isNoticeKey),
  };
}
