import { startTransition, useCallback, useMemo, useState } from 'react';
import {
  buildCalendarMonth,
  findDefaultDay,
  type CalendarDay,
} from '../../modules/calendar/calendarMonth';
import { addMonths, getMonth } from '../../modules/dates/months';
import type { IsoDate, IsoMonth } from '../../modules/dates/types';
import { useLedger } from '../account/useAccount';
import { usePlanLimits } from '../account/usePlan';
import { useToday } from '../app/useToday';

interface Calendar {
  month: IsoMonth;
  days: CalendarDay[];
  /** Undefined when every day of the month is hidden. */
  selectedDay: CalendarDay | undefined;
  selectDate(date: IsoDate): void;
  moveMonth(monthCount: number): void;
  showToday(): void;
}

export function useCalendar(): Calendar {
  const ledger = useLedger();
  const today = useToday();
  const limits = usePlanLimits();
  // While empty, the selection follows today, across midnight too.
  const [selection, setSelection] = useState<{ month?: IsoMonth; date?: IsoDate }>({});
  const month = selection.month ?? getMonth(today);
  const days = useMemo(
    () => buildCalendarMonth(ledger, month, today, limits),
    [ledger, month, today, limits],
  );
  const selectedDay =
    days.find(({ date }) => date === selection.date) ?? findDefaultDay(days, today);

  // Storing a default day keeps it selected when its last record is moved or deleted.
  if (selection.month && !selection.date && selectedDay) {
    setSelection({ month, date: selectedDay.date });
  }

  return {
    month,
    days,
    selectedDay,
    selectDate: useCallback(date => setSelection({ month: getMonth(date), date }), []),
    // Another month changes every cell, so it renders in the background.
    moveMonth: useCallback(
      monthCount =>
        startTransition(() =>
          setSelection(previous => ({
            month: addMonths(previous.month ?? getMonth(today), monthCount),
          })),
        ),
      [today],
    ),
    showToday: useCallback(() => startTransition(() => setSelection({})), []),
  };
}
