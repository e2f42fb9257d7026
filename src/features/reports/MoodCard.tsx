import InsightIcon from '@material-symbols/svg-400/rounded/lightbulb.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Category } from '@/domain/category';
import { MINUTES_PER_DAY } from '@/domain/logical-day';
import type { MoodSummary } from '@/domain/report-summary';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SPACING } from '@/shared/theme/tokens';
import { ColorDot } from '@/shared/ui/ColorDot';
import { FactRow } from '@/shared/ui/FactRow';
import { MoodIcon } from '@/shared/ui/MoodIcon';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';
import { TitledCard } from '@/shared/ui/TitledCard';
import { useCategories } from '@/stores/hooks';

const MAX_LEGEND_CATEGORY_COUNT = 8;

/** The bar is the mean day of that mood. */
function MoodRow({ level, dayCount, averageScore, meanMinutes }: MoodSummary): ReactElement {
  const { t } = useTranslation();
  const { getCategoryColor } = useCategoryLookup();
  const segments = useCategories()
    .filter(({ id }) => meanMinutes.has(id))
    .map(({ id }) => ({ share: meanMinutes.get(id)! / MINUTES_PER_DAY, color: getCategoryColor(id) }));

  return (
    <View accessible style={styles.row}>
      <MoodIcon level={level} size={32} />
      <View style={styles.details}>
        <View style={styles.texts}>
          <Text>{t(`common.mood.level${level}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('reports.mood.summary', { count: dayCount, score: averageScore })}
          </Text>
        </View>
        <ProgressBar segments={segments} height={12} />
      </View>
    </View>
  );
}

/** Names the categories with the widest segments, in the order of the bars. */
function CategoryLegend({ summaries }: { summaries: readonly MoodSummary[] }): ReactElement {
  const { getCategoryColor } = useCategoryLookup();
  const categories = useCategories();
  const getMaxMinutes = ({ id }: Category): number =>
    Math.max(...summaries.map(({ meanMinutes }) => meanMinutes.get(id) ?? 0));
  const namedCategories = categories
    .filter((category) => getMaxMinutes(category) > 0)
    .sort((first, second) => getMaxMinutes(second) - getMaxMinutes(first))
    .slice(0, MAX_LEGEND_CATEGORY_COUNT)
    .sort((first, second) => first.sortOrder - second.sortOrder);

  return (
    <View aria-hidden style={styles.legend}>
      {namedCategories.map(({ id, name }) => (
        <View key={id} style={styles.legendItem}>
          <ColorDot color={getCategoryColor(id)} size={8} />
          <Text variant="microRegular" color="textSecondary" numberOfLines={1} style={styles.legendName}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function MoodCard({ summaries }: { summaries: readonly MoodSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { getCategoryName } = useCategoryLookup();

  return (
    <TitledCard title={t('reports.mood.title')}>
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        {t(summaries.length === 0 ? 'reports.mood.empty' : 'reports.mood.caption')}
      </Text>
      {summaries.map((summary) => (
        <MoodRow key={summary.level} {...summary} />
      ))}
      {summaries.length > 0 && <CategoryLegend summaries={summaries} />}
      {summaries.map(
        ({ level, longerCategory }) =>
          longerCategory && (
            <FactRow
              key={level}
              icon={InsightIcon}
              text={t(`reports.mood.longer.level${level}`, {
                duration: formatDuration(longerCategory.minutes),
                category: getCategoryName(longerCategory.categoryId),
              })}
            />
          ),
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: -10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1, gap: SPACING.xs },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  legendItem: { maxWidth: '47%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  legendName: { flexShrink: 1 },
});
