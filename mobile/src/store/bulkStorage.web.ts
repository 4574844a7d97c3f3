import { del, get, keys, set } from 'idb-keyval';
import type { TextStorage } from './rows';

export const bulkStorage: TextStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, text) => set(key, text),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
};
