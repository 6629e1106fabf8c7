type KeyedRecord = { id: string } | { date: string };

/** Records are keyed by `id`, or by `date` where there is one record a day. */
export function getRecordKey(record: KeyedRecord): string {
  return 'id' in record ? record.id : record.date;
}

export function upsertRecords<Value extends KeyedRecord>(
  collection: ReadonlyMap<string, Value>,
  records: readonly Value[],
): ReadonlyMap<string, Value> {
  const updated = new Map(collection);
  for (const record of records) updated.set(getRecordKey(record), record);
  return updated;
}

export function removeRecords<Value>(
  collection: ReadonlyMap<string, Value>,
  keys: readonly string[],
): ReadonlyMap<string, Value> {
  const updated = new Map(collection);
  for (const key of keys) updated.delete(key);
  return updated;
}

/** Returns the records in the order of `keys`, skipping keys that have none. */
export function getRecords<Value>(collection: ReadonlyMap<string, Value>, keys: readonly string[]): Value[] {
  return keys.map((key) => collection.get(key)).filter((record) => record !== undefined);
}

export function compareNewestFirst(first: { createdAt: string }, second: { createdAt: string }): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt < second.createdAt ? 1 : -1;
}

/** Returns a key that is equal for the same `ids` in any order. */
export function getIdSetKey(ids: readonly string[]): string {
  return [...ids].sort().join();
}
