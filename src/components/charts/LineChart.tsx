import { Fragment, type ReactElement } from 'react';
import { Circle, Line, Path, Rect } from 'react-native-svg';
import { buildLinePath, type Plot } from '../../modules/charts/plot';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { ChartFrame, type ChartProps } from './ChartFrame';

export interface LineSeries {
  amountsMinor: readonly number[];
  color: ColorName;
  /** The line is dashed from this index on, where its amounts are provisional. */
  dashedFromIndex?: number;
  isFilled?: boolean;
  markers?: { indexes: readonly number[]; color: ColorName };
}

interface LineChartProps extends ChartProps {
  /** Of equal length. A later series is drawn over an earlier one. */
  series: readonly LineSeries[];
}

interface SeriesMarksProps {
  plot: Plot;
  series: LineSeries;
  selectedIndex: number;
}

const STROKE = { fill: 'none', strokeWidth: 2.5, strokeLinejoin: 'round' } as const;

function SeriesMarks({ plot, series, selectedIndex }: SeriesMarksProps): ReactElement {
  const { colors } = useTheme();
  const { amountsMinor, isFilled, markers, dashedFromIndex = amountsMinor.length - 1 } = series;
  const color = colors[series.color];
  const solidPath = buildLinePath(plot, amountsMinor.slice(0, dashedFromIndex + 1));
  const dashedPath = buildLinePath(plot, amountsMinor.slice(dashedFromIndex), dashedFromIndex);
  const renderDot = (index: number, radius: number, fill: string): ReactElement => (
    <Circle
      cx={plot.getX(index)}
      cy={plot.getY(amountsMinor[index] ?? 0)}
      r={radius}
      fill={fill}
      stroke={colors.cardBackground}
      strokeWidth={1.5}
    />
  );
  return (
    <>
      {isFilled && (
        <Path d={`${solidPath}V${plot.getY(0)}H${plot.getX(0)}Z`} fill={color} fillOpacity={0.12} />
      )}
      <Path {...STROKE} d={solidPath} stroke={color} />
      <Path {...STROKE} d={dashedPath} stroke={color} strokeDasharray="5 4" />
      {markers?.indexes.map(index => (
        <Fragment key={index}>{renderDot(index, 4, colors[markers.color])}</Fragment>
      ))}
      {renderDot(selectedIndex, 5.5, color)}
    </>
  );
}

/** The area below zero is tinted. */
export function LineChart({ series, ...chartProps }: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const { selectedIndex } = chartProps;
  return (
    <ChartFrame
      {...chartProps}
      pointCount={Math.max(...series.map(({ amountsMinor }) => amountsMinor.length))}
      amountsMinor={series.flatMap(({ amountsMinor }) => amountsMinor)}
      renderMarks={plot => (
        <>
          <Rect
            x={plot.left}
            y={plot.getY(0)}
            width={plot.right - plot.left}
            height={plot.bottom - plot.getY(0)}
            fill={colors.negative}
            fillOpacity={0.08}
          />
          <Line
            x1={plot.getX(selectedIndex)}
            x2={plot.getX(selectedIndex)}
            y1={plot.top}
            y2={plot.bottom}
            stroke={colors.foregroundMuted}
            strokeOpacity={0.5}
          />
          {series.map(line => (
            <SeriesMarks key={line.color} plot={plot} series={line} selectedIndex={selectedIndex} />
          ))}
        </>
      )}
    />
  );
}
