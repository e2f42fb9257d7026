import { describe, expect, test } from 'vitest';
import { commentRequestSchema } from '../../src/ai/contract.ts';
import { summarizePeriod } from '../../src/ai/period-summary.ts';
import type { Language } from '../../src/http/language.ts';
import { createCommentRequest } from '../support/api-client.ts';

function summarize(overrides: object, language: Language = 'en') {
  return summarizePeriod(commentRequestSchema.parse(createCommentRequest(overrides)), language);
}

function summarizeGoal(overrides: object) {
  return summarize({ goalResults: [{ ...createCommentRequest().goalResults[0], ...overrides }] }).goals[0]!;
}

test.for([
  [45, 'en', '45m'],
  [119.6, 'en', '2h'],
  [135, 'en', '2h 15m'],
  [135, 'ja', '2時間15分'],
] as const)('formats %d minutes in %s as %s', ([minutes, language, expected]) => {
  expect(summarize({ minutesByCategory: [{ category: 'Work', minutes }] }, language).categories[0]!.total).toBe(
    expected,
  );
});

test('compares three days of a week with a full week per day', () => {
  const minutesByCategory = [
    { category: 'Work', minutes: 3 * 480, previousMinutes: 7 * 420 },
    { category: null, minutes: 3 * 960, previousMinutes: 7 * 1020 },
  ];

  expect(summarize({ minutesByCategory })).toMatchObject({
    dayCount: 3,
    categories: [{ perDay: '8h', changePerDay: { direction: 'more', amount: '1h' } }],
    unrecorded: { changePerDay: { direction: 'less', amount: '1h' } },
  });
});

test('omits the change when the previous period has no days', () => {
  const minutesByCategory = [{ category: 'Work', minutes: 60, previousMinutes: 0 }];

  expect(summarize({ minutesByCategory }).categories[0]!.changePerDay).toBeUndefined();
});

test('keeps the 15 longest categories, longest first', () => {
  const minutesByCategory = Array.from({ length: 20 }, (_, index) => ({ category: `${index}`, minutes: index }));

  const names = summarize({ minutesByCategory }).categories.map(({ name }) => name);

  expect([names.length, names[0], names.at(-1)]).toEqual([15, '19', '5']);
});

describe('of 250 goals', () => {
  const goalResults = Array.from({ length: 250 }, (_, metCount) => ({
    ...createCommentRequest().goalResults[0],
    applicableCount: 365,
    metCount,
  })).reverse();

  test('lists the 10 least met and the 5 most met', () => {
    const metCounts = summarize({ goalResults }).goals.map(({ metCount }) => metCount);

    expect(metCounts).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 245, 246, 247, 248, 249]);
  });

  test('counts the unlisted ones', () => {
    expect(summarize({ goalResults }).unlistedGoalCount).toBe(235);
  });

  test('does not list one that never applied as the most met', () => {
    const inapplicableGoal = { ...goalResults[0], applicableCount: 0, metCount: 0 };

    expect(summarize({ goalResults: [...goalResults, inapplicableGoal] }).goals.at(-1)!.metCount).toBe(249);
  });
});

test.for([
  ['startBy', 450, '7:30'],
  ['endBy', 1500, '1:00'],
  ['max', 450, '7h 30m'],
] as const)('formats the %s target %i as %s', ([type, targetMinutes, expected]) => {
  expect(summarizeGoal({ type, targetMinutes }).target).toBe(expected);
});

test.for([
  [[0, 1, 0, 0, 3, 0, 0], 'Friday'],
  [[2, 0, 0, 0, 2, 0, 0], undefined],
  [[0, 0, 0, 0, 0, 0, 0], undefined],
  [undefined, undefined],
] as const)('for the misses %j the most missed weekday is %s', ([missedCountByWeekday, expected]) => {
  expect(summarizeGoal({ missedCountByWeekday }).mostMissedWeekday).toBe(expected);
});
