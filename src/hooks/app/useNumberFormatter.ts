import { createContext, useContext, useMemo } from 'react';
import { createNumberFormatter, type NumberFormatter } from '../../i18n/numberFormatter';
import { DEFAULT_SETTINGS } from '../../modules/records/settings';
import { useServices } from './useServices';

/** The account's currency, or the one being chosen during onboarding. */
export const CurrencyContext = createContext(DEFAULT_SETTINGS.currency);

export function useNumberFormatter(): NumberFormatter {
  const currency = useContext(CurrencyContext);
  const [localeTag] = useServices().locale.languageTags;
  return useMemo(() => createNumberFormatter(currency, localeTag), [currency, localeTag]);
}
