import type { MoodLevel } from '@/domain/mood';
import { getReportRange, type PeriodLevel } from '@/domain/report-period';
import { summarizePeriod } from '@/domain/report-summary';
import { createRevision, evaluateMinutes, MONDAY } from './goal-fixtures';

const MET_DAY = { study: 240 };
const MISSED_DAY = { work: 240 };

/** The days start on `MONDAY`, 2027-01-04, and the last one is today. */
function summarizeDays(
  level: PeriodLevel,
  minutesByDay: Record<string, number>[],
  { moods = [] as MoodLevel[], revisions = [createRevision()] } = {},
) {
  const days = evaluateMinutes(minutesByDay, revisions).map((day, index) => ({ ...day, mood: moods[index] ?? null }));
  return summarizePeriod(level, { range: getReportRange(level, MONDAY), days }, days.at(-1)!.date);
}

test('a period without a block has no summary', () => {
  expect(summarizeDays('week', [{}, {}])).toBeNull();
});

test('the period score covers the days that have a block', () => {
  expect(summarizeDays('week', [MET_DAY, {}, MISSED_DAY])?.periodScore).toEqual({
    averageScore: 40,
    recordedDayCount: 2,
    meanRecordedMinutes: 240,
    goalSuccessRate: 0.5,
  });
});

test('a period without goals has no goal success rate', () => {
  expect(summarizeDays('week', [MET_DAY], { revisions: [] })?.periodScore.goalSuccessRate).toBeNull();
});

test('a week has a bucket per day, without a score where nothing is recorded', () => {
  const scores = summarizeDays('week', [MET_DAY, {}, MISSED_DAY])?.buckets.map(({ score }) => score);
  expect(scores).toEqual([75, null, 5, null, null, null, null]);
});

test('a month has a bucket per week, clipped to the month', () => {
  const ranges = summarizeDays('month', [MET_DAY])?.buckets.map(({ range }) => `${range.from}/${range.to.slice(8)}`);
  expect(ranges).toEqual(['2027-01-01/03', '2027-01-04/10', '2027-01-11/17', '2027-01-18/24', '2027-01-25/31']);
});

test('a year has a bucket per month', () => {
  const lastDays = summarizeDays('year', [MET_DAY])?.buckets.map(({ range }) => Number(range.to.slice(8)));
  expect(lastDays).toEqual([31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]);
});

test.each([
  { kind: 'bestDay', date: '2027-01-05', score: 80 },
  { kind: 'allGoalsMet', dayCount: 4 },
  { kind: 'bestGoal', summary: { successRate: 0.8 } },
  { kind: 'longestRun', summary: { longestRun: 3 } },
])('a week with one missed day has the highlight %j', (expected) => {
  const summary = summarizeDays('week', [MET_DAY, { study: 480 }, MET_DAY, MISSED_DAY, MET_DAY]);
  expect(summary?.highlights.find(({ kind }) => kind === expected.kind)).toMatchObject(expected);
});

test('a day without goals is not a day with every goal met', () => {
  expect(summarizeDays('week', [MET_DAY], { revisions: [] })?.highlights.map(({ kind }) => kind)).toEqual(['bestDay']);
});

test('each mood names the category that is longer on its days', () => {
  const days = [MET_DAY, MET_DAY, MET_DAY, MISSED_DAY, MISSED_DAY, MISSED_DAY];
  expect(summarizeDays('week', days, { moods: [3, 3, 3, 1, 1, 1] })?.moods).toMatchObject([
    { level: 3, dayCount: 3, averageScore: 75, longerCategory: { categoryId: 'study', minutes: 240 } },
    { level: 1, dayCount: 3, averageScore: 5, longerCategory: { categoryId: 'work', minutes: 240 } },
  ]);
});

test('two days of a mood name no category', () => {
  const days = [MET_DAY, MET_DAY, MISSED_DAY, MISSED_DAY, MISSED_DAY];
  expect(summarizeDays('week', days, { moods: [3, 3, 1, 1, 1] })?.moods[0]?.longerCategory).toBeUndefined();
});
