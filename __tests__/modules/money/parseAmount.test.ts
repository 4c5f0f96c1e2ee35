import { parseAmount } from '../../../src/modules/money/parseAmount';

describe('parseAmount', () => {
  it.each([
    ['500', 'USD', 50000],
    ['12.50', 'BRL', 1250],
    ['12,5', 'BRL', 1250],
    ['12.', 'USD', 1200],
    ['.5', 'USD', 50],
    ['1.234,50', 'BRL', 123450],
    ['1,234.50', 'USD', 123450],
    ['1,234', 'USD', 123400],
    ['1.234', 'EUR', 123400],
    ['1,234,567', 'USD', 123456700],
    ['1,00,000', 'INR', 10000000],
    ["1'234.56", 'CHF', 123456],
    ['1 234,50', 'EUR', 123450],
    ['R$ 1.234,50', 'BRL', 123450],
    ['१२३', 'INR', 12300],
    ['500,000', 'KRW', 50000000],
    ['999,999,999.99', 'USD', 99999999999],
    ['0', 'USD', 0],
    ['007', 'USD', 700],
    ['1.234.567', 'EUR', 123456700],
    ['12,34,567.89', 'INR', 123456789],
    ['1.25', 'KWD', 125],
    ['1,234,567', 'KWD', 123456700],
  ])('reads %j in %s as %d', (text, currency, amountMinor) => {
    expect(parseAmount(text, currency)).toEqual({ ok: true, amountMinor });
  });

  it.each([
    [' \t1\u00a0234,50\n', 'EUR', 123450],
    ['1\u202f234,50\u00a0€', 'EUR', 123450],
    ['CHF 1’234.50', 'CHF', 123450],
    ['￥１，２３４', 'JPY', 123400],
    ['1234円', 'JPY', 123400],
    ['١٬٢٣٤٫٥٠', 'EGP', 123450],
    ['۱۲۳', 'IRR', 12300],
    ['𝟙𝟚', 'USD', 1200],
    ['\u200f12.50\u200e', 'ILS', 1250],
    ['usd12', 'USD', 1200],
    ['US$ 12', 'USD', 1200],
    ['$12 USD', 'USD', 1200],
    ['$.50', 'USD', 50],
    ['$12', 'CAD', 1200],
    ['12 zł', 'PLN', 1200],
    ['₹1,00,000', 'INR', 10000000],
    ['Rs.50', 'INR', 5000],
    ['rs 500/-', 'INR', 50000],
    ['500,- kr.', 'DKK', 50000],
  ])('reads typed or pasted %j in %s as %d', (text, currency, amountMinor) => {
    expect(parseAmount(text, currency)).toEqual({ ok: true, amountMinor });
  });

  it.each([
    ['', 'USD', 'empty'],
    ['$ ', 'USD', 'empty'],
    ['.', 'USD', 'empty'],
    ['-5', 'USD', 'negative'],
    ['−$5', 'USD', 'negative'],
    ['$-5', 'USD', 'negative'],
    ['(5.00)', 'USD', 'negative'],
    ['1000000000', 'USD', 'tooLarge'],
    ['12,5,0', 'USD', 'invalidGrouping'],
    ['12 50', 'USD', 'invalidGrouping'],
    ['1,23.45', 'USD', 'invalidGrouping'],
    ['1.234,567.8', 'USD', 'invalidGrouping'],
    ['0,123,456', 'USD', 'invalidGrouping'],
    ['0.014', 'USD', 'tooManyDecimals'],
    ['1234.567', 'USD', 'tooManyDecimals'],
    ['1,234.567', 'USD', 'tooManyDecimals'],
    ['1 234,567', 'EUR', 'tooManyDecimals'],
    ['١٫٢٥٠', 'EGP', 'tooManyDecimals'],
    ['1.250', 'KWD', 'ambiguousSeparator'],
    ['1,250', 'TND', 'ambiguousSeparator'],
    ['1e3', 'USD', 'invalidCharacters'],
    ['5²', 'USD', 'invalidCharacters'],
    ['€5', 'USD', 'invalidCharacters'],
    ['R$5', 'USD', 'invalidCharacters'],
  ])('rejects %j in %s as %s', (text, currency, reason) => {
    expect(parseAmount(text, currency)).toEqual({ ok: false, reason });
  });

  it('rejects oversized input', () => {
    expect(parseAmount('1,'.repeat(1_000_000), 'USD')).toEqual({ ok: false, reason: 'tooLarge' });
  });
});
