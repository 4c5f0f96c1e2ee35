import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { addDays, toIsoDate, toLocalDate } from '../../modules/dates/days';
import type { IsoDate } from '../../modules/dates/types';
import { useOnForeground } from './useOnForeground';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

const TodayContext = createContext<IsoDate | null>(null);

/** Provides the local date, updated at midnight and on return to the foreground. */
export function TodayProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [checkedAt, setCheckedAt] = useState(() => clock.getNow().getTime());

  useOnForeground(() => setCheckedAt(clock.getNow().getTime()));
  useEffect(() => {
    const nextMidnight = toLocalDate(addDays(toIsoDate(checkedAt), 1), 0);
    const timer = setTimeout(
      () => setCheckedAt(clock.getNow().getTime()),
      nextMidnight.getTime() - checkedAt,
    );
    return () => clearTimeout(timer);
  }, [clock, checkedAt]);

  return <TodayContext value={toIsoDate(checkedAt)}>{children}</TodayContext>;
}

export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
