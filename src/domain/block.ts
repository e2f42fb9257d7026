import type { Category } from './category';
import { findEarliestOverlap, type MinuteRange } from './minute-range';
import { MAX_TITLE_LENGTH, normalizeLine, parseLine } from './text';

/** Minutes before the start at which a block notifies. */
export const NOTIFY_OFFSETS = [0, 5, 10, 15, 30] as const;
export type NotifyOffset = (typeof NOTIFY_OFFSETS)[number];

/** The fields that a dated block, a template's block and the editor's draft have in common. */
export type BlockContent = MinuteRange & {
  categoryId: string;
  title: string;
  notifyOffset: NotifyOffset | null;
};

export type Block = BlockContent & { id: string; date: string; updatedAt: number };

/** Each date's blocks in start order. A date without blocks has no entry. */
export type BlocksByDate = Readonly<Record<string, readonly Block[]>>;

/** One shared instance, so that selectors return a stable value for an empty date. */
export const NO_BLOCKS: readonly Block[] = [];

/** Returns the earliest other block on the candidate's date that it overlaps. */
export function findOverlappingBlock(candidate: Block, blocks: readonly Block[]): Block | undefined {
  return findEarliestOverlap(
    candidate,
    blocks.filter((block) => block.date === candidate.date && block.id !== candidate.id),
  );
}

/** Keeps the order of `blocks` within each date. */
export function groupBlocksByDate(blocks: readonly Block[]): BlocksByDate {
  const blocksByDate: Record<string, Block[]> = {};
  for (const block of blocks) (blocksByDate[block.date] ??= []).push(block);
  return blocksByDate;
}

export function getBlockContent({ startMin, endMin, categoryId, title, notifyOffset }: BlockContent): BlockContent {
  return { startMin, endMin, categoryId, title, notifyOffset };
}

/** A blank title becomes the category's name. Throws a `RuleError` for a title that is too long. */
export function parseBlockTitle(title: string, category: Category): string {
  return parseLine(normalizeLine(title) || category.name, MAX_TITLE_LENGTH);
}
