import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { deriveSyncStatus, type SyncStatus } from '../../sync/deriveSyncStatus';
import { runSync } from '../../sync/runSync';
import type { RestoreProgress, SyncOutcome } from '../../sync/types';
import { useOnForeground } from '../app/useOnForeground';
import { useRequiredContext } from '../app/useRequiredContext';
import { useServices } from '../app/useServices';
import { useAccount, useAccountState } from './useAccount';

const QUERY_KEY = ['sync'];
const BASE_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

interface SyncState {
  syncStatus: SyncStatus;
  /** Whether the device has a connection. The server can be unreachable all the same. */
  isOnline: boolean;
  /** The result of the latest run that finished. */
  outcome: SyncOutcome | undefined;
  /** The error of the latest attempt, while a retry is pending. */
  error: Error | null;
  restoreProgress: RestoreProgress | null;
}

const SyncContext = createContext<SyncState | null>(null);

/** Exponential backoff with jitter, so that devices that failed together do not retry together. */
function getRetryDelay(failureCount: number): number {
  return (
    Math.min(BASE_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) *
    (0.5 + Math.random() / 2)
  );
}

/** Returns the function that starts a sync now, ending any backoff delay. */
export function useRequestSync(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    void queryClient.cancelQueries({ queryKey: QUERY_KEY });
    void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  }, [queryClient]);
}

/** Syncs at launch, on reconnect, on foreground and when the store reports a subscription change. */
export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const { network } = useServices();
  const { store, remote, billing } = useAccount();
  const hasRestored = useAccountState(state => state.hasRestored);
  const pendingCount = useAccountState(state => state.pendingCount);
  const [isOnline, setIsOnline] = useState(true);
  const [restoreProgress, setRestoreProgress] = useState<RestoreProgress | null>(null);
  const requestSync = useRequestSync();

  const { data: outcome, failureReason: error } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => runSync({ store, remote, onProgress: setRestoreProgress }),
    retry: true,
    retryDelay: getRetryDelay,
  });

  useEffect(() => {
    let wasOnline = true;
    return network.observeConnection(isConnected => {
      setIsOnline(isConnected);
      if (isConnected && !wasOnline) requestSync();
      wasOnline = isConnected;
    });
  }, [network, requestSync]);
  useEffect(() => billing.onEntitlementChange(requestSync), [billing, requestSync]);
  useOnForeground(requestSync);

  const syncStatus = deriveSyncStatus({ isOnline, hasRestored, pendingCount, outcome, error });
  const state = useMemo(
    () => ({ syncStatus, isOnline, outcome, error, restoreProgress }),
    [syncStatus, isOnline, outcome, error, restoreProgress],
  );
  return <SyncContext value={state}>{children}</SyncContext>;
}

export function useSyncState(): SyncState {
  return useRequiredContext(SyncContext, 'SyncContext');
}
