import InsightIcon from '@material-symbols/svg-400/rounded/lightbulb.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MINUTES_PER_DAY } from '@/domain/logical-day';
import type { MoodSummary } from '@/domain/report-summary';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SPACING } from '@/shared/theme/tokens';
import { FactRow } from '@/shared/ui/FactRow';
import { MoodIcon } from '@/shared/ui/MoodIcon';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';
import { TitledCard } from '@/shared/ui/TitledCard';
import { useCategories } from '@/stores/hooks';

/** The bar is the mean day of that mood, in the colours of the time card above it. */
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
            {t('reports.mood.summary', { days: t('goals.counts.days', { count: dayCount }), score: averageScore })}
          </Text>
        </View>
        <ProgressBar segments={segments} height={12} />
      </View>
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
});
