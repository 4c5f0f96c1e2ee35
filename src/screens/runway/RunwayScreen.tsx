import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../components/domain/Disclaimer';
import { TaxSummaryRow } from '../../components/domain/TaxSummaryRow';
import { DeferredContent } from '../../components/layout/DeferredContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SyncRefreshControl } from '../../components/layout/SyncRefreshControl';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { ListCard } from '../../components/primitives/ListCard';
import { usePlanLimits } from '../../hooks/account/usePlan';
import { useRunwayFigures } from '../../hooks/runway/useRunwayFigures';
import { CashFlowCard } from './CashFlowCard';
import { ForecastCard } from './ForecastCard';
import { LockedFeatures } from './LockedFeatures';
import { ProjectionCards } from './ProjectionCards';
import { RunwayCard } from './RunwayCard';
import { SalaryCard } from './SalaryCard';
import { TrendCards } from './TrendCards';

export function RunwayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canUseFeature } = usePlanLimits();
  const figures = useRunwayFigures();
  const { safeToSpend, hasEntries } = figures;

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('app.tabs.Runway')} />}
      refreshControl={<SyncRefreshControl />}
    >
      <RunwayCard figures={figures} />
      <DeferredContent>
        {hasEntries ? (
          <CashFlowCard />
        ) : (
          <EmptyState
            icon="bar-chart-outline"
            title={t('runway.empty.title')}
            message={t('runway.empty.message')}
          >
            <Button
              label={t('runway.empty.action')}
              onPress={() => navigation.navigate('EntryForm', { type: 'expense' })}
            />
          </EmptyState>
        )}
        <DeferredContent>
          <ForecastCard safeToSpend={safeToSpend} />
          {canUseFeature('projections') && <ProjectionCards />}
          {canUseFeature('sustainableSalary') && <SalaryCard safeToSpend={safeToSpend} />}
          {canUseFeature('trends') && hasEntries && <TrendCards />}
          {canUseFeature('taxSummary') && (
            <ListCard>
              <TaxSummaryRow />
            </ListCard>
          )}
          <LockedFeatures />
          <Disclaimer />
        </DeferredContent>
      </DeferredContent>
    </ScrollScreen>
  );
}
