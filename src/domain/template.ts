import type { BlockContent } from './block';
import { assertValidDayRange, findEarliestOverlap, sortByStart } from './minute-range';
import { isOvernightPair, joinParts, splitAtDayEnd } from './overnight';
import { RuleError } from './rule-error';
import { MAX_NAME_LENGTH, MAX_TODO_LENGTH, parseLine } from './text';

export type Template = {
  id: string;
  name: string;
  /** In start order. An overnight block is stored as two: one that ends at 1440 and one that starts at 0. */
  blocks: BlockContent[];
  defaultTodos: string[];
  createdAt: number;
};

export type TemplateUse = { id: string; templateId: string; date: string };

function parseUniqueLine(text: string, maxLength: number, otherLines: readonly string[]): string {
  const line = parseLine(text, maxLength);
  if (otherLines.includes(line)) throw new RuleError({ code: 'duplicateName', name: line });
  return line;
}

/** Returns the normalized name. Throws a `RuleError` when it is invalid or one of `otherTemplates` has it. */
export function parseTemplateName(text: string, otherTemplates: readonly Template[]): string {
  const otherNames = otherTemplates.map(({ name }) => name);
  return parseUniqueLine(text, MAX_NAME_LENGTH, otherNames);
}

export function isTemplateEmpty({ blocks, defaultTodos }: Template): boolean {
  return blocks.length === 0 && defaultTodos.length === 0;
}

/** Returns `todos` with `text` at `index`. Throws a `RuleError` when `text` is invalid or already in `todos`. */
export function insertDefaultTodo(todos: readonly string[], text: string, index: number): string[] {
  return [...todos.slice(0, index), parseUniqueLine(text, MAX_TODO_LENGTH, todos), ...todos.slice(index)];
}

/**
 * A template's last block continues into its own first one, since the template stands for every day. Returns `blocks`
 * with such a pair as one last block, whose `endMin` exceeds 1440.
 */
export function joinWrappedPair<Content extends BlockContent>(blocks: readonly Content[]): Content[] {
  const [first, ...others] = sortByStart(blocks);
  const last = others.at(-1);
  if (!first || !last || !isOvernightPair(last, first)) return [...blocks];
  return [...others.slice(0, -1), { ...last, ...joinParts([last, first]) }];
}

/** An `endMin` above 1440 wraps to minute 0. Throws a `RuleError` for an invalid range or an overlap. */
export function addTemplateBlock(blocks: readonly BlockContent[], content: BlockContent): BlockContent[] {
  const result = [...blocks];
  for (const part of splitAtDayEnd(content)) {
    assertValidDayRange(part);
    const overlapping = findEarliestOverlap(part, result);
    if (overlapping) throw new RuleError({ code: 'overlap', title: overlapping.title });
    result.push(part);
  }
  return sortByStart(result);
}

/** Removes both parts when `content` is a joined pair. */
export function removeTemplateBlock(blocks: readonly BlockContent[], content: BlockContent): BlockContent[] {
  const removedStarts = splitAtDayEnd(content).map(({ startMin }) => startMin);
  return blocks.filter(({ startMin }) => !removedStarts.includes(startMin));
}
