import { WEEKDAY_INDEXES } from './calendar-date';
import { includesWeekday, toWeekdayIndexes, type Goal, type GoalRule } from './goal';
import { MINUTES_PER_DAY } from './logical-day';

export type GoalConflict =
  | { kind: 'minAboveMax'; minMinutes: number; maxMinutes: number }
  | { kind: 'weeklyAboveMax'; weeklyMinutes: number; allowedMinutes: number }
  | { kind: 'minimumsAboveDay'; totalMinutes: number }
  | { kind: 'duplicate' };

function listValues(rules: readonly GoalRule[], type: 'min' | 'max', weekdayIndex: number): number[] {
  return rules
    .filter((rule) => rule.type === type && includesWeekday(rule.days, weekdayIndex))
    .map((rule) => rule.valueMin);
}

function findMinAboveMax(draft: GoalRule, categoryRules: readonly GoalRule[]): GoalConflict | undefined {
  for (const other of categoryRules) {
    const [minimum, maximum] = draft.type === 'min' ? [draft, other] : [other, draft];
    const isPair = minimum.type === 'min' && maximum.type === 'max' && (draft.days & other.days) !== 0;
    if (isPair && minimum.valueMin > maximum.valueMin) {
      return { kind: 'minAboveMax', minMinutes: minimum.valueMin, maxMinutes: maximum.valueMin };
    }
  }
}

function findWeeklyAboveMax(draft: GoalRule, categoryRules: readonly GoalRule[]): GoalConflict | undefined {
  const allowedMinutes = WEEKDAY_INDEXES.reduce(
    (total, index) => total + Math.min(MINUTES_PER_DAY, ...listValues([draft, ...categoryRules], 'max', index)),
    0,
  );
  const weeklyRule = (draft.type === 'max' ? categoryRules : [draft]).find(
    (rule) => rule.type === 'weeklyTotal' && rule.valueMin > allowedMinutes,
  );
  return weeklyRule && { kind: 'weeklyAboveMax', weeklyMinutes: weeklyRule.valueMin, allowedMinutes };
}

function findMinimumsAboveDay(draft: GoalRule, others: readonly GoalRule[]): GoalConflict | undefined {
  if (draft.type !== 'min') return undefined;
  const rules = [draft, ...others];
  const rulesByCategory = [...new Set(rules.map((rule) => rule.categoryId))].map((categoryId) =>
    rules.filter((rule) => rule.categoryId === categoryId),
  );
  const totalMinutes = toWeekdayIndexes(draft.days)
    .map((index) =>
      rulesByCategory.reduce((total, group) => total + Math.max(0, ...listValues(group, 'min', index)), 0),
    )
    .find((minutes) => minutes > MINUTES_PER_DAY);
  return totalMinutes === undefined ? undefined : { kind: 'minimumsAboveDay', totalMinutes };
}

function findDuplicate(draft: GoalRule, categoryRules: readonly GoalRule[]): GoalConflict | undefined {
  const isDuplicate = categoryRules.some(
    (other) => other.type === draft.type && other.valueMin === draft.valueMin && (other.days & draft.days) !== 0,
  );
  return isDuplicate ? { kind: 'duplicate' } : undefined;
}

/** Finds why `draft` cannot be met together with the active ones of `otherGoals`, or repeats one of them. */
export function findGoalConflict(draft: GoalRule, otherGoals: readonly Goal[]): GoalConflict | undefined {
  const others = otherGoals.filter((goal) => goal.active);
  const categoryRules = others.filter((goal) => goal.categoryId === draft.categoryId);
  return (
    findMinAboveMax(draft, categoryRules) ??
    findWeeklyAboveMax(draft, categoryRules) ??
    findMinimumsAboveDay(draft, others) ??
    findDuplicate(draft, categoryRules)
  );
}
