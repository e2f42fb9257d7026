import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/shared/theme/tokens';
import { Chip } from '@/shared/ui/Chip';
import { Text } from '@/shared/ui/Text';
import { useCategories } from '@/stores/hooks';
import { useCategoryLookup } from './use-category-lookup';

type CategoryPickerProps = { value: string; onChange: (categoryId: string) => void };

/** Offers the active categories, and an archived one only when the edited item already has it. */
export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactElement {
  const { t } = useTranslation();
  const { getCategoryColor } = useCategoryLookup();
  const [initialValue] = useState(value);
  const categories = useCategories().filter(({ id, archived }) => !archived || id === initialValue);

  return (
    <View>
      <Text variant="captionStrong" color="textSecondary">
        {t('common.category')}
      </Text>
      <View role="radiogroup" aria-label={t('common.category')} style={styles.chips}>
        {categories.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            color={getCategoryColor(id)}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: SPACING.xs },
});
