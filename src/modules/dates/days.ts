import dayjs from 'dayjs';
import type { IsoDate } from './types';

// `Date.parse` reads a date-only string as midnight UTC, where every day has this length.
const MS_PER_DAY = 86_400_000;

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** `endDate` minus `startDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** The first date of the last `dayCount` days, which include `today`. */
export function getWindowStart(today: IsoDate, dayCount: number): IsoDate {
  return addDays(today, 1 - dayCount);
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

/** 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

/** The date of `instant` (a `Date` or epoch milliseconds) in the device's time zone. */
export function toIsoDate(instant: Date | number): IsoDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** `hour`:00 on `date` in the device's time zone. The default is noon, which DST never skips. */
export function toLocalDate(date: IsoDate, hour = 12): Date {
  return dayjs(date).hour(hour).toDate();
}

/** An ascending sort comparator for dates or months. */
export function compareDates(first: IsoDate, second: IsoDate): number {
  return Number(first > second) - Number(first < second);
}
