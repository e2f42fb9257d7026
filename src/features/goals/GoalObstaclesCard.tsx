import WeekdayIcon from '@material-symbols/svg-400/rounded/calendar_month.svg';
import UnrecordedIcon from '@material-symbols/svg-400/rounded/event_busy.svg';
import CategoryIcon from '@material-symbols/svg-400/rounded/schedule.svg';
import DistanceIcon from '@material-symbols/svg-400/rounded/straighten.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Goal } from '@/domain/goal';
import type { GoalOutcome } from '@/domain/goal-history';
import { listGoalObstacles, type GoalObstacle } from '@/domain/goal-obstacles';
import { MIN_SAMPLE_SIZE } from '@/domain/statistics';
import { BottleneckAnalysis } from '@/shared/ai/BottleneckAnalysis';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { FactRow } from '@/shared/ui/FactRow';
import { Text } from '@/shared/ui/Text';
import { TitledCard } from '@/shared/ui/TitledCard';

const ICONS = {
  weekday: WeekdayIcon,
  longerCategory: CategoryIcon,
  distance: DistanceIcon,
  unrecorded: UnrecordedIcon,
};

export function GoalObstaclesCard({ goal, outcomes }: { goal: Goal; outcomes: readonly GoalOutcome[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatWeekday } = useFormatters();
  const { getCategoryName } = useCategoryLookup();
  const obstacles = listGoalObstacles(goal, outcomes);
  const isNeverMissed = outcomes.length >= MIN_SAMPLE_SIZE && outcomes.every(({ status }) => status !== 'missed');

  function formatObstacle(obstacle: GoalObstacle): string {
    switch (obstacle.kind) {
      case 'weekday': {
        const { missedCount, applicableCount } = obstacle;
        const values = { missedCount, applicableCount, weekday: formatWeekday(obstacle.weekdayIndex, 'long') };
        return t(missedCount === applicableCount ? 'goals.obstacles.everyWeekday' : 'goals.obstacles.weekday', values);
      }
      case 'longerCategory':
        return t('goals.obstacles.longerCategory', {
          duration: formatDuration(obstacle.minutes),
          category: getCategoryName(obstacle.categoryId),
        });
      case 'distance':
        return t(`goals.obstacles.distance.${goal.type}`, { duration: formatDuration(obstacle.minutes) });
      case 'unrecorded':
        return t('goals.obstacles.unrecorded', { dayCount: obstacle.dayCount });
    }
  }

  return (
    <TitledCard title={t('goals.obstacles.title')}>
      {obstacles.map((obstacle) => (
        <FactRow key={obstacle.kind} icon={ICONS[obstacle.kind]} text={formatObstacle(obstacle)} />
      ))}
      {obstacles.length === 0 && (
        <Text color="textSecondary">
          {t(isNeverMissed ? 'goals.obstacles.neverMissed' : 'goals.obstacles.noPattern')}
        </Text>
      )}
      {outcomes.length > 0 && <BottleneckAnalysis goalId={goal.id} />}
    </TitledCard>
  );
}
