import AddIcon from '@material-symbols/svg-400/rounded/add.svg';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import type { Category } from '@/domain/category';
import { SPACING } from '@/shared/theme/tokens';
import { AppBar, BackButton } from '@/shared/ui/AppBar';
import { IconButton } from '@/shared/ui/IconButton';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Screen } from '@/shared/ui/Screen';
import { useCategories } from '@/stores/hooks';
import { ArchivedCategoryRow } from './ArchivedCategoryRow';
import { CategoryEditorSheet } from './CategoryEditorSheet';
import { SortableCategoryList } from './SortableCategoryList';

export function CategorySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const categories = useCategories();
  const activeCategories = useMemo(() => categories.filter(({ archived }) => !archived), [categories]);
  const archivedCategories = categories.filter(({ archived }) => archived);
  const [editor, setEditor] = useState<{ category?: Category } | null>(null);

  return (
    <Screen>
      <AppBar
        title={t('categories.title')}
        leading={<BackButton />}
        trailing={<IconButton icon={AddIcon} label={t('categories.add')} onPress={() => setEditor({})} />}
      />
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <RowGroup footnote={t('categories.footnote')}>
          <SortableCategoryList
            categories={activeCategories}
            scrollRef={scrollRef}
            onEdit={(category) => setEditor({ category })}
          />
        </RowGroup>
        {archivedCategories.length > 0 && (
          <RowGroup title={t('categories.archivedTitle')} footnote={t('categories.archivedFootnote')}>
            {archivedCategories.map((category) => (
              <ArchivedCategoryRow key={category.id} category={category} />
            ))}
          </RowGroup>
        )}
      </Animated.ScrollView>
      {editor && <CategoryEditorSheet category={editor.category} onClose={() => setEditor(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg, paddingTop: SPACING.sm },
});
