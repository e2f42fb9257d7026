import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readReportPeriod, REPORT_TABLES } from '@/database/reports';
import { calculateAverageScore, getReportRange, stepReportDate, type PeriodLevel } from '@/domain/report-period';
import type { PeriodScore } from '@/domain/report-summary';
import { formatPercent } from '@/shared/goals/use-goal-formatters';
import { Text } from '@/shared/ui/Text';
import { useToday } from '@/stores/hooks';
import { useDatabaseQuery } from '@/stores/use-database-query';
import { ScoreCard } from './ScoreCard';
import { ScoreChange } from './ScoreChange';

type PeriodScoreCardProps = { level: PeriodLevel; date: string; periodScore: PeriodScore };

/** The previous period loads after the report is on screen, so that opening a report reads only its own period. */
export function PeriodScoreCard({ level, date, periodScore }: PeriodScoreCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { averageScore, recordedDayCount, meanRecordedMinutes, goalSuccessRate } = periodScore;
  const previousRange = getReportRange(level, stepReportDate(level, date, -1));
  const { data: previous } = useDatabaseQuery({
    key: ['averageScore', previousRange, today],
    tables: REPORT_TABLES,
    read: async (database) => ({
      from: previousRange.from,
      score: calculateAverageScore((await readReportPeriod(database, previousRange, today)).days),
    }),
    enabled: useIsFocused(),
  });
  const goals = {
    share: goalSuccessRate ?? 0,
    text: goalSuccessRate === null ? t('reports.score.noGoals') : formatPercent(goalSuccessRate),
  };

  return (
    <ScoreCard score={averageScore} isAverage goals={goals} recordedMinutes={meanRecordedMinutes}>
      <View>
        <Text variant="caption" color="textSecondary">
          {t('reports.score.basis', { count: recordedDayCount })}
        </Text>
        <ScoreChange
          level={level}
          score={averageScore}
          baselineScore={previous?.from === previousRange.from ? previous.score : undefined}
        />
      </View>
    </ScoreCard>
  );
}
