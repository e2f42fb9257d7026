import fc from 'fast-check';
import { findOverlappingBlock, type Block, type BlockContent } from '@/domain/block';
import { addDays, countDaysBetween } from '@/domain/calendar-date';
import { rebaseBlocks, rebaseGoalValue, rebaseTemplateBlocks } from '@/domain/day-start';
import { toClockMinute } from '@/domain/logical-day';
import { isValidDayRange, STEP_MINUTES } from '@/domain/minute-range';
import { describeInTimeZones } from '../support/time-zones';

function createContent(startMin: number, endMin: number, overrides: Partial<BlockContent> = {}): BlockContent {
  return { startMin, endMin, categoryId: 'sleep', title: 'Sleep', notifyOffset: null, ...overrides };
}

function createBlock(date: string, startMin: number, endMin: number, overrides: Partial<Block> = {}): Block {
  return { ...createContent(startMin, endMin), id: `${date}/${startMin}`, date, updatedAt: 1, ...overrides };
}

function changeDayStart(blocks: readonly Block[], fromHour: number, toHour: number) {
  let idCount = 0;
  return rebaseBlocks(blocks, { fromHour, toHour, createId: () => `new-${++idCount}` });
}

const listRanges = (blocks: readonly Block[]) => blocks.map(({ date, startMin, endMin }) => [date, startMin, endMin]);

describeInTimeZones('rebaseBlocks from 0:00 to 5:00', () => {
  test.each([
    ['09:00–12:00 stays on its date', 540, 720, [['2026-03-10', 240, 420]]],
    ['02:00–03:00 moves to the previous date', 120, 180, [['2026-03-09', 1260, 1320]]],
    ['04:00–05:00 ends the previous date', 240, 300, [['2026-03-09', 1380, 1440]]],
    [
      '04:00–06:00 is split',
      240,
      360,
      [
        ['2026-03-09', 1380, 1440],
        ['2026-03-10', 0, 60],
      ],
    ],
  ])('%s', (_name, startMin, endMin, expected) => {
    expect(listRanges(changeDayStart([createBlock('2026-03-10', startMin, endMin)], 0, 5))).toEqual(expected);
  });

  test('changing back gives the original blocks', () => {
    const blocks = [
      createBlock('2026-03-10', 120, 180),
      createBlock('2026-03-10', 240, 360, { notifyOffset: 10 }),
      createBlock('2026-03-10', 540, 720),
    ];
    expect(changeDayStart(changeDayStart(blocks, 0, 5), 5, 0)).toEqual(blocks);
  });
});

describe('rebaseBlocks', () => {
  test('the first part of a split block keeps the id and the notification', () => {
    expect(changeDayStart([createBlock('2026-03-10', 240, 360, { id: 'a', notifyOffset: 10 })], 0, 5)).toMatchObject([
      { id: 'a', notifyOffset: 10 },
      { id: 'new-1', notifyOffset: null },
    ]);
  });

  test('an overnight pair that no longer crosses the boundary becomes one block with the first id', () => {
    const pair = [createBlock('2026-12-31', 1380, 1440, { id: 'a' }), createBlock('2027-01-01', 0, 60)];
    expect(changeDayStart(pair, 0, 5)).toEqual([createBlock('2026-12-31', 1080, 1200, { id: 'a' })]);
  });

  test.each([
    ['title', { title: 'Nap' }],
    ['category', { categoryId: 'work' }],
    ['notification', { notifyOffset: 0 }],
    ['later date', { date: '2026-03-12' }],
  ] as const)('a second block with its own %s is not joined', (_name, overrides) => {
    const blocks = [createBlock('2026-03-10', 1380, 1440), createBlock('2026-03-11', 0, 60, overrides)];
    expect(changeDayStart(blocks, 0, 5)).toHaveLength(2);
  });

  test('a block over three whole days is split only at the new boundaries', () => {
    const blocks = ['2026-03-10', '2026-03-11', '2026-03-12'].map((date) => createBlock(date, 0, 1440));
    expect(listRanges(changeDayStart(blocks, 0, 5))).toEqual([
      ['2026-03-09', 1140, 1440],
      ['2026-03-10', 0, 1440],
      ['2026-03-11', 0, 1440],
      ['2026-03-12', 0, 1140],
    ]);
  });

  test('an unchanged hour returns the same blocks', () => {
    const blocks = [createBlock('2026-03-10', 1380, 1440), createBlock('2026-03-11', 0, 60, { updatedAt: 2 })];
    expect(changeDayStart(blocks, 5, 5)).toEqual(blocks);
  });
});

describe('rebaseTemplateBlocks', () => {
  test('a block before the new day start rotates to the end', () => {
    const blocks = [createContent(120, 180), createContent(540, 720)];
    expect(rebaseTemplateBlocks(blocks, { fromHour: 0, toHour: 5 })).toEqual([
      createContent(240, 420),
      createContent(1260, 1320),
    ]);
  });

  test('the two ends of a night are joined, and the evening part keeps the notification', () => {
    const blocks = [createContent(0, 390), createContent(1380, 1440, { notifyOffset: 15 })];
    expect(rebaseTemplateBlocks(blocks, { fromHour: 0, toHour: 7 })).toEqual([
      createContent(960, 1410, { notifyOffset: 15 }),
    ]);
  });

  test('a 24-hour block survives a round trip', () => {
    const rotated = rebaseTemplateBlocks([createContent(0, 1440)], { fromHour: 0, toHour: 5 });
    expect(rebaseTemplateBlocks(rotated, { fromHour: 5, toHour: 0 })).toEqual([createContent(0, 1440)]);
  });
});

describe('rebaseGoalValue', () => {
  test.each([
    ['startBy', 540, 0, 5, 240],
    ['startBy', 300, 0, 5, 0],
    ['endBy', 60, 0, 5, 1200],
    ['endBy', 300, 0, 5, 1440],
    ['endBy', 1440, 0, 5, 1140],
    ['endBy', 1140, 5, 0, 1440],
    ['min', 120, 0, 5, 120],
    ['max', 120, 0, 5, 120],
    ['weeklyTotal', 3000, 0, 5, 3000],
  ] as const)('%s %i from hour %i to %i is %i', (type, valueMin, fromHour, toHour, expected) => {
    expect(rebaseGoalValue({ type, valueMin }, { fromHour, toHour })).toBe(expected);
  });
});

describe('for any blocks and any two day starts', () => {
  const FIRST_DATE = '2026-12-30';
  const OPTIONS = { seed: 20270113, numRuns: 200 };
  const hourArbitrary = fc.integer({ min: 0, max: 23 });
  // Few distinct values, so that overnight pairs are frequent. Null is a gap.
  const activityArbitrary = fc.option(
    fc.record({
      categoryId: fc.constantFrom('sleep', 'work'),
      title: fc.constantFrom('A', 'A', 'B'),
      notifyOffset: fc.constantFrom(null, null, 10 as const),
    }),
  );
  const dayArbitrary = fc
    .tuple(
      fc.uniqueArray(fc.integer({ min: 1, max: 287 }), { maxLength: 6 }),
      fc.array(activityArbitrary, { minLength: 7, maxLength: 7 }),
    )
    .map(([steps, activities]) => {
      const boundaries = [0, ...steps.sort((first, second) => first - second).map((step) => step * STEP_MINUTES), 1440];
      return boundaries.slice(1).flatMap((endMin, index) => {
        const activity = activities[index];
        return activity ? [createContent(boundaries[index]!, endMin, activity)] : [];
      });
    });
  const blocksArbitrary = fc
    .array(dayArbitrary, { maxLength: 5 })
    .map((days) =>
      days.flatMap((contents, dayIndex) =>
        contents.map((content) =>
          createBlock(addDays(FIRST_DATE, dayIndex), content.startMin, content.endMin, content),
        ),
      ),
    )
    .chain((blocks) => fc.shuffledSubarray(blocks, { minLength: blocks.length }));

  /** One sorted entry for each covered step and each notification, under the minute that `getClockMinute` gives. */
  function listClockEntries<Content extends BlockContent>(
    blocks: readonly Content[],
    getClockMinute: (block: Content, minute: number) => number,
  ) {
    const entries: string[] = [];
    for (const block of blocks) {
      if (block.notifyOffset !== null) entries.push(`${getClockMinute(block, block.startMin)} notification`);
      for (let minute = block.startMin; minute < block.endMin; minute += STEP_MINUTES) {
        entries.push(`${getClockMinute(block, minute)} ${block.categoryId} ${block.title}`);
      }
    }
    return entries.sort().join('\n');
  }

  const listBlockEntries = (blocks: readonly Block[], hour: number) =>
    listClockEntries(blocks, ({ date }, minute) => countDaysBetween(FIRST_DATE, date) * 1440 + hour * 60 + minute);
  const listTemplateEntries = (blocks: readonly BlockContent[], hour: number) =>
    listClockEntries(blocks, (_block, minute) => toClockMinute(minute, hour));

  function assertForAnyChange(check: (before: Block[], after: Block[], fromHour: number, toHour: number) => void) {
    fc.assert(
      fc.property(blocksArbitrary, hourArbitrary, hourArbitrary, (blocks, fromHour, toHour) =>
        check(blocks, changeDayStart(blocks, fromHour, toHour), fromHour, toHour),
      ),
      OPTIONS,
    );
  }

  test('each clock minute keeps its category, title and notification', () => {
    assertForAnyChange((before, after, fromHour, toHour) =>
      expect(listBlockEntries(after, toHour)).toBe(listBlockEntries(before, fromHour)),
    );
  });

  test('no overlap appears', () => {
    assertForAnyChange((_before, after) =>
      expect(after.filter((block) => findOverlappingBlock(block, after))).toEqual([]),
    );
  });

  test('every block lies within its day', () => {
    assertForAnyChange((_before, after) => expect(after.filter((block) => !isValidDayRange(block))).toEqual([]));
  });

  test('ids stay unique', () => {
    assertForAnyChange((_before, after) => expect(new Set(after.map(({ id }) => id)).size).toBe(after.length));
  });

  test('each clock minute of a template keeps its category, title and notification', () => {
    fc.assert(
      fc.property(dayArbitrary, hourArbitrary, hourArbitrary, (blocks, fromHour, toHour) => {
        const rotated = rebaseTemplateBlocks(blocks, { fromHour, toHour });
        expect(rotated.every(isValidDayRange)).toBe(true);
        expect(listTemplateEntries(rotated, toHour)).toBe(listTemplateEntries(blocks, fromHour));
      }),
      OPTIONS,
    );
  });
});
