import { getBlockContent } from '@/domain/block';
import { RuleError } from '@/domain/rule-error';
import type { Template, TemplateUse } from '@/domain/template';
import { insertRows } from './insert-rows';
import type { Database, Schema, TableName } from './schema';

export const TEMPLATE_TABLES: readonly TableName[] = ['templates', 'templateBlocks'];

/** A template without its blocks, which have their own table. */
type TemplateRecord = Omit<Template, 'blocks'>;

export function toTemplateRow(record: TemplateRecord): Schema['templates'] {
  return { ...record, defaultTodos: JSON.stringify(record.defaultTodos) };
}

export function toTemplateRecord(row: Schema['templates']): TemplateRecord {
  return { ...row, defaultTodos: JSON.parse(row.defaultTodos) as string[] };
}

/** In creation order. */
export async function listTemplates(database: Database): Promise<Template[]> {
  // Requested together, so that no write runs between the two reads.
  const [rows, blocks] = await Promise.all([
    database.selectFrom('templates').selectAll().orderBy('createdAt').orderBy('id').execute(),
    database.selectFrom('templateBlocks').selectAll().orderBy('startMin').execute(),
  ]);
  return rows.map((row) => ({
    ...toTemplateRecord(row),
    blocks: blocks.filter(({ templateId }) => templateId === row.id).map(getBlockContent),
  }));
}

/** Throws a `RuleError` when no template has `id`. */
export async function readTemplate(database: Database, id: string): Promise<Template> {
  const template = (await listTemplates(database)).find((other) => other.id === id);
  if (!template) throw new RuleError({ code: 'notFound' });
  return template;
}

/** Inserts or updates the template and its blocks, and keeps its uses. */
export async function writeTemplate(transaction: Database, { blocks, ...template }: Template): Promise<void> {
  const row = toTemplateRow(template);
  await transaction
    .insertInto('templates')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await transaction.deleteFrom('templateBlocks').where('templateId', '=', template.id).execute();
  const blockRows = blocks.map((block) => ({ ...getBlockContent(block), templateId: template.id }));
  await insertRows(transaction, 'templateBlocks', blockRows);
}

/** Its blocks and uses are deleted by cascade. */
export async function deleteTemplate(database: Database, id: string): Promise<void> {
  await database.deleteFrom('templates').where('id', '=', id).execute();
}

/** In date order. */
export function listTemplateUses(database: Database, templateId: string): Promise<TemplateUse[]> {
  return database.selectFrom('templateUses').selectAll().where('templateId', '=', templateId).orderBy('date').execute();
}

/** Skips a use whose template is already recorded on its date. */
export async function addTemplateUses(database: Database, uses: readonly TemplateUse[]): Promise<void> {
  await database.insertInto('templateUses').orIgnore().values(uses).execute();
}

export async function deleteTemplateUses(database: Database, uses: readonly TemplateUse[]): Promise<void> {
  const ids = uses.map(({ id }) => id);
  await database.deleteFrom('templateUses').where('id', 'in', ids).execute();
}
