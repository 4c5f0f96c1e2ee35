import type { ReactElement } from 'react';
import { Line, Rect } from 'react-native-svg';
import type { Plot } from '../../modules/charts/plot';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { CHART_HEIGHT, ChartFrame, type ChartProps } from './ChartFrame';

interface Bar {
  /** Not negative. */
  amountMinor: number;
  color: ColorName;
}

interface BarChartProps extends ChartProps {
  /** The bars of each column, side by side. */
  columns: readonly (readonly Bar[])[];
  /** Draws a horizontal line across the bars at this amount. */
  referenceMinor?: number;
}

const MAX_BAR_WIDTH = 24;
const BAR_GAP = 2;
/** The fraction of a column that its bars fill. */
const FILL_FRACTION = 0.72;
/** Keeps a small amount distinguishable from none. */
const MIN_BAR_HEIGHT = 2;

export function BarChart({ columns, referenceMinor, ...chartProps }: BarChartProps): ReactElement {
  const { colors } = useTheme();

  function renderColumn(plot: Plot, bars: readonly Bar[], columnIndex: number): ReactElement[] {
    const pitch = Math.min(MAX_BAR_WIDTH, (plot.columnWidth * FILL_FRACTION) / bars.length);
    const startX = plot.getX(columnIndex) - (pitch * bars.length - BAR_GAP) / 2;
    return bars.map(({ amountMinor, color }, barIndex) => {
      const height =
        amountMinor > 0 ? Math.max(MIN_BAR_HEIGHT, plot.bottom - plot.getY(amountMinor)) : 0;
      return (
        <Rect
          key={`${columnIndex}-${barIndex}`}
          x={startX + barIndex * pitch}
          y={plot.bottom - height}
          width={pitch - BAR_GAP}
          height={height}
          rx={Math.min(4, pitch / 4)}
          fill={colors[color]}
        />
      );
    });
  }

  return (
    <ChartFrame
      {...chartProps}
      pointCount={columns.length}
      amountsMinor={[referenceMinor ?? 0, ...columns.flat().map(bar => bar.amountMinor)]}
      renderMarks={plot => (
        <>
          <Rect
            x={plot.getX(chartProps.selectedIndex) - plot.columnWidth / 2}
            width={plot.columnWidth}
            height={CHART_HEIGHT}
            rx={8}
            fill={colors.brand}
            fillOpacity={0.14}
          />
          {columns.flatMap((bars, index) => renderColumn(plot, bars, index))}
          {referenceMinor !== undefined && (
            <Line
              x1={plot.left}
              x2={plot.right}
              y1={plot.getY(referenceMinor)}
              y2={plot.getY(referenceMinor)}
              stroke={colors.foreground}
              strokeWidth={2}
            />
          )}
        </>
      )}
    />
  );
}
