import { calculateAverageScore, getCountedRange, getReportRange, stepReportDate } from '@/domain/report-period';
import { evaluateMinutes } from './goal-fixtures';

test.each([
  ['day', '2027-01-01', '2027-01-01'],
  ['week', '2026-12-28', '2027-01-03'],
  ['month', '2027-01-01', '2027-01-31'],
  ['year', '2027-01-01', '2027-12-31'],
] as const)('the %s of 2027-01-01 is %s to %s', (level, from, to) => {
  expect(getReportRange(level, '2027-01-01')).toEqual({ from, to });
});

test.each([
  ['day', '2027-03-01', '2027-02-28'],
  ['week', '2027-01-03', '2026-12-27'],
  ['month', '2027-03-31', '2027-02-28'],
  ['year', '2028-02-29', '2027-02-28'],
] as const)('one %s before %s is %s', (level, date, expected) => {
  expect(stepReportDate(level, date, -1)).toBe(expected);
});

test.each([
  ['2020-01-01', '2030-01-01', { from: '2027-01-01', to: '2027-01-31' }],
  ['2027-01-05', '2027-01-13', { from: '2027-01-05', to: '2027-01-13' }],
  ['2027-01-14', '2027-01-13', null],
  [null, '2027-01-13', null],
])('with the first record on %s and today %s, January counts %j', (firstRecordedDate, today, expected) => {
  expect(getCountedRange({ from: '2027-01-01', to: '2027-01-31' }, firstRecordedDate, today)).toEqual(expected);
});

test('the average score leaves out days without a block', () => {
  expect(calculateAverageScore(evaluateMinutes([{ work: 1440 }, {}, { work: 720 }], []))).toBe(75);
});

test('days without any block have no average score', () => {
  expect(calculateAverageScore(evaluateMinutes([{}, {}]))).toBeNull();
});
