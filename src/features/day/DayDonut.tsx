import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { G } from 'react-native-svg';
import { useStore } from 'zustand';
import type { Block } from '@/domain/block';
import { containsMinute } from '@/domain/minute-range';
import { ArcLayer } from '@/shared/donut-chart/ArcLayer';
import { BlockLabel } from '@/shared/donut-chart/BlockLabel';
import { DonutChart, type DonutDimensions } from '@/shared/donut-chart/DonutChart';
import { HandLayer } from '@/shared/donut-chart/HandLayer';
import { HourGridLayer, HourMarkLayer } from '@/shared/donut-chart/HourMarkLayer';
import { useBlockArcs, useGapArcs } from '@/shared/donut-chart/use-day-arcs';
import { useLoadedBlocks, useToday } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { DateCenter, DragCenter, TodayCenter } from './DonutCenter';
import { DragLayer } from './DragLayer';
import { useDonutGestures } from './use-donut-gestures';

const DIMMED_OPACITY = 0.4;

type DayDonutProps = { date: string; dimensions: DonutDimensions; isSelected: boolean };

export const DayDonut = memo(function DayDonut({ date, dimensions, isSelected }: DayDonutProps) {
  const blocks = useLoadedBlocks(date);
  const today = useToday();
  const isToday = date === today;
  const { gesture, adjustment } = useDonutGestures({ date, dimensions, isEnabled: isSelected });
  const adjustedId = adjustment?.block.id;
  const restingBlocks = useMemo(() => blocks.filter(({ id }) => id !== adjustedId), [blocks, adjustedId]);
  const gapArcs = useGapArcs(restingBlocks);
  const blockArcs = useBlockArcs(restingBlocks);
  const restingCenter = isToday ? <TodayCenter /> : <DateCenter blocks={blocks} isFuture={date > today} />;

  return (
    <GestureDetector gesture={gesture}>
      <View testID={isSelected ? 'day-donut' : undefined} collapsable={false}>
        <DonutChart
          {...dimensions}
          center={
            adjustment ? <DragCenter title={adjustment.block.title} range={adjustment.wholeRange} /> : restingCenter
          }
        >
          <HourMarkLayer />
          <ArcLayer arcs={gapArcs} />
          <HourGridLayer ranges={gapArcs} />
          <G opacity={adjustment ? DIMMED_OPACITY : 1}>
            <ArcLayer arcs={blockArcs} />
            {restingBlocks.map((block) => (
              <LiveBlockLabel key={block.startMin} block={block} />
            ))}
          </G>
          {adjustment && <DragLayer adjustment={adjustment} />}
          {isToday && !adjustment && <LiveHand />}
        </DonutChart>
      </View>
    </GestureDetector>
  );
});

/** Re-renders on a minute tick only while the hand is inside its block. */
const LiveBlockLabel = memo(function LiveBlockLabel({ block }: { block: Block }) {
  const handMinute = useStore(useStores().clockStore, ({ today, minute }) =>
    block.date === today && containsMinute(block, minute) ? minute : null,
  );
  return <BlockLabel block={block} handMinute={handMinute} />;
});

function LiveHand(): ReactElement {
  const minute = useStore(useStores().clockStore, (state) => state.minute);
  return <HandLayer minute={minute} />;
}
