/** Hermes has no `Intl.DisplayNames`, so the names come from Unicode CLDR's data package. */
import enData from 'cldr-numbers-full/main/en/currencies.json';
import hiData from 'cldr-numbers-full/main/hi/currencies.json';
import ptData from 'cldr-numbers-full/main/pt/currencies.json';
import { matchLanguage, type Language } from './languages';

type CurrencyTable = Record<string, Record<string, string | undefined>>;

/** Functions, so that Metro's inline requires load only the table in use. */
const TABLE_LOADERS: Record<Language, () => CurrencyTable> = {
  en: () => enData.main.en.numbers.currencies,
  'pt-BR': () => ptData.main.pt.numbers.currencies,
  hi: () => hiData.main.hi.numbers.currencies,
};

export function getCurrencyName(code: string, languageTag: string): string {
  return TABLE_LOADERS[matchLanguage([languageTag])]()[code]?.displayName ?? code;
}
