import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Preset } from '@/domain/preset';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SCREEN_MARGIN } from '@/shared/theme/tokens';
import { Chip } from '@/shared/ui/Chip';
import { useCategories } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';

/** Leaves out the presets of archived categories. */
export const PresetChips = memo(function PresetChips({ onSelect }: { onSelect: (preset: Preset) => void }) {
  const { formatDuration } = useFormatters();
  const { getCategoryColor } = useCategoryLookup();
  const categories = useCategories();
  const presets = useStore(useStores().presetStore, (state) => state.presets).filter((preset) =>
    categories.some(({ id, archived }) => id === preset.categoryId && !archived),
  );
  if (presets.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {presets.map((preset) => (
        <Chip
          key={preset.id}
          label={`${preset.title} · ${formatDuration(preset.durationMin)}`}
          color={getCategoryColor(preset.categoryId)}
          onPress={() => onSelect(preset)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -SCREEN_MARGIN },
  chips: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
  chip: { maxWidth: 240 },
});
