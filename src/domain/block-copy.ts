import { groupBlocksByDate, NO_BLOCKS, type Block, type BlockContent } from './block';
import { addDays, DAYS_PER_WEEK, type DateRange } from './calendar-date';
import { findEarliestOverlap } from './minute-range';
import { getBlockParts } from './overnight';

/** 100 dates of 288 blocks each stay below SQLite's limit of 32,766 parameters in one statement. */
export const MAX_TARGET_DATE_COUNT = 100;

/** Where the blocks of a template or of a day are copied to. */
export type CopyTarget = {
  dates: readonly string[];
  /** The stored blocks that the user has agreed to replace. */
  replaced: readonly Block[];
};

export type CopyConflicts = {
  /** The stored blocks that a copy overlaps, in the order of `storedBlocks`. */
  blocks: Block[];
  /** One of `blocks` whose overnight pair has its other part outside `blocks`, so that replacing splits the pair. */
  splitBlock: Block | undefined;
};

function hasSameContent(first: BlockContent, second: BlockContent): boolean {
  return (
    first.startMin === second.startMin &&
    first.endMin === second.endMin &&
    first.categoryId === second.categoryId &&
    first.title === second.title &&
    first.notifyOffset === second.notifyOffset
  );
}

/**
 * A stored block that equals one of `contents` is no conflict. `storedBlocks` must cover `dates` and the date on each
 * side of them.
 */
export function findCopyConflicts(
  contents: readonly BlockContent[],
  dates: readonly string[],
  storedBlocks: readonly Block[],
): CopyConflicts {
  const targetDates = new Set(dates);
  const blocks = storedBlocks.filter((block) => {
    const overlapping = targetDates.has(block.date) && findEarliestOverlap(block, contents);
    return overlapping && !hasSameContent(overlapping, block);
  });
  const blocksByDate = groupBlocksByDate(storedBlocks);
  const conflicting = new Set(blocks);
  const splitBlock = blocks.find((block) => getBlockParts(block, blocksByDate).some((part) => !conflicting.has(part)));
  return { blocks, splitBlock };
}

/** Each of `contents` on each of `dates`, except where `storedBlocks` already has an equal block. */
export function listMissingCopies(
  contents: readonly BlockContent[],
  dates: readonly string[],
  storedBlocks: readonly Block[],
): (BlockContent & { date: string })[] {
  const blocksByDate = groupBlocksByDate(storedBlocks);
  return dates.flatMap((date) =>
    contents
      .filter((content) => !(blocksByDate[date] ?? NO_BLOCKS).some((block) => hasSameContent(block, content)))
      .map((content) => ({ ...content, date })),
  );
}

/** The `weekCount` × 7 dates that follow `today`. */
export function getUpcomingWeeks(today: string, weekCount: number): DateRange {
  return { from: addDays(today, 1), to: addDays(today, weekCount * DAYS_PER_WEEK) };
}
