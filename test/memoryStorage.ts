import type { KeyValueStorage } from '@Types/Services';

export interface MemoryStorage extends KeyValueStorage {
  getSnapshot: () => Record<string, string>;
}

export function createMemoryStorage(initialValues: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(initialValues));
  return {
    get: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
    delete: (key) => values.delete(key),
    clearAll: () => values.clear(),
    getSnapshot: () => Object.fromEntries(values),
  };
}
