import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateAverageScore, listRecordedDays, type ReportDay } from '@/domain/report-period';
import { MIN_SAMPLE_SIZE } from '@/domain/statistics';
import { AiReviewCard } from '@/shared/ai/AiReviewCard';
import { MiniDonut } from '@/shared/donut-chart/MiniDonut';
import { MoodPicker } from '@/shared/mood/MoodPicker';
import { useOpenDay } from '@/shared/navigation/use-open-day';
import { Banner } from '@/shared/ui/Banner';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { CategoryTimeCard } from './CategoryTimeCard';
import { DayGoals } from './DayGoals';
import { ScoreCard } from './ScoreCard';
import { ScoreChange } from './ScoreChange';

type DayReportProps = { day: ReportDay; previousDays: readonly ReportDay[] };

export const DayReport = memo(function DayReport({ day, previousDays }: DayReportProps) {
  const { t } = useTranslation();
  const openDay = useOpenDay();
  const { date, score, mood, metGoalCount: metCount, recordedMinutes } = day;
  const applicableCount = day.goalResults.length;
  const isRecorded = recordedMinutes > 0;
  const hasBaseline = isRecorded && listRecordedDays(previousDays).length >= MIN_SAMPLE_SIZE;
  const goals =
    applicableCount === 0
      ? { share: 0, text: t('reports.score.noGoals') }
      : { share: metCount / applicableCount, text: t('reports.score.goalCount', { metCount, applicableCount }) };

  return (
    <>
      {!isRecorded && (
        <Banner
          message={t('reports.day.emptyMessage')}
          action={{ label: t('reports.empty.action'), onPress: () => openDay(date) }}
        />
      )}
      <ScoreCard score={score} goals={goals} recordedMinutes={recordedMinutes}>
        {hasBaseline && <ScoreChange level="day" score={score} baselineScore={calculateAverageScore(previousDays)} />}
      </ScoreCard>
      <DayGoals day={day} />
      <RowGroup>
        <ListRow
          title={t('common.mood.title')}
          subtitle={mood ? t(`common.mood.level${mood}`) : t('reports.day.moodMissing')}
          isStrong
          trailing={<MoodPicker date={date} level={mood} />}
        />
        <ListRow
          title={t('reports.day.open')}
          subtitle={t('day.blockCount', { count: day.blocks.length })}
          isStrong
          leading={<MiniDonut blocks={day.blocks} size={36} holeRatio={0.56} />}
          onPress={() => openDay(date)}
        />
      </RowGroup>
      {isRecorded && <AiReviewCard kind="daily" range={{ from: date, to: date }} />}
      {isRecorded && <CategoryTimeCard days={[day]} />}
    </>
  );
});
