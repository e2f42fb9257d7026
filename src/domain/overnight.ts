import { getBlockContent, type Block, type BlockContent, type BlocksByDate } from './block';
import { addDays } from './calendar-date';
import { MINUTES_PER_DAY } from './logical-day';
import type { MinuteRange } from './minute-range';

/** What the user sees as one block: a single stored block, or an overnight pair. */
export type BlockParts = readonly [Block] | readonly [Block, Block];

/** Whether `second`, taken to be on the date after `first`, continues it across the day boundary. */
export function isOvernightPair(first: BlockContent, second: BlockContent): boolean {
  return (
    first.endMin === MINUTES_PER_DAY &&
    second.startMin === 0 &&
    first.categoryId === second.categoryId &&
    first.title === second.title &&
    second.notifyOffset === null
  );
}

/** Returns the block of the previous date that `block` continues. */
export function findPreviousPart(block: Block, blocksByDate: BlocksByDate): Block | undefined {
  if (block.startMin !== 0) return undefined;
  return blocksByDate[addDays(block.date, -1)]?.find((other) => isOvernightPair(other, block));
}

/** Returns the block of the next date that continues `block`. */
export function findNextPart(block: Block, blocksByDate: BlocksByDate): Block | undefined {
  if (block.endMin !== MINUTES_PER_DAY) return undefined;
  return blocksByDate[addDays(block.date, 1)]?.find((other) => isOvernightPair(block, other));
}

export function getBlockParts(block: Block, blocksByDate: BlocksByDate): BlockParts {
  const previous = findPreviousPart(block, blocksByDate);
  if (previous) return [previous, block];
  const next = findNextPart(block, blocksByDate);
  return next ? [block, next] : [block];
}

/** Expresses both parts relative to the first one's date, so `endMin` may exceed 1440. */
export function joinParts([first, second]: readonly [BlockContent, BlockContent?]): BlockContent {
  return { ...getBlockContent(first), endMin: second ? MINUTES_PER_DAY + second.endMin : first.endMin };
}

/** The range that the user thinks of as the block's: both parts of an overnight pair, whichever `block` is. */
export function getWholeRange(block: Block, blocksByDate: BlocksByDate): MinuteRange {
  const { startMin, endMin } = joinParts(getBlockParts(block, blocksByDate));
  return { startMin, endMin };
}

/** The inverse of `joinParts`. The first part keeps the notification. */
export function splitAtDayEnd(content: BlockContent): [BlockContent] | [BlockContent, BlockContent] {
  if (content.endMin <= MINUTES_PER_DAY) return [content];
  return [
    { ...content, endMin: MINUTES_PER_DAY },
    { ...content, startMin: 0, endMin: content.endMin - MINUTES_PER_DAY, notifyOffset: null },
  ];
}
