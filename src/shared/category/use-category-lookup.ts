import { useMemo } from 'react';
import { getPaletteColor } from '@/domain/palette';
import { useTheme } from '@/shared/theme/use-theme';
import { useCategories } from '@/stores/hooks';

export type CategoryLookup = {
  getCategoryName(categoryId: string): string;
  getCategoryColor(categoryId: string): string;
};

/** An unknown id, which a screen can hold for a frame during a restore, has no name and the unrecorded colour. */
export function useCategoryLookup(): CategoryLookup {
  const categories = useCategories();
  const { palette, colors } = useTheme();

  return useMemo(() => {
    const categoryById = new Map(categories.map((category) => [category.id, category]));
    return {
      getCategoryName: (categoryId) => categoryById.get(categoryId)?.name ?? '',
      getCategoryColor(categoryId) {
        const category = categoryById.get(categoryId);
        return category ? getPaletteColor(palette, category.colorIndex) : colors.unrecorded;
      },
    };
  }, [categories, palette, colors]);
}
