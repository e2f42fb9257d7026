import type { Row } from '@/database/schema';
import { addDays, countDaysBetween, getWeekdayIndex, listDates } from '@/domain/calendar-date';
import type { GoalRevision, GoalType } from '@/domain/goal';
import { toLogicalMinute } from '@/domain/logical-day';
import type { Mood } from '@/domain/mood';
import { ACTIVITIES, createBlocks, DAY_PLANS, resolveDayPlan, type Activity } from './day-plans';
import { JOURNAL_TEXTS, NOTE_TEXTS, TODO_GROUPS } from './sample-texts';
import { createCategories, pickIndex, pickItem, type ScenarioContext, type ScenarioRows } from './scenario-context';

type PlanName = keyof typeof DAY_PLANS;

const MILLISECONDS_PER_DAY = 86_400_000;
const PAST_DAY_COUNT = 91;
/** Days from today. The first ends the streak at 12. */
const UNRECORDED_DAY_OFFSETS = [-12, -33, -34, -61, 2];
const LAST_DAY_OFFSET = 3;
export const EVERY_DAY = 0b1111111;
const WEEKDAYS = 0b0011111;
const WEEKENDS = 0b1100000;

const PLAN_NAMES_BY_WEEKDAY: PlanName[][] = [
  ['workday', 'workday', 'writingDay'],
  ['workday', 'gymDay', 'writingDay'],
  ['workday', 'writingDay', 'overtimeDay'],
  ['workday', 'gymDay', 'workday'],
  ['overtimeDay'],
  ['dayOff', 'dayOff', 'studyDay'],
  ['studyDay', 'studyDay', 'dayOff'],
];

const TEMPLATES = [
  {
    id: 'workday',
    name: { en: 'Workday', ja: '平日' },
    todos: [
      { en: 'Pick the top three tasks', ja: '今日の優先タスクを3つ決める' },
      { en: 'Clear the inbox', ja: 'メールを整理する' },
    ],
  },
  { id: 'studyDay', name: { en: 'Study day', ja: '勉強の日' }, todos: [{ en: 'Take a mock test', ja: '模試を解く' }] },
  { id: 'dayOff', name: { en: 'Day off', ja: '休日' }, todos: [] },
] as const;

const PRESETS: [Activity, durationMin: number][] = [
  [ACTIVITIES.deepWork, 180],
  [ACTIVITIES.run, 45],
  [ACTIVITIES.lunch, 60],
  [ACTIVITIES.language, 120],
];

export function createGoal(
  categoryId: string,
  type: GoalType,
  valueMin: number,
  days: number,
  effectiveFrom: string,
): Row<GoalRevision> {
  return { id: `${categoryId}-${type}`, categoryId, type, valueMin, days, effectiveFrom, active: 1, deleted: 0 };
}

/** Three months of an office worker's days, and a few planned ones. Today is always the `workday` plan. */
export function createDemoRows(
  context: ScenarioContext,
): Required<Omit<ScenarioRows, 'plannerState' | 'memoDrafts' | 'aiComments'>> {
  const { today, now, language, dayStartHour } = context;
  const getOffset = (date: string): number => countDaysBetween(today, date);
  const firstDate = addDays(today, -PAST_DAY_COUNT);
  const dates = listDates({ from: firstDate, to: addDays(today, LAST_DAY_OFFSET) }).filter(
    (date) => !UNRECORDED_DAY_OFFSETS.includes(getOffset(date)),
  );
  const pastDates = dates.filter((date) => date <= today);

  function getPlanName(date: string): PlanName {
    return date === today ? 'workday' : pickItem(getOffset(date), PLAN_NAMES_BY_WEEKDAY[getWeekdayIndex(date)]!);
  }

  function createMood(date: string): Mood {
    const levels = getPlanName(date) === 'overtimeDay' ? ([1, 1, 2] as const) : ([2, 3, 3] as const);
    return { date, level: date === today ? 3 : pickItem(getOffset(date) * 7, levels) };
  }

  return {
    categories: createCategories(context),
    blocks: createBlocks(dates, (date) => DAY_PLANS[getPlanName(date)], context),
    moods: pastDates.filter((date) => date === today || pickIndex(getOffset(date) * 3, 6) > 0).map(createMood),
    presets: PRESETS.map(([{ categoryId, title, notifyOffset = null }, durationMin]) => ({
      id: `preset-${categoryId}`,
      title: title[language],
      categoryId,
      durationMin,
      notifyOffset,
    })),
    templates: TEMPLATES.map(({ id, name, todos }, index) => ({
      id,
      name: name[language],
      defaultTodos: JSON.stringify(todos.map((todo) => todo[language])),
      createdAt: now - (PAST_DAY_COUNT - index) * MILLISECONDS_PER_DAY,
    })),
    templateBlocks: TEMPLATES.flatMap(({ id }) =>
      resolveDayPlan(DAY_PLANS[id], context).map(({ content }) => ({ ...content, templateId: id })),
    ),
    templateUses: dates
      .map((date) => ({ id: `use-${date}`, templateId: getPlanName(date), date }))
      .filter(({ templateId }) => TEMPLATES.some(({ id }) => id === templateId)),
    goalRevisions: [
      createGoal('study', 'min', 120, EVERY_DAY, firstDate),
      createGoal('work', 'endBy', toLogicalMinute(18 * 60 - 1, dayStartHour) + 1, WEEKDAYS, firstDate),
      createGoal('exercise', 'startBy', toLogicalMinute(7 * 60, dayStartHour), WEEKDAYS, firstDate),
      createGoal('side-project', 'min', 120, EVERY_DAY, firstDate),
      createGoal('exercise', 'weeklyTotal', 300, WEEKENDS, firstDate),
      createGoal('free-time', 'max', 180, WEEKENDS, firstDate),
    ],
    todoGroups: TODO_GROUPS.map(({ id, name }, sortOrder) => ({ id, name: name[language], sortOrder })),
    todos: TODO_GROUPS.flatMap(({ id: groupId, texts }) =>
      texts.map((text, sortOrder) => ({
        id: `todo-${groupId}-${sortOrder}`,
        groupId,
        text: text[language],
        done: sortOrder === 2 ? 1 : 0,
        date: sortOrder === 0 ? today : null,
        sortOrder,
      })),
    ),
    memos: [
      ...pastDates
        .filter((date) => getOffset(date) % 3 === -1)
        .map((date, index) => ({
          id: `journal-${date}`,
          date,
          body: JOURNAL_TEXTS[index % JOURNAL_TEXTS.length]![language],
          updatedAt: now + getOffset(date) * MILLISECONDS_PER_DAY,
        })),
      ...NOTE_TEXTS.map((text, index) => ({
        id: `note-${index}`,
        date: null,
        body: text[language],
        updatedAt: now - (2 + index * 9) * MILLISECONDS_PER_DAY,
      })),
    ],
  };
}
