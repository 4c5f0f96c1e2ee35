import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/primitives/SegmentedControl';
import type { ChartRange } from '../../hooks/runway/useChartRange';
import { useTheme } from '../../theme/theme';

interface RangeControlProps {
  range: ChartRange;
  lengths: readonly number[];
  unit: 'months' | 'days';
}

export function RangeControl({ range, lengths, unit }: RangeControlProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const segments = lengths.map(length => {
    const isLocked = length > range.maxLength;
    const name = t(`common.${unit}`, { count: length });
    return {
      value: length,
      label: t(`runway.range.${unit}.short`, { length }),
      accessibilityLabel: isLocked ? t('runway.range.locked', { range: name }) : name,
      isLocked,
    };
  });
  return (
    <View style={tw`min-w-43 grow`}>
      <SegmentedControl
        label={t(`runway.range.${unit}.label`)}
        segments={segments}
        value={range.length}
        onChange={range.selectLength}
      />
    </View>
  );
}
