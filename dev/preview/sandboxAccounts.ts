import { completeOnboarding } from '../../src/modules/actions/settings';
import type { IsoDate } from '../../src/modules/dates/types';
import type { AccountStore } from '../../src/store/account/types';
import { createDemoRecords } from '../demo/createDemoRecords';
import { fillExtremeAccount } from '../demo/extremeAccount';
import { fillOverspentAccount } from '../demo/overspentAccount';
import { LEDGER_SHAPES } from '../largeLedger/ledgerShapes';
import { seedLargeLedger } from '../largeLedger/seedLargeLedger';

interface SandboxAccount {
  email?: string;
  isPremium: boolean;
  fillStore(store: AccountStore, today: IsoDate, currency: string): void;
}

function createLargeAccount(entryCount: number): SandboxAccount {
  return {
    isPremium: true,
    fillStore: (store, today) =>
      seedLargeLedger(store, { entryCount, today, shape: LEDGER_SHAPES.standard }),
  };
}

/** The accounts that `sandbox.html?account=<name>` opens. */
export const SANDBOX_ACCOUNTS: Record<string, SandboxAccount> = {
  new: { isPremium: false, fillStore: () => {} },
  empty: {
    isPremium: false,
    fillStore: (store, today, currency) =>
      store.commit(
        completeOnboarding({
          today,
          currency,
          openingBalanceMinor: 1_000_00,
          taxRateBps: 2_000,
          emergencyGoalMinor: 3_000_00,
          emergencyShareBps: 1_000,
        }),
      ),
  },
  free: {
    isPremium: false,
    fillStore: (store, today) => store.commit(createDemoRecords('free', today).writes),
  },
  premium: {
    isPremium: true,
    fillStore: (store, today) => store.commit(createDemoRecords('premium', today).writes),
  },
  overspent: { isPremium: false, fillStore: fillOverspentAccount },
  extreme: {
    email: 'accounts.payable.department@studio.example.com',
    isPremium: true,
    fillStore: fillExtremeAccount,
  },
  entries5000: createLargeAccount(5_000),
  entries50000: createLargeAccount(50_000),
};
