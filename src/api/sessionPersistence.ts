import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { KeyValueStorage } from '../platform/interfaces/storage';

/** Stores the Auth session in `storage`. It needs the SDK's React Native build. */
export function createSessionPersistence(storage: KeyValueStorage): Persistence {
  return getReactNativePersistence({
    getItem: async key => storage.getString(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
    removeItem: async key => storage.remove(key),
  });
}
