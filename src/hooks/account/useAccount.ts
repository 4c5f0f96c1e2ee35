import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Ledger } from '../../modules/ledger/types';
import type { AuthUser } from '../../platform/interfaces/auth';
import type { Billing } from '../../platform/interfaces/billing';
import type { AccountState, AccountStore } from '../../store/account/types';
import type { RemoteStore } from '../../sync/RemoteStore';
import { useRequiredContext } from '../app/useRequiredContext';

export interface Account {
  user: AuthUser;
  store: AccountStore;
  remote: RemoteStore;
  billing: Billing;
}

export const AccountContext = createContext<Account | null>(null);

export const TabLedgerContext = createContext<Ledger | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

/** Re-renders only when the selected value changes. `selector` must not build a new object. */
export function useAccountState<Value>(selector: (state: AccountState) => Value): Value {
  return useStore(useAccount().store.state, selector);
}

/** Inside a tab, the result can trail the store by a few frames. `useCommit` writes from the latest. */
export function useLedger(): Ledger {
  const tabLedger = useContext(TabLedgerContext);
  return useAccountState(state => tabLedger ?? state.ledger);
}
