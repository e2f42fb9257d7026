import type { Category } from '@/domain/category';
import type { Database } from './schema';

/** Includes the archived categories. */
export async function listCategories(database: Database): Promise<Category[]> {
  const rows = await database.selectFrom('categories').selectAll().orderBy('sortOrder').execute();
  return rows.map((row) => ({ ...row, archived: row.archived === 1 }));
}
