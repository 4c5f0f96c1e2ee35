import { useEffect, useEffectEvent, useRef } from 'react';
import type { IsoDate } from '../../modules/dates/types';
import { useToday } from '../app/useToday';

interface DateRolloverOptions {
  getDate(): IsoDate;
  /** False for a stored record, and once the form holds input, which belongs to the day it was typed. */
  isEnabled: boolean;
  resetDate(date: IsoDate): void;
}

/** Moves a form's default date to the new day when the form is left open past midnight. */
export function useDateRollover({ getDate, isEnabled, resetDate }: DateRolloverOptions): void {
  const today = useToday();
  const previousDayRef = useRef(today);
  const handleDayChange = useEffectEvent((previousDay: IsoDate) => {
    if (isEnabled && getDate() === previousDay) resetDate(today);
  });

  useEffect(() => {
    if (previousDayRef.current !== today) handleDayChange(previousDayRef.current);
    previousDayRef.current = today;
  }, [today]);
}
