import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Preset } from '@/domain/preset';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Chip } from '@/shared/ui/Chip';
import { ChipScrollView } from '@/shared/ui/ChipScrollView';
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
    <ChipScrollView>
      {presets.map((preset) => (
        <Chip
          key={preset.id}
          label={`${preset.title} · ${formatDuration(preset.durationMin)}`}
          color={getCategoryColor(preset.categoryId)}
          onPress={() => onSelect(preset)}
          style={styles.chip}
        />
      ))}
    </ChipScrollView>
  );
});

const styles = StyleSheet.create({
  chip: { maxWidth: 240 },
});
