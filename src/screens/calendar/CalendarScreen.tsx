import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryLock } from '../../components/domain/HistoryLock';
import { PremiumNotice } from '../../components/domain/PremiumNotice';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SyncRefreshControl } from '../../components/layout/SyncRefreshControl';
import { SwipeablePage } from '../../components/primitives/SwipeablePage';
import { usePlanLimits } from '../../hooks/account/usePlan';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useCalendar } from '../../hooks/calendar/useCalendar';
import type { TabRoutes } from '../../navigation/routes';
import { CalendarHeader } from './CalendarHeader';
import { DayDetails } from './DayDetails';
import { Legend } from './Legend';
import { MonthCard } from './MonthCard';
import { MonthGrid } from './MonthGrid';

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
  // The grid responds first, and the day's rows follow in a background render.
  const detailedDay = useDeferredValue(visibleDay ?? null, null);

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
      {visibleDay ? detailedDay && <DayDetails day={detailedDay} /> : <HistoryLock />}
    </ScrollScreen>
  );
}
