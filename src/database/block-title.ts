import { parseBlockTitle, type BlockContent } from '@/domain/block';
import { RuleError } from '@/domain/rule-error';
import { listCategories } from './categories';
import type { Database } from './schema';

/** `parseBlockTitle` with the stored category. Throws a `RuleError` when no category has `categoryId`. */
export async function resolveBlockTitle(
  database: Database,
  { title, categoryId }: Pick<BlockContent, 'title' | 'categoryId'>,
): Promise<string> {
  const category = (await listCategories(database)).find(({ id }) => id === categoryId);
  if (!category) throw new RuleError({ code: 'notFound' });
  return parseBlockTitle(title, category);
}
