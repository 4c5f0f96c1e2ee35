import { useEffect, useState } from 'react';
import { useAccountState } from '../account/useAccount';
import { useSyncState } from '../account/useSync';

type SyncProblem = 'offline' | 'rejected' | null;

/** Longer than the first retry's delay, so that one failed request is never reported. */
const DEBOUNCE_DELAY_MS = 2_000;

/** The sync problem that the user should know about, debounced so that it does not flicker. */
export function useSyncProblem(): SyncProblem {
  const { syncStatus } = useSyncState();
  const hasPendingChanges = useAccountState(state => state.pendingCount > 0);
  const [problem, setProblem] = useState<SyncProblem>(null);

  useEffect(() => {
    // Every save clears the last error and starts an attempt, which resolves nothing until it ends.
    if (syncStatus === 'waiting') return;
    const offlineProblem = syncStatus === 'offline' && hasPendingChanges ? 'offline' : null;
    const timer = setTimeout(
      () => setProblem(syncStatus === 'rejected' ? 'rejected' : offlineProblem),
      DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [syncStatus, hasPendingChanges]);

  // The outbox is empty, so the problem is over and must not return with the next save.
  if (problem === 'offline' && !hasPendingChanges) setProblem(null);
  return problem;
}
