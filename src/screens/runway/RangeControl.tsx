import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/primitives/SegmentedControl';
import type { ChartRange } from '../../hooks/runway/useChartRange';

interface RangeControlProps {
  range: ChartRange;
  lengths: readonly number[];
  unit: 'months' | 'days';
}

export function RangeControl({ range, lengths, unit }: RangeControlProps): ReactElement {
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
    <SegmentedControl
      label={t(`runway.range.${unit}.label`)}
      segments={segments}
      value={range.length}
      onChange={range.selectLength}
    />
  );
}
