import fc from 'fast-check';
import { addDays } from '@/domain/calendar-date';
import { calculateStreak } from '@/domain/streak';
import { describeInTimeZones } from '../support/time-zones';

const TODAY = '2026-03-10';

describeInTimeZones('calculateStreak', () => {
  test.each([
    ['no dates', [], 0],
    ['a streak that ends yesterday', ['2026-03-09', '2026-03-11', '2026-03-12'], 1],
    ['a streak that ends today', ['2026-03-09', '2026-03-10', '2026-03-11', '2026-03-12'], 2],
    ['a streak that ended two days ago', ['2026-03-07', '2026-03-08'], 0],
    ['unordered and repeated dates', ['2026-03-10', '2026-03-08', '2026-03-10', '2026-03-09', '2026-03-06'], 3],
  ])('counts %s', (_name, dates, expected) => {
    expect(calculateStreak(dates, TODAY)).toBe(expected);
  });
});

test('calculateStreak agrees with counting back one day at a time', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -12, max: 2 }), { maxLength: 40, size: 'max' }), (offsets) => {
      const lastOffset = offsets.includes(0) ? 0 : -1;
      let expected = 0;
      while (offsets.includes(lastOffset - expected)) expected++;
      const dates = offsets.map((offset) => addDays(TODAY, offset));
      expect(calculateStreak(dates, TODAY)).toBe(expected);
    }),
    { seed: 1 },
  );
});
