import { getCountry } from 'react-native-localize';
import { getDeviceLocale } from '../../../src/platform/device/getDeviceLocale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }],
  getCurrencies: () => ['BRL', 'USD'],
  getCountry: jest.fn(),
}));

test("keeps the user's order of languages and currencies", () => {
  expect(getDeviceLocale()).toMatchObject({
    languageTags: ['pt-BR', 'en-US'],
    currencies: ['BRL', 'USD'],
  });
});

test.each([
  ['BR', 0],
  ['IN', 0],
  ['GB', 1],
  ['MV', 5],
  ['EG', 6],
  ['', 1],
])('the week in region "%s" starts on weekday %d', (regionCode, expected) => {
  getCountry.mockReturnValue(regionCode);
  expect(getDeviceLocale().firstWeekday).toBe(expected);
});
