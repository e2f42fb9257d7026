import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';
import { getPoint } from '@/domain/donut-geometry';
import type { MinuteRange } from '@/domain/minute-range';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { BlockLabel } from '@/shared/donut-chart/BlockLabel';
import { useRing } from '@/shared/donut-chart/DonutChart';
import { LIGHT_COLORS } from '@/shared/theme/tokens';
import type { Adjustment } from './use-donut-gestures';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The block being adjusted. Its arc and handles follow the finger on the UI thread. */
export function DragLayer({ adjustment }: { adjustment: Adjustment }): ReactElement {
  const { block, target, liveRange } = adjustment;
  const { innerRadius, outerRadius } = useRing();
  const color = useCategoryLookup().getCategoryColor(block.categoryId);

  // d3-shape cannot run on the UI thread, so this arc is a thick stroke. Two segments also cover a full circle.
  const arcProps = useAnimatedProps(() => {
    const { startMin, endMin } = liveRange.get();
    const radius = (innerRadius + outerRadius) / 2;
    const start = getPoint(startMin, radius);
    const middle = getPoint((startMin + endMin) / 2, radius);
    const end = getPoint(endMin, radius);
    const arcTo = `A${radius} ${radius} 0 0 1`;
    return { d: `M${start.x} ${start.y}${arcTo} ${middle.x} ${middle.y}${arcTo} ${end.x} ${end.y}` };
  });

  return (
    <>
      <AnimatedPath animatedProps={arcProps} fill="none" stroke={color} strokeWidth={outerRadius - innerRadius} />
      <BlockLabel block={block} />
      {!target.isStartFixed && <Handle liveRange={liveRange} edge="startMin" color={color} />}
      {!target.isEndFixed && <Handle liveRange={liveRange} edge="endMin" color={color} />}
    </>
  );
}

type HandleProps = { liveRange: SharedValue<MinuteRange>; edge: keyof MinuteRange; color: string };

function Handle({ liveRange, edge, color }: HandleProps): ReactElement {
  const { outerRadius } = useRing();
  const positionProps = useAnimatedProps(() => {
    const { x, y } = getPoint(liveRange.get()[edge], outerRadius - 2);
    return { cx: x, cy: y };
  });
  return (
    <AnimatedCircle animatedProps={positionProps} r={10} fill={LIGHT_COLORS.surface} stroke={color} strokeWidth={3.5} />
  );
}
