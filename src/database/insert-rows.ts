import type { InsertObject } from 'kysely';
import type { Database, Schema, TableName } from './schema';

/** Keeps a statement under SQLite's limit of 32,766 parameters, and each batch short enough not to stall a frame. */
const ROWS_PER_STATEMENT = 200;

/** Inserts any number of `rows`, including none. */
export async function insertRows<Table extends TableName>(
  database: Database,
  table: Table,
  rows: readonly InsertObject<Schema, Table>[],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    await database
      .insertInto(table)
      .values(rows.slice(offset, offset + ROWS_PER_STATEMENT))
      .execute();
  }
}
