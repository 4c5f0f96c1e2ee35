import { getFirstWeekday } from '../../src/platform/device/getFirstWeekday';
import type { DeviceLocale } from '../../src/platform/interfaces/device';

/** A browser does not report a currency, so the preview maps a few regions to theirs. */
const REGION_CURRENCIES: Record<string, string> = {
  BR: 'BRL',
  IN: 'INR',
  GB: 'GBP',
  DE: 'EUR',
  JP: 'JPY',
};

export function getBrowserLocale(): DeviceLocale {
  const { baseName, region = 'US' } = new Intl.Locale(navigator.language);
  return {
    languageTags: [baseName],
    currencies: [REGION_CURRENCIES[region] ?? 'USD'],
    firstWeekday: getFirstWeekday(region),
  };
}
