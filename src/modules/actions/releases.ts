import type { Ledger } from '../ledger/types';
import type { RecordWrite } from '../records/types';
import { type BalanceAnswer, resolveAffectsBalance } from './balanceCheckpoint';
import type { RecordInput } from './records';

export type ReleaseInput = Omit<RecordInput<'releases'>, 'affectsBalance'> & BalanceAnswer;

export function saveRelease(ledger: Ledger, input: ReleaseInput): RecordWrite[] {
  const { id, kind, amountMinor, date, note } = input;
  const stored = ledger.releases.find(release => release.id === id);
  const affectsBalance = resolveAffectsBalance(ledger, input, stored);
  return [
    { collection: 'releases', id, fields: { kind, amountMinor, date, note, affectsBalance } },
  ];
}
