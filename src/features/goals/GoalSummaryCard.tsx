import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readGoalStatistics, REPORT_TABLES } from '@/database/reports';
import type { Goal } from '@/domain/goal';
import { calculateGoalStatistics, calculateMeanActual, getHistoryKey, type GoalOutcome } from '@/domain/goal-history';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { formatPercent, useGoalFormatters } from '@/shared/goals/use-goal-formatters';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '@/shared/theme/tokens';
import { useIsNarrowScreen } from '@/shared/theme/use-is-narrow-screen';
import { Card } from '@/shared/ui/Card';
import { Divider } from '@/shared/ui/Divider';
import { ProgressRing } from '@/shared/ui/ProgressRing';
import { Text } from '@/shared/ui/Text';
import { useToday } from '@/stores/hooks';
import { useDatabaseQuery } from '@/stores/use-database-query';

const NO_VALUE = '–';

function Statistic({ label, value }: { label: string; value: string | undefined }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value ?? NO_VALUE}`} style={styles.statistic}>
      <Text variant="bodyStrong" align="center" isCompact>
        {value ?? NO_VALUE}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

/** The ring covers the recent `outcomes`. The figures below it cover the whole history, and load after the screen. */
export function GoalSummaryCard({ goal, outcomes }: { goal: Goal; outcomes: readonly GoalOutcome[] }): ReactElement {
  const { t } = useTranslation();
  const { formatRule, formatSchedule, formatValue, formatMetCount, formatOutcomeCount } = useGoalFormatters();
  const color = useCategoryLookup().getCategoryColor(goal.categoryId);
  const today = useToday();
  const isNarrow = useIsNarrowScreen();
  const { data: allTime } = useDatabaseQuery({
    key: ['goalStatistics', getHistoryKey(goal), today],
    tables: REPORT_TABLES,
    read: (database) => readGoalStatistics(database, goal, today),
    enabled: useIsFocused(),
  });
  const recent = calculateGoalStatistics(outcomes);
  const rateText = outcomes.length > 0 ? formatPercent(recent.successRate) : NO_VALUE;
  const meanActual = calculateMeanActual(outcomes);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ProgressRing
          size={isNarrow ? 84 : 104}
          thickness={isNarrow ? 9 : 11}
          progress={recent.successRate}
          color={color}
          label={`${t('goals.detail.successRate')}: ${rateText}`}
        >
          <Text variant={isNarrow ? 'heading' : 'title'} allowFontScaling={false}>
            {rateText}
          </Text>
        </ProgressRing>
        <View style={styles.description}>
          <Text variant="title">{formatRule(goal)}</Text>
          <Text variant="caption" color="textSecondary">
            {formatSchedule(goal)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {outcomes.length > 0
              ? t('goals.detail.recentResult', { result: formatMetCount(goal.type, recent) })
              : t('goals.detail.noResults')}
          </Text>
          {meanActual !== null && (
            <Text variant="caption" color="textSecondary">
              {t('goals.detail.average', { value: formatValue(goal.type, Math.round(meanActual)) })}
            </Text>
          )}
        </View>
      </View>
      <Divider />
      <View style={styles.statistics}>
        <Statistic
          label={t('goals.detail.currentRun')}
          value={allTime && formatOutcomeCount(goal.type, allTime.currentRun)}
        />
        <Statistic
          label={t('goals.detail.longestRun')}
          value={allTime && formatOutcomeCount(goal.type, allTime.longestRun)}
        />
        <Statistic
          label={t('goals.detail.allTime')}
          value={allTime?.applicableCount ? formatPercent(allTime.successRate) : undefined}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  description: { flex: 1, gap: 2 },
  statistics: { flexDirection: 'row' },
  statistic: { flex: 1 },
});
