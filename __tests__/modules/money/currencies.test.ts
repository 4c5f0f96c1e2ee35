import { getCurrencyName } from '../../../src/i18n/currencyNames';
import { isSpendableCurrency, searchCurrencies } from '../../../src/modules/money/currencies';

function searchCodes(query: string, preferredCodes?: string[]) {
  return searchCurrencies(query, { preferredCodes });
}

describe('currencies', () => {
  it.each(['XAU', 'XXX', 'XTS', 'XDR', 'USN', 'CLF'])('omits the non-spendable code %s', code => {
    expect(isSpendableCurrency(code)).toBe(false);
  });

  it.each([
    ['brl', 'BRL'],
    ['  RÉAL ', 'BRL'],
    ['bolivar', 'VES'],
    ["pa'anga", 'TOP'],
    ['japan', 'JPY'],
    ['senegal', 'XOF'],
  ])('finds %j', (query, code) => {
    expect(searchCodes(query)).toContain(code);
  });

  it('finds a currency by its name in the app language', () => {
    const getDisplayName = code => getCurrencyName(code, 'pt-BR');
    expect(searchCurrencies('dolar americano', { getDisplayName })).toEqual(['USD']);
  });

  it('ranks a code above a name', () => {
    expect(searchCodes('rub').slice(0, 2)).toEqual(['RUB', 'AWG']);
  });

  it('lists preferred currencies first, once', () => {
    const codes = searchCodes('', ['INR', 'XXX']);
    expect(codes[0]).toBe('INR');
    expect(codes).toHaveLength(searchCodes('').length);
  });
});
