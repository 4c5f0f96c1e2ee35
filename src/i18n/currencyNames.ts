/** Hermes has no `Intl.DisplayNames`, so the names come from Unicode CLDR's data package. */
import { main as enData } from 'cldr-numbers-full/main/en/currencies.json';
import { main as hiData } from 'cldr-numbers-full/main/hi/currencies.json';
import { main as ptData } from 'cldr-numbers-full/main/pt/currencies.json';
import { matchLanguage, type Language } from './languages';

type CurrencyTable = Record<string, Record<string, string | undefined>>;

/** Functions over named imports, so that Metro's inline requires load only the table in use. */
const TABLE_LOADERS: Record<Language, () => CurrencyTable> = {
  en: () => enData.en.numbers.currencies,
  'pt-BR': () => ptData.pt.numbers.currencies,
  hi: () => hiData.hi.numbers.currencies,
};

export function getCurrencyName(code: string, languageTag: string): string {
  return TABLE_LOADERS[matchLanguage([languageTag])]()[code]?.displayName ?? code;
}
