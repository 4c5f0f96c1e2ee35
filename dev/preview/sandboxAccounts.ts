import { completeOnboarding } from '../../src/modules/actions/settings';
import type { IsoDate } from '../../src/modules/dates/types';
import type { AccountStore } from '../../src/store/account/types';
import { createDemoRecords } from '../demo/createDemoRecords';

interface SandboxAccount {
  isPremium: boolean;
  fillStore(store: AccountStore, today: IsoDate, currency: string): void;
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
};
