import { groupBlocksByDate, type Block, type BlockContent } from './block';
import { addDays } from './calendar-date';
import type { Goal } from './goal';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, toClockMinute, toLogicalMinute } from './logical-day';
import { getDuration, sortByStart } from './minute-range';
import { isOvernightPair, splitAtDayEnd } from './overnight';
import { joinWrappedPair } from './template';

export const DEFAULT_DAY_START_HOUR = 0;

export type DayStartChange = { fromHour: number; toHour: number };

/** A block joined with its continuations on the following dates. */
type JoinedBlock = { first: Block; ids: string[]; duration: number };

function rebaseMinute(minute: number, { fromHour, toHour }: DayStartChange): number {
  return toLogicalMinute(toClockMinute(minute, fromHour), toHour);
}

/** `addDays` with a cache, because the blocks of one date repeat the same few steps. */
function createCachedAddDays(): typeof addDays {
  const cache = new Map<string, string>();
  return (date, dayCount) => {
    if (dayCount === 0) return date;
    const key = `${date}:${dayCount}`;
    if (!cache.has(key)) cache.set(key, addDays(date, dayCount));
    return cache.get(key)!;
  };
}

/** Ordered by date, then start. Follows chains of overnight pairs, such as a trip over several whole days. */
function joinOvernightPairs(blocks: readonly Block[], stepDate: typeof addDays): JoinedBlock[] {
  const blocksByDate = groupBlocksByDate(blocks);
  const joinedBlocks: JoinedBlock[] = [];
  let previous: Block | undefined;
  for (const date of Object.keys(blocksByDate).sort()) {
    for (const block of sortByStart(blocksByDate[date]!)) {
      if (previous && isOvernightPair(previous, block) && stepDate(previous.date, 1) === date) {
        const joined = joinedBlocks.at(-1)!;
        joined.ids.push(block.id);
        joined.duration += getDuration(block);
      } else {
        joinedBlocks.push({ first: block, ids: [block.id], duration: getDuration(block) });
      }
      previous = block;
    }
  }
  return joinedBlocks;
}

/**
 * Expresses `blocks` against the day start `toHour`, keeping each one's clock time. A block that crosses the new
 * boundary is split, and its first part keeps the id and the notification. The result is ordered by date, then start.
 */
export function rebaseBlocks(blocks: readonly Block[], options: DayStartChange & { createId: () => string }): Block[] {
  if (options.fromHour === options.toHour) return [...blocks];
  const offset = (options.fromHour - options.toHour) * MINUTES_PER_HOUR;
  const stepDate = createCachedAddDays();
  const rebasedBlocks: Block[] = [];

  for (const { first, ids, duration } of joinOvernightPairs(blocks, stepDate)) {
    const start = first.startMin + offset;
    const end = start + duration;
    const firstDayOffset = Math.floor(start / MINUTES_PER_DAY);
    for (let dayOffset = firstDayOffset; dayOffset * MINUTES_PER_DAY < end; dayOffset++) {
      const dayStart = dayOffset * MINUTES_PER_DAY;
      const partIndex = dayOffset - firstDayOffset;
      rebasedBlocks.push({
        ...first,
        id: ids[partIndex] ?? options.createId(),
        date: stepDate(first.date, dayOffset),
        startMin: Math.max(start - dayStart, 0),
        endMin: Math.min(end - dayStart, MINUTES_PER_DAY),
        notifyOffset: partIndex === 0 ? first.notifyOffset : null,
      });
    }
  }
  return rebasedBlocks;
}

/** Rotates one template's blocks within their 24 hours, keeping each one's clock time. The result is in start order. */
export function rebaseTemplateBlocks<Content extends BlockContent>(
  blocks: readonly Content[],
  change: DayStartChange,
): Content[] {
  const parts = joinWrappedPair(blocks).flatMap((block) => {
    const startMin = rebaseMinute(block.startMin, change);
    const rotated = { ...block, startMin, endMin: startMin + getDuration(block) };
    return splitAtDayEnd(rotated).map((part) => ({ ...block, ...part }));
  });
  return sortByStart(parts);
}

/** Returns the goal's `valueMin` after `change`: a time of day keeps its clock time, and a duration is unchanged. */
export function rebaseGoalValue({ type, valueMin }: Pick<Goal, 'type' | 'valueMin'>, change: DayStartChange): number {
  if (type === 'startBy') return rebaseMinute(valueMin, change);
  if (type === 'endBy') return rebaseMinute(valueMin, change) || MINUTES_PER_DAY;
  return valueMin;
}
