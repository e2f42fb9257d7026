import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import type { Category } from '@/domain/category';
import { SPACING } from '@/shared/theme/tokens';
import { Chip, type ChipProps } from '@/shared/ui/Chip';
import { CHIP_GAP, ChipScrollView } from '@/shared/ui/ChipScrollView';
import { Text } from '@/shared/ui/Text';
import { useCategories } from '@/stores/hooks';
import { NewCategoryChip } from './NewCategoryChip';
import { useCategoryLookup } from './use-category-lookup';

type CategoryPickerProps = { value: string; onChange: (categoryId: string) => void };
type ChipListProps = CategoryPickerProps & { categories: readonly Category[] };

/** Below this screen height, at normal text size, several rows of chips would push the rest of the form out of view. */
const MIN_WRAPPED_SCREEN_HEIGHT = 700;
const MAX_COLLAPSED_COUNT = 9;

/** Offers the active categories, and an archived one only when the edited item already has it. */
export const CategoryPicker = memo(function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  // Read once, because the keyboard can shorten the window.
  const [isWrapped] = useState(height / fontScale >= MIN_WRAPPED_SCREEN_HEIGHT);
  const [initialValue] = useState(value);
  const categories = useCategories().filter(({ id, archived }) => !archived || id === initialValue);
  const ChipList = isWrapped ? WrappedChips : ScrollingChips;

  return (
    <View style={styles.picker}>
      <Text variant="captionStrong" color="textSecondary">
        {t('common.category')}
      </Text>
      <View role="radiogroup" aria-label={t('common.category')}>
        <ChipList categories={categories} value={value} onChange={onChange} />
      </View>
    </View>
  );
});

type CategoryChipProps = CategoryPickerProps & Pick<ChipProps, 'onLayout' | 'style'> & { category: Category };

function CategoryChip({ category: { id, name }, value, onChange, ...chipProps }: CategoryChipProps): ReactElement {
  const color = useCategoryLookup().getCategoryColor(id);
  return (
    <Chip
      role="radio"
      label={name}
      color={color}
      isSelected={id === value}
      onPress={() => onChange(id)}
      {...chipProps}
    />
  );
}

function WrappedChips({ categories, value, onChange }: ChipListProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCategories = categories.filter(
    ({ id }, index) => isExpanded || index < MAX_COLLAPSED_COUNT || id === value,
  );
  const hiddenCount = categories.length - visibleCategories.length;

  return (
    <View style={styles.wrappedChips}>
      {visibleCategories.map((category) => (
        <CategoryChip key={category.id} category={category} value={value} onChange={onChange} />
      ))}
      {hiddenCount > 0 && <Chip label={t('common.showMore', { hiddenCount })} onPress={() => setIsExpanded(true)} />}
      <NewCategoryChip onAdd={onChange} />
    </View>
  );
}

/** Keeps the selected chip in the middle, because a preset can select one that is out of view. */
function ScrollingChips({ categories, value, onChange }: ChipListProps): ReactElement {
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [centerById, setCenterById] = useState<Record<string, number>>({});
  const selectedCenter = centerById[value] ?? 0;

  useEffect(
    () => scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - width / 2), animated: false }),
    [selectedCenter, width],
  );

  return (
    <ChipScrollView ref={scrollRef}>
      {categories.map((category) => (
        <CategoryChip
          key={category.id}
          category={category}
          value={value}
          onChange={onChange}
          onLayout={({ nativeEvent: { layout } }) =>
            setCenterById((centers) => ({ ...centers, [category.id]: layout.x + layout.width / 2 }))
          }
          style={styles.scrollingChip}
        />
      ))}
      <NewCategoryChip onAdd={onChange} />
    </ChipScrollView>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs },
  wrappedChips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CHIP_GAP },
  scrollingChip: { maxWidth: 180 },
});
