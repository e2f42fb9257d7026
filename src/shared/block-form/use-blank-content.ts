import type { BlockContent } from '@/domain/block';
import { useCategories } from '@/stores/hooks';

/** What a new block or preset starts with. An active category always exists, because the last cannot be removed. */
export function useBlankContent(): Pick<BlockContent, 'categoryId' | 'title' | 'notifyOffset'> {
  return { categoryId: useCategories().find(({ archived }) => !archived)!.id, title: '', notifyOffset: null };
}
