import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LabelledValue } from '../../components/domain/FigureRow';
import { HeroAmount } from '../../components/domain/HeroAmount';
import { HeroCard } from '../../components/domain/HeroCard';
import { HeroFooter } from '../../components/domain/HeroFooter';
import { AppText } from '../../components/primitives/AppText';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import { useLastPaidText } from '../../hooks/streams/useLastPaidText';
import { sumStreamIncome, type StreamSummary } from '../../modules/streams/streamSummary';

export function StreamHeroCard({ summary }: { summary: StreamSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useNumberFormatter();
  const showBreakdown = useShowBreakdown();
  const { stream, months, currentMonthIncome, lastPaymentDate } = summary;
  const lastPaidText = useLastPaidText(lastPaymentDate);
  const recentIncome = sumStreamIncome(months);

  const figures: LabelledValue[] = [
    {
      label: t('streams.detail.lastMonths', { count: months.length }),
      value: formatMoney(recentIncome.result),
      onPress: () => showBreakdown(recentIncome),
    },
  ];
  if (stream.hourlyRateMinor !== null)
    figures.push({
      label: t('streams.detail.hourlyRate'),
      value: formatMoney(stream.hourlyRateMinor),
    });
  if (stream.taxRateBps !== null)
    figures.push({
      label: t('streams.detail.taxRate'),
      value: formatPercent(stream.taxRateBps),
      valueColor: 'tax',
    });

  return (
    <HeroCard
      label={t('streams.thisMonth')}
      figure={<HeroAmount amountMinor={currentMonthIncome.result} />}
      figureText={formatMoney(currentMonthIncome.result)}
      onShowBreakdown={() => showBreakdown(currentMonthIncome)}
    >
      <AppText variant="detail" color="foregroundMuted">
        {lastPaidText}
      </AppText>
      <HeroFooter figures={figures} />
    </HeroCard>
  );
}
