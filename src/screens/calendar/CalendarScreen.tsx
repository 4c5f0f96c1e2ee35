import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryLock } from '../../components/domain/HistoryLock';
import { PremiumNotice } from '../../components/domain/PremiumNotice';
import { DeferredContent } from '../../components/layout/DeferredContent';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SyncRefreshControl } from '../../components/layout/SyncRefreshControl';
import { Skeleton } from '../../components/primitives/Skeleton';
import { SwipeablePage } from '../../components/primitives/SwipeablePage';
import { usePlanLimits } from '../../hooks/account/usePlan';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useTrailingValue } from '../../hooks/app/useTrailingValue';
import { useCalendar } from '../../hooks/calendar/useCalendar';
import type { CalendarDay } from '../../modules/calendar/calendarMonth';
import type { TabRoutes } from '../../navigation/routes';
import { CalendarHeader } from './CalendarHeader';
import { DayDetails } from './DayDetails';
import { Legend } from './Legend';
import { MonthCard } from './MonthCard';
import { MonthGrid } from './MonthGrid';

/** With five weeks, in points. */
const MONTH_CARD_HEIGHT = 302;

/** The grid responds first, and the day's rows follow in a background render. */
function TrailingDayDetails({ day }: { day: CalendarDay }): ReactElement | null {
  const trailingDay = useTrailingValue<CalendarDay | null>(day, null);
  return trailingDay && <DayDetails day={trailingDay} />;
}

export function CalendarScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Calendar'>): ReactElement {
  const { t } = useTranslation();
  const limits = usePlanLimits();
  const { formatDate } = useDateFormatter();
  const { month, days, selectedDay, selectDate, moveMonth, showToday } = useCalendar();
  const access = limits.getMonthAccess(month);
  const visibleDay = selectedDay?.isHidden ? undefined : selectedDay;

  const requestedDate = route.params?.date;
  useEffect(() => {
    if (!requestedDate) return;
    selectDate(requestedDate);
    // Clearing the parameter lets a later request for the same date take effect.
    navigation.setParams({ date: undefined });
  }, [requestedDate, selectDate, navigation]);

  return (
    <ScrollScreen
      header={<CalendarHeader month={month} onMoveMonth={moveMonth} onShowToday={showToday} />}
      refreshControl={<SyncRefreshControl />}
    >
      <DeferredContent fallback={<Skeleton height={MONTH_CARD_HEIGHT} isPulsing={false} />}>
        <MonthCard>
          <SwipeablePage onSwipe={moveMonth}>
            <MonthGrid
              month={month}
              days={days}
              selectedDate={selectedDay?.date}
              onSelect={selectDate}
            />
          </SwipeablePage>
          {access !== 'locked' && <Legend days={days} />}
        </MonthCard>
        {access === 'partlyLocked' && visibleDay && (
          <PremiumNotice
            reason="history"
            message={t('calendar.partlyLocked', { date: formatDate(limits.historyStartDate) })}
          />
        )}
        {visibleDay ? <TrailingDayDetails day={visibleDay} /> : <HistoryLock />}
      </DeferredContent>
    </ScrollScreen>
  );
}
