export interface PlotBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Maps data to points. The width is divided into one equal column for each data index. */
export interface Plot extends PlotBounds {
  pointCount: number;
  columnWidth: number;
  /** The centre of column `index`. */
  getX(index: number): number;
  getY(value: number): number;
  /** The column at `x`, clamped to the first and the last. */
  getIndex(x: number): number;
}

export function createPlot(bounds: PlotBounds, pointCount: number, ticks: readonly number[]): Plot {
  const { left, right, top, bottom } = bounds;
  const columnWidth = (right - left) / pointCount;
  const [minimum, maximum] = [Math.min(...ticks), Math.max(...ticks)];
  return {
    ...bounds,
    pointCount,
    columnWidth,
    getX: index => left + (index + 0.5) * columnWidth,
    getY: value => bottom - ((value - minimum) / (maximum - minimum)) * (bottom - top),
    getIndex: x => Math.max(0, Math.min(pointCount - 1, Math.floor((x - left) / columnWidth))),
  };
}

/** Evenly spaced columns whose labels, `labelWidth` wide with their spacing, do not overlap. */
export function listLabelIndexes(plot: Plot, labelWidth: number): number[] {
  const stride = Math.ceil(labelWidth / plot.columnWidth);
  const indexes: number[] = [];
  for (let index = plot.pointCount - Math.ceil(stride / 2); index >= 0; index -= stride) {
    indexes.unshift(index);
  }
  return indexes;
}

/** An SVG path through `values`, the first of which is in column `startIndex`. */
export function buildLinePath(plot: Plot, values: readonly number[], startIndex = 0): string {
  const points = values.map(
    (value, offset) =>
      `${plot.getX(startIndex + offset).toFixed(1)} ${plot.getY(value).toFixed(1)}`,
  );
  return `M${points.join('L')}`;
}
