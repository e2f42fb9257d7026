import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BlockContent } from '@/domain/block';
import { sumMinutesByCategory } from '@/domain/time-totals';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { MiniDonut } from '@/shared/donut-chart/MiniDonut';
import { SPACING } from '@/shared/theme/tokens';
import { ColorDot } from '@/shared/ui/ColorDot';
import { Text } from '@/shared/ui/Text';

const DONUT_SIZE = 68;
const DONUT_HOLE_RATIO = 0.56;
const LEGEND_CATEGORY_COUNT = 3;

type DayOverviewProps = { title: string; blocks: readonly BlockContent[]; todoCount?: number };

/** A small donut of a template or a date, beside its title, its totals and its largest categories. */
export function DayOverview({ title, blocks, todoCount = 0 }: DayOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { getCategoryColor, getCategoryName } = useCategoryLookup();
  const largestCategories = [...sumMinutesByCategory(blocks)]
    .sort(([, firstMinutes], [, secondMinutes]) => secondMinutes - firstMinutes)
    .slice(0, LEGEND_CATEGORY_COUNT);
  const totals: string[] = [
    blocks.length > 0 ? t('day.blockCount', { count: blocks.length }) : t('templates.noBlocks'),
  ];
  if (todoCount > 0) totals.push(t('templates.todoCount', { count: todoCount }));

  return (
    <View style={styles.overview}>
      <MiniDonut blocks={blocks} size={DONUT_SIZE} holeRatio={DONUT_HOLE_RATIO} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {totals.join(' · ')}
        </Text>
        <View style={styles.legend}>
          {largestCategories.map(([categoryId]) => (
            <View key={categoryId} style={styles.legendItem}>
              <ColorDot color={getCategoryColor(categoryId)} size={8} />
              <Text variant="caption" color="textSecondary" isCompact style={styles.categoryName}>
                {getCategoryName(categoryId)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1, gap: 2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  categoryName: { flexShrink: 1 },
});
