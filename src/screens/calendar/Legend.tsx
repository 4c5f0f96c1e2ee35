import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import {
  DAY_MARKS,
  listDayMarks,
  type CalendarDay,
  type DayMark,
} from '../../modules/calendar/calendarMonth';
import { useTheme } from '../../theme/theme';
import { DayMarkIcon } from './DayMarkIcon';

const COMMON_MARKS: readonly DayMark[] = ['payday', 'spending', 'bill'];

/** The common marks, and any other that `days` use. Screen readers get the days' labels instead. */
export const Legend = memo(function Legend({
  days,
}: {
  days: readonly CalendarDay[];
}): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const shownMarks = new Set([...COMMON_MARKS, ...days.flatMap(listDayMarks)]);
  return (
    <View aria-hidden style={tw`flex-row flex-wrap justify-center gap-x-3.5 gap-y-1 px-2 pt-1.5`}>
      {DAY_MARKS.filter(mark => shownMarks.has(mark)).map(mark => (
        <View key={mark} style={tw`flex-row items-center gap-1.5`}>
          <DayMarkIcon mark={mark} />
          <AppText variant="caption" color="foregroundMuted">
            {t(`calendar.legend.${mark}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
});
