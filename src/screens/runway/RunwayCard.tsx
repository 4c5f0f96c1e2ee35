import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/domain/HeroCard';
import { HeroFigure } from '../../components/domain/HeroFigure';
import { HeroFooter } from '../../components/domain/HeroFooter';
import { AppText } from '../../components/primitives/AppText';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useTermFormatter } from '../../hooks/breakdown/useTermFormatter';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import type { RunwayScreenFigures } from '../../hooks/runway/useRunwayFigures';
import { FigureSentence } from './FigureSentence';

export function RunwayCard({ figures }: { figures: RunwayScreenFigures }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const { formatRelativeDate } = useDateFormatter();
  const { formatQuantity } = useTermFormatter();
  const showBreakdown = useShowBreakdown();
  const { runway, monthlyBurn, dailyBurn, note, endDate, earlyEstimate, safeToSpend } = figures;
  const count = runway.result;
  const isOverspent = safeToSpend.result < 0;
  const figureText = formatQuantity(count, 'days');

  const figure =
    count === null ? (
      <HeroFigure text={figureText} suffix="" color="foregroundMuted" />
    ) : (
      <HeroFigure
        text={t('runway.dayCount', { dayCount: count })}
        suffix={` ${t('runway.dayUnit', { count })}`}
        isSuffixTranslated
        color={isOverspent ? 'negative' : undefined}
      />
    );

  return (
    <HeroCard
      label={t('runway.heroLabel')}
      figure={figure}
      figureText={figureText}
      onShowBreakdown={() => showBreakdown(runway)}
    >
      {note && (
        <AppText variant="detail" color="foregroundMuted">
          {t(`runway.notes.${note}`)}
        </AppText>
      )}
      {isOverspent && (
        <FigureSentence
          color="negative"
          text={t('home.overBy', { amount: formatMoney(-safeToSpend.result) })}
          breakdown={safeToSpend}
        />
      )}
      {earlyEstimate && !isOverspent && (
        <FigureSentence
          text={t('runway.earlyEstimate', {
            count: earlyEstimate.spendingDayCount,
            pace: formatQuantity(earlyEstimate.runwayAtPace.result, 'days'),
          })}
          breakdown={earlyEstimate.runwayAtPace}
        />
      )}
      <HeroFooter
        figures={[
          {
            label: t('runway.lastsUntil'),
            value: endDate && !isOverspent ? formatRelativeDate(endDate, 'long') : '—',
            onPress: () => showBreakdown(runway),
          },
          {
            label: t('runway.monthlyBurn'),
            value: formatMoney(monthlyBurn.result),
            onPress: () => showBreakdown(monthlyBurn),
          },
          {
            label: t('runway.dailyBurn'),
            value: formatMoney(dailyBurn.result),
            onPress: () => showBreakdown(dailyBurn),
          },
        ]}
      />
    </HeroCard>
  );
}
