import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReportDay } from '@/domain/report-period';
import { sumDayTotals } from '@/domain/statistics';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useFormatters } from '@/shared/i18n/use-formatters';
import type { ColorName } from '@/shared/theme/theme';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '@/shared/theme/tokens';
import { Divider } from '@/shared/ui/Divider';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';
import { TitledCard } from '@/shared/ui/TitledCard';

const COLLAPSED_CATEGORY_COUNT = 8;
/** Fits the longest daily mean at normal text size, so that every bar has the same scale. */
const MEAN_WIDTH = 88;

type TimeRowProps = PropsWithChildren<{ name: string; minutes: number; dayCount: number; color?: ColorName }>;

function TimeRow({ name, minutes, dayCount, color, children }: TimeRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const minWidth = MEAN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);

  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <Text color={color} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="bodyStrong" color={color} isTabular>
          {formatDuration(minutes)}
        </Text>
      </View>
      <View style={styles.details}>
        <View style={styles.bar}>{children}</View>
        {dayCount > 1 && (
          <Text variant="microRegular" color="textSecondary" align="right" isTabular isCompact style={{ minWidth }}>
            {t('reports.time.perDay', { duration: formatDuration(minutes / dayCount) })}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The categories of `days` from the largest total down. Unrecorded time has no bar, since it would dwarf theirs. */
export function CategoryTimeCard({ days }: { days: readonly ReportDay[] }): ReactElement {
  const { t } = useTranslation();
  const { getCategoryName, getCategoryColor } = useCategoryLookup();
  const [isExpanded, setIsExpanded] = useState(false);
  const { minutesByCategory, unrecordedMinutes, dayCount } = sumDayTotals(days);
  const categoryRows = [...minutesByCategory].sort(([, first], [, second]) => second - first);
  const maxMinutes = Math.max(...minutesByCategory.values());

  return (
    <TitledCard title={t('reports.time.title')}>
      {categoryRows.slice(0, isExpanded ? undefined : COLLAPSED_CATEGORY_COUNT).map(([categoryId, minutes]) => (
        <TimeRow key={categoryId} name={getCategoryName(categoryId)} minutes={minutes} dayCount={dayCount}>
          <ProgressBar segments={[{ share: minutes / maxMinutes, color: getCategoryColor(categoryId) }]} />
        </TimeRow>
      ))}
      {categoryRows.length > COLLAPSED_CATEGORY_COUNT && (
        <TextButton
          label={isExpanded ? t('reports.time.showFewer') : t('reports.time.showAll', { count: categoryRows.length })}
          variant="captionStrong"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
      <Divider />
      <TimeRow name={t('common.unrecorded')} minutes={unrecordedMinutes} dayCount={dayCount} color="textSecondary" />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2 },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  name: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
  toggle: { marginVertical: -SPACING.sm },
});
