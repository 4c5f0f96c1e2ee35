import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useServices } from '../../hooks/app/useServices';
import { useToday } from '../../hooks/app/useToday';
import { useDescribeDay } from '../../hooks/calendar/useDescribeDay';
import type { CalendarDay } from '../../modules/calendar/calendarMonth';
import { listWeeks } from '../../modules/calendar/weeks';
import type { IsoDate, IsoMonth } from '../../modules/dates/types';
import { useTheme } from '../../theme/theme';
import { DayCell } from './DayCell';

interface MonthGridProps {
  month: IsoMonth;
  days: readonly CalendarDay[];
  selectedDate: IsoDate | undefined;
  onSelect: (date: IsoDate) => void;
}

export function MonthGrid({ month, days, selectedDate, onSelect }: MonthGridProps): ReactElement {
  const { tw } = useTheme();
  const { formatMonth, formatWeekday } = useDateFormatter();
  const { firstWeekday } = useServices().locale;
  const today = useToday();
  const describeDay = useDescribeDay();
  const weeks = useMemo(() => listWeeks(month, firstWeekday), [month, firstWeekday]);
  const cells = useMemo(
    () => new Map(days.map(day => [day.date, { day, label: describeDay(day) }])),
    [days, describeDay],
  );

  // Keyed by column, so that a change of month updates the cells instead of remounting them.
  function renderCell(date: IsoDate, columnIndex: number): ReactElement {
    const cell = cells.get(date);
    if (!cell) return <View key={columnIndex} style={tw`flex-1`} />;
    return (
      <DayCell
        key={columnIndex}
        {...cell}
        today={today}
        isSelected={date === selectedDate}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={formatMonth(month, 'longWithYear')}>
      <View aria-hidden style={tw`flex-row pb-1.5`}>
        {weeks[0]?.map((date, columnIndex) => (
          <AppText
            key={columnIndex}
            variant="caption"
            color="foregroundMuted"
            maxFontSizeMultiplier={1.3}
            style={tw`flex-1 text-center`}
          >
            {formatWeekday(date, 'narrow')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={tw`flex-row`}>
          {week.map(renderCell)}
        </View>
      ))}
    </View>
  );
}
