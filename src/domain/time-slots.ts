import { HOURS_PER_DAY, MINUTES_PER_HOUR } from './logical-day';
import type { MinuteRange } from './minute-range';
import type { BlockTime } from './time-totals';

/** 24 values. Index 0 is the hour that begins at the day start. */
export type HourlyMinutes = readonly number[];

export type HourlyMinutesByDate = ReadonlyMap<string, HourlyMinutes>;

/** Each level above 0 covers a quarter of an hour. */
export const MAX_SHADE_LEVEL = 4;

const NO_MINUTES: HourlyMinutes = createHourlyMinutes();

function createHourlyMinutes(): number[] {
  return new Array<number>(HOURS_PER_DAY).fill(0);
}

export function getHourRange(hourIndex: number): MinuteRange {
  return { startMin: hourIndex * MINUTES_PER_HOUR, endMin: (hourIndex + 1) * MINUTES_PER_HOUR };
}

export function sumMinutesByDateAndHour(blocks: readonly BlockTime[], categoryId: string): HourlyMinutesByDate {
  const minutesByDate = new Map<string, number[]>();
  for (const block of blocks) {
    if (block.categoryId !== categoryId) continue;
    let hourlyMinutes = minutesByDate.get(block.date);
    if (!hourlyMinutes) minutesByDate.set(block.date, (hourlyMinutes = createHourlyMinutes()));

    for (let minute = block.startMin; minute < block.endMin;) {
      const hourIndex = Math.floor(minute / MINUTES_PER_HOUR);
      const endMin = Math.min(block.endMin, (hourIndex + 1) * MINUTES_PER_HOUR);
      hourlyMinutes[hourIndex]! += endMin - minute;
      minute = endMin;
    }
  }
  return minutesByDate;
}

export function getHourlyMinutes(minutesByDate: HourlyMinutesByDate, date: string): HourlyMinutes {
  return minutesByDate.get(date) ?? NO_MINUTES;
}

export function sumMinutesByHour(minutesByDate: HourlyMinutesByDate, dates: readonly string[]): HourlyMinutes {
  const totals = createHourlyMinutes();
  for (const date of dates) {
    const hourlyMinutes = getHourlyMinutes(minutesByDate, date);
    for (let hourIndex = 0; hourIndex < HOURS_PER_DAY; hourIndex++) totals[hourIndex]! += hourlyMinutes[hourIndex]!;
  }
  return totals;
}

/** The index of the earliest hour with the most minutes, or null when every hour has 0. */
export function findBusiestHour(hourlyMinutes: HourlyMinutes): number | null {
  const maxMinutes = Math.max(...hourlyMinutes);
  return maxMinutes === 0 ? null : hourlyMinutes.indexOf(maxMinutes);
}

/** Each run of consecutive hours that have minutes, in order. */
export function listOccupiedRanges(hourlyMinutes: HourlyMinutes): MinuteRange[] {
  const ranges: MinuteRange[] = [];
  hourlyMinutes.forEach((minutes, hourIndex) => {
    if (minutes === 0) return;
    const hourRange = getHourRange(hourIndex);
    const lastRange = ranges.at(-1);
    if (lastRange?.endMin === hourRange.startMin) lastRange.endMin = hourRange.endMin;
    else ranges.push(hourRange);
  });
  return ranges;
}

/** Rounds up, so that only an hour without minutes has level 0. */
export function getShadeLevel(minutes: number): number {
  return Math.ceil((minutes / MINUTES_PER_HOUR) * MAX_SHADE_LEVEL);
}
