import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { IconButton } from '../../components/primitives/IconButton';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useToday } from '../../hooks/app/useToday';
import { getMonth } from '../../modules/dates/months';
import type { IsoMonth } from '../../modules/dates/types';

interface CalendarHeaderProps {
  month: IsoMonth;
  onMoveMonth: (monthCount: number) => void;
  onShowToday: () => void;
}

/** In a narrower window, the longest month names do not fit beside three buttons. */
const MIN_LONG_TITLE_WIDTH = 390;

export function CalendarHeader({
  month,
  onMoveMonth,
  onShowToday,
}: CalendarHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isCurrentMonth = month === getMonth(useToday());
  const monthStyle = width >= MIN_LONG_TITLE_WIDTH * fontScale ? 'longWithYear' : 'shortWithYear';
  return (
    <ScreenHeader
      title={formatMonth(month, monthStyle)}
      trailing={
        <>
          {!isCurrentMonth && (
            <IconButton
              icon="today-outline"
              color="brandText"
              label={t('calendar.goToToday')}
              onPress={onShowToday}
            />
          )}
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
}
