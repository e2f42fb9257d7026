import { NO_BLOCKS, type Block, type BlocksByDate } from './block';
import { MINUTES_PER_DAY, type LogicalTime } from './logical-day';
import { findNextPart } from './overnight';

export type CurrentActivity =
  /** `remainingMinutes` includes the second part of an overnight pair. */
  | { kind: 'current'; block: Block; remainingMinutes: number }
  | { kind: 'upcoming'; block: Block }
  | { kind: 'finished' }
  | { kind: 'empty' };

export function getCurrentActivity({ date, minute }: LogicalTime, blocksByDate: BlocksByDate): CurrentActivity {
  const blocks = blocksByDate[date] ?? NO_BLOCKS;
  const block = blocks.find(({ endMin }) => endMin > minute);
  if (!block) return { kind: blocks.length === 0 ? 'empty' : 'finished' };
  if (block.startMin > minute) return { kind: 'upcoming', block };
  const nextPart = findNextPart(block, blocksByDate);
  const endMin = nextPart ? MINUTES_PER_DAY + nextPart.endMin : block.endMin;
  return { kind: 'current', block, remainingMinutes: endMin - minute };
}
