import type { TFunction } from 'i18next';
import { countDaysBetween } from '../modules/dates/days';
import { getMonthStart } from '../modules/dates/months';
import type { IsoDate, IsoMonth } from '../modules/dates/types';

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  long: { month: 'long', day: 'numeric' },
  full: { weekday: 'long', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const MONTH_STYLES = {
  narrow: { month: 'narrow' },
  short: { month: 'short' },
  long: { month: 'long' },
  shortWithYear: { month: 'short', year: 'numeric' },
  longWithYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const RELATIVE_DAY_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;
const DAYS_PER_WEEK = 7;
/** A date further from today than this is shown with its year, unless it is in the current year. */
const UNAMBIGUOUS_DAY_COUNT = 120;

export interface DateFormatter {
  /** "Jan 8", "January 8" or "Friday, January 8". */
  formatDate(date: IsoDate, style?: keyof typeof DATE_STYLES): string;
  /** "Today", "Yesterday", "Tomorrow", a weekday within the past week, or the date. */
  formatRelativeDate(date: IsoDate, style?: keyof typeof DATE_STYLES): string;
  formatMonth(month: IsoMonth, style?: keyof typeof MONTH_STYLES): string;
  /** For a heading or a row's title: "Março de 2027", where `formatMonth` gives "março de 2027". */
  formatMonthTitle(month: IsoMonth, style: 'shortWithYear' | 'longWithYear'): string;
  formatWeekday(date: IsoDate, style?: 'narrow' | 'short' | 'long'): string;
  /** `hour`:00 on the locale's 12- or 24-hour clock. */
  formatHour(hour: number): string;
}

const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

/** Formats in UTC so that a cached instance stays correct when the device changes time zone. */
function formatUtc(
  date: IsoDate,
  localeTag: string,
  options: Intl.DateTimeFormatOptions,
  hour = 12,
): string {
  const cacheKey = localeTag + JSON.stringify(options);
  let format = dateTimeFormats.get(cacheKey);
  if (!format) {
    format = new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' });
    dateTimeFormats.set(cacheKey, format);
  }
  return format.format(new Date(date).setUTCHours(hour));
}

/** Portuguese writes months and weekdays in lower case, except at the start of a line. */
function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateFormatter(
  localeTag: string,
  today: IsoDate,
  t: TFunction,
): DateFormatter {
  const formatter: DateFormatter = {
    formatDate(date, style = 'long') {
      const needsYear =
        date.slice(0, 4) !== today.slice(0, 4) &&
        Math.abs(countDaysBetween(today, date)) > UNAMBIGUOUS_DAY_COUNT;
      const text = formatUtc(date, localeTag, {
        ...DATE_STYLES[style],
        ...(needsYear && { year: 'numeric' }),
      });
      return style === 'full' ? capitalizeText(text) : text;
    },
    formatRelativeDate(date, style = 'short') {
      const dayOffset = countDaysBetween(today, date);
      const relativeKey = RELATIVE_DAY_KEYS[dayOffset + 1];
      if (relativeKey) return t(relativeKey);
      const isInPastWeek = dayOffset < 0 && dayOffset > -DAYS_PER_WEEK;
      return isInPastWeek && style !== 'full'
        ? capitalizeText(formatter.formatWeekday(date))
        : formatter.formatDate(date, style);
    },
    formatMonth: (month, style = 'long') =>
      formatUtc(getMonthStart(month), localeTag, MONTH_STYLES[style]),
    formatMonthTitle: (month, style) => capitalizeText(formatter.formatMonth(month, style)),
    formatWeekday: (date, style = 'long') => formatUtc(date, localeTag, { weekday: style }),
    formatHour: hour => formatUtc(today, localeTag, { hour: 'numeric', minute: '2-digit' }, hour),
  };
  return formatter;
}
