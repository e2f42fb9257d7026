import type { Block, BlockContent, NotifyOffset } from '@/domain/block';
import { addDays } from '@/domain/calendar-date';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, toLogicalMinute } from '@/domain/logical-day';
import { splitAtDayEnd } from '@/domain/overnight';
import { createId } from '@/stores/create-id';
import type { LocalizedText, ScenarioContext } from './scenario-context';

export type Activity = { categoryId: string; title: LocalizedText; notifyOffset?: NotifyOffset };

/** Times are HHMM numbers. An end past 2400 is on the next date: 3030 is 06:30. */
export type DayPlan = readonly (readonly [start: number, end: number, activity: Activity])[];

export const ACTIVITIES = {
  sleep: { categoryId: 'sleep', title: { en: 'Sleep', ja: '睡眠' } },
  run: { categoryId: 'exercise', title: { en: 'Run', ja: 'ラン' } },
  gym: { categoryId: 'exercise', title: { en: 'Gym', ja: 'ジム' } },
  breakfast: { categoryId: 'meals', title: { en: 'Breakfast', ja: '朝食' } },
  lunch: { categoryId: 'meals', title: { en: 'Lunch', ja: '昼食' } },
  dinner: { categoryId: 'meals', title: { en: 'Dinner', ja: '夕食' } },
  deepWork: { categoryId: 'work', title: { en: 'Deep work', ja: '資料作成' } },
  teamSprint: { categoryId: 'work', title: { en: 'Team sprint', ja: 'チーム会議' } },
  release: { categoryId: 'work', title: { en: 'Release', ja: 'リリース対応' } },
  language: { categoryId: 'study', title: { en: 'Japanese', ja: '英語学習' }, notifyOffset: 10 },
  reading: { categoryId: 'study', title: { en: 'Reading', ja: '読書' } },
  blog: { categoryId: 'side-project', title: { en: 'Blog', ja: 'ブログ' } },
  friends: { categoryId: 'free-time', title: { en: 'Friends', ja: '友達と外出' } },
  movie: { categoryId: 'free-time', title: { en: 'Movie', ja: '映画' } },
} satisfies Record<string, Activity>;

const {
  sleep,
  run,
  gym,
  breakfast,
  lunch,
  dinner,
  deepWork,
  teamSprint,
  release,
  language,
  reading,
  blog,
  friends,
  movie,
} = ACTIVITIES;

// Every night ends by 06:45 on the next date, so any plan can follow any other.
// prettier-ignore
export const DAY_PLANS = {
  workday: [
    [645, 745, run], [745, 830, breakfast], [900, 1200, deepWork], [1200, 1300, lunch], [1300, 1700, teamSprint],
    [1800, 1900, dinner], [1900, 2100, language], [2100, 2230, blog], [2300, 3030, sleep],
  ],
  writingDay: [
    [700, 730, run], [745, 815, breakfast], [845, 1200, deepWork], [1200, 1245, lunch], [1300, 1630, deepWork],
    [1715, 1800, dinner], [1800, 2015, language], [2030, 2245, blog], [2300, 3030, sleep],
  ],
  gymDay: [
    [715, 800, breakfast], [900, 1130, teamSprint], [1200, 1300, lunch], [1300, 1730, deepWork], [1800, 1915, gym],
    [1930, 2015, dinner], [2030, 2230, language], [2315, 3030, sleep],
  ],
  overtimeDay: [
    [730, 800, breakfast], [900, 1230, deepWork], [1230, 1300, lunch], [1300, 1915, release], [2000, 2045, dinner],
    [2100, 2145, reading], [2145, 2330, movie], [2345, 3030, sleep],
  ],
  dayOff: [
    [800, 845, breakfast], [930, 1130, gym], [1200, 1300, lunch], [1330, 1700, friends], [1830, 1930, dinner],
    [2000, 2230, blog], [2300, 3045, sleep],
  ],
  studyDay: [
    [700, 800, run], [815, 900, breakfast], [930, 1200, language], [1200, 1300, lunch], [1400, 1530, reading],
    [1600, 1800, blog], [1830, 1930, dinner], [2000, 2200, movie], [2230, 3030, sleep],
  ],
} satisfies Record<string, DayPlan>;

function toMinutes(time: number): number {
  return Math.floor(time / 100) * MINUTES_PER_HOUR + (time % 100);
}

/** Expresses `plan` against the day start. `dayOffset` is the number of days from the plan's date to the block's. */
export function resolveDayPlan(
  plan: DayPlan,
  context: ScenarioContext,
): { dayOffset: number; content: BlockContent }[] {
  return plan.flatMap(([start, end, { categoryId, title, notifyOffset = null }]) => {
    const startMin = toLogicalMinute(toMinutes(start), context.dayStartHour);
    const endMin = startMin + toMinutes(end) - toMinutes(start);
    const dayOffset = Math.floor((toMinutes(start) - context.dayStartHour * MINUTES_PER_HOUR) / MINUTES_PER_DAY);
    const parts = splitAtDayEnd({ startMin, endMin, categoryId, title: title[context.language], notifyOffset });
    return parts.map((content, partIndex) => ({ dayOffset: dayOffset + partIndex, content }));
  });
}

/** Returns the blocks on `dates`, including the parts that the plans of the adjacent dates contribute. */
export function createBlocks(
  dates: readonly string[],
  getPlan: (date: string) => DayPlan,
  context: ScenarioContext,
): Block[] {
  const includedDates = new Set(dates);
  const planDates = new Set(dates.flatMap((date) => [addDays(date, -1), date, addDays(date, 1)]));
  return [...planDates]
    .flatMap((date) =>
      resolveDayPlan(getPlan(date), context).map(({ dayOffset, content }) => ({
        ...content,
        id: createId(),
        date: dayOffset === 0 ? date : addDays(date, dayOffset),
        updatedAt: context.now,
      })),
    )
    .filter(({ date }) => includedDates.has(date));
}
