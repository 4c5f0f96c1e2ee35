import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/primitives/AppText';
import { Badge } from '../../components/primitives/Badge';
import { Card } from '../../components/primitives/Card';
import { Icon } from '../../components/primitives/Icon';
import { ListCard } from '../../components/primitives/ListCard';
import { ListRow } from '../../components/primitives/ListRow';
import { ProgressRing } from '../../components/primitives/ProgressRing';
import { Touchable } from '../../components/primitives/Touchable';
import { useIsLargeText } from '../../components/primitives/useIsLargeText';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import { describeMonthsToGo } from '../../i18n/describeMonthsToGo';
import type { EmergencyFundFigures } from '../../modules/figures/emergencyFund';
import { BPS_PER_UNIT } from '../../modules/records/limits';
import { useTheme } from '../../theme/theme';

export function EmergencyCard({ fund }: { fund: EmergencyFundFigures | null }): ReactElement {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatPercent } = useNumberFormatter();
  const showBreakdown = useShowBreakdown();
  const title = t('home.emergency.title');

  if (!fund) {
    return (
      <ListCard>
        <ListRow
          icon="umbrella-outline"
          iconColor="emergency"
          title={title}
          subtitle={t('home.emergency.noGoal')}
          accessory={<Badge label={t('home.emergency.setGoal')} />}
          onPress={() => navigation.navigate('EmergencySettings')}
        />
      </ListCard>
    );
  }

  const percentText = formatPercent(fund.progress.result);
  const [held, goal] = [fund.held.result, fund.goalMinor].map(amountMinor =>
    formatMoney(amountMinor, { omitZeroFraction: true }),
  );
  return (
    <Card style={tw`gap-3 py-3 ${isLargeText ? 'items-start' : 'flex-row items-center pr-1'}`}>
      <Touchable
        aria-label={t('common.labelledValue', { label: title, value: percentText })}
        onPress={() => showBreakdown(fund.progress)}
      >
        <ProgressRing
          fraction={fund.progress.result / BPS_PER_UNIT}
          label={percentText}
          color="emergency"
        />
      </Touchable>
      <Touchable
        onPress={() => showBreakdown(fund.isFunded ? fund.held : fund.monthsToGo)}
        style={tw`justify-center ${isLargeText ? 'self-stretch' : 'flex-1'}`}
      >
        <AppText variant="row">{title}</AppText>
        <AppText variant="caption" color="foregroundMuted">
          {t('home.emergency.progress', { held, goal })}
        </AppText>
        <AppText
          variant={fund.isFunded ? 'badge' : 'caption'}
          color={fund.isFunded ? 'emergency' : 'foregroundMuted'}
        >
          {describeMonthsToGo(fund, t)}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={t('breakdown.links.emergency')}
        onPress={() => navigation.navigate('Reserve', { kind: 'emergency' })}
        style={tw`items-center justify-center ${isLargeText ? 'absolute right-1 top-3 h-15' : 'self-stretch'}`}
      >
        <Icon name="chevron-forward" color="foregroundMuted" size={16} />
      </Touchable>
    </Card>
  );
}
