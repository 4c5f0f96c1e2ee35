import { countMonthsBetween, getMonth } from '../../modules/dates/months';
import type { IsoMonth } from '../../modules/dates/types';
import { useDateFormatter } from '../app/useDateFormatter';
import { useToday } from '../app/useToday';

const MONTHS_PER_YEAR = 12;

/** Returns a formatter that adds the year to a month whose name has occurred again since. */
export function useMonthLabel(): (month: IsoMonth) => string {
  const { formatMonth } = useDateFormatter();
  const currentMonth = getMonth(useToday());
  return month =>
    formatMonth(
      month,
      countMonthsBetween(month, currentMonth) < MONTHS_PER_YEAR ? 'long' : 'shortWithYear',
    );
}
