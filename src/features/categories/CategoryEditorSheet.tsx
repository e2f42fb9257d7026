import CheckIcon from '@material-symbols/svg-400/rounded/check.svg';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canRemoveCategory, suggestColorIndex, type Category } from '@/domain/category';
import { getLabelColor } from '@/domain/color';
import { MAX_NAME_LENGTH } from '@/domain/text';
import { ColorSwatch, SwatchGrid } from '@/shared/appearance/ColorSwatch';
import { useTheme } from '@/shared/theme/use-theme';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { useSubmit } from '@/shared/ui/use-submit';
import { useCategories } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { RemoveCategoryButton } from './RemoveCategoryButton';

type CategoryEditorSheetProps = {
  /** Undefined for a new category. */
  category?: Category;
  onClose: () => void;
};

export function CategoryEditorSheet({ category, onClose }: CategoryEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { categoryStore } = useStores();
  const categories = useCategories();
  const [initial] = useState(() => category ?? { name: '', colorIndex: suggestColorIndex(categories, palette.length) });
  const [name, setName] = useState(initial.name);
  const [colorIndex, setColorIndex] = useState(initial.colorIndex);
  const isLastCategory = category !== undefined && !canRemoveCategory(categories, category.id);

  const { submit, errorMessage, clearError } = useSubmit(async () => {
    const { addCategory, editCategory } = categoryStore.getState();
    await (category ? editCategory(category.id, { name, colorIndex }) : addCategory({ name, colorIndex }));
    onClose();
  });

  return (
    <Sheet
      title={t(category ? 'categories.edit' : 'categories.new')}
      onClose={onClose}
      hasUnsavedChanges={name !== initial.name || colorIndex !== initial.colorIndex}
      headerTrailing={category && !isLastCategory && <RemoveCategoryButton category={category} onRemoved={onClose} />}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <TextField
        label={t('categories.name')}
        placeholder={t('categories.namePlaceholder')}
        defaultValue={initial.name}
        lengthLimit={MAX_NAME_LENGTH}
        autoFocus={!category}
        returnKeyType="done"
        error={errorMessage}
        onChangeText={(text) => {
          setName(text);
          clearError();
        }}
        onSubmitEditing={submit}
      />
      <Text variant="captionStrong" color="textSecondary">
        {t('categories.color')}
      </Text>
      <SwatchGrid role="radiogroup" aria-label={t('categories.color')}>
        {palette.map((color, index) => {
          const isSelected = index === colorIndex % palette.length;
          return (
            <ColorSwatch
              key={index}
              role="radio"
              aria-checked={isSelected}
              aria-label={t('categories.colorLabel', { number: index + 1 })}
              color={color}
              onPress={() => setColorIndex(index)}
            >
              {isSelected && <Icon source={CheckIcon} fill={getLabelColor(color)} />}
            </ColorSwatch>
          );
        })}
      </SwatchGrid>
      {isLastCategory && (
        <Text variant="caption" color="textSecondary">
          {t('categories.last')}
        </Text>
      )}
    </Sheet>
  );
}
