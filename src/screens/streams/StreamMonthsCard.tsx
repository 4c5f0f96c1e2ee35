import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PremiumNotice } from '../../components/domain/PremiumNotice';
import { AppText } from '../../components/primitives/AppText';
import { Card } from '../../components/primitives/Card';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { CHART_MONTH_COUNTS } from '../../modules/entitlements/limits';
import type { MonthlyStreamIncome } from '../../modules/figures/cashFlow';
import { useTheme } from '../../theme/theme';

const PREMIUM_MONTH_COUNT = Math.max(...CHART_MONTH_COUNTS);

/** A bar and the exact total for each month, latest first, back to the first month with a payment. */
export function StreamMonthsCard({
  months,
}: {
  months: readonly MonthlyStreamIncome[];
}): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();

  const { formatMoney } = useNumberFormatter();
  const { formatMonthTitle } = useDateFormatter();
  const maxAmountMinor = Math.max(1, ...months.map(({ amountMinor }) => amountMinor));
  const firstPaidIndex = months.findIndex(({ paymentCount }) => paymentCount > 0);
  const shownMonths = months.slice(Math.max(0, firstPaidIndex)).reverse();

  return (
    <Card style={tw`gap-3`}>
      {shownMonths.map(({ month, amountMinor }, index) => {
        const label = formatMonthTitle(month, 'longWithYear');
        const value = formatMoney(amountMinor);
        return (
          <View
            key={month}
            accessible
            role="group"
            aria-label={t('common.labelledValue', { label, value })}
            style={tw`gap-1`}
          >
            <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
              <AppText variant="detail" color="foregroundSecondary">
                {label}
              </AppText>
              <AppText
                variant="amount"
                color={amountMinor > 0 ? 'foreground' : 'foregroundMuted'}
                style={tw`ml-auto`}
              >
                {value}
              </AppText>
            </View>
            <View style={tw`h-1.5 overflow-hidden rounded-full bg-outline/60`}>
              <View
                style={[
                  tw`h-1.5 rounded-full ${index === 0 ? 'bg-positive' : 'bg-positive/60'}`,
                  { width: `${(100 * amountMinor) / maxAmountMinor}%` },
                ]}
              />
            </View>
          </View>
        );
      })}
      {months.length < PREMIUM_MONTH_COUNT && (
        <PremiumNotice reason="cashFlow" message={t('streams.detail.moreMonths')} />
      )}
    </Card>
  );
}
