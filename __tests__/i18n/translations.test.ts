import { createI18n, TRANSLATION_LOADERS } from '../../src/i18n/createI18n';
import { LANGUAGES } from '../../src/i18n/languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTree(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTree(value, `${prefix}${key}.`),
  );
}

function listTexts(language) {
  return flattenTree(TRANSLATION_LOADERS[language]());
}

function listKeys(language) {
  return listTexts(language)
    .map(([key]) => key)
    .sort();
}

/** The interpolation placeholders and `Trans` tags of each key. */
function getPlaceholders(language) {
  return Object.fromEntries(
    listTexts(language).map(([key, text]) => [key, text.match(/{{.*?}}|<.*?>/g)?.sort()]),
  );
}

describe.each(LANGUAGES.filter(language => language !== 'en'))('%s', language => {
  test('has exactly the English keys', () => {
    expect(listKeys(language)).toEqual(listKeys('en'));
  });

  test('has the English placeholders in every text', () => {
    expect(getPlaceholders(language)).toEqual(getPlaceholders('en'));
  });
});

test.each(LANGUAGES)('%s has a form for each of its plural categories', language => {
  const i18n = createI18n(language);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const missingKeys = listKeys(language)
    .filter(key => PLURAL_SUFFIX.test(key))
    .flatMap(key => pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)))
    .filter(key => !i18n.exists(key));
  expect(missingKeys).toEqual([]);
});

test.each([
  ['en', 0, '0 months'],
  ['pt-BR', 0, '0 meses'],
  ['pt-BR', 1, '1 mês'],
  ['pt-BR', 2, '2 meses'],
  ['pt-BR', 1_000_000, '1.000.000 meses'],
  ['hi', 0, '0 महीने'],
  ['hi', 1, '1 महीना'],
  ['hi', 100_000, '1,00,000 महीने'],
])('%s writes %d months as "%s"', (language, count, expected) => {
  expect(createI18n(language).t('common.months', { count })).toBe(expected);
});
