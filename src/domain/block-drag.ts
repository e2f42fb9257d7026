import type { Block, BlocksByDate } from './block';
import { MINUTES_PER_DAY } from './logical-day';
import { clamp } from './math';
import { STEP_MINUTES, type MinuteRange } from './minute-range';
import { findNextPart, findPreviousPart } from './overnight';

export type DragMode = 'move' | 'start' | 'end';

export type DragTarget = MinuteRange & {
  id: string;
  /** From the previous block's end to the next block's start, or to the ends of the day. */
  limits: MinuteRange;
  /** The boundary inside an overnight pair is fixed, so that a drag cannot separate the pair. */
  isStartFixed: boolean;
  isEndFixed: boolean;
};

const EDGE_ZONE_MINUTES = 25;
const MIN_DURATION_WITH_EDGE_ZONES = 90;

/** `blocks` are one date's, in start order. */
export function listDragTargets(blocks: readonly Block[], blocksByDate: BlocksByDate): DragTarget[] {
  return blocks.map((block, index) => ({
    id: block.id,
    startMin: block.startMin,
    endMin: block.endMin,
    limits: { startMin: blocks[index - 1]?.endMin ?? 0, endMin: blocks[index + 1]?.startMin ?? MINUTES_PER_DAY },
    isStartFixed: findPreviousPart(block, blocksByDate) !== undefined,
    isEndFixed: findNextPart(block, blocksByDate) !== undefined,
  }));
}

/** A long press near an end of a long block resizes it, and anywhere else moves it. Null when both ends are fixed. */
export function getDragMode(target: DragTarget, minute: number): DragMode | null {
  'worklet';
  if (target.isStartFixed) return target.isEndFixed ? null : 'end';
  if (target.isEndFixed) return 'start';
  if (target.endMin - target.startMin < MIN_DURATION_WITH_EDGE_ZONES) return 'move';
  if (minute - target.startMin < EDGE_ZONE_MINUTES) return 'start';
  return target.endMin - minute < EDGE_ZONE_MINUTES ? 'end' : 'move';
}

/** The shorter way round the ring from `fromMinute` to `toMinute`; negative when anticlockwise. */
export function getMinuteOffset(fromMinute: number, toMinute: number): number {
  'worklet';
  const halfDay = MINUTES_PER_DAY / 2;
  return ((toMinute - fromMinute + MINUTES_PER_DAY + halfDay) % MINUTES_PER_DAY) - halfDay;
}

export function getDraggedRange(target: DragTarget, mode: DragMode, offsetMinutes: number): MinuteRange {
  'worklet';
  const { startMin, endMin, limits } = target;
  const offset = Math.round(offsetMinutes / STEP_MINUTES) * STEP_MINUTES;
  if (mode === 'start') return { startMin: clamp(startMin + offset, limits.startMin, endMin - STEP_MINUTES), endMin };
  if (mode === 'end') return { startMin, endMin: clamp(endMin + offset, startMin + STEP_MINUTES, limits.endMin) };
  const shift = clamp(offset, limits.startMin - startMin, limits.endMin - endMin);
  return { startMin: startMin + shift, endMin: endMin + shift };
}
