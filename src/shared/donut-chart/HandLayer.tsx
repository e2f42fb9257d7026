import type { ReactElement } from 'react';
import { Circle, G, Line } from 'react-native-svg';
import { getPoint } from '@/domain/donut-geometry';
import { useTheme } from '@/shared/theme/use-theme';
import { useRing } from './DonutChart';

/** The clock hand, outlined in the background colour so that it shows on every arc. */
export function HandLayer({ minute }: { minute: number }): ReactElement {
  const { innerRadius, outerRadius } = useRing();
  const { colors } = useTheme();
  const base = getPoint(minute, innerRadius - 2);
  const tip = getPoint(minute, outerRadius - 2);
  const line = { x1: base.x, y1: base.y, x2: tip.x, y2: tip.y, strokeLinecap: 'round' } as const;

  return (
    <G testID="clock-hand">
      <Line {...line} stroke={colors.background} strokeWidth={6} />
      <Circle cx={tip.x} cy={tip.y} r={7} fill={colors.background} />
      <Line {...line} stroke={colors.text} strokeWidth={2.5} />
      <Circle cx={tip.x} cy={tip.y} r={5} fill={colors.text} />
    </G>
  );
}
