import DragIcon from '@material-symbols/svg-400/rounded/drag_indicator.svg';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { Category } from '@/domain/category';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useAnimationDuration } from '@/shared/theme/use-animation-duration';
import { useTheme } from '@/shared/theme/use-theme';
import { ColorDot } from '@/shared/ui/ColorDot';
import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useStores } from '@/stores/stores-context';

const HANDLE_SIZE = 50;

type SortableCategoryListProps = {
  categories: Category[];
  /** The scroll view that follows a row dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onEdit: (category: Category) => void;
};

export function SortableCategoryList({ categories, scrollRef, onEdit }: SortableCategoryListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { categoryStore, services } = useStores();
  const { getCategoryColor } = useCategoryLookup();
  const animationDuration = useAnimationDuration();
  const runAction = useRunAction();
  // The grid keeps a dropped order itself, so a failed save remounts it with the stored one.
  const [failureCount, setFailureCount] = useState(0);

  function moveCategory(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex || !categories[toIndex]) return;
    const categoryIds = categories.map(({ id }) => id);
    categoryIds.splice(toIndex, 0, ...categoryIds.splice(fromIndex, 1));
    runAction(async () => {
      try {
        await categoryStore.getState().reorderCategories(categoryIds);
      } catch (error) {
        setFailureCount((count) => count + 1);
        throw error;
      }
    });
  }

  function renderRow({ item: category, index }: { item: Category; index: number }): ReactElement {
    return (
      <View style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
        <ListRow
          leading={<ColorDot color={getCategoryColor(category.id)} size={18} />}
          title={category.name}
          trailing={null}
          onPress={() => onEdit(category)}
          style={styles.content}
        />
        <Sortable.Handle>
          <View
            accessible
            role="button"
            aria-label={t('categories.reorder', { name: category.name })}
            accessibilityActions={[
              { name: 'moveUp', label: t('categories.moveUp') },
              { name: 'moveDown', label: t('categories.moveDown') },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              moveCategory(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
            }
            style={styles.handle}
          >
            <Icon source={DragIcon} size={20} color="textSecondary" />
          </View>
        </Sortable.Handle>
      </View>
    );
  }

  return (
    <View style={styles.list}>
      <Sortable.Grid
        key={failureCount}
        data={categories}
        renderItem={renderRow}
        scrollableRef={scrollRef}
        customHandle
        overDrag="none"
        dragActivationDelay={0}
        activeItemScale={1}
        enableActiveItemSnap={false}
        activationAnimationDuration={animationDuration}
        dropAnimationDuration={animationDuration}
        itemEntering={null}
        itemExiting={null}
        onOrderChange={() => services.haptics.trigger('selection')}
        onDragEnd={({ fromIndex, toIndex }) => moveCategory(fromIndex, toIndex)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Hides the last row's border under the card's.
  list: { marginBottom: -StyleSheet.hairlineWidth },
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
  content: { flex: 1, paddingRight: 0 },
  handle: { width: HANDLE_SIZE, height: HANDLE_SIZE, alignItems: 'center', justifyContent: 'center' },
});
