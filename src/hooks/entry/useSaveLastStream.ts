import { usePreferencesStore } from '../app/usePreferences';

/** Returns the function that stores the stream that the next payment form preselects. */
export function useSaveLastStream(): (lastStreamId: string | null) => void {
  const preferences = usePreferencesStore();
  return lastStreamId => {
    try {
      preferences.setState({ lastStreamId });
    } catch {
      // The disk is full. The value stays in memory, and the caller's own change has succeeded.
    }
  };
}
