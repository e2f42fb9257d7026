import type { Category } from '@/domain/category';
import { insertRows } from './insert-rows';
import type { Database, Row } from './schema';

const REFERENCING_TABLES = ['blocks', 'presets', 'templateBlocks', 'goalRevisions'] as const;

export function toCategoryRow(category: Category): Row<Category> {
  return { ...category, archived: Number(category.archived) };
}

export function toCategory(row: Row<Category>): Category {
  return { ...row, archived: row.archived === 1 };
}

/** Includes the archived categories. */
export async function listCategories(database: Database): Promise<Category[]> {
  const rows = await database.selectFrom('categories').selectAll().orderBy('sortOrder').execute();
  return rows.map(toCategory);
}

export function insertCategories(database: Database, categories: readonly Category[]): Promise<void> {
  return insertRows(database, 'categories', categories.map(toCategoryRow));
}

export async function updateCategory(database: Database, category: Category): Promise<void> {
  const { id, ...columns } = toCategoryRow(category);
  await database.updateTable('categories').set(columns).where('id', '=', id).execute();
}

export async function deleteCategory(database: Database, categoryId: string): Promise<void> {
  await database.deleteFrom('categories').where('id', '=', categoryId).execute();
}

/** Whether a block, a preset, a template or any revision of a goal refers to the category. */
export async function isCategoryUsed(database: Database, categoryId: string): Promise<boolean> {
  for (const table of REFERENCING_TABLES) {
    const query = database.selectFrom(table).select('categoryId').where('categoryId', '=', categoryId).limit(1);
    if (await query.executeTakeFirst()) return true;
  }
  return false;
}
