import { MINUTES_PER_DAY } from './logical-day';
import { clamp } from './math';

export const MAX_SCORE = 100;
export const GOAL_POINTS = 70;
export const RECORDING_POINTS = MAX_SCORE - GOAL_POINTS;

export type ScoreInput = { metGoalCount: number; applicableGoalCount: number; recordedMinutes: number };

/** Rounds half up. One division of two integers keeps an exact half exact, which a sum of two quotients does not. */
export function calculateDailyScore({ metGoalCount, applicableGoalCount, recordedMinutes }: ScoreInput): number {
  const score =
    applicableGoalCount === 0
      ? (MAX_SCORE * recordedMinutes) / MINUTES_PER_DAY
      : (GOAL_POINTS * metGoalCount * MINUTES_PER_DAY + RECORDING_POINTS * recordedMinutes * applicableGoalCount) /
        (applicableGoalCount * MINUTES_PER_DAY);
  return clamp(Math.round(score), 0, MAX_SCORE);
}
