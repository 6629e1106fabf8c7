import type { KeyValueStorage } from '../../src/services/keyValueStorage';

interface FakeStorage extends KeyValueStorage {
  rows: Map<string, string>;
}

export function createFakeStorage(): FakeStorage {
  const rows = new Map<string, string>();
  return {
    rows,
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => rows.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}
