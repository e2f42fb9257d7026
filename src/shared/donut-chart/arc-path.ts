import { arc } from 'd3-shape';
import { getAngle, type Ring } from '@/domain/donut-geometry';
import type { MinuteRange } from '@/domain/minute-range';

/** The gap and the corners scale with the ring, so that a 5-minute arc is never swallowed by its own padding. */
export function createArcPath({ startMin, endMin }: MinuteRange, { innerRadius, outerRadius }: Ring): string {
  const startAngle = getAngle(startMin);
  const endAngle = getAngle(endMin);
  const gapWidth = Math.min(outerRadius < 30 ? 0.6 : 1.5, ((endAngle - startAngle) * innerRadius) / 3);
  const generatePath = arc()
    .padRadius(outerRadius)
    .cornerRadius((outerRadius - innerRadius) / 20);
  return generatePath({ innerRadius, outerRadius, startAngle, endAngle, padAngle: gapWidth / outerRadius }) ?? '';
}
