import { getBackupIntervalMilliseconds } from '@/domain/backup';

test.each([
  [10_000, 5],
  [1_000_000, 60],
  [10_000_000, 600],
  [60_000_000, 1440],
])('a snapshot of %i characters is followed by a pause of %i minutes', (jsonLength, minutes) => {
  expect(getBackupIntervalMilliseconds(jsonLength)).toBe(minutes * 60_000);
});
