import type { ReactElement } from 'react';
import { ArcLayer } from '@/shared/donut-chart/ArcLayer';
import { DonutChart } from '@/shared/donut-chart/DonutChart';
import { useSampleDay } from './use-sample-day';

/** The sample day in the colours of `palette`, without labels. */
export function PaletteDonut({ palette, size }: { palette: readonly string[]; size: number }): ReactElement {
  return (
    <DonutChart size={size}>
      <ArcLayer arcs={useSampleDay(palette).arcs} />
    </DonutChart>
  );
}
