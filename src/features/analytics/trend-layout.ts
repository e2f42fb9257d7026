export const PLOT_HEIGHT = 180;
export const DATE_AXIS_HEIGHT = 20;
/** Includes the 10 points that LineChart adds above the plot, and as many below it. */
export const CHART_HEIGHT = PLOT_HEIGHT + 20 + DATE_AXIS_HEIGHT;
export const VALUE_AXIS_WIDTH = 44;

/** Keeps the first and last point, and their labels, inside the chart. */
const EDGE_INSET = 18;

/** Point `index` is at `firstOffset + index * spacing`, measured from the right edge of the value axis. */
export type TrendLayout = { plotWidth: number; firstOffset: number; spacing: number };

export function getTrendLayout(chartWidth: number, pointCount: number): TrendLayout {
  const plotWidth = chartWidth - VALUE_AXIS_WIDTH;
  if (pointCount === 1) return { plotWidth, firstOffset: plotWidth / 2, spacing: plotWidth / 2 };
  return { plotWidth, firstOffset: EDGE_INSET, spacing: (plotWidth - 2 * EDGE_INSET) / (pointCount - 1) };
}

/** Measured from the chart's left edge. */
export function getPointX({ firstOffset, spacing }: TrendLayout, index: number): number {
  return VALUE_AXIS_WIDTH + firstOffset + index * spacing;
}
