// Hermes has neither crypto.getRandomValues nor Intl.PluralRules.
import 'intl-pluralrules';
import 'react-native-get-random-values';

/** The polyfill parses the formatted count, and misreads one that has thousands separators. */
class UngroupedPluralRules extends Intl.PluralRules {
  constructor(locales?: string | string[], options?: Intl.PluralRulesOptions) {
    const ungroupedOptions = { ...options, useGrouping: false };
    super(locales, ungroupedOptions);
  }
}

Object.assign(Intl, { PluralRules: UngroupedPluralRules });
