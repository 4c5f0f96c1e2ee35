import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { Icon } from '../../components/primitives/Icon';
import { Touchable } from '../../components/primitives/Touchable';
import { listDayMarks, type CalendarDay } from '../../modules/calendar/calendarMonth';
import { getDayOfMonth } from '../../modules/dates/days';
import type { IsoDate } from '../../modules/dates/types';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { DayMarkIcon } from './DayMarkIcon';

interface DayCellProps {
  day: CalendarDay;
  label: string;
  today: IsoDate;
  isSelected: boolean;
  onSelect: (date: IsoDate) => void;
}

function getNumberColor({ day, today, isSelected }: DayCellProps): ColorName {
  if (isSelected) return 'onBrand';
  if (day.date === today) return 'brandText';
  return day.isHidden || day.date > today ? 'foregroundMuted' : 'foreground';
}

export const DayCell = memo(function DayCell(props: DayCellProps): ReactElement {
  const { day, label, today, isSelected, onSelect } = props;
  const { tw } = useTheme();
  const marks = listDayMarks(day);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(day.date)}
      style={tw`min-w-0 flex-1 items-center pb-1`}
    >
      <View
        style={tw.style(
          'h-8 w-8 items-center justify-center rounded-full border-2',
          marks.includes('payday') ? 'border-positive' : 'border-transparent',
          isSelected && 'bg-brand',
          !isSelected && day.date === today && 'bg-brand/15',
        )}
      >
        <AppText variant="label" color={getNumberColor(props)} maxFontSizeMultiplier={1.3}>
          {getDayOfMonth(day.date)}
        </AppText>
      </View>
      <View style={tw`h-2.5 flex-row items-center gap-0.5`}>
        {day.isHidden && <Icon name="lock-closed" color="foregroundMuted" size={8} />}
        {marks.map(mark => mark !== 'payday' && <DayMarkIcon key={mark} mark={mark} />)}
      </View>
    </Touchable>
  );
});
