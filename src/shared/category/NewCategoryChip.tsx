import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { suggestColorIndex } from '@/domain/category';
import { MAX_NAME_LENGTH } from '@/domain/text';
import { useTheme } from '@/shared/theme/use-theme';
import { Chip } from '@/shared/ui/Chip';
import { TextPromptSheet } from '@/shared/ui/TextPromptSheet';
import { useStores } from '@/stores/stores-context';

/** Asks only for a name. The category takes the palette's least used colour. */
export function NewCategoryChip({ onAdd }: { onAdd: (categoryId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { categoryStore } = useStores();
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  async function saveCategory(name: string): Promise<void> {
    const { categories, addCategory } = categoryStore.getState();
    onAdd(await addCategory({ name, colorIndex: suggestColorIndex(categories, palette.length) }));
  }

  return (
    <>
      <Chip
        label={t('common.addChip')}
        accessibilityLabel={t('common.addCategory')}
        onPress={() => setIsPromptOpen(true)}
      />
      {isPromptOpen && (
        <TextPromptSheet
          title={t('categories.new')}
          label={t('categories.name')}
          placeholder={t('categories.namePlaceholder')}
          lengthLimit={MAX_NAME_LENGTH}
          onSave={saveCategory}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
