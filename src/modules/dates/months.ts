import type { IsoDate, IsoMonth } from './types';

const MONTHS_PER_YEAR = 12;

function padNumber(value: number, width: number): string {
  return String(value).padStart(width, '0');
}

function toMonthIndex(month: IsoMonth): number {
  return Number(month.slice(0, 4)) * MONTHS_PER_YEAR + Number(month.slice(5)) - 1;
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  const monthIndex = toMonthIndex(month) + monthCount;
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  return `${padNumber(year, 4)}-${padNumber((monthIndex % MONTHS_PER_YEAR) + 1, 2)}`;
}

/** `endMonth` minus `startMonth`; negative when `endMonth` is earlier. */
export function countMonthsBetween(startMonth: IsoMonth, endMonth: IsoMonth): number {
  return toMonthIndex(endMonth) - toMonthIndex(startMonth);
}

/** The `monthCount` months that end with `endMonth`, ascending. */
export function listMonths(endMonth: IsoMonth, monthCount: number): IsoMonth[] {
  return Array.from({ length: monthCount }, (_, index) =>
    addMonths(endMonth, index + 1 - monthCount),
  );
}

export function countDaysInMonth(month: IsoMonth): number {
  // The month argument is zero-based, so this is day 0 of the following month.
  return new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0)).getUTCDate();
}

/** Day `dayOfMonth` of `month`, clamped to the month's length. */
export function getDateInMonth(month: IsoMonth, dayOfMonth: number): IsoDate {
  return `${month}-${padNumber(Math.min(dayOfMonth, countDaysInMonth(month)), 2)}`;
}

export function getMonthStart(month: IsoMonth): IsoDate {
  return `${month}-01`;
}

export function getMonthEnd(month: IsoMonth): IsoDate {
  return `${month}-${countDaysInMonth(month)}`;
}
