import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { Touchable } from '../../components/primitives/Touchable';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import type { HomeFigures } from '../../modules/figures/homeFigures';
import { useTheme } from '../../theme/theme';

/** The sentence under Safe to Spend. The balance and the runway in it each open their breakdown. */
export function SafeToSpendCaption({ figures }: { figures: HomeFigures }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const showBreakdown = useShowBreakdown();
  const { safeToSpend, balance, runway } = figures;

  if (safeToSpend.result < 0) {
    return (
      <AppText variant="link" color="negative">
        {t('home.overBy', { amount: formatMoney(-safeToSpend.result) })}
      </AppText>
    );
  }

  const isOpeningBalance = balance.terms.length === 1 && safeToSpend.result === balance.result;
  return (
    <View style={tw`flex-row flex-wrap gap-x-1`}>
      <Touchable
        onPress={() => showBreakdown(balance)}
        style={tw`-my-3 max-w-full justify-center py-3`}
      >
        <AppText variant="detail" color="foregroundMuted">
          {isOpeningBalance
            ? t('home.openingBalance')
            : t('home.ofBalance', { balance: formatMoney(balance.result) })}
          {runway.result !== null && '\u00a0·'}
        </AppText>
      </Touchable>
      {runway.result !== null && (
        <Touchable
          onPress={() => showBreakdown(runway)}
          style={tw`-my-3 max-w-full justify-center py-3`}
        >
          <AppText variant="detail" color="foregroundMuted">
            <Trans
              i18nKey="home.lasts"
              count={runway.result}
              components={{ days: <AppText variant="link" color="positive" /> }}
            />
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
