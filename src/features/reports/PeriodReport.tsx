import ReportIcon from '@material-symbols/svg-400/rounded/assignment.svg';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isDateInRange } from '@/domain/calendar-date';
import type { PeriodLevel, ReportPeriod } from '@/domain/report-period';
import { summarizePeriod } from '@/domain/report-summary';
import { AiReviewCard } from '@/shared/ai/AiReviewCard';
import { useOpenDay } from '@/shared/navigation/use-open-day';
import { EmptyState } from '@/shared/ui/EmptyState';
import { useToday } from '@/stores/hooks';
import { CategoryTimeCard } from './CategoryTimeCard';
import { HighlightsCard } from './HighlightsCard';
import { MoodCard } from './MoodCard';
import { PeriodGoals } from './PeriodGoals';
import { PeriodScoreCard } from './PeriodScoreCard';
import { ScoreBars } from './ScoreBars';
import { ScoreCalendar } from './ScoreCalendar';
import type { ReportSelection } from './use-report-selection';

const LEVEL_BELOW = { week: 'day', month: 'week', year: 'month' } as const;
const AI_REVIEW_KINDS = { week: 'weekly', month: 'monthly', year: 'yearly' } as const;

type PeriodReportProps = { level: PeriodLevel; period: ReportPeriod; onSelect: (selection: ReportSelection) => void };

export const PeriodReport = memo(function PeriodReport({ level, period, onSelect }: PeriodReportProps) {
  const { t } = useTranslation();
  const openDay = useOpenDay();
  const today = useToday();
  const { range, days } = period;
  const summary = useMemo(() => summarizePeriod(level, period, today), [level, period, today]);

  if (!summary) {
    return (
      <EmptyState
        icon={ReportIcon}
        title={t(`reports.empty.${level}`)}
        message={t('reports.empty.message')}
        action={{
          label: t('reports.empty.action'),
          onPress: () => openDay(isDateInRange(today, range) ? today : range.from),
        }}
      />
    );
  }

  return (
    <>
      <PeriodScoreCard level={level} date={range.from} periodScore={summary.periodScore} />
      <ScoreBars
        level={level}
        buckets={summary.buckets}
        onPress={(bucket) =>
          onSelect({ level: LEVEL_BELOW[level], date: isDateInRange(today, bucket) ? today : bucket.from })
        }
      />
      {level === 'month' && <ScoreCalendar period={period} onPress={(date) => onSelect({ level: 'day', date })} />}
      <HighlightsCard highlights={summary.highlights} />
      {summary.goals.length > 0 && <PeriodGoals level={level} summaries={summary.goals} />}
      <AiReviewCard kind={AI_REVIEW_KINDS[level]} range={range} />
      <CategoryTimeCard days={days} />
      <MoodCard summaries={summary.moods} />
    </>
  );
});
