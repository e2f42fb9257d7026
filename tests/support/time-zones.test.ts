import { setTimeZone } from './time-zones';

test.each([
  ['Europe/Berlin', '2026-10-25T08:00:00.000Z'],
  ['America/Los_Angeles', '2026-10-25T16:00:00.000Z'],
])('setTimeZone makes Date interpret local times in %s', (timeZone, expected) => {
  setTimeZone(timeZone);
  expect(new Date(2026, 9, 25, 9).toISOString()).toBe(expected);
});

test('each test starts in Asia/Tokyo', () => {
  expect(new Date(2026, 9, 25, 9).toISOString()).toBe('2026-10-25T00:00:00.000Z');
});
