import type { IsoDate } from '../dates/types';
import type { Settings } from '../records/settings';
import { findSmartTaxRate, type TaxContext } from './taxRate';

/** The currencies whose assumptions the app can explain. The server's tables decide the rates. */
const SMART_TAX_CURRENCIES = ['INR', 'BRL'] as const;

export interface SmartTaxStatus {
  state: 'locked' | 'off' | 'active' | 'notDownloaded' | 'noRate';
  /** The rate of a payment on a stream without its own: the manual one unless `state` is `active`. */
  rateBps: number;
  documentedCurrency: (typeof SMART_TAX_CURRENCIES)[number] | undefined;
}

export function getSmartTaxStatus(
  { currency, smartTax, taxRateBps }: Pick<Settings, 'currency' | 'smartTax' | 'taxRateBps'>,
  { isPremium, smartTaxTable }: TaxContext,
  today: IsoDate,
): SmartTaxStatus {
  const documentedCurrency = SMART_TAX_CURRENCIES.find(code => code === currency);
  const manual = { rateBps: taxRateBps, documentedCurrency };
  if (!isPremium) return { ...manual, state: 'locked' };
  if (!smartTax) return { ...manual, state: 'off' };

  const rateBps = findSmartTaxRate(smartTaxTable, currency, today);
  if (rateBps !== undefined) return { state: 'active', rateBps, documentedCurrency };
  return { ...manual, state: documentedCurrency && !smartTaxTable ? 'notDownloaded' : 'noRate' };
}
