import { createTransform, KEY_PREFIX, type PersistConfig } from 'redux-persist';
import { cacheStorage } from '@/lib/cache-storage';
import type { RootState } from '.';
import type { SavedReplies } from './saved-replies';
import { upgradeCache, type StoredState } from './upgrade-cache';

/** Every release reads the cache under this name. */
const CACHE_KEY = 'cache.1';
export const STORED_NAME = KEY_PREFIX + CACHE_KEY;

/** A doctor's replies are about other people, so none is stored. */
const patientsOnly = createTransform<SavedReplies, SavedReplies, RootState>(
  (replies, _key, state) => (state.account.me?.role === 'patient' ? replies : {}),
  null,
  { whitelist: ['savedReplies'] },
);

export const persistence: PersistConfig<RootState> = {
  key: CACHE_KEY,
  storage: cacheStorage,
  whitelist: ['account', 'savedReplies'],
  transforms: [patientsOnly],
  migrate: async (stored) => stored && { ...stored, ...upgradeCache(stored as StoredState) },
  // A slow phone must not have its cache taken for missing and overwritten.
  timeout: 0,
};
