import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AllocationBar } from '../../components/domain/AllocationBar';
import { FigureRow } from '../../components/domain/FigureRow';
import { HeroAmount } from '../../components/domain/HeroAmount';
import { HeroCard } from '../../components/domain/HeroCard';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import type { HomeFigures } from '../../modules/figures/homeFigures';
import { useTheme } from '../../theme/theme';
import { SafeToSpendCaption } from './SafeToSpendCaption';

const DEDUCTIONS = [
  { name: 'billsDue', color: 'bill' },
  { name: 'taxHeld', color: 'tax' },
  { name: 'emergencyHeld', color: 'emergency' },
] as const;

export function SafeToSpendCard({ figures }: { figures: HomeFigures }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const showBreakdown = useShowBreakdown();
  const amountMinor = figures.safeToSpend.result;

  return (
    <HeroCard
      label={t('home.safeToSpend')}
      figure={
        <HeroAmount amountMinor={amountMinor} color={amountMinor < 0 ? 'negative' : undefined} />
      }
      figureText={formatMoney(amountMinor)}
      onShowBreakdown={() => showBreakdown(figures.safeToSpend)}
    >
      <SafeToSpendCaption figures={figures} />
      <View style={tw`-mb-1.5 mt-2 gap-2`}>
        <AllocationBar
          segments={[
            { color: 'positive', amountMinor },
            ...DEDUCTIONS.map(({ name, color }) => ({ color, amountMinor: figures[name].result })),
          ]}
        />
        <FigureRow
          figures={DEDUCTIONS.map(({ name, color }) => ({
            label: t(`home.${name}`),
            value: formatMoney(figures[name].result),
            dotColor: color,
            onPress: () => showBreakdown(figures[name]),
          }))}
        />
      </View>
    </HeroCard>
  );
}
