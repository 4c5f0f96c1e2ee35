import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import type { MoneyFlow } from '../../modules/history/historyPage';
import { useTheme } from '../../theme/theme';

/** What came in and what went out, each shown only if it is not zero. */
export function MoneyFlowTotals({ incomeMinor, outflowMinor }: MoneyFlow): ReactElement {
  const { tw } = useTheme();
  const { formatMoney } = useNumberFormatter();
  return (
    <View style={tw`ml-auto shrink flex-row flex-wrap justify-end gap-x-2.5`}>
      {incomeMinor > 0 && (
        <AppText variant="link" color="positive">
          {formatMoney(incomeMinor, { showPlusSign: true })}
        </AppText>
      )}
      {outflowMinor > 0 && (
        <AppText variant="link" color="foregroundMuted">
          {formatMoney(-outflowMinor)}
        </AppText>
      )}
    </View>
  );
}
