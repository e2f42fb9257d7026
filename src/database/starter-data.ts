import { LANGUAGES, type Language } from '@/domain/language';
import { createStarterCategories, createStarterPresets, createStarterTemplates } from '@/domain/starter-data';
import { findFirstBlockDate } from './blocks';
import { insertCategories, listCategories } from './categories';
import { listGoalRevisions } from './goals';
import { insertRows } from './insert-rows';
import type { Database, TableName } from './schema';
import { writeTemplate } from './templates';

export const STARTER_TABLES: readonly TableName[] = ['templateBlocks', 'templates', 'presets', 'categories'];

/** Whether the database is empty, or holds the unused starter data of a language other than `language`. */
async function needsStarterData(database: Database, language: Language): Promise<boolean> {
  const categories = await listCategories(database);
  if (categories.length === 0) return true;

  const storedNames = categories.map(({ name }) => name).join();
  const hasOtherLanguage = LANGUAGES.filter((other) => other !== language)
    .map((other) => createStarterCategories(other).map(({ name }) => name))
    .some((names) => names.join() === storedNames);
  if (!hasOtherLanguage) return false;
  return (await findFirstBlockDate(database)) === null && (await listGoalRevisions(database)).length === 0;
}

/** Idempotent. Replaces what an interrupted onboarding wrote in another language, and leaves a used planner alone. */
export async function writeStarterData(transaction: Database, language: Language, now: Date): Promise<void> {
  if (!(await needsStarterData(transaction, language))) return;
  for (const table of STARTER_TABLES) await transaction.deleteFrom(table).execute();

  await insertCategories(transaction, createStarterCategories(language));
  await insertRows(transaction, 'presets', createStarterPresets(language));
  for (const template of createStarterTemplates(language, now)) await writeTemplate(transaction, template);
}
