import type { BlockContent } from './block';
import type { Category } from './category';
import type { Language } from './language';
import { MINUTES_PER_HOUR } from './logical-day';
import type { Preset } from './preset';
import type { Template } from './template';

type LocalizedText = Record<Language, string>;

/** The keys are the categories' ids. */
export const STARTER_CATEGORIES = {
  work: { colorIndex: 0, name: { en: 'Work', ja: '仕事' } },
  study: { colorIndex: 2, name: { en: 'Study', ja: '勉強' } },
  'side-project': { colorIndex: 4, name: { en: 'Side project', ja: '副業' } },
  exercise: { colorIndex: 1, name: { en: 'Exercise', ja: '運動' } },
  meals: { colorIndex: 3, name: { en: 'Meals', ja: '食事' } },
  sleep: { colorIndex: 6, name: { en: 'Sleep', ja: '睡眠' } },
  'free-time': { colorIndex: 5, name: { en: 'Free time', ja: '自由時間' } },
};

type StarterCategoryId = keyof typeof STARTER_CATEGORIES;

export type StarterBlock = BlockContent & { categoryId: StarterCategoryId };

const ACTIVITIES = {
  sleep: { categoryId: 'sleep', title: { en: 'Sleep', ja: '睡眠' } },
  breakfast: { categoryId: 'meals', title: { en: 'Breakfast', ja: '朝食' } },
  brunch: { categoryId: 'meals', title: { en: 'Brunch', ja: 'ブランチ' } },
  lunch: { categoryId: 'meals', title: { en: 'Lunch', ja: '昼食' } },
  dinner: { categoryId: 'meals', title: { en: 'Dinner', ja: '夕食' } },
  deepWork: { categoryId: 'work', title: { en: 'Deep work', ja: '集中作業' } },
  work: { categoryId: 'work', title: { en: 'Work', ja: '仕事' } },
  meeting: { categoryId: 'work', title: { en: 'Meeting', ja: '会議' } },
  classes: { categoryId: 'study', title: { en: 'Classes', ja: '授業' } },
  selfStudy: { categoryId: 'study', title: { en: 'Self-study', ja: '自習' } },
  review: { categoryId: 'study', title: { en: 'Review', ja: '復習' } },
  reading: { categoryId: 'study', title: { en: 'Reading', ja: '読書' } },
  project: { categoryId: 'side-project', title: { en: 'Project', ja: '副業' } },
  run: { categoryId: 'exercise', title: { en: 'Run', ja: 'ラン' } },
  walk: { categoryId: 'exercise', title: { en: 'Walk', ja: '散歩' } },
  gym: { categoryId: 'exercise', title: { en: 'Gym', ja: 'ジム' } },
  relax: { categoryId: 'free-time', title: { en: 'Relax', ja: '休憩' } },
  outing: { categoryId: 'free-time', title: { en: 'Going out', ja: 'お出かけ' } },
  movie: { categoryId: 'free-time', title: { en: 'Movie', ja: '映画' } },
} satisfies Record<string, { categoryId: StarterCategoryId; title: LocalizedText }>;

type ActivityName = keyof typeof ACTIVITIES;

/** Hours since midnight: 6.5 is 06:30. */
type Schedule = readonly (readonly [startHour: number, endHour: number, activity: ActivityName])[];

// prettier-ignore
const TEMPLATES = {
  workday: {
    name: { en: 'Workday', ja: '仕事の日' },
    schedule: [
      [0, 6.5, 'sleep'], [6.5, 7.5, 'run'], [7.5, 8.5, 'breakfast'], [9, 12, 'deepWork'], [12, 13, 'lunch'],
      [13, 17.5, 'work'], [18, 19, 'dinner'], [19, 20.5, 'reading'], [20.5, 22, 'project'], [22, 23, 'relax'],
      [23, 24, 'sleep'],
    ],
  },
  'study-day': {
    name: { en: 'Study day', ja: '勉強の日' },
    schedule: [
      [0, 7, 'sleep'], [7.5, 8.5, 'breakfast'], [9, 12, 'classes'], [12, 13, 'lunch'], [13, 16.5, 'selfStudy'],
      [17, 18, 'gym'], [18.5, 19.5, 'dinner'], [19.5, 21.5, 'review'], [21.5, 23.5, 'relax'], [23.5, 24, 'sleep'],
    ],
  },
  'day-off': {
    name: { en: 'Day off', ja: '休みの日' },
    schedule: [
      [0, 8, 'sleep'], [8.5, 9.5, 'walk'], [10, 11, 'brunch'], [11, 13, 'project'], [13.5, 18, 'outing'],
      [18.5, 20, 'dinner'], [20, 22, 'movie'], [22, 23, 'reading'], [23, 24, 'sleep'],
    ],
  },
} satisfies Record<string, { name: LocalizedText; schedule: Schedule }>;

const PRESETS: readonly (readonly [activity: ActivityName, durationMin: number])[] = [
  ['deepWork', 120],
  ['meeting', 30],
  ['gym', 60],
  ['lunch', 60],
  ['reading', 30],
];

const STARTER_ID_PREFIX = 'starter-';

/** Puts the user's own presets or templates first, and keeps the order within each kind. */
export function sortStartersLast<Item extends { id: string }>(items: readonly Item[]): Item[] {
  const isStarter = ({ id }: Item): boolean => id.startsWith(STARTER_ID_PREFIX);
  return [...items.filter((item) => !isStarter(item)), ...items.filter(isStarter)];
}

function createBlocks(schedule: Schedule, language: Language): StarterBlock[] {
  return schedule.map(([startHour, endHour, activity]) => ({
    startMin: startHour * MINUTES_PER_HOUR,
    endMin: endHour * MINUTES_PER_HOUR,
    categoryId: ACTIVITIES[activity].categoryId,
    title: ACTIVITIES[activity].title[language],
    notifyOffset: null,
  }));
}

export function createStarterCategories(language: Language): Category[] {
  return Object.entries(STARTER_CATEGORIES).map(([id, { colorIndex, name }], sortOrder) => ({
    id,
    name: name[language],
    colorIndex,
    archived: false,
    sortOrder,
  }));
}

export function createStarterPresets(language: Language): Preset[] {
  return PRESETS.map(([activity, durationMin]) => ({
    id: `${STARTER_ID_PREFIX}${activity}`,
    title: ACTIVITIES[activity].title[language],
    categoryId: ACTIVITIES[activity].categoryId,
    durationMin,
    notifyOffset: null,
  }));
}

/** The blocks assume a day start of 0:00. Each `createdAt` differs by 1 ms, which fixes the templates' order. */
export function createStarterTemplates(language: Language, now: Date): Template[] {
  return Object.entries(TEMPLATES).map(([key, { name, schedule }], index) => ({
    id: `${STARTER_ID_PREFIX}${key}`,
    name: name[language],
    blocks: createBlocks(schedule, language),
    defaultTodos: [],
    createdAt: now.getTime() + index,
  }));
}

/** The Workday template's blocks, for previews of a palette or a clock format. */
export function createSampleBlocks(language: Language): StarterBlock[] {
  return createBlocks(TEMPLATES.workday.schedule, language);
}
