import { compareDates } from '../dates/days';
import type { IsoDate } from '../dates/types';
import { findStream } from '../ledger/lookups';
import type { Ledger } from '../ledger/types';
import type { SmartTaxTable } from '../records/smartTaxRates';
import type { Entry } from '../records/types';

/** The inputs to a tax rate that are not in the ledger. */
export interface TaxContext {
  isPremium: boolean;
  /** The cached table; null if there is none. A table for another currency is ignored. */
  smartTaxTable: SmartTaxTable | null;
}

export interface TaxRate {
  taxRateSource: NonNullable<Entry['taxRateSource']>;
  taxRateBps: number;
}

export interface TaxSubject {
  date: IsoDate;
  streamId: string | null;
  isTaxExempt?: boolean;
}

/** The Smart Tax rate in force for `currency` on `date`; undefined if none applies. */
export function findSmartTaxRate(
  table: SmartTaxTable | null,
  currency: string,
  date: IsoDate,
): number | undefined {
  if (table?.currency !== currency) return undefined;
  return table.rates
    .filter(({ effectiveFrom }) => effectiveFrom <= date)
    .sort((first, second) => compareDates(first.effectiveFrom, second.effectiveFrom))
    .at(-1)?.rateBps;
}

/** The number of active streams whose own rate overrides Smart Tax and the manual rate. */
export function countStreamTaxRates({ streams }: Pick<Ledger, 'streams'>): number {
  return streams.filter(stream => !stream.isArchived && stream.taxRateBps !== null).length;
}

/** In order of precedence: the exemption, the stream's rate, Smart Tax, the manual rate. */
export function resolveTaxRate(
  ledger: Ledger,
  { date, streamId, isTaxExempt }: TaxSubject,
  { isPremium, smartTaxTable }: TaxContext,
): TaxRate {
  if (isTaxExempt) return { taxRateSource: 'exempt', taxRateBps: 0 };

  const streamRateBps = findStream(ledger, streamId)?.taxRateBps ?? null;
  if (streamRateBps !== null) return { taxRateSource: 'stream', taxRateBps: streamRateBps };

  const { currency, smartTax, taxRateBps } = ledger.settings;
  const smartRateBps = findSmartTaxRate(smartTaxTable, currency, date);
  return isPremium && smartTax && smartRateBps !== undefined
    ? { taxRateSource: 'smart', taxRateBps: smartRateBps }
    : { taxRateSource: 'manual', taxRateBps };
}
