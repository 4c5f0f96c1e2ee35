import { sumMoneyTerms } from '../breakdown/evaluate';
import { countSources, createMoneyTerm } from '../breakdown/terms';
import type { Figure } from '../breakdown/types';
import type { IsoDate } from '../dates/types';
import type { PlanLimits } from '../entitlements/limits';
import {
  findLastPaymentDate,
  listStreamIncome,
  type MonthlyStreamIncome,
} from '../figures/cashFlow';
import type { Ledger } from '../ledger/types';
import type { Stream } from '../records/types';

export type StreamAccess = 'writable' | 'readOnly' | 'archived';

export interface StreamSummary {
  stream: Stream;
  access: StreamAccess;
  /** As many as the plan allows, ending with the current month. */
  months: MonthlyStreamIncome[];
  currentMonthIncome: Figure;
  lastPaymentDate: IsoDate | undefined;
}

function getStreamAccess(ledger: Ledger, stream: Stream, limits: PlanLimits): StreamAccess {
  if (stream.isArchived) return 'archived';
  return limits.isStreamReadOnly(ledger.streams, stream.id) ? 'readOnly' : 'writable';
}

/** The total of `months`, with one term for each. */
export function sumStreamIncome(months: readonly MonthlyStreamIncome[]): Figure {
  const terms = months.map(({ month, amountMinor, paymentCount }) =>
    createMoneyTerm('payments', 'add', amountMinor, {
      ...countSources('payments', paymentCount),
      period: { kind: 'months', startMonth: month, endMonth: month },
    }),
  );
  return sumMoneyTerms('streamIncome', terms);
}

export function summarizeStream(
  ledger: Ledger,
  stream: Stream,
  limits: PlanLimits,
  today: IsoDate,
): StreamSummary {
  const months = listStreamIncome(ledger, stream.id, today, limits.maxChartMonthCount);
  return {
    stream,
    access: getStreamAccess(ledger, stream, limits),
    months,
    currentMonthIncome: sumStreamIncome(months.slice(-1)),
    lastPaymentDate: findLastPaymentDate(ledger, stream.id),
  };
}
