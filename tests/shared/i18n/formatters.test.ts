import { createFormatters } from '@/shared/i18n/formatters';

const english = createFormatters({ language: 'en', use12h: false, dayStartHour: 0 });
const japanese = createFormatters({ language: 'ja', use12h: false, dayStartHour: 0 });

test.each([
  ['en', 0, '12:00 AM'],
  ['en', 30, '12:30 AM'],
  ['en', 720, '12:00 PM'],
  ['en', 1440, '12:00 AM'],
  ['ja', 540, '午前9:00'],
  ['ja', 750, '午後0:30'],
] as const)('in 12-hour %s, minute %i is %s', (language, minute, expected) => {
  expect(createFormatters({ language, use12h: true, dayStartHour: 0 }).formatEndTime(minute)).toBe(expected);
});

test('a range is shown in clock time', () => {
  const { formatTimeRange } = createFormatters({ language: 'en', use12h: false, dayStartHour: 3 });
  expect(formatTimeRange({ startMin: 1320, endMin: 1380 })).toBe('01:00 – 02:00');
});

test('a range that ends at midnight ends at 24:00', () => {
  expect(english.formatTimeRange({ startMin: 0, endMin: 1440 })).toBe('00:00 – 24:00');
});

test.each([
  [0, '0m', '0分'],
  [45, '45m', '45分'],
  [59.6, '1h', '1時間'],
  [135, '2h 15m', '2時間15分'],
  [1_314_000, '21,900h', '21,900時間'],
])('%d minutes are %s and %s', (minutes, ...expected) => {
  expect([english.formatDuration(minutes), japanese.formatDuration(minutes)]).toEqual(expected);
});

test.each([
  [120, '+2h'],
  [-30, '−30m'],
  [0, '±0'],
])('a change of %i minutes is %s', (minutes, expected) => {
  expect(english.formatDurationChange(minutes)).toBe(expected);
});

test('a date names its weekday', () => {
  expect([english.formatDate('2027-01-13'), japanese.formatDate('2027-01-13')]).toEqual(['Wed, Jan 13', '1月13日(水)']);
});

test.each([
  ['2027-01-07', 'Jan 7 – 13'],
  ['2026-12-31', 'Dec 31 – Jan 13'],
])('the range from %s to January 13 is %s', (from, expected) => {
  expect(english.formatDateRange({ from, to: '2027-01-13' })).toBe(expected);
});
