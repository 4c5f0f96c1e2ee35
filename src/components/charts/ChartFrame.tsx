import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useServices } from '../../hooks/app/useServices';
import { createPlot, type Plot } from '../../modules/charts/plot';
import { listValueTicks } from '../../modules/charts/valueTicks';
import { FigureRow, type LabelledValue } from '../domain/FigureRow';
import { ChartAxes, estimateLabelWidth } from './ChartAxes';

/** The props that every chart takes. */
export interface ChartProps {
  /** The chart's name for a screen reader. */
  label: string;
  /** The selected column's exact values. They are shown below the chart and spoken as its value. */
  figures: readonly LabelledValue[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  formatColumnLabel: (index: number) => string;
}

interface ChartFrameProps extends ChartProps {
  pointCount: number;
  /** Every amount that the value axis must enclose. */
  amountsMinor: readonly number[];
  renderMarks: (plot: Plot) => ReactNode;
}

export const CHART_HEIGHT = 172;
const PLOT_TOP = 10;
/** Leaves room for a dot on the last column. */
const PLOT_RIGHT_INSET = 5;
const PLOT_BOTTOM = CHART_HEIGHT - 24;
/** A drag selects once it has moved this far sideways; moving vertically first scrolls the screen. */
const DRAG_THRESHOLD = 10;

/** Axes and selection. A tap or a drag selects a column, and a screen reader steps through them. */
export function ChartFrame({
  label,
  figures,
  selectedIndex,
  onSelect,
  formatColumnLabel,
  pointCount,
  amountsMinor,
  renderMarks,
}: ChartFrameProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatCompactMoney } = useNumberFormatter();
  const [width, setWidth] = useState(0);

  const values = listValueTicks(amountsMinor);
  const suffixes = t('runway.magnitudeSuffixes', { returnObjects: true });
  const ticks = values.map(value => ({ value, label: formatCompactMoney(value, suffixes) }));
  const left = Math.max(...ticks.map(tick => estimateLabelWidth(tick.label)));
  const bounds = { left, right: width - PLOT_RIGHT_INSET, top: PLOT_TOP, bottom: PLOT_BOTTOM };
  const plot = createPlot(bounds, pointCount, values);

  const selectionText = figures
    .map(figure => t('common.labelledValue', { label: figure.label, value: figure.value }))
    .join('; ');

  function selectColumn(index: number): void {
    if (index === selectedIndex || index < 0 || index >= pointCount) return;
    haptics.trigger('selection');
    onSelect(index);
  }
  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    selectColumn(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => selectColumn(plot.getIndex(x))),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(({ x }) => selectColumn(plot.getIndex(x))),
  );

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // iOS derives the adjustable trait from this value, and not from `role="slider"`.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={pointCount - 1}
          aria-valuenow={selectedIndex}
          aria-valuetext={selectionText}
          // VoiceOver also lists these by label, or else by their English name.
          accessibilityActions={[
            { name: 'increment', label: t('common.next') },
            { name: 'decrement', label: t('common.previous') },
          ]}
          onAccessibilityAction={stepSelection}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={{ height: CHART_HEIGHT }}
        >
          {plot.columnWidth > 0 && (
            <Svg aria-hidden width={width} height={CHART_HEIGHT}>
              <ChartAxes plot={plot} ticks={ticks} formatColumnLabel={formatColumnLabel} />
              {renderMarks(plot)}
            </Svg>
          )}
        </View>
      </GestureDetector>
      <FigureRow figures={figures} />
    </>
  );
}
