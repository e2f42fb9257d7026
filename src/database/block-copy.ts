import { getBlockContent, type Block, type BlockContent } from '@/domain/block';
import {
  findCopyConflicts,
  listMissingCopies,
  MAX_TARGET_DATE_COUNT,
  type CopyConflicts,
  type CopyTarget,
} from '@/domain/block-copy';
import { addDays } from '@/domain/calendar-date';
import { applyBlockChange, listBlocksOnDates, type BlockChange } from './blocks';
import type { Database } from './schema';

type BlockCopyInput = { contents: readonly BlockContent[]; target: CopyTarget; now: Date; createId: () => string };

/** The blocks of the dates that are `dayOffsets` days after each of `dates`. */
function listBlocksAtOffsets(
  database: Database,
  dates: readonly string[],
  dayOffsets: readonly number[],
): Promise<Block[]> {
  const offsetDates = dates.flatMap((date) => dayOffsets.map((offset) => addDays(date, offset)));
  return listBlocksOnDates(database, offsetDates);
}

export async function readCopyConflicts(
  database: Database,
  contents: readonly BlockContent[],
  dates: readonly string[],
): Promise<CopyConflicts> {
  return findCopyConflicts(contents, dates, await listBlocksAtOffsets(database, dates, [-1, 0, 1, 2]));
}

/**
 * Copies `contents` to each of `target.dates`, and resolves to the change that it made. Throws a `RuleError` when a
 * copy overlaps a stored block that is not in `target.replaced`.
 */
export async function writeBlockCopies(
  transaction: Database,
  { contents, target: { dates, replaced }, now, createId }: BlockCopyInput,
): Promise<BlockChange> {
  if (dates.length === 0 || dates.length > MAX_TARGET_DATE_COUNT) {
    throw new RangeError(`target.dates must have 1 to ${MAX_TARGET_DATE_COUNT} items, received ${dates.length}`);
  }
  const storedBlocks = await listBlocksAtOffsets(transaction, dates, [0, 1]);
  const copies = listMissingCopies(contents.map(getBlockContent), dates, storedBlocks);
  const added = copies.map((copy) => ({ ...copy, id: createId(), updatedAt: now.getTime() }));
  const change = { removed: replaced, added };
  await applyBlockChange(transaction, change, now);
  return change;
}
