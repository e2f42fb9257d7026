import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/shared/theme/tokens';
import { Chip } from '@/shared/ui/Chip';
import { Text } from '@/shared/ui/Text';
import { useCategories } from '@/stores/hooks';
import { useCategoryLookup } from './use-category-lookup';

type CategoryPickerProps = { value: string; onChange: (categoryId: string) => void };

/** Longer lists are collapsed, so that the rest of the form stays in view. */
const MAX_COLLAPSED_COUNT = 9;

/** Offers the active categories, and an archived one only when the edited item already has it. */
export const CategoryPicker = memo(function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const { t } = useTranslation();
  const { getCategoryColor } = useCategoryLookup();
  const [initialValue] = useState(value);
  const categories = useCategories().filter(({ id, archived }) => !archived || id === initialValue);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCategories = categories.filter(
    ({ id }, index) => isExpanded || index < MAX_COLLAPSED_COUNT || id === value,
  );
  const hiddenCount = categories.length - visibleCategories.length;

  return (
    <View>
      <Text variant="captionStrong" color="textSecondary">
        {t('common.category')}
      </Text>
      <View role="radiogroup" aria-label={t('common.category')} style={styles.chips}>
        {visibleCategories.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            color={getCategoryColor(id)}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
        {hiddenCount > 0 && <Chip label={t('common.showMore', { hiddenCount })} onPress={() => setIsExpanded(true)} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: SPACING.xs },
});
