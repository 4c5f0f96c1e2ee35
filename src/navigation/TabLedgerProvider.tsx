import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { TabLedgerContext, useAccount } from '../hooks/account/useAccount';

interface TabLedgerProviderProps {
  /** While false, the tab keeps the ledger that it has and a save does not re-render it. */
  isSubscribed: boolean;
  children: ReactNode;
}

/** Passes each new ledger to one tab in a background render, which input can interrupt. */
export function TabLedgerProvider({
  isSubscribed,
  children,
}: TabLedgerProviderProps): ReactElement {
  const { store } = useAccount();
  const [ledger, setLedger] = useState(() => store.getLedger());

  useEffect(() => {
    if (!isSubscribed) return;
    const updateLedger = (): void => startTransition(() => setLedger(store.getLedger()));
    updateLedger();
    return store.state.subscribe(updateLedger);
  }, [store, isSubscribed]);

  return <TabLedgerContext value={ledger}>{children}</TabLedgerContext>;
}
