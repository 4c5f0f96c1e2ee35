import { startTransition, useEffect, useState } from 'react';
import type { AuthUser } from '../../platform/interfaces/auth';
import { openAccountStore } from '../../store/account/openAccountStore';
import type { AccountStore } from '../../store/account/types';
import { useServices } from '../app/useServices';
import type { Account } from './useAccount';

type OpenedAccount =
  | { status: 'opening' }
  | { status: 'open'; account: Account }
  | { status: 'failed'; error: unknown; retry: () => void };

/** Opens the user's local records, and closes them on unmount. */
export function useOpenedAccount(user: AuthUser): OpenedAccount {
  const services = useServices();
  const [opened, setOpened] = useState<OpenedAccount>({ status: 'opening' });

  useEffect(() => {
    let store: AccountStore | undefined;
    let isCancelled = false;

    async function openAccount(): Promise<void> {
      try {
        const storage = await services.storage.openAccountStorage(user.uid);
        if (isCancelled) return;
        store = openAccountStore(storage, services.clock);
        const account = {
          user,
          store,
          remote: services.createRemoteStore(user.uid),
          billing: services.createBilling(user.uid),
        };
        // The launch screen stays while the first screen renders in the background.
        startTransition(() => setOpened({ status: 'open', account }));
      } catch (error) {
        setOpened({ status: 'failed', error, retry: openAccount });
      }
    }

    void openAccount();
    return () => {
      isCancelled = true;
      store?.close();
    };
  }, [services, user]);

  return opened;
}
