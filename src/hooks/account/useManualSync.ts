import { useState } from 'react';
import { runSync } from '../../sync/runSync';
import { useAccount } from './useAccount';
import { useRequestSync } from './useSync';

interface ManualSync {
  isSyncing: boolean;
  /** Resolves after one attempt, whether or not it succeeded; `useSyncState` reports the result. */
  syncNow(): Promise<void>;
}

/** A sync that the user waits for: pull to refresh, Retry, or the end of a purchase. */
export function useManualSync(): ManualSync {
  const { store, remote } = useAccount();
  const requestSync = useRequestSync();
  const [isSyncing, setIsSyncing] = useState(false);
  return {
    isSyncing,
    async syncNow() {
      setIsSyncing(true);
      requestSync();
      // This joins the run that was just requested, without waiting for its retries.
      await Promise.allSettled([runSync({ store, remote })]);
      setIsSyncing(false);
    },
  };
}
