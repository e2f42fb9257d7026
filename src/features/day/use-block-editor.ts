import { useMemo } from 'react';
import { NO_BLOCKS, type Block } from '@/domain/block';
import { DEFAULT_START_CLOCK_MINUTE, getHourInGap, suggestRange, suggestRangeInGap } from '@/domain/free-range';
import { toLogicalMinute } from '@/domain/logical-day';
import { containsMinute, listGaps, type MinuteRange } from '@/domain/minute-range';
import { getBlockParts } from '@/domain/overnight';
import { useStores } from '@/stores/stores-context';

export type BlockEditor = {
  addBlock: () => void;
  addBlockInGap: (gap: MinuteRange) => void;
  editBlock: (block: Block) => void;
  /** Edits the block at `minute`, or adds one in that hour of the gap. */
  openAtMinute: (minute: number) => void;
};

/** The ways in which Day opens the block editor for `date`. */
export function useBlockEditor(date: string): BlockEditor {
  const { dayStore, clockStore, sheetStore } = useStores();

  return useMemo(() => {
    const { openSheet } = sheetStore.getState();

    function getPreferredMinute(): number {
      const { today, minute, dayStartHour } = clockStore.getState();
      return date === today ? minute : toLogicalMinute(DEFAULT_START_CLOCK_MINUTE, dayStartHour);
    }
    const getBlocks = (): readonly Block[] => dayStore.getState().blocksByDate[date] ?? NO_BLOCKS;
    const addBlockInRange = (range: MinuteRange): void => openSheet({ kind: 'newBlock', date, range });
    const editBlock = (block: Block): void =>
      openSheet({ kind: 'editBlock', parts: getBlockParts(block, dayStore.getState().blocksByDate) });

    return {
      editBlock,
      addBlock: () => addBlockInRange(suggestRange(getBlocks(), getPreferredMinute())),
      addBlockInGap: (gap) => addBlockInRange(suggestRangeInGap(gap, getPreferredMinute())),
      openAtMinute(minute) {
        const block = getBlocks().find((range) => containsMinute(range, minute));
        const gap = listGaps(getBlocks()).find((range) => containsMinute(range, minute));
        if (block) editBlock(block);
        if (gap) addBlockInRange(getHourInGap(gap, minute));
      },
    };
  }, [date, dayStore, clockStore, sheetStore]);
}
