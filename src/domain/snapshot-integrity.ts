import { forEachBatch, type YieldToUi } from './batches';
import { findEarliestOverlap, type MinuteRange } from './minute-range';
import { SnapshotError } from './snapshot-error';
import { SNAPSHOT_TABLES, type SnapshotRecord, type SnapshotTable, type SnapshotTables } from './snapshot-schema';

/** Receives each record of one table in turn, and returns the violation that the record causes, if any. */
type Constraint<Record> = (record: Record) => string | undefined;

type Constraints = { [Table in SnapshotTable]: Constraint<SnapshotRecord<Table>>[] };

/** As in SQL, a null key equals no other. */
function requireUnique<Record>(getKey: (record: Record) => string | null): Constraint<Record> {
  const keys = new Set<string>();
  return (record) => {
    const key = getKey(record);
    if (key === null) return;
    if (keys.has(key)) return `duplicate key "${key}"`;
    keys.add(key);
  };
}

function requireUniqueId(): Constraint<{ id: string }> {
  return requireUnique(({ id }) => id);
}

function requireReference<Column extends string>(
  column: Column,
  targets: readonly { id: string }[],
): Constraint<Record<Column, string>> {
  const ids = new Set(targets.map(({ id }) => id));
  return (record) => (ids.has(record[column]) ? undefined : `unknown ${column} "${record[column]}"`);
}

function requireNoOverlap<Column extends string>(dayColumn: Column): Constraint<Record<Column, string> & MinuteRange> {
  const rangesByDay = new Map<string, MinuteRange[]>();
  return (record) => {
    const day = record[dayColumn];
    const ranges = rangesByDay.get(day) ?? [];
    if (findEarliestOverlap(record, ranges)) return `overlap at startMin ${record.startMin} of ${dayColumn} "${day}"`;
    ranges.push(record);
    rangesByDay.set(day, ranges);
  };
}

function createConstraints({ categories, templates, todoGroups }: SnapshotTables): Constraints {
  const requireCategory = requireReference('categoryId', categories);
  const requireTemplate = requireReference('templateId', templates);
  return {
    categories: [requireUniqueId()],
    blocks: [requireUniqueId(), requireCategory, requireNoOverlap('date')],
    moods: [requireUnique(({ date }) => date)],
    presets: [requireUniqueId(), requireCategory],
    templates: [requireUniqueId()],
    templateBlocks: [requireTemplate, requireCategory, requireNoOverlap('templateId')],
    templateUses: [requireUniqueId(), requireTemplate, requireUnique(({ date, templateId }) => date + templateId)],
    goalRevisions: [requireUnique(({ effectiveFrom, id }) => effectiveFrom + id), requireCategory],
    todoGroups: [requireUniqueId()],
    todos: [requireUniqueId(), requireReference('groupId', todoGroups)],
    memos: [requireUniqueId(), requireUnique(({ date }) => date)],
    memoDrafts: [requireUniqueId(), requireUnique(({ date }) => date)],
  };
}

/** Rejects with a `SnapshotError` for a duplicate key, a dangling reference, an overlap or no active category. */
export async function assertIntegrity(tables: SnapshotTables, yieldToUi: YieldToUi): Promise<void> {
  if (tables.categories.every(({ archived }) => archived)) throw new SnapshotError('invalid', 'no active category');
  const constraints = createConstraints(tables);

  function checkTable<Table extends SnapshotTable>(table: Table): Promise<void> {
    return forEachBatch<SnapshotRecord<Table>>(tables[table], yieldToUi, (records) => {
      for (const findViolation of constraints[table]) {
        for (const record of records) {
          const violation = findViolation(record);
          if (violation) throw new SnapshotError('invalid', `${table}: ${violation}`);
        }
      }
    });
  }

  for (const table of SNAPSHOT_TABLES) await checkTable(table);
}
