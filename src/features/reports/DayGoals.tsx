import FlagIcon from '@material-symbols/svg-400/rounded/flag.svg';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayEvaluation } from '@/domain/goal-evaluation';
import { createGoalOutcome } from '@/domain/goal-history';
import { GOAL_POINTS, RECORDING_POINTS } from '@/domain/score';
import { useGoalComparator } from '@/shared/goals/use-goals';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { useToday } from '@/stores/hooks';
import { GoalOutcomeRow } from './GoalOutcomeRow';

export function DayGoals({ day }: { day: DayEvaluation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const compareGoals = useGoalComparator();
  const today = useToday();

  if (day.goalResults.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon={FlagIcon}
          title={t('reports.day.setGoal')}
          subtitle={t('reports.day.noGoals')}
          color="accent"
          isStrong
          onPress={() => navigation.navigate('Goals')}
        />
      </RowGroup>
    );
  }

  const results = [...day.goalResults].sort((first, second) => compareGoals(first.goal, second.goal));
  return (
    <RowGroup footnote={t('reports.score.formula', { goalPoints: GOAL_POINTS, recordingPoints: RECORDING_POINTS })}>
      {results.map((result) => (
        <GoalOutcomeRow key={result.goal.id} outcome={createGoalOutcome(result, day, today)} />
      ))}
    </RowGroup>
  );
}
