import type { Block } from './block';

export type MinutesByCategory = Map<string, number>;

type CategoryRange = Pick<Block, 'categoryId' | 'startMin' | 'endMin'>;

export function sumMinutesByCategory(blocks: readonly CategoryRange[]): MinutesByCategory {
  const totals: MinutesByCategory = new Map();
  for (const { categoryId, startMin, endMin } of blocks) {
    totals.set(categoryId, (totals.get(categoryId) ?? 0) + endMin - startMin);
  }
  return totals;
}
