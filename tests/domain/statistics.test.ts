import { toPercent } from '@/domain/statistics';

test.each([
  [0, 365, 0],
  [1, 365, 1],
  [1, 2, 50],
  [364, 365, 99],
  [365, 365, 100],
])('%i of %i is %i percent', (count, total, expected) => {
  expect(toPercent(count / total)).toBe(expected);
});
