import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { ProgressRing } from '../../components/primitives/ProgressRing';
import { Touchable } from '../../components/primitives/Touchable';
import { useIsLargeText } from '../../components/primitives/useIsLargeText';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import { describeMonthsToGo } from '../../i18n/describeMonthsToGo';
import type { EmergencyFundFigures } from '../../modules/figures/emergencyFund';
import { BPS_PER_UNIT } from '../../modules/records/limits';
import { useTheme } from '../../theme/theme';

const RING_SIZE = 84;

/** The ring and the months to go. Each opens its breakdown. */
export function EmergencyProgress({ fund }: { fund: EmergencyFundFigures }): ReactElement {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useNumberFormatter();
  const showBreakdown = useShowBreakdown();
  const { goalMinor, held, isFunded, progress, monthsToGo } = fund;
  const value = formatPercent(progress.result);

  function getCaption(): string {
    if (isFunded) return t('reserves.emergency.refills');
    if (monthsToGo.result === null) return t('reserves.emergency.noIncome');
    return t('reserves.emergency.remaining', { amount: formatMoney(goalMinor - held.result) });
  }

  return (
    <View
      style={tw`mt-3 gap-4 border-t border-outline pt-4 ${isLargeText ? 'items-start' : 'flex-row items-center'}`}
    >
      <Touchable
        aria-label={t('common.labelledValue', {
          label: t('breakdown.figures.emergencyProgress.title'),
          value,
        })}
        onPress={() => showBreakdown(progress)}
      >
        <ProgressRing
          size={RING_SIZE}
          fraction={progress.result / BPS_PER_UNIT}
          label={value}
          color="emergency"
        />
      </Touchable>
      <Touchable
        onPress={() => showBreakdown(isFunded ? progress : monthsToGo)}
        style={tw`justify-center gap-0.5 ${isLargeText ? 'self-stretch' : 'flex-1'}`}
      >
        <AppText variant="heading" color={isFunded ? 'emergency' : 'foreground'}>
          {describeMonthsToGo(fund, t)}
        </AppText>
        <AppText variant="detail" color="foregroundMuted">
          {getCaption()}
        </AppText>
      </Touchable>
    </View>
  );
}
