import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureRow } from '../../components/domain/FigureRow';
import { AppText } from '../../components/primitives/AppText';
import { Card } from '../../components/primitives/Card';
import { Divider } from '../../components/primitives/Divider';
import { Touchable } from '../../components/primitives/Touchable';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import { useProjections, type Projection } from '../../hooks/runway/useProjections';
import { useTheme } from '../../theme/theme';

const RANGE_BOUNDS = ['minimum', 'maximum'] as const;

function ProjectionCard({ dayCount, income, range }: Projection): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const showBreakdown = useShowBreakdown();
  const label = t('runway.projections.income', { dayCount });
  const value = formatMoney(income.result);
  return (
    <Card style={tw`gap-2 py-3`}>
      <Touchable
        aria-label={t('common.labelledValue', { label, value })}
        onPress={() => showBreakdown(income)}
        style={tw`flex-row flex-wrap content-center items-center justify-between gap-x-3`}
      >
        <AppText variant="row" style={tw`shrink`}>
          {label}
        </AppText>
        <AppText variant="figure">{value}</AppText>
      </Touchable>
      {range && (
        <>
          <Divider />
          <FigureRow
            figures={RANGE_BOUNDS.map(bound => ({
              label: t(`runway.projections.${bound}`, { dayCount }),
              value: formatMoney(range[bound].result),
              onPress: () => showBreakdown(range[bound]),
            }))}
          />
        </>
      )}
    </Card>
  );
}

export function ProjectionCards(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { projections, missingDayCount } = useProjections();
  return (
    <View style={tw`gap-3`}>
      {projections.map(projection => (
        <ProjectionCard key={projection.dayCount} {...projection} />
      ))}
      {missingDayCount > 0 && (
        <AppText variant="caption" color="foregroundMuted" style={tw`-mt-1 px-4`}>
          {t('runway.projections.missingDays', { count: missingDayCount })}
        </AppText>
      )}
    </View>
  );
}
