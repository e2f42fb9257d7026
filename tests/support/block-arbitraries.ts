import fc from 'fast-check';
import { MINUTES_PER_DAY } from '@/domain/logical-day';
import { STEP_MINUTES } from '@/domain/minute-range';
import type { BlockTime } from '@/domain/time-totals';

export const CATEGORY_IDS = ['work', 'study', 'sleep'];

/** Cuts a day at random boundaries and gives each part a category or leaves it unrecorded. */
function createDayArbitrary(date: string) {
  const boundary = fc.record({
    step: fc.nat(MINUTES_PER_DAY / STEP_MINUTES - 1),
    categoryId: fc.constantFrom(null, ...CATEGORY_IDS),
  });
  return fc.uniqueArray(boundary, { selector: ({ step }) => step, maxLength: 10 }).map((boundaries) =>
    boundaries
      .sort((first, second) => first.step - second.step)
      .flatMap(({ step, categoryId }, index): BlockTime[] => {
        const next = boundaries[index + 1];
        const endMin = next ? next.step * STEP_MINUTES : MINUTES_PER_DAY;
        return categoryId ? [{ date, categoryId, startMin: step * STEP_MINUTES, endMin }] : [];
      }),
  );
}

/** Valid blocks on `dates`, without overlaps and in random order. */
export function createBlocksArbitrary(dates: readonly string[]) {
  return fc
    .tuple(...dates.map(createDayArbitrary))
    .map((days) => days.flat())
    .chain((blocks) => fc.shuffledSubarray(blocks, { minLength: blocks.length }));
}

/** The category of each of the 1,440 minutes of `date`, or null where it is unrecorded. */
export function listMinuteCategories(blocks: readonly BlockTime[], date: string) {
  const minutes = new Array<string | null>(MINUTES_PER_DAY).fill(null);
  for (const block of blocks) if (block.date === date) minutes.fill(block.categoryId, block.startMin, block.endMin);
  return minutes;
}
