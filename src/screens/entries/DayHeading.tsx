import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import type { IsoDate } from '../../modules/dates/types';
import type { MoneyFlow } from '../../modules/history/historyPage';
import { useTheme } from '../../theme/theme';
import { MoneyFlowTotals } from './MoneyFlowTotals';

export const DayHeading = memo(function DayHeading({
  date,
  ...flow
}: MoneyFlow & { date: IsoDate }): ReactElement {
  const { tw } = useTheme();
  const { formatRelativeDate } = useDateFormatter();
  return (
    <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 px-1 pb-2 pt-4`}>
      <AppText role="heading" variant="label" color="foregroundSecondary" style={tw`shrink`}>
        {formatRelativeDate(date, 'full')}
      </AppText>
      <MoneyFlowTotals {...flow} />
    </View>
  );
});
