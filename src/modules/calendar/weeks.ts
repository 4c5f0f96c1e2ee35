import { addDays, getWeekday } from '../dates/days';
import { countDaysInMonth, getMonthStart } from '../dates/months';
import type { IsoDate, IsoMonth } from '../dates/types';

const DAYS_PER_WEEK = 7;

/**
 * The whole weeks that cover `month`, including their dates in the adjacent months. Each starts on
 * `firstWeekday`, where 0 is Sunday.
 */
export function listWeeks(month: IsoMonth, firstWeekday: number): IsoDate[][] {
  const monthStart = getMonthStart(month);
  const leadingDayCount = (getWeekday(monthStart) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + countDaysInMonth(month)) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(monthStart, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}
