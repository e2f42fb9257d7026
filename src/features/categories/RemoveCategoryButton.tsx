import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isCategoryUsed } from '@/database/categories';
import type { Category } from '@/domain/category';
import { IconButton } from '@/shared/ui/IconButton';
import { useConfirm } from '@/shared/ui/use-confirm';
import { useExclusiveAction } from '@/shared/ui/use-exclusive-action';
import { useStores } from '@/stores/stores-context';

type RemoveCategoryButtonProps = { category: Category; onRemoved: () => void };

/** Deletes an unused category with Undo. For one in use, explains archiving and asks first. */
export function RemoveCategoryButton({ category: { id, name }, onRemoved }: RemoveCategoryButtonProps): ReactElement {
  const { t } = useTranslation();
  const { categoryStore, databaseStore, toastStore } = useStores();
  const confirm = useConfirm();
  const runExclusively = useExclusiveAction();

  function confirmArchive(): Promise<boolean> {
    return confirm({
      title: t('categories.archive.title', { name }),
      message: t('categories.archive.message'),
      confirmLabel: t('categories.archive.confirm'),
    });
  }

  async function removeCategory(): Promise<void> {
    if ((await isCategoryUsed(databaseStore.getState().database, id)) && !(await confirmArchive())) return;
    const removal = await categoryStore.getState().removeCategory(id);
    onRemoved();
    toastStore.getState().showToast({
      message: t(`categories.${removal.kind}`, { name }),
      undo: removal.kind === 'deleted' ? removal.undo : undefined,
    });
  }

  return (
    <IconButton
      icon={DeleteIcon}
      color="danger"
      label={t('categories.delete')}
      onPress={() => runExclusively(removeCategory)}
    />
  );
}
