import { getCountry, getCurrencies, getLocales } from 'react-native-localize';
import type { DeviceLocale } from '../interfaces/device';
import { getFirstWeekday } from './getFirstWeekday';

export function getDeviceLocale(): DeviceLocale {
  const [firstTag = 'en-US', ...otherTags] = getLocales().map(locale => locale.languageTag);
  return {
    languageTags: [firstTag, ...otherTags],
    currencies: getCurrencies(),
    firstWeekday: getFirstWeekday(getCountry()),
  };
}
