// From the week data of Unicode CLDR 48. Hermes has no Intl.Locale to look it up.
const SUNDAY_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const FRIDAY_REGIONS = 'MV';
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

/** Returns the first day of the week in an ISO 3166-1 region, where 0 is Sunday. */
export function getFirstWeekday(regionCode: string): number {
  if (SUNDAY_REGIONS.split(' ').includes(regionCode)) return 0;
  if (FRIDAY_REGIONS.split(' ').includes(regionCode)) return 5;
  if (SATURDAY_REGIONS.split(' ').includes(regionCode)) return 6;
  return 1;
}
