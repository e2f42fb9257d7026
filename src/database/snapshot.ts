import { sql, type RawBuilder } from 'kysely';
import { BATCH_SIZE, forEachBatch, type YieldToUi } from '@/domain/batches';
import {
  SNAPSHOT_TABLES,
  type SnapshotData,
  type SnapshotRecord,
  type SnapshotTable,
  type SnapshotTables,
} from '@/domain/snapshot-schema';
import { toCategory, toCategoryRow } from './categories';
import { toGoalRevision, toGoalRevisionRow } from './goals';
import { insertRows } from './insert-rows';
import { readPlannerState, updatePlannerState } from './planner-state';
import type { Database, Schema, TableName } from './schema';
import { toTemplateRecord, toTemplateRow } from './templates';
import { toTodo, toTodoRow } from './todos';

type Codec<Table extends SnapshotTable> = {
  toRecord(row: Schema[Table]): SnapshotRecord<Table>;
  toRow(record: SnapshotRecord<Table>): Schema[Table];
};

/** The data of a snapshot that SQLite holds, and the `changeCount` at which it was read. */
export type StoredData = Omit<SnapshotData, 'settings'> & { changeCount: number };

/** Every table that `replaceStoredData` changes. */
export const REPLACED_TABLES: readonly TableName[] = [...SNAPSHOT_TABLES, 'aiComments', 'plannerState'];

const IDENTITY_CODEC = { toRecord: <Value>(row: Value) => row, toRow: <Value>(record: Value) => record };

const CODECS: { [Table in SnapshotTable]: Codec<Table> } = {
  categories: { toRecord: toCategory, toRow: toCategoryRow },
  blocks: IDENTITY_CODEC,
  moods: IDENTITY_CODEC,
  presets: IDENTITY_CODEC,
  templates: { toRecord: toTemplateRecord, toRow: toTemplateRow },
  templateBlocks: IDENTITY_CODEC,
  templateUses: IDENTITY_CODEC,
  goalRevisions: { toRecord: toGoalRevision, toRow: toGoalRevisionRow },
  todoGroups: IDENTITY_CODEC,
  todos: { toRecord: toTodo, toRow: toTodoRow },
  memos: IDENTITY_CODEC,
  memoDrafts: IDENTITY_CODEC,
};

/** The primary keys of the WITHOUT ROWID tables. The others are read by `rowid`, which keeps their insertion order. */
const PAGE_KEYS: Partial<Record<SnapshotTable, string[]>> = { blocks: ['date', 'startMin'], moods: ['date'] };

function getKeyColumns(table: SnapshotTable): string[] {
  return PAGE_KEYS[table] ?? ['rowid'];
}

function joinColumns(columns: readonly string[]): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql.ref(column)));
}

/** Pages by key, because OFFSET would make the total time quadratic. Records keep `rowid` until they are parsed. */
async function readRecords<Table extends SnapshotTable>(
  database: Database,
  table: Table,
  yieldToUi: YieldToUi,
): Promise<SnapshotRecord<Table>[]> {
  const keyColumns = getKeyColumns(table);
  const key = joinColumns(keyColumns);
  const columns = table in PAGE_KEYS ? sql`*` : sql`*, rowid`;
  const records: SnapshotRecord<Table>[] = [];
  let condition = sql`1`;
  for (;;) {
    const { rows } = await sql<Schema[Table] & Record<string, unknown>>`
      SELECT ${columns} FROM ${sql.table(table)} WHERE ${condition} ORDER BY ${key} LIMIT ${BATCH_SIZE}
    `.execute(database);
    records.push(...rows.map(CODECS[table].toRecord));
    const lastRow = rows[BATCH_SIZE - 1];
    if (!lastRow) return records;
    condition = sql`(${key}) > (${sql.join(keyColumns.map((column) => lastRow[column]))})`;
    await yieldToUi();
  }
}

async function readAllTables(database: Database, yieldToUi: YieldToUi): Promise<StoredData> {
  const { dayStartHour, lastBlockSavedAt, changeCount } = await readPlannerState(database);
  const tables: Record<string, unknown[]> = {};
  for (const table of SNAPSHOT_TABLES) tables[table] = await readRecords(database, table, yieldToUi);
  return { dayStartHour, lastBlockSavedAt, changeCount, ...(tables as SnapshotTables) };
}

/**
 * Reads one consistent state. A transaction would make every screen wait for the whole read, so it is used only after
 * a write has interrupted a first attempt without one.
 */
export async function readStoredData(database: Database, yieldToUi: YieldToUi): Promise<StoredData> {
  const data = await readAllTables(database, yieldToUi);
  if (data.changeCount === (await readPlannerState(database)).changeCount) return data;
  return database.transaction().execute((transaction) => readAllTables(transaction, yieldToUi));
}

async function deleteRecords(transaction: Database, table: SnapshotTable, yieldToUi: YieldToUi): Promise<void> {
  const key = joinColumns(getKeyColumns(table));
  for (let rowCount = await countRows(transaction, table); rowCount > 0; rowCount -= BATCH_SIZE) {
    await sql`
      DELETE FROM ${sql.table(table)}
      WHERE (${key}) IN (SELECT ${key} FROM ${sql.table(table)} ORDER BY ${key} LIMIT ${BATCH_SIZE})
    `.execute(transaction);
    await yieldToUi();
  }
}

/** Also deletes the AI comments, which describe the replaced data. */
export async function replaceStoredData(
  transaction: Database,
  data: SnapshotData,
  yieldToUi: YieldToUi,
): Promise<void> {
  function insertRecords<Table extends SnapshotTable>(table: Table, tables: SnapshotTables): Promise<void> {
    return forEachBatch<SnapshotRecord<Table>>(tables[table], yieldToUi, (records) =>
      insertRows<SnapshotTable>(transaction, table, records.map(CODECS[table].toRow)),
    );
  }

  await transaction.deleteFrom('aiComments').execute();
  for (const table of [...SNAPSHOT_TABLES].reverse()) await deleteRecords(transaction, table, yieldToUi);
  for (const table of SNAPSHOT_TABLES) await insertRecords(table, data);
  await updatePlannerState(transaction, { dayStartHour: data.dayStartHour, lastBlockSavedAt: data.lastBlockSavedAt });
}

export async function countRows(database: Database, table: TableName): Promise<number> {
  const { rowCount } = await database
    .selectFrom(table)
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}
