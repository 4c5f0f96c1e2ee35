import type { Ledger } from '../../modules/ledger/types';
import { DEFAULT_SETTINGS } from '../../modules/records/settings';
import type { AccountDatabase } from './AccountDatabase';
import { EMPTY_COLLECTIONS } from './collectionIndex';
import { CorruptValueError } from './errors';
import { INITIAL_SYNC_STATE } from './syncState';
import type { AccountState } from './types';

/** The state of a store that found a corrupt index when it opened. */
export const REBUILDING_STATE: AccountState = {
  ledger: {
    ...EMPTY_COLLECTIONS,
    settings: DEFAULT_SETTINGS,
    months: [],
    getDays: () => [],
    getEntry: () => undefined,
    hasEntry: () => false,
    getBillPayments: () => new Map(),
  },
  pendingCount: 0,
  hasRestored: false,
  lastSyncedAt: null,
  entitlement: INITIAL_SYNC_STATE.entitlement,
  smartTaxTable: null,
  unreadableRecordCount: 0,
  rebuild: { progress: 0, hasFailed: false },
};

/** The ledger is read during rendering, so it reports a corrupt value instead of throwing. */
export function buildLedger(
  { collections, settings, entries }: AccountDatabase,
  onCorruptValue: (error: CorruptValueError) => void,
): Ledger {
  function readOrReport<Value>(read: () => Value): Value | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof CorruptValueError)) throw error;
      onCorruptValue(error);
      return undefined;
    }
  }

  return {
    ...collections,
    settings,
    months: entries.months,
    getDays: month => readOrReport(() => entries.getDays(month)) ?? [],
    getEntry: id => readOrReport(() => entries.getEntry(id)),
    hasEntry: id => entries.hasEntry(id),
    getBillPayments: billId => entries.getBillPayments(billId),
  };
}

export function buildAccountState(database: AccountDatabase, ledger: Ledger): AccountState {
  const { hasRestored, lastSyncedAt, entitlement, smartTax } = database.syncState;
  return {
    ledger,
    pendingCount: database.outbox.pendingCount,
    hasRestored,
    lastSyncedAt,
    entitlement,
    smartTaxTable: smartTax?.currency === ledger.settings.currency ? smartTax.table : null,
    unreadableRecordCount: database.unreadableRecords.filter(item => !item.isDismissed).length,
    rebuild: null,
  };
}
