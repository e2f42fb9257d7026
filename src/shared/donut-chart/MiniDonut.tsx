import { memo } from 'react';
import { ArcLayer } from './ArcLayer';
import { DonutChart } from './DonutChart';
import { useDayArcs, type CategoryRange } from './use-day-arcs';

type MiniDonutProps = { blocks: readonly CategoryRange[]; size: number; holeRatio?: number };

/** A day without labels. The default hole leaves room for a date's number. */
export const MiniDonut = memo(function MiniDonut({ blocks, size, holeRatio = 0.79 }: MiniDonutProps) {
  return (
    <DonutChart size={size} holeRatio={holeRatio}>
      <ArcLayer arcs={useDayArcs(blocks)} />
    </DonutChart>
  );
});
