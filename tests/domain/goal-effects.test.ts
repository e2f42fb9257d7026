import { getBlockContent, groupBlocksByDate, type Block } from '@/domain/block';
import { addDays } from '@/domain/calendar-date';
import { DAY_MASKS, type GoalRevision } from '@/domain/goal';
import { isExceededByOtherBlocks, listDraftEffects, selectMainEffects } from '@/domain/goal-effects';
import { createRevision, createStudyBlock, MONDAY } from './goal-fixtures';

function listEffects(
  [startMin, endMin]: [number, number],
  revisions: GoalRevision[],
  { stored = [], replaced = [] }: { stored?: Block[]; replaced?: Block[] } = {},
) {
  const content = getBlockContent(createStudyBlock(MONDAY, startMin, endMin));
  return listDraftEffects({ date: MONDAY, content, replaced }, groupBlocksByDate(stored), revisions);
}

test('the draft adds to the stored blocks', () => {
  expect(listEffects([540, 600], [createRevision()], { stored: [createStudyBlock(MONDAY, 700, 760)] })).toMatchObject([
    { actualMin: 120, isMet: true, resultWithoutDraft: { isMet: false } },
  ]);
});

test('an edited block is not counted twice', () => {
  const stored = [createStudyBlock(MONDAY, 540, 600)];
  expect(listEffects([540, 630], [createRevision()], { stored, replaced: stored })).toMatchObject([{ actualMin: 90 }]);
});

test('a draft before the stored blocks is the earliest start', () => {
  const stored = [createStudyBlock(MONDAY, 700, 760)];
  expect(listEffects([540, 600], [createRevision({ type: 'startBy' })], { stored })).toMatchObject([
    { actualMin: 540 },
  ]);
});

test.each<[string, Partial<GoalRevision>]>([
  ['of another category', { categoryId: 'work' }],
  ['that is paused', { active: false }],
  ['on other days', { days: DAY_MASKS.weekends }],
])('a goal %s has no effect', (_name, fields) => {
  expect(listEffects([540, 600], [createRevision(fields)])).toEqual([]);
});

test('a weekly total has an effect on a day that it does not score', () => {
  expect(listEffects([540, 600], [createRevision({ type: 'weeklyTotal', days: DAY_MASKS.weekends })])).toHaveLength(1);
});

test.each([
  [1200, true],
  [1380, false],
])(
  'beside a block that ends late at 23:00, a draft from minute %i: isExceededByOtherBlocks is %s',
  (startMin, expected) => {
    const stored = [createStudyBlock(MONDAY, 1320, 1380)];
    const [effect] = listEffects([startMin, startMin + 60], [createRevision({ type: 'endBy', valueMin: 1080 })], {
      stored,
    });
    expect(isExceededByOtherBlocks(effect!)).toBe(expected);
  },
);

describe('an overnight draft of 23:00–07:00', () => {
  test.each([
    ['min', 60],
    ['startBy', 1380],
    ['endBy', 420],
    ['weeklyTotal', 480],
  ] as const)('gives %s the actual value %i', (type, actualMin) => {
    expect(listEffects([1380, 1860], [createRevision({ type })])).toMatchObject([{ actualMin }]);
  });

  test('replaces both stored parts', () => {
    const stored = [createStudyBlock(MONDAY, 1320, 1440), createStudyBlock(addDays(MONDAY, 1), 0, 480)];
    const effects = listEffects([1380, 1860], [createRevision({ type: 'weeklyTotal' })], { stored, replaced: stored });
    expect(effects).toMatchObject([{ actualMin: 480 }]);
  });
});

test('an exceeded limit and a newly reached goal are selected before the others', () => {
  const effects = listEffects(
    [540, 660],
    [
      createRevision({ id: 'unmet', valueMin: 300 }),
      createRevision({ id: 'exceeded', type: 'max', valueMin: 60 }),
      createRevision({ id: 'reached', type: 'weeklyTotal' }),
    ],
  );
  expect(selectMainEffects(effects, 2).map(({ goal }) => goal.id)).toEqual(['exceeded', 'reached']);
});
