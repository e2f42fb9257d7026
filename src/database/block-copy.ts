import { getBlockContent, type BlockContent } from '@/domain/block';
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

export async function readCopyConflicts(
  database: Database,
  contents: readonly BlockContent[],
  dates: readonly string[],
): Promise<CopyConflicts> {
  const datesWithNeighbors = dates.flatMap((date) => [addDays(date, -1), date, addDays(date, 1)]);
  return findCopyConflicts(contents, dates, await listBlocksOnDates(database, datesWithNeighbors));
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
  const copies = listMissingCopies(contents.map(getBlockContent), dates, await listBlocksOnDates(transaction, dates));
  const added = copies.map((copy) => ({ ...copy, id: createId(), updatedAt: now.getTime() }));
  const change = { removed: replaced, added };
  await applyBlockChange(transaction, change, now);
  return change;
}
