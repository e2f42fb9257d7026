export const GOAL_TYPES = ['min', 'max', 'startBy', 'endBy', 'weeklyTotal'] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

export type Goal = {
  id: string;
  categoryId: string;
  type: GoalType;
  /** A duration, or for `startBy` and `endBy` the minutes since the day start. */
  valueMin: number;
  /** A bitmask: Monday is 1 and Sunday is 64. */
  days: number;
  active: boolean;
};

/** A goal's definition from `effectiveFrom` until the next revision with the same `id`. */
export type GoalRevision = Goal & { effectiveFrom: string; deleted: boolean };
