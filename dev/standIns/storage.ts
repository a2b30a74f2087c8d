import type { KeyValueStorage } from '../../mobile/src/services/services';

export const memoryStorage = (values: Map<string, string> = new Map()): KeyValueStorage => ({
  getItem: async key => values.get(key) ?? null,
  setItem: async (key, value) => void values.set(key, value),
  multiRemove: async keys => keys.forEach(key => values.delete(key)),
  getAllKeys: async () => [...values.keys()],
});
