import { isValidDayRange, listGaps, sumDurations } from '@/domain/minute-range';
import { createStarterTemplates } from '@/domain/starter-data';

describe.each(createStarterTemplates('en', new Date(0)))('the $name template', ({ blocks }) => {
  test('has valid ranges', () => {
    expect(blocks.filter((block) => !isValidDayRange(block))).toEqual([]);
  });

  test('has no overlap', () => {
    expect(sumDurations(blocks) + sumDurations(listGaps(blocks))).toBe(1440);
  });

  test('plans at least 21 hours', () => {
    expect(sumDurations(blocks)).toBeGreaterThanOrEqual(21 * 60);
  });
});
