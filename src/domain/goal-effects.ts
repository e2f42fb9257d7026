import { NO_BLOCKS, type Block, type BlockContent, type BlocksByDate } from './block';
import { addDays } from './calendar-date';
import { createGoalComparator, isGoalTracked, listGoalsOnDate, type GoalRevision } from './goal';
import { evaluateDay, evaluateGoal, isTargetExceeded, type GoalResult } from './goal-evaluation';
import { sortByStart } from './minute-range';
import { splitAtDayEnd } from './overnight';

/** An `endMin` above 1440 in `content` is an overnight draft. `replaced` holds the stored blocks being edited. */
export type DatedDraft = { date: string; content: BlockContent; replaced: readonly Block[] };

export type GoalEffect = GoalResult & { resultWithoutDraft: GoalResult };

/**
 * The results that the goals of the draft's category would have once it is saved, ordered by type.
 * `endBy` uses the date on which the draft ends.
 */
export function listDraftEffects(
  { date, content, replaced }: DatedDraft,
  blocksByDate: BlocksByDate,
  revisions: readonly GoalRevision[],
): GoalEffect[] {
  const withoutDraft = { ...blocksByDate };
  for (const block of replaced) {
    withoutDraft[block.date] = (withoutDraft[block.date] ?? NO_BLOCKS).filter(({ id }) => id !== block.id);
  }
  const parts = splitAtDayEnd(content).map((part, index) => ({ ...part, date: addDays(date, index) }));
  const withDraft: Record<string, readonly BlockContent[]> = { ...withoutDraft };
  for (const part of parts) withDraft[part.date] = sortByStart([...(withDraft[part.date] ?? NO_BLOCKS), part]);

  return parts
    .flatMap((part, index) => {
      const before = evaluateDay(part.date, { blocksByDate: withoutDraft, revisions });
      const after = evaluateDay(part.date, { blocksByDate: withDraft, revisions });
      return listGoalsOnDate(revisions, part.date)
        .filter((goal) => goal.categoryId === content.categoryId)
        .filter((goal) => index === (goal.type === 'endBy' ? parts.length - 1 : 0))
        .filter((goal) => isGoalTracked(goal, after.weekdayIndex))
        .map((goal) => ({ ...evaluateGoal(goal, after), resultWithoutDraft: evaluateGoal(goal, before) }));
    })
    .sort((first, second) => createGoalComparator([])(first.goal, second.goal));
}

/** Whether other blocks alone exceed the target, by as much as with the draft. */
export function isExceededByOtherBlocks(effect: GoalEffect): boolean {
  return isTargetExceeded(effect) && effect.actualMin === effect.resultWithoutDraft.actualMin;
}

function getPriority(effect: GoalEffect): number {
  if (isTargetExceeded(effect)) return 3;
  if (effect.isMet !== effect.resultWithoutDraft.isMet) return 2;
  return effect.isMet ? 0 : 1;
}

/** Keeps the `count` most urgent of `effects`, in their original order. */
export function selectMainEffects(effects: readonly GoalEffect[], count: number): GoalEffect[] {
  const selected = [...effects].sort((first, second) => getPriority(second) - getPriority(first)).slice(0, count);
  return effects.filter((effect) => selected.includes(effect));
}
