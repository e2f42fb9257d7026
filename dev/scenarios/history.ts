import { addDays, countDaysBetween, listDates, toLocalDate } from '@/domain/calendar-date';
import { GOAL_TYPES } from '@/domain/goal';
import { MOOD_LEVELS } from '@/domain/mood';
import { createId } from '@/stores/create-id';
import { ACTIVITIES, createBlocks, type DayPlan } from './day-plans';
import { createDemoRows, createGoal, EVERY_DAY } from './demo';
import { JOURNAL_TEXTS, TODO_GROUPS } from './sample-texts';
import { pickItem, type ScenarioContext, type ScenarioRows } from './scenario-context';

const TODOS_PER_DAY = 2000 / 3650;
const OPEN_TODO_COUNT = 20;
const GOAL_CATEGORY_IDS = ['work', 'study', 'side-project', 'exercise'];
const GOAL_VALUES = { min: 90, max: 420, startBy: 600, endBy: 1260, weeklyTotal: 480 };

/** Eleven activities, of which the night is stored as two blocks. 17:00–18:00 is always unrecorded. */
function createPlan(seed: number): DayPlan {
  const { run, gym, breakfast, deepWork, teamSprint, release, lunch, dinner, language, reading, blog, movie, sleep } =
    ACTIVITIES;
  const eveningBoundary = pickItem(seed * 3, [2000, 2030, 2100]);
  // prettier-ignore
  return [
    [645, pickItem(seed, [715, 730, 745]), pickItem(seed * 2, [run, gym])], [745, 830, breakfast],
    [900, 1200, deepWork], [1200, 1300, lunch], [1300, 1500, teamSprint],
    [1500, pickItem(seed * 5, [1600, 1630, 1700]), pickItem(seed * 7, [release, reading])], [1800, 1900, dinner],
    [1900, eveningBoundary, language], [eveningBoundary, 2200, blog], [2200, 2245, movie], [2300, 3030, sleep],
  ];
}

/** `dayCount` days that end today, each with 12 blocks, a mood and a journal entry, under 20 goals. */
export function createHistoryRows(context: ScenarioContext, dayCount: number): ScenarioRows {
  const { today, language } = context;
  const firstDate = addDays(today, 1 - dayCount);
  const dates = listDates({ from: firstDate, to: today });
  const todoCount = Math.round(dayCount * TODOS_PER_DAY);

  return {
    ...createDemoRows(context),
    blocks: createBlocks(dates, (date) => createPlan(countDaysBetween(today, date)), context),
    moods: dates.map((date, index) => ({ date, level: pickItem(dayCount - index, MOOD_LEVELS) })),
    templateUses: dates
      .filter((_, index) => index % 3 === 0)
      .map((date) => ({ id: createId(), templateId: 'workday', date })),
    goalRevisions: GOAL_CATEGORY_IDS.flatMap((categoryId) =>
      GOAL_TYPES.map((type) => createGoal(categoryId, type, GOAL_VALUES[type], EVERY_DAY, firstDate)),
    ),
    todos: Array.from({ length: todoCount }, (_, index) => {
      const group = TODO_GROUPS[index % TODO_GROUPS.length]!;
      return {
        id: createId(),
        groupId: group.id,
        text: pickItem(index, group.texts)[language],
        done: index < todoCount - OPEN_TODO_COUNT ? 1 : 0,
        date: index % 2 === 0 ? dates[Math.floor(index / TODOS_PER_DAY)]! : null,
        sortOrder: index,
      };
    }),
    memos: dates.map((date, index) => ({
      id: createId(),
      date,
      body: pickItem(index, JOURNAL_TEXTS)[language],
      updatedAt: toLocalDate(date).getTime(),
    })),
  };
}
