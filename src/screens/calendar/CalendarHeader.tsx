import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/primitives/AppText';
import { IconButton } from '../../components/primitives/IconButton';
import { TextLink } from '../../components/primitives/TextLink';
import { useChangeAnnouncement } from '../../hooks/app/useAnnouncement';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useToday } from '../../hooks/app/useToday';
import { getMonth } from '../../modules/dates/months';
import type { IsoMonth } from '../../modules/dates/types';
import { useTheme } from '../../theme/theme';

interface CalendarHeaderProps {
  month: IsoMonth;
  onMoveMonth: (monthCount: number) => void;
  onShowToday: () => void;
}

/** In a narrower window, the longest month names do not fit beside the arrows. */
const MIN_LONG_TITLE_WIDTH = 375;

export const CalendarHeader = memo(function CalendarHeader({
  month,
  onMoveMonth,
  onShowToday,
}: CalendarHeaderProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatMonthTitle } = useDateFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isCurrentMonth = month === getMonth(useToday());
  const monthStyle = width >= MIN_LONG_TITLE_WIDTH * fontScale ? 'longWithYear' : 'shortWithYear';
  const title = formatMonthTitle(month, monthStyle);
  useChangeAnnouncement(formatMonthTitle(month, 'longWithYear'));
  return (
    <ScreenHeader
      title={
        <View style={tw`items-start`}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          {!isCurrentMonth && <TextLink label={t('calendar.backToToday')} onPress={onShowToday} />}
        </View>
      }
      trailing={
        <>
          <IconButton
            icon="chevron-back"
            label={t('calendar.previousMonth')}
            onPress={() => onMoveMonth(-1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('calendar.nextMonth')}
            onPress={() => onMoveMonth(1)}
          />
        </>
      }
    />
  );
});
