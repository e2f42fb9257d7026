import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompetingGestures, type ComposedGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Block, BlocksByDate } from '@/domain/block';
import { listDragTargets, type DragTarget } from '@/domain/block-drag';
import type { MinuteRange } from '@/domain/minute-range';
import { getWholeRange } from '@/domain/overnight';
import { getRing, type DonutDimensions } from '@/shared/donut-chart/DonutChart';
import { useRingTap } from '@/shared/donut-chart/use-ring-tap';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useLoadedBlocks } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { useBlockEditor } from './use-block-editor';
import { useDragGestures } from './use-drag-gestures';

/** A long press selects a block for adjustment, and its handles stay until the next tap. */
export type Adjustment = {
  /** The block at the range that it has been dragged to. */
  block: Block;
  /** The range of `block`, with the other part of an overnight pair. */
  wholeRange: MinuteRange;
  target: DragTarget;
  liveRange: SharedValue<MinuteRange>;
};

/** A page that is out of view takes no touches, so it need not re-render when another date changes. */
const NO_DATES: BlocksByDate = {};

type Options = { date: string; dimensions: DonutDimensions; isEnabled: boolean };

export function useDonutGestures({ date, dimensions, isEnabled }: Options): {
  gesture: ComposedGesture;
  adjustment: Adjustment | null;
} {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const { dayStore, toastStore, services } = useStores();
  const runAction = useRunAction();
  const { openAtMinute } = useBlockEditor(date);
  const blocks = useLoadedBlocks(date);
  const blocksByDate = useStore(dayStore, (state) => (isEnabled ? state.blocksByDate : NO_DATES));
  const targets = useMemo(() => listDragTargets(blocks, blocksByDate), [blocks, blocksByDate]);

  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [draggedRange, setDraggedRange] = useState<MinuteRange | null>(null);
  const selectedBlock = isEnabled ? blocks.find(({ id }) => id === selectedId) : undefined;
  const selectedTarget = targets.find(({ id }) => id === selectedBlock?.id);
  if (selectedId !== null && !selectedBlock) setSelectedId(null);

  async function saveRange(blockId: string, range: MinuteRange): Promise<void> {
    const block = blocks.find(({ id }) => id === blockId);
    if (!block || (block.startMin === range.startMin && block.endMin === range.endMin)) return;
    const undo = await dayStore.getState().moveBlock(block, range);
    const message = t('day.moved', {
      title: block.title,
      range: formatTimeRange(getWholeRange({ ...block, ...range }, blocksByDate)),
    });
    toastStore.getState().showToast({ message, undo });
  }

  const { longPressDrag, handleDrag, liveRange } = useDragGestures({
    ring: getRing(dimensions),
    radius: dimensions.size / 2,
    targets,
    selectedTarget,
    isDragging: draggedRange !== null,
    onStart(target) {
      services.haptics.trigger('impact');
      setSelectedId(target.id);
      setDraggedRange({ startMin: target.startMin, endMin: target.endMin });
    },
    onStep(range) {
      services.haptics.trigger('selection');
      setDraggedRange(range);
    },
    onRelease: (blockId, range) => runAction(() => saveRange(blockId, range).finally(() => setDraggedRange(null))),
  });

  const tap = useRingTap(dimensions, (minute) => {
    if (selectedBlock) setSelectedId(null);
    else if (minute !== null) openAtMinute(minute);
  });

  const gesture = useCompetingGestures(handleDrag, longPressDrag, tap);
  if (!selectedBlock || !selectedTarget) return { gesture, adjustment: null };

  const block = { ...selectedBlock, ...draggedRange };
  const wholeRange = getWholeRange(block, blocksByDate);
  return { gesture, adjustment: { block, wholeRange, target: selectedTarget, liveRange } };
}
