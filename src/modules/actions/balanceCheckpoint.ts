import type { IsoDate } from '../dates/types';
import type { Ledger } from '../ledger/types';
import type { Entry } from '../records/types';

/** An entry or a release. */
type StoredRecord = Pick<Entry, 'date' | 'createdAt' | 'affectsBalance'>;

export interface BalanceAnswer {
  /** The user's answer when `shouldAskAlreadyInBalance` is true; otherwise omitted. */
  isAlreadyInBalance?: boolean;
}

interface Checkpoint {
  date: IsoDate;
  createdAt: number;
}

/** The latest balance that the user typed: at onboarding, or in a balance check. */
function getCheckpoint({ settings, adjustments }: Ledger): Checkpoint {
  return adjustments
    .filter(({ target }) => target === 'balance')
    .reduce<Checkpoint>((latest, check) => (check.date >= latest.date ? check : latest), {
      date: settings.onboardingDate ?? '',
      createdAt: 0,
    });
}

/**
 * Whether saving an entry or release on `date` must ask if a typed balance already includes it.
 * On the checkpoint's own day the order is unknown, so it asks once that day is before `today`.
 * An edit of `stored` asks only when it moves a record that is newer than the checkpoint back to such
 * a date; the checkpoint's difference already accounts for older records.
 */
export function shouldAskAlreadyInBalance(
  ledger: Ledger,
  date: IsoDate,
  today: IsoDate,
  stored?: StoredRecord,
): boolean {
  const checkpoint = getCheckpoint(ledger);
  const isAfterCheckpoint = date > checkpoint.date || (date === checkpoint.date && date >= today);
  if (isAfterCheckpoint || date === stored?.date) return false;
  return !stored || (stored.date >= checkpoint.date && stored.createdAt >= checkpoint.createdAt);
}

/** Without an answer, a record keeps its stored value until it moves to the checkpoint or later. */
export function resolveAffectsBalance(
  ledger: Ledger,
  { date, isAlreadyInBalance }: BalanceAnswer & { date: IsoDate },
  stored?: StoredRecord,
): boolean {
  if (isAlreadyInBalance !== undefined) return !isAlreadyInBalance;
  if (!stored || stored.affectsBalance) return true;
  return date !== stored.date && date >= getCheckpoint(ledger).date;
}
