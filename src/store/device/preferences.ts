import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '../../i18n/languages';
import type { KeyValueStorage } from '../../platform/interfaces/storage';

/** State that belongs to this device and is never synced. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  /** The stream of the last payment saved on this device, which the entry form preselects. */
  lastStreamId: string | null;
}

export type PreferencesStore = StoreApi<Preferences>;

export function createPreferencesStore(storage: KeyValueStorage): PreferencesStore {
  return createStore<Preferences>()(
    persist((): Preferences => ({ appearance: 'system', language: 'system', lastStreamId: null }), {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => ({
        getItem: key => storage.getString(key) ?? null,
        setItem: (key, value) => storage.set(key, value),
        removeItem: key => storage.remove(key),
      })),
    }),
  );
}
