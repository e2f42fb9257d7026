import fc from 'fast-check';
import { calculateDailyScore } from '@/domain/score';

test.each([
  [0, 1, 60, 1],
  [11, 12, 160, 68],
  [3, 4, 1305, 80],
  [0, 0, 0, 0],
  [0, 0, 720, 50],
  [0, 0, 1440, 100],
  [1, 1, 0, 70],
  [5, 5, 1440, 100],
])('%i of %i goals and %i minutes score %i', (metGoalCount, applicableGoalCount, recordedMinutes, expected) => {
  expect(calculateDailyScore({ metGoalCount, applicableGoalCount, recordedMinutes })).toBe(expected);
});

test('the score is clamped to 100', () => {
  expect(calculateDailyScore({ metGoalCount: 0, applicableGoalCount: 0, recordedMinutes: 2000 })).toBe(100);
});

test('the score is the exact value rounded half up', () => {
  const inputs = fc.integer({ min: 0, max: 60 }).chain((applicableGoalCount) =>
    fc.record({
      applicableGoalCount: fc.constant(applicableGoalCount),
      metGoalCount: fc.integer({ min: 0, max: applicableGoalCount }),
      recordedMinutes: fc.integer({ min: 0, max: 288 }).map((stepCount) => stepCount * 5),
    }),
  );
  fc.assert(
    fc.property(inputs, (input) => {
      const applicable = BigInt(input.applicableGoalCount);
      const minutes = BigInt(input.recordedMinutes);
      const [numerator, denominator] =
        applicable === 0n
          ? [100n * minutes, 1440n]
          : [70n * BigInt(input.metGoalCount) * 1440n + 30n * minutes * applicable, applicable * 1440n];
      const expected = (2n * numerator + denominator) / (2n * denominator);
      return calculateDailyScore(input) === Number(expected);
    }),
    { seed: 20270113, numRuns: 20_000 },
  );
});
