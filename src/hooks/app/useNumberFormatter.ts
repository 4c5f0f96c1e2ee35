import { createContext, useContext } from 'react';
import { createNumberFormatter, type NumberFormatter } from '../../i18n/numberFormatter';
import { DEFAULT_SETTINGS } from '../../modules/records/settings';
import { useServices } from './useServices';

/** The account's currency, or the one being chosen during onboarding. */
export const CurrencyContext = createContext(DEFAULT_SETTINGS.currency);

/** Shared by all components, because creating a formatter makes a native `Intl` call. */
const formatters: Record<string, NumberFormatter> = {};

export function useNumberFormatter(): NumberFormatter {
  const currency = useContext(CurrencyContext);
  const [localeTag] = useServices().locale.languageTags;
  return (formatters[`${currency} ${localeTag}`] ??= createNumberFormatter(currency, localeTag));
}
