import { WEEKDAY_INDEXES } from './calendar-date';
import type { Goal } from './goal';
import { getTargetDistance } from './goal-evaluation';
import { countByWeekday, type GoalOutcome } from './goal-history';
import { listRecordedDays } from './report-period';
import { calculateMean, listLongerCategories, MIN_SAMPLE_SIZE } from './statistics';

export type GoalObstacle =
  | { kind: 'weekday'; weekdayIndex: number; missedCount: number; applicableCount: number }
  | { kind: 'longerCategory'; categoryId: string; minutes: number }
  | { kind: 'distance'; minutes: number }
  | { kind: 'unrecorded'; dayCount: number };

/** How far a weekday's miss rate must be above that of the other days. */
const MIN_MISS_RATE_DIFFERENCE = 0.3;

function findWeekdayObstacle(met: GoalOutcome[], missed: GoalOutcome[]): GoalObstacle | undefined {
  const metCounts = countByWeekday(met);
  const missedCounts = countByWeekday(missed);
  const candidates = WEEKDAY_INDEXES.flatMap((weekdayIndex) => {
    const missedCount = missedCounts[weekdayIndex]!;
    const applicableCount = missedCount + metCounts[weekdayIndex]!;
    const otherCount = met.length + missed.length - applicableCount;
    if (missedCount < MIN_SAMPLE_SIZE || otherCount < MIN_SAMPLE_SIZE) return [];
    const rateDifference = missedCount / applicableCount - (missed.length - missedCount) / otherCount;
    return rateDifference >= MIN_MISS_RATE_DIFFERENCE ? { weekdayIndex, missedCount, applicableCount } : [];
  });
  const [mostMissed] = candidates.sort(
    (first, second) =>
      second.missedCount / second.applicableCount - first.missedCount / first.applicableCount ||
      second.missedCount - first.missedCount,
  );
  return mostMissed && { kind: 'weekday', ...mostMissed };
}

function findCategoryObstacle(goal: Goal, met: GoalOutcome[], missed: GoalOutcome[]): GoalObstacle | undefined {
  const listDays = (outcomes: GoalOutcome[]) => listRecordedDays(outcomes.map(({ day }) => day));
  const longer = listLongerCategories(listDays(missed), listDays(met)).find(
    ({ categoryId }) => categoryId !== goal.categoryId,
  );
  return longer && { kind: 'longerCategory', ...longer };
}

function findDistanceObstacle(missed: GoalOutcome[]): GoalObstacle | undefined {
  const distances = missed.flatMap(({ result }) => getTargetDistance(result) ?? []);
  if (distances.length < MIN_SAMPLE_SIZE) return undefined;
  return { kind: 'distance', minutes: Math.round(calculateMean(distances)!) };
}

function findUnrecordedObstacle(missed: GoalOutcome[]): GoalObstacle | undefined {
  const dayCount = missed.filter(({ day }) => day.recordedMinutes === 0).length;
  return dayCount >= MIN_SAMPLE_SIZE ? { kind: 'unrecorded', dayCount } : undefined;
}

/** The facts about missed days that enough of `outcomes` support. Pending outcomes count as neither met nor missed. */
export function listGoalObstacles(goal: Goal, outcomes: readonly GoalOutcome[]): GoalObstacle[] {
  const met = outcomes.filter(({ status }) => status === 'met');
  const missed = outcomes.filter(({ status }) => status === 'missed');
  // An outcome of `weeklyTotal` is a week, which the facts about single days do not describe.
  const obstacles =
    goal.type === 'weeklyTotal'
      ? [findDistanceObstacle(missed)]
      : [
          findWeekdayObstacle(met, missed),
          findCategoryObstacle(goal, met, missed),
          findDistanceObstacle(missed.filter(({ day }) => day.recordedMinutes > 0)),
          findUnrecordedObstacle(missed),
        ];
  return obstacles.filter((obstacle) => obstacle !== undefined);
}
