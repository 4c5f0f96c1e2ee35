import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Preferences, PreferencesStore } from '../../store/device/preferences';
import { useRequiredContext } from './useRequiredContext';

export const PreferencesContext = createContext<PreferencesStore | null>(null);

export function usePreferencesStore(): PreferencesStore {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(usePreferencesStore(), preferences => preferences[key]);
}
