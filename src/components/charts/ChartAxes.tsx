import { Fragment, type ReactElement } from 'react';
import { G, Line, Text } from 'react-native-svg';
import { listLabelIndexes, type Plot } from '../../modules/charts/plot';
import { useTheme } from '../../theme/theme';
import { FONT_FAMILIES } from '../../theme/typography';

interface ChartAxesProps {
  plot: Plot;
  ticks: readonly { value: number; label: string }[];
  formatColumnLabel: (index: number) => string;
}

const FONT_SIZE = 11;
const CHARACTER_WIDTH = 6.6;
/** Characters of about half the usual width. `Mc` is a Devanagari vowel sign beside its letter. */
const NARROW_CHARACTERS = /[\s.,ijl\p{Mc}]/gu;
/** Signs above or below a letter, which add no width. */
const NONSPACING_MARKS = /\p{Mn}/gu;
const LABEL_SPACING = 10;
const COLUMN_LABEL_OFFSET = 17;

/** The width of an axis label with its spacing. SVG text cannot be measured before it is drawn. */
export function estimateLabelWidth(label: string): number {
  const characterCount = label.replace(NONSPACING_MARKS, '').length;
  const narrowCount = label.match(NARROW_CHARACTERS)?.length ?? 0;
  return (characterCount - narrowCount / 2) * CHARACTER_WIDTH + LABEL_SPACING;
}

export function ChartAxes({ plot, ticks, formatColumnLabel }: ChartAxesProps): ReactElement {
  const { colors } = useTheme();
  const labelWidth = Math.max(
    ...[0, plot.pointCount - 1].map(index => estimateLabelWidth(formatColumnLabel(index))),
  );
  return (
    <G fontFamily={FONT_FAMILIES.regular} fontSize={FONT_SIZE} fill={colors.foregroundMuted}>
      {ticks.map(({ value, label }) => {
        const y = plot.getY(value);
        return (
          <Fragment key={value}>
            <Line
              x1={plot.left}
              x2={plot.right}
              y1={y}
              y2={y}
              stroke={value === 0 ? colors.foregroundMuted : colors.outline}
              strokeOpacity={value === 0 ? 0.5 : 1}
            />
            <Text y={y + FONT_SIZE / 3}>{label}</Text>
          </Fragment>
        );
      })}
      {listLabelIndexes(plot, labelWidth).map(index => (
        <Text
          key={index}
          x={plot.getX(index)}
          y={plot.bottom + COLUMN_LABEL_OFFSET}
          textAnchor="middle"
        >
          {formatColumnLabel(index)}
        </Text>
      ))}
    </G>
  );
}
