import { getCurrencySymbol } from './formatMoney';
import { normalizeNumberText } from './numberText';

/** Abbreviations in common use that are not a currency's symbol in an English locale. */
const LOCAL_MARKERS: Readonly<Record<string, readonly string[]>> = {
  AED: ['د.إ', 'dh', 'dhs'],
  BDT: ['tk'],
  BGN: ['лв'],
  BHD: ['د.ب', 'bd'],
  CHF: ['fr', 'sfr'],
  CNY: ['元', 'rmb'],
  EGP: ['ج.م', 'le'],
  INR: ['rs', '₨', 'रु', 'रू'],
  JOD: ['د.أ', 'jd'],
  JPY: ['円'],
  KRW: ['원'],
  KWD: ['د.ك', 'kd'],
  PEN: ['s/', 's/.'],
  RUB: ['руб', 'р'],
  SAR: ['ر.س', 'sr'],
  UAH: ['грн'],
  VND: ['đ'],
};

const markersByCurrency = new Map<string, readonly string[]>();

function listMarkers(currency: string): readonly string[] {
  // The first two letters of an ISO 4217 code are the issuing region.
  const region = currency.slice(0, 2);
  const narrowSymbol = getCurrencySymbol(currency, 'en', 'narrowSymbol');
  const markers = [
    currency,
    narrowSymbol,
    region + narrowSymbol,
    getCurrencySymbol(currency, 'en'),
    getCurrencySymbol(currency, `en-${region}`),
    ...(LOCAL_MARKERS[currency] ?? []),
  ].map(normalizeNumberText);
  // A full stop after a letter ends an abbreviation: `Rs.50` is 50, while `$.50` is 0.50.
  const abbreviations = markers
    .filter(marker => /[\p{L}\p{M}₨]$/u.test(marker))
    .map(marker => `${marker}.`);
  return [...markers, ...abbreviations].sort((first, second) => second.length - first.length);
}

/** Removes the symbol or code of `currency` from both ends of normalized `text`. */
export function stripCurrencyMarkers(text: string, currency: string): string {
  const markers = markersByCurrency.get(currency) ?? listMarkers(currency);
  markersByCurrency.set(currency, markers);

  const prefix = markers.find(marker => text.startsWith(marker)) ?? '';
  const remainder = text.slice(prefix.length);
  const suffix = markers.find(marker => remainder.endsWith(marker)) ?? '';
  const stripped = remainder.slice(0, remainder.length - suffix.length).trim();
  return stripped === text ? text : stripCurrencyMarkers(stripped, currency);
}
