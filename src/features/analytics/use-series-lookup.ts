import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { SeriesId } from '@/domain/trend';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useTheme } from '@/shared/theme/use-theme';
import { useCategories } from '@/stores/hooks';

export type Series = { id: SeriesId; name: string; color: string; isArchived: boolean };

/** Returns a function that gives the name and color of a category or of unrecorded time. */
export function useSeriesLookup(): (id: SeriesId) => Series {
  const { t } = useTranslation();
  const { unrecorded } = useTheme().colors;
  const categories = useCategories();
  const { getCategoryName, getCategoryColor } = useCategoryLookup();

  return useCallback(
    (id) => ({
      id,
      name: id === null ? t('common.unrecorded') : getCategoryName(id),
      color: id === null ? unrecorded : getCategoryColor(id),
      isArchived: categories.some((category) => category.id === id && category.archived),
    }),
    [t, unrecorded, categories, getCategoryName, getCategoryColor],
  );
}
