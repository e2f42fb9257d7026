import { groupBlocksByDate, NO_BLOCKS, type Block, type BlockContent, type BlocksByDate } from './block';
import { addDays, DAYS_PER_WEEK, type DateRange } from './calendar-date';
import { findEarliestOverlap } from './minute-range';
import { getBlockParts, splitAtDayEnd } from './overnight';

/** 100 dates of 288 blocks each stay below SQLite's limit of 32,766 parameters in one statement. */
export const MAX_TARGET_DATE_COUNT = 100;

/** Where a block, or the blocks of a template or a day, are copied to. */
export type CopyTarget = {
  dates: readonly string[];
  /** The stored blocks that the user has agreed to replace. */
  replaced: readonly Block[];
};

export type CopyConflicts = {
  /** The stored blocks that a copy overlaps, in the order of `storedBlocks`. */
  blocks: Block[];
  /** The target dates whose copies overlap one of `blocks`. */
  dates: string[];
  /** One of `blocks` whose overnight pair has its other part outside `blocks`, so that replacing splits the pair. */
  splitBlock: Block | undefined;
};

/** One stored block of a copy. `date` follows `targetDate` for the second part of an overnight block. */
type Copy = { content: BlockContent; date: string; targetDate: string };

function listCopies(contents: readonly BlockContent[], dates: readonly string[]): Copy[] {
  return dates.flatMap((targetDate) => {
    const nextDate = addDays(targetDate, 1);
    return contents.flatMap((joined) =>
      splitAtDayEnd(joined).map((content, index) => ({
        content,
        date: index === 0 ? targetDate : nextDate,
        targetDate,
      })),
    );
  });
}

function hasSameContent(first: BlockContent, second: BlockContent): boolean {
  return (
    first.startMin === second.startMin &&
    first.endMin === second.endMin &&
    first.categoryId === second.categoryId &&
    first.title === second.title &&
    first.notifyOffset === second.notifyOffset
  );
}

function findEqualBlock({ content, date }: Copy, blocksByDate: BlocksByDate): Block | undefined {
  return blocksByDate[date]?.find((block) => hasSameContent(block, content));
}

/**
 * A stored block that equals its copy is no conflict. `storedBlocks` must cover the dates that the copies fall on, and
 * the date on each side of them.
 */
export function findCopyConflicts(
  contents: readonly BlockContent[],
  dates: readonly string[],
  storedBlocks: readonly Block[],
): CopyConflicts {
  const blocksByDate = groupBlocksByDate(storedBlocks);
  const conflictingBlocks = new Set<Block>();
  const conflictingDates = new Set<string>();
  for (const { content, date, targetDate } of listCopies(contents, dates)) {
    for (const block of blocksByDate[date] ?? NO_BLOCKS) {
      if (!findEarliestOverlap(content, [block]) || hasSameContent(content, block)) continue;
      conflictingBlocks.add(block);
      conflictingDates.add(targetDate);
    }
  }
  const blocks = storedBlocks.filter((block) => conflictingBlocks.has(block));
  const splitBlock = blocks.find((block) =>
    getBlockParts(block, blocksByDate).some((part) => !conflictingBlocks.has(part)),
  );
  return { blocks, dates: [...conflictingDates], splitBlock };
}

/**
 * Each of `contents` on each of `dates`, except where `storedBlocks` already has an equal block. An `endMin` above 1440
 * continues on the next date.
 */
export function listMissingCopies(
  contents: readonly BlockContent[],
  dates: readonly string[],
  storedBlocks: readonly Block[],
): (BlockContent & { date: string })[] {
  const blocksByDate = groupBlocksByDate(storedBlocks);
  return listCopies(contents, dates)
    .filter((copy) => !findEqualBlock(copy, blocksByDate))
    .map(({ content, date }) => ({ ...content, date }));
}

/** The blocks of `storedBlocks` that are unedited copies of `contents` on `dates`. */
export function listStoredCopies(
  contents: readonly BlockContent[],
  dates: readonly string[],
  storedBlocks: readonly Block[],
): Block[] {
  const blocksByDate = groupBlocksByDate(storedBlocks);
  return listCopies(contents, dates).flatMap((copy) => findEqualBlock(copy, blocksByDate) ?? []);
}

/** The `weekCount` × 7 dates that follow `today`. */
export function getUpcomingWeeks(today: string, weekCount: number): DateRange {
  return { from: addDays(today, 1), to: addDays(today, weekCount * DAYS_PER_WEEK) };
}
