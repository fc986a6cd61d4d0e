import type { CacheStorage } from './cache-storage';

/** A browser may be shared and has no secure storage, so the cache ends with the tab. */
export const cacheStorage: CacheStorage = {
  getItem: async (name) => sessionStorage.getItem(name),
  setItem: async (name, text) => sessionStorage.setItem(name, text),
  removeItem: async (name) => sessionStorage.removeItem(name),
};
