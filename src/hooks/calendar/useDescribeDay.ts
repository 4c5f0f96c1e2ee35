import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { countDayMarks, type CalendarDay } from '../../modules/calendar/calendarMonth';
import { useDateFormatter } from '../app/useDateFormatter';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useToday } from '../app/useToday';

const COUNTED_MARKS = ['bill', 'expected', 'late', 'adjustment'] as const;

/** Returns the function that puts a day and its marks into words for a screen reader. */
export function useDescribeDay(): (day: CalendarDay) => string {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { formatMoney } = useNumberFormatter();
  const today = useToday();

  return useCallback(
    day => {
      const { date, isHidden, incomeMinor, outflowMinor } = day;
      const counts = countDayMarks(day);
      return [
        formatDate(date, 'full'),
        date === today && t('calendar.spoken.today'),
        isHidden && t('calendar.spoken.hidden'),
        incomeMinor > 0 && t('calendar.spoken.income', { amount: formatMoney(incomeMinor) }),
        outflowMinor > 0 && t('calendar.spoken.outflow', { amount: formatMoney(outflowMinor) }),
        ...COUNTED_MARKS.map(
          mark => counts[mark] > 0 && t(`calendar.spoken.${mark}`, { count: counts[mark] }),
        ),
      ]
        .filter(Boolean)
        .join(', ');
    },
    [t, formatDate, formatMoney, today],
  );
}
