import { getSmartTaxStatus } from '../../../src/modules/reserves/smartTaxStatus';

const TABLE = { currency: 'INR', rates: [{ rateBps: 1_000, effectiveFrom: '2026-04-01' }] };

function getStatus({
  currency = 'INR',
  smartTax = true,
  isPremium = true,
  smartTaxTable = TABLE,
  today = '2026-04-01',
} = {}) {
  const settings = { currency, smartTax, taxRateBps: 500 };
  return getSmartTaxStatus(settings, { isPremium, smartTaxTable }, today);
}

test('the table’s rate applies from its effective date', () => {
  expect(getStatus()).toEqual({ state: 'active', rateBps: 1_000, documentedCurrency: 'INR' });
});

test.each([
  ['after a downgrade', { isPremium: false }, 'locked'],
  ['with Smart Tax off', { smartTax: false }, 'off'],
  ['before the table is cached', { smartTaxTable: null }, 'notDownloaded'],
  ['before the first effective date', { today: '2026-03-31' }, 'noRate'],
  ['in a currency without rates', { currency: 'USD', smartTaxTable: null }, 'noRate'],
])('the manual rate applies %s', (_description, options, state) => {
  expect(getStatus(options)).toMatchObject({ state, rateBps: 500 });
});
