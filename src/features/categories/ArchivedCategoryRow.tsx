import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from '@/domain/category';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { ColorDot } from '@/shared/ui/ColorDot';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useStores } from '@/stores/stores-context';

export function ArchivedCategoryRow({ category: { id, name } }: { category: Category }): ReactElement {
  const { t } = useTranslation();
  const { categoryStore, toastStore } = useStores();
  const { getCategoryColor } = useCategoryLookup();
  const runAction = useRunAction();

  async function restoreCategory(): Promise<void> {
    await categoryStore.getState().restoreCategory(id);
    toastStore.getState().showToast({ message: t('categories.restored', { name }) });
  }

  return (
    <ListRow
      leading={<ColorDot color={getCategoryColor(id)} size={18} />}
      title={name}
      color="textSecondary"
      trailing={
        <Text variant="bodyStrong" color="accent" isCompact>
          {t('categories.restore')}
        </Text>
      }
      onPress={() => runAction(restoreCategory)}
    />
  );
}
