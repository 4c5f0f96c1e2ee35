beforeAll(() => {
  delete Intl.PluralRules;
  delete Intl.Locale;
  jest.requireActual('../../src/polyfills');
});

test.each([
  ['en', 0, 'other'],
  ['en', 1, 'one'],
  ['pt-BR', 0, 'one'],
  ['pt-BR', 2, 'other'],
  ['pt-BR', 1_000_000, 'many'],
  ['hi', 0, 'one'],
  ['hi', 2, 'other'],
])(
  'without native plural rules, %s selects for %d the category %s',
  (language, count, expected) => {
    expect(new Intl.PluralRules(language).select(count)).toBe(expected);
  },
);
