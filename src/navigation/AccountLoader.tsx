import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { AccountContext } from '../hooks/account/useAccount';
import { useOpenedAccount } from '../hooks/account/useOpenedAccount';
import { SyncProvider } from '../hooks/account/useSync';
import type { AuthUser } from '../platform/interfaces/auth';
import { LaunchScreen } from '../screens/account/LaunchScreen';
import { OpenFailureScreen } from '../screens/account/OpenFailureScreen';
import { UnsupportedFormatError } from '../store/account/errors';
import { AccountGate } from './AccountGate';

/** `SyncProvider` and the network service decide when to refetch, in place of react-query's browser events. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnWindowFocus: false, gcTime: Infinity },
    },
  });
}

/** Opens a signed-in user's records and provides them, with their sync, to the screens. */
export function AccountLoader({ user }: { user: AuthUser }): ReactElement {
  const opened = useOpenedAccount(user);
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (opened.status === 'opening') return <LaunchScreen />;
  if (opened.status === 'failed') {
    const cause = opened.error instanceof UnsupportedFormatError ? 'newerFormat' : 'openFailure';
    return <OpenFailureScreen cause={cause} onRetry={opened.retry} />;
  }
  return (
    <AccountContext value={opened.account}>
      <QueryClientProvider client={queryClient}>
        <SyncProvider>
          <AccountGate />
        </SyncProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}
