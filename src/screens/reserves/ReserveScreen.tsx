import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../components/domain/Disclaimer';
import { PremiumNotice } from '../../components/domain/PremiumNotice';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { StackHeader } from '../../components/layout/StackHeader';
import { VirtualizedListCard } from '../../components/layout/VirtualizedListCard';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { useLedger } from '../../hooks/account/useAccount';
import { useVisibleHistory } from '../../hooks/reserves/useVisibleHistory';
import { listReserveHistory } from '../../modules/reserves/history';
import type { StackScreenProps } from '../../navigation/routes';
import { EmergencyOverview } from './EmergencyOverview';
import { ReserveHistoryRow } from './ReserveHistoryRow';
import { TaxOverview } from './TaxOverview';

export function ReserveScreen({ route, navigation }: StackScreenProps<'Reserve'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const ledger = useLedger();
  const history = useMemo(() => listReserveHistory(ledger, kind), [ledger, kind]);
  const { visibleItems, hasHiddenItems } = useVisibleHistory(history);
  const isActive = kind === 'tax' || ledger.settings.emergencyGoalMinor !== null;
  // Tax can be due before any is held, but a fund that was never filled has nothing to use.
  const canRelease = kind === 'tax' || (isActive && history.length > 0);

  const header = (
    <>
      {kind === 'tax' ? <TaxOverview /> : <EmergencyOverview />}
      {(isActive || history.length > 0) && <SectionHeader title={t('reserves.history.title')} />}
    </>
  );
  const footer = (
    <>
      {isActive && history.length === 0 && (
        <EmptyState
          icon="time-outline"
          color={kind}
          title={t('reserves.history.emptyTitle')}
          message={t('reserves.history.emptyMessage')}
        />
      )}
      {hasHiddenItems && <PremiumNotice reason="history" message={t('reserves.history.locked')} />}
      {kind === 'tax' && <Disclaimer />}
    </>
  );

  return (
    <Screen>
      <StackHeader title={t(`reserves.${kind}.title`)} />
      <VirtualizedListCard
        items={visibleItems}
        renderRow={item => <ReserveHistoryRow kind={kind} item={item} />}
        header={header}
        footer={footer}
      />
      {canRelease && (
        <ScreenFooter>
          <Button
            label={t(`reserves.${kind}.release`)}
            onPress={() => navigation.navigate('ReleaseForm', { kind })}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
