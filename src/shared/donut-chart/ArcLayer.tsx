import { memo } from 'react';
import { Path } from 'react-native-svg';
import type { MinuteRange } from '@/domain/minute-range';
import { createArcPath } from './arc-path';
import { useRing } from './DonutChart';

export type Arc = MinuteRange & { color: string };

/** A full turn is 1440, so shares of a total can be drawn by scaling them to it. */
export const ArcLayer = memo(function ArcLayer({ arcs }: { arcs: readonly Arc[] }) {
  const ring = useRing();

  // One path per colour keeps the number of native views small in calendars of donuts.
  const pathByColor = new Map<string, string>();
  for (const arc of arcs) pathByColor.set(arc.color, (pathByColor.get(arc.color) ?? '') + createArcPath(arc, ring));

  return [...pathByColor].map(([color, path]) => <Path key={color} d={path} fill={color} />);
});
