import fc from 'fast-check';
import { createI18n } from '../../../src/i18n/createI18n';
import { searchCurrencies } from '../../../src/modules/money/currencies';
import {
  formatAmountInput,
  formatHundredths,
  formatPercent,
} from '../../../src/modules/money/formatDecimal';
import {
  formatCompactMoney,
  formatMoney,
  getCurrencySymbol,
  splitFormattedMoney,
} from '../../../src/modules/money/formatMoney';
import { parseAmount } from '../../../src/modules/money/parseAmount';
import { parseHours, parsePercent } from '../../../src/modules/money/parseDecimal';
import { MAX_AMOUNT_MINOR } from '../../../src/modules/records/limits';

describe('formatMoney', () => {
  it.each([
    [100_000_00, 'INR', 'en-IN', {}, '₹1,00,000.00'],
    [1_234_50, 'BRL', 'pt-BR', {}, 'R$\u00a01.234,50'],
    [MAX_AMOUNT_MINOR, 'USD', 'en-US', {}, '$999,999,999.99'],
    [-54_20, 'USD', 'en-US', {}, '−$54.20'],
    [-0, 'USD', 'en-US', { showPlusSign: true }, '$0.00'],
    [780_00, 'USD', 'en-US', { showPlusSign: true }, '+$780.00'],
    [780_00, 'USD', 'en-US', { omitZeroFraction: true }, '$780'],
    [780_50, 'USD', 'en-US', { omitZeroFraction: true }, '$780.50'],
    [100_00, 'JPY', 'en-US', {}, '¥100'],
    [100_50, 'JPY', 'en-US', {}, '¥100.50'],
    [1_25, 'KWD', 'en-US', {}, 'KWD\u00a01.25'],
  ])('formats %d %s in %s with %j', (amountMinor, currency, localeTag, options, expected) => {
    expect(formatMoney(amountMinor, currency, localeTag, options)).toBe(expected);
  });

  it.each([
    ['USD', 'en-US', { whole: '$2,911', fraction: '.00', suffix: '' }],
    ['EUR', 'de-DE', { whole: '2.911', fraction: ',00', suffix: '\u00a0€' }],
    ['JPY', 'en-US', { whole: '¥2,911', fraction: '', suffix: '' }],
    ['INR', 'mr-IN', { whole: '₹२,९११', fraction: '.००', suffix: '' }],
  ])('splits %s in %s around the fraction', (currency, localeTag, expected) => {
    expect(splitFormattedMoney(formatMoney(2_911_00, currency, localeTag))).toEqual(expected);
  });

  it.each([
    ['BRL', 'pt-BR', 'R$'],
    ['EUR', 'de-DE', '€'],
    ['INR', 'mr-IN', '₹'],
  ])('gives the symbol of %s in %s', (currency, localeTag, expected) => {
    expect(getCurrencySymbol(currency, localeTag)).toBe(expected);
  });

  it.each([
    [500_00, 'USD', 'en-US', 'en', '$500'],
    [-2_500_00, 'USD', 'en-US', 'en', '−$2.5k'],
    [1_500_000_00, 'EUR', 'de-DE', 'en', '1,5M\u00a0€'],
    [300_000_00, 'INR', 'en-IN', 'en', '₹3L'],
    [2_500_00, 'BRL', 'pt-BR', 'pt-BR', 'R$\u00a02,5 mil'],
    [3_000_000_00, 'BRL', 'pt-BR', 'pt-BR', 'R$\u00a03 mi'],
    [2_000_000_000_00, 'BRL', 'pt-BR', 'pt-BR', 'R$\u00a02 bi'],
    [4_000_00, 'INR', 'hi-IN', 'hi', '₹4 हज़ार'],
    [300_000_00, 'INR', 'hi-IN', 'hi', '₹3 लाख'],
    [50_000_000_00, 'INR', 'hi-IN', 'hi', '₹5 करोड़'],
    [2_000_000_00, 'USD', 'en-US', 'hi', '$2 मिलियन'],
  ] as const)(
    'abbreviates %d %s in the locale %s and the language %s',
    (amountMinor, currency, localeTag, language, expected) => {
      const suffixes = createI18n(language).t('runway.magnitudeSuffixes', { returnObjects: true });
      expect(formatCompactMoney(amountMinor, currency, localeTag, suffixes)).toBe(expected);
    },
  );

  it('formats a rate', () => {
    expect(formatPercent(1250, 'pt-BR')).toBe('12,5%');
  });
});

describe('round trips', () => {
  const localeTags = fc.constantFrom('en-US', 'pt-BR', 'hi-IN', 'de-CH', 'fr-FR', 'ar-EG');
  const currencies = fc.constantFrom(...searchCurrencies(''));
  const amounts = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });
  const parameters = { seed: 1, numRuns: 1_000 };

  it('reads editable amount text back exactly', () => {
    fc.assert(
      fc.property(amounts, currencies, localeTags, (amountMinor, currency, localeTag) => {
        const text = formatAmountInput(amountMinor, localeTag);
        expect(parseAmount(text, currency)).toEqual({ ok: true, amountMinor });
      }),
      parameters,
    );
  });

  it('reads a displayed amount back exactly', () => {
    fc.assert(
      fc.property(amounts, currencies, (amountMinor, currency) => {
        const text = formatMoney(amountMinor, currency, 'en-US');
        expect(parseAmount(text, currency)).toEqual({ ok: true, amountMinor });
      }),
      parameters,
    );
  });

  it('reads editable hours and percentages back exactly', () => {
    fc.assert(
      fc.property(fc.integer({ min: 25, max: 2_400 }), localeTags, (value, localeTag) => {
        const text = formatHundredths(value, localeTag);
        expect(parseHours(text)).toEqual({ ok: true, hoursHundredths: value });
        expect(parsePercent(text)).toEqual({ ok: true, rateBps: value });
      }),
      parameters,
    );
  });
});
