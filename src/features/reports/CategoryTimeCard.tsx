import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReportDay } from '@/domain/report-period';
import { sumDayTotals } from '@/domain/statistics';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';
import { TitledCard } from '@/shared/ui/TitledCard';

const COLLAPSED_CATEGORY_COUNT = 8;

/** The categories of `days` from the largest total down, then the unrecorded time. */
export function CategoryTimeCard({ days }: { days: readonly ReportDay[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();
  const { getCategoryName, getCategoryColor } = useCategoryLookup();
  const [isExpanded, setIsExpanded] = useState(false);
  const { minutesByCategory, unrecordedMinutes, dayCount } = sumDayTotals(days);

  const categoryRows = [...minutesByCategory]
    .map(([id, minutes]) => ({ key: id, name: getCategoryName(id), color: getCategoryColor(id), minutes }))
    .sort((first, second) => second.minutes - first.minutes);
  const rows = [
    ...(isExpanded ? categoryRows : categoryRows.slice(0, COLLAPSED_CATEGORY_COUNT)),
    { key: '', name: t('common.unrecorded'), color: colors.textDisabled, minutes: unrecordedMinutes },
  ].filter(({ minutes }) => minutes > 0);
  const maxMinutes = Math.max(...rows.map(({ minutes }) => minutes));

  return (
    <TitledCard title={t('reports.time.title')}>
      {rows.map(({ key, name, color, minutes }) => (
        <View key={key} accessible style={styles.row}>
          <View style={styles.texts}>
            <Text numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            {dayCount > 1 && (
              <Text variant="caption" color="textSecondary" isTabular isCompact>
                {t('reports.time.perDay', { duration: formatDuration(minutes / dayCount) })}
              </Text>
            )}
            <Text variant="bodyStrong" align="right" isTabular isCompact style={styles.total}>
              {formatDuration(minutes)}
            </Text>
          </View>
          <ProgressBar segments={[{ share: minutes / maxMinutes, color }]} />
        </View>
      ))}
      {categoryRows.length > COLLAPSED_CATEGORY_COUNT && (
        <TextButton
          label={isExpanded ? t('reports.time.showFewer') : t('reports.time.showAll', { count: categoryRows.length })}
          variant="captionStrong"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  name: { flexShrink: 1 },
  total: { flexGrow: 1, flexShrink: 0 },
  toggle: { marginVertical: -SPACING.sm },
});
