import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './logical-day';
import { clamp } from './math';
import { containsMinute, getDuration, listGaps, type MinuteRange } from './minute-range';

/** Where a new block starts in a template, or on a date other than today. */
export const DEFAULT_START_CLOCK_MINUTE = 9 * MINUTES_PER_HOUR;

/** How many minutes of moving a suggestion are as bad as one minute of shortening it. */
const SHORTENING_COST = 3;

/** The whole hour around `minute`, clipped to `gap`. */
export function getHourInGap(gap: MinuteRange, minute: number): MinuteRange {
  const hourStart = Math.floor(minute / MINUTES_PER_HOUR) * MINUTES_PER_HOUR;
  return { startMin: Math.max(hourStart, gap.startMin), endMin: Math.min(hourStart + MINUTES_PER_HOUR, gap.endMin) };
}

/** The hour around `preferredMinute` when `gap` contains it, and otherwise the gap's first hour. */
export function suggestRangeInGap(gap: MinuteRange, preferredMinute: number): MinuteRange {
  if (containsMinute(gap, preferredMinute)) return getHourInGap(gap, preferredMinute);
  return { startMin: gap.startMin, endMin: Math.min(gap.startMin + MINUTES_PER_HOUR, gap.endMin) };
}

/** A new block's range: in the first gap from `preferredMinute` on, or else in the last gap before it. */
export function suggestRange(occupied: readonly MinuteRange[], preferredMinute: number): MinuteRange {
  const gaps = listGaps(occupied);
  const gap = gaps.find(({ endMin }) => endMin > preferredMinute) ?? gaps.at(-1);
  return suggestRangeInGap(gap ?? { startMin: 0, endMin: MINUTES_PER_DAY }, preferredMinute);
}

/**
 * The free range that differs least from `range`, shortened if its gap is too small. It reaches into the next day only
 * when `range` does. Undefined when the day is full.
 */
export function findNearestFreeRange(range: MinuteRange, occupied: readonly MinuteRange[]): MinuteRange | undefined {
  const limit = range.endMin > MINUTES_PER_DAY ? 2 * MINUTES_PER_DAY : MINUTES_PER_DAY;
  const getCost = (candidate: MinuteRange): number =>
    Math.abs(candidate.startMin - range.startMin) +
    Math.abs(candidate.endMin - range.endMin) +
    SHORTENING_COST * (getDuration(range) - getDuration(candidate));

  return listGaps(occupied, limit)
    .map((gap) => {
      const duration = Math.min(getDuration(range), getDuration(gap));
      const startMin = clamp(range.startMin, gap.startMin, gap.endMin - duration);
      return { startMin, endMin: startMin + duration };
    })
    .filter(({ startMin }) => startMin < MINUTES_PER_DAY)
    .sort((first, second) => getCost(first) - getCost(second))[0];
}
