import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readReportDays, REPORT_TABLES } from '@/database/reports';
import type { Goal } from '@/domain/goal';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { SPACING } from '@/shared/theme/tokens';
import { ColorDot } from '@/shared/ui/ColorDot';
import { QueryView } from '@/shared/ui/QueryView';
import { RowGroup } from '@/shared/ui/RowGroup';
import { ScreenScrollView } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { useToday } from '@/stores/hooks';
import { useDatabaseQuery } from '@/stores/use-database-query';
import { GoalRow } from './GoalRow';
import { StarterGoals } from './StarterGoals';

/** Today's progress of `goals`, grouped by category in their order. */
export const GoalList = memo(function GoalList({ goals }: { goals: readonly Goal[] }) {
  const { t } = useTranslation();
  const { getCategoryName, getCategoryColor } = useCategoryLookup();
  const today = useToday();
  const query = useDatabaseQuery({
    key: ['goalProgress', today],
    tables: REPORT_TABLES,
    read: async (database) => (await readReportDays(database, { from: today, to: today }))[0]!,
    enabled: useIsFocused(),
  });
  const categoryIds = [...new Set(goals.map((goal) => goal.categoryId))];

  return (
    <QueryView query={query}>
      {(day) => (
        <ScreenScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="title" style={styles.heading}>
            {day.goalResults.length === 0
              ? t('goals.noneToday')
              : t('goals.todaySummary', { metCount: day.metGoalCount, applicableCount: day.goalResults.length })}
          </Text>
          {categoryIds.map((categoryId) => (
            <View key={categoryId} style={styles.group}>
              <View style={styles.heading}>
                <ColorDot color={getCategoryColor(categoryId)} />
                <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.name}>
                  {getCategoryName(categoryId)}
                </Text>
              </View>
              <RowGroup>
                {goals
                  .filter((goal) => goal.categoryId === categoryId)
                  .map((goal) => (
                    <GoalRow key={goal.id} goal={goal} day={day} />
                  ))}
              </RowGroup>
            </View>
          ))}
          <StarterGoals />
        </ScreenScrollView>
      )}
    </QueryView>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  group: { gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  name: { flex: 1 },
});
