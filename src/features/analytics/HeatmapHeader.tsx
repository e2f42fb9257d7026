import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { Chip } from '@/shared/ui/Chip';
import { ChipScrollView } from '@/shared/ui/ChipScrollView';
import { Text } from '@/shared/ui/Text';
import { CELL_GAP, DATE_COLUMN_WIDTH, getColumnWidth } from './heatmap-layout';
import { HourAxis } from './HourAxis';
import { useContentWidth } from './use-content-width';
import type { Heatmap } from './use-heatmap';

const MAX_BAR_HEIGHT = 28;
const MIN_BAR_HEIGHT = 2;

type HeatmapHeaderProps = {
  heatmap: Heatmap;
  selectedCategoryId: string | undefined;
  onSelectCategory: (categoryId: string) => void;
};

/** The category chips, and a bar for each hour's total above the heatmap's columns. */
export const HeatmapHeader = memo(function HeatmapHeader({
  heatmap,
  selectedCategoryId,
  onSelectCategory,
}: HeatmapHeaderProps) {
  const { t } = useTranslation();
  const { getCategoryColor } = useCategoryLookup();
  const columnWidth = getColumnWidth(useContentWidth());
  const { categories, hourlyTotals, shades } = heatmap;
  const maxMinutes = Math.max(1, ...hourlyTotals);

  return (
    <View>
      <View role="radiogroup" aria-label={t('common.category')} style={styles.chips}>
        <ChipScrollView>
          {categories.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              color={getCategoryColor(id)}
              isSelected={id === selectedCategoryId}
              onPress={() => onSelectCategory(id)}
            />
          ))}
        </ChipScrollView>
      </View>
      <View aria-hidden style={styles.profile}>
        <View style={styles.bars}>
          <Text variant="microRegular" color="textSecondary" isCompact style={styles.label}>
            {t('analytics.timeSlots.total')}
          </Text>
          {hourlyTotals.map((minutes, hourIndex) => (
            <View
              key={hourIndex}
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * minutes) / maxMinutes),
                  backgroundColor: minutes > 0 ? shades.at(-1) : shades[0],
                },
              ]}
            />
          ))}
        </View>
        <HourAxis columnWidth={columnWidth} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  profile: { paddingHorizontal: SCREEN_MARGIN },
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  label: { width: DATE_COLUMN_WIDTH },
  bar: { flex: 1, marginHorizontal: CELL_GAP / 2, borderRadius: 2 },
});
