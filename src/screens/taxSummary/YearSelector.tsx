import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { IconButton } from '../../components/primitives/IconButton';
import { useChangeAnnouncement } from '../../hooks/app/useAnnouncement';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import type { TaxYearView } from '../../hooks/taxSummary/useTaxYear';
import { getMonth } from '../../modules/dates/months';
import { useTheme } from '../../theme/theme';

export function YearSelector({ taxYear }: { taxYear: TaxYearView }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatMonth } = useDateFormatter();
  const { startDate, endDate } = taxYear.summary;
  const [startYear, endYear] = [startDate.slice(0, 4), endDate.slice(0, 4)];
  const yearText = startYear === endYear ? startYear : `${startYear}–${endYear.slice(2)}`;
  const title = taxYear.isCurrent ? t('taxSummary.currentYear', { year: yearText }) : yearText;
  useChangeAnnouncement(title);

  return (
    <View style={tw`flex-row items-center gap-2`}>
      <View style={tw`flex-1`}>
        <AppText role="heading" variant="figure">
          {title}
        </AppText>
        <AppText variant="caption" color="foregroundMuted">
          {t('breakdown.periods.range', {
            start: formatMonth(getMonth(startDate), 'shortWithYear'),
            end: formatMonth(getMonth(endDate), 'shortWithYear'),
          })}
        </AppText>
      </View>
      <IconButton
        icon="chevron-back"
        label={t('taxSummary.previousYear')}
        isDisabled={taxYear.isEarliest}
        onPress={taxYear.showPreviousYear}
      />
      <IconButton
        icon="chevron-forward"
        label={t('taxSummary.nextYear')}
        isDisabled={taxYear.isCurrent}
        onPress={taxYear.showNextYear}
      />
    </View>
  );
}
