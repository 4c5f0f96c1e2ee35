import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BarChart } from '../../components/charts/BarChart';
import { AppText } from '../../components/primitives/AppText';
import { Divider } from '../../components/primitives/Divider';
import { Touchable } from '../../components/primitives/Touchable';
import { useHeroTextStyle } from '../../components/primitives/useHeroTextStyle';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import { useMonthLabel } from '../../hooks/runway/useMonthLabel';
import { useMonthSelection } from '../../hooks/runway/useMonthSelection';
import type { IsoMonth } from '../../modules/dates/types';
import type { SustainableSalary } from '../../modules/forecast/sustainableSalary';
import type { ColorName } from '../../theme/palette';
import { FigureSentence } from './FigureSentence';

/** The screen and card paddings around the figure, in points. */
const RESERVED_WIDTH = 74;
const FONT_SIZE = 30;
const LINE_HEIGHT_RATIO = 1.25;

export function SalaryDetails({ result }: { result: SustainableSalary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const { formatMonth } = useDateFormatter();
  const formatMonthLabel = useMonthLabel();
  const showBreakdown = useShowBreakdown();
  const { salary, mean, buffer, months, limit } = result;
  const { selected, chartProps } = useMonthSelection(months);
  const value = formatMoney(salary.result);
  const { fontScale } = useWindowDimensions();
  const fittingSize = useHeroTextStyle(value.length, RESERVED_WIDTH).fontSize;
  const fontSize = Math.min(FONT_SIZE * fontScale, fittingSize);

  const getBarColor = (month: IsoMonth): ColorName =>
    limit && month >= limit.startMonth && month <= limit.endMonth ? 'orange' : 'positive';
  const figures = [
    {
      label: t('runway.salary.takeHome', { month: formatMonth(selected.month, 'short') }),
      figure: selected.takeHome,
      dotColor: getBarColor(selected.month),
    },
    { label: t('runway.salary.mean'), figure: mean },
    { label: t('runway.salary.buffer'), figure: buffer },
  ].map(({ figure, ...props }) => ({
    ...props,
    value: formatMoney(figure.result),
    onPress: () => showBreakdown(figure),
  }));

  return (
    <>
      <Touchable
        aria-label={t('common.labelledValue', {
          label: t('runway.features.sustainableSalary.title'),
          value,
        })}
        accessibilityHint={t('runway.salary.caption')}
        onPress={() => showBreakdown(salary)}
      >
        <AppText
          variant="display"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
        >
          {value}
        </AppText>
        <AppText variant="detail" color="foregroundMuted">
          {t('runway.salary.caption')}
        </AppText>
      </Touchable>
      <BarChart
        {...chartProps}
        label={t('runway.salary.chart')}
        figures={figures}
        referenceMinor={salary.result}
        columns={months.map(({ month, takeHome }) => [
          { amountMinor: takeHome.result, color: getBarColor(month) },
        ])}
      />
      <Divider />
      {limit ? (
        <FigureSentence
          text={t(
            `runway.salary.${limit.startMonth === limit.endMonth ? 'limitMonth' : 'limitRange'}`,
            {
              start: formatMonthLabel(limit.startMonth),
              end: formatMonthLabel(limit.endMonth),
              buffer: formatMoney(limit.requiredBuffer.result),
            },
          )}
          breakdown={limit.requiredBuffer}
        />
      ) : (
        <FigureSentence
          text={t(`runway.salary.${mean.result > 0 ? 'unlimited' : 'noIncome'}`)}
          breakdown={mean}
        />
      )}
    </>
  );
}
