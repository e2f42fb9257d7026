import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isCategoryUsed } from '@/database/categories';
import { canRemoveCategory, type Category } from '@/domain/category';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';
import { useConfirm } from '@/shared/ui/use-confirm';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useCategories } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';

type RemoveCategoryButtonProps = { category: Category; onRemoved: () => void };

/** Deletes an unused category with Undo. For one in use, explains archiving and asks first. */
export function RemoveCategoryButton({ category: { id, name }, onRemoved }: RemoveCategoryButtonProps): ReactElement {
  const { t } = useTranslation();
  const { categoryStore, databaseStore, toastStore } = useStores();
  const categories = useCategories();
  const confirm = useConfirm();
  const runAction = useRunAction();

  function confirmArchive(): Promise<boolean> {
    return confirm({
      title: t('categories.archive.title', { name }),
      message: t('categories.archive.message'),
      confirmLabel: t('categories.archive.confirm'),
    });
  }

  async function removeCategory(): Promise<void> {
    if ((await isCategoryUsed(databaseStore.getState().database, id)) && !(await confirmArchive())) return;
    onRemoved();
    const removal = await categoryStore.getState().removeCategory(id);
    toastStore.getState().showToast({
      message: t(`categories.${removal.kind}`, { name }),
      undo: removal.kind === 'deleted' ? removal.undo : undefined,
    });
  }

  if (!canRemoveCategory(categories, id)) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        {t('categories.last')}
      </Text>
    );
  }
  return <TextButton label={t('categories.delete')} color="danger" onPress={() => runAction(removeCategory)} />;
}
