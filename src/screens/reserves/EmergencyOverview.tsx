import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { ListCard } from '../../components/primitives/ListCard';
import { ListRow } from '../../components/primitives/ListRow';
import { useLedger } from '../../hooks/account/useAccount';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useToday } from '../../hooks/app/useToday';
import { calculateEmergencyFund } from '../../modules/figures/emergencyFund';
import { RESERVE_STYLES } from '../../theme/reserveStyles';
import { EmergencyProgress } from './EmergencyProgress';
import { HeldCard } from './HeldCard';
import { TransferRow } from './TransferRow';

export function EmergencyOverview(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const today = useToday();
  const { formatMoney, formatPercent } = useNumberFormatter();
  const fund = useMemo(() => calculateEmergencyFund(ledger, today), [ledger, today]);
  const openSettings = (): void => navigation.navigate('EmergencySettings');

  if (!fund) {
    return (
      <EmptyState
        icon={RESERVE_STYLES.emergency.icon}
        color="emergency"
        title={t('reserves.emergency.noGoalTitle')}
        message={t('home.emergency.noGoal')}
      >
        <Button label={t('home.emergency.setGoal')} onPress={openSettings} />
      </EmptyState>
    );
  }

  const goal = formatMoney(fund.goalMinor, { omitZeroFraction: true });
  const share = formatPercent(ledger.settings.emergencyShareBps);
  return (
    <>
      <HeldCard
        kind="emergency"
        held={fund.held}
        caption={t('reserves.emergency.ofGoal', { goal })}
      >
        <EmergencyProgress fund={fund} />
      </HeldCard>
      <ListCard>
        <ListRow
          icon="flag-outline"
          iconColor="emergency"
          title={t('reserves.emergency.settings')}
          subtitle={t('reserves.emergency.settingsHint', { goal, share })}
          hasChevron
          onPress={openSettings}
        />
        <TransferRow kind="emergency" />
      </ListCard>
    </>
  );
}
