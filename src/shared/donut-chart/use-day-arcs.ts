import { useMemo } from 'react';
import type { BlockContent } from '@/domain/block';
import { listGaps } from '@/domain/minute-range';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useTheme } from '@/shared/theme/use-theme';
import type { Arc } from './ArcLayer';

export type CategoryRange = Pick<BlockContent, 'startMin' | 'endMin' | 'categoryId'>;

/** An arc for each block, in its category's colour. */
export function useBlockArcs(blocks: readonly CategoryRange[]): Arc[] {
  const { getCategoryColor } = useCategoryLookup();
  return useMemo(
    () => blocks.map(({ startMin, endMin, categoryId }) => ({ startMin, endMin, color: getCategoryColor(categoryId) })),
    [blocks, getCategoryColor],
  );
}

/** A grey arc for each gap between `blocks`. */
export function useGapArcs(blocks: readonly CategoryRange[]): Arc[] {
  const { unrecorded } = useTheme().colors;
  return useMemo(() => listGaps(blocks).map((gap) => ({ ...gap, color: unrecorded })), [blocks, unrecorded]);
}

export function useDayArcs(blocks: readonly CategoryRange[]): Arc[] {
  const gapArcs = useGapArcs(blocks);
  const blockArcs = useBlockArcs(blocks);
  return useMemo(() => [...gapArcs, ...blockArcs], [gapArcs, blockArcs]);
}
