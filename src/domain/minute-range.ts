import { MINUTES_PER_DAY } from './logical-day';
import { RuleError } from './rule-error';

/** A half-open range of minutes since the day start. */
export type MinuteRange = { startMin: number; endMin: number };

/** Every start and end is a multiple of this, which makes it the shortest duration too. */
export const STEP_MINUTES = 5;

export function getDuration({ startMin, endMin }: MinuteRange): number {
  return endMin - startMin;
}

export function sumDurations(ranges: readonly MinuteRange[]): number {
  return ranges.reduce((total, range) => total + getDuration(range), 0);
}

export function containsMinute({ startMin, endMin }: MinuteRange, minute: number): boolean {
  'worklet';
  return startMin <= minute && minute < endMin;
}

export function sortByStart<Range extends MinuteRange>(ranges: readonly Range[]): Range[] {
  return [...ranges].sort((first, second) => first.startMin - second.startMin);
}

export function shiftRange<Range extends MinuteRange>(range: Range, minutes: number): Range {
  return { ...range, startMin: range.startMin + minutes, endMin: range.endMin + minutes };
}

export function findEarliestOverlap<Range extends MinuteRange>(
  candidate: MinuteRange,
  ranges: readonly Range[],
): Range | undefined {
  return sortByStart(
    ranges.filter((range) => range.startMin < candidate.endMin && candidate.startMin < range.endMin),
  )[0];
}

/** Returns the parts of 0–`endMin` that `ranges` leaves free, in order. */
export function listGaps(ranges: readonly MinuteRange[], endMin = MINUTES_PER_DAY): MinuteRange[] {
  const gaps: MinuteRange[] = [];
  let cursor = 0;
  for (const range of sortByStart(ranges)) {
    if (range.startMin >= endMin) break;
    if (range.startMin > cursor) gaps.push({ startMin: cursor, endMin: range.startMin });
    cursor = Math.max(cursor, range.endMin);
  }
  if (cursor < endMin) gaps.push({ startMin: cursor, endMin });
  return gaps;
}

export function isValidDayRange({ startMin, endMin }: MinuteRange): boolean {
  const isOnStep = startMin % STEP_MINUTES === 0 && endMin % STEP_MINUTES === 0;
  return isOnStep && 0 <= startMin && startMin < endMin && endMin <= MINUTES_PER_DAY;
}

export function assertValidDayRange(range: MinuteRange): void {
  if (!isValidDayRange(range)) {
    throw new RuleError({ code: 'invalidTimeRange', startMin: range.startMin, endMin: range.endMin });
  }
}
