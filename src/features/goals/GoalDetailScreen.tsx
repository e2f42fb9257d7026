import FlagIcon from '@material-symbols/svg-400/rounded/flag.svg';
import { useIsFocused, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { readReportPeriod, REPORT_TABLES } from '@/database/reports';
import type { Goal } from '@/domain/goal';
import { getHistoryKey, listGoalOutcomes } from '@/domain/goal-history';
import { getRecentRange } from '@/domain/report-period';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useGoals } from '@/shared/goals/use-goals';
import type { RootParamList } from '@/shared/navigation/routes';
import { SPACING } from '@/shared/theme/tokens';
import { AppBar, BackButton } from '@/shared/ui/AppBar';
import { EmptyState } from '@/shared/ui/EmptyState';
import { QueryView } from '@/shared/ui/QueryView';
import { Screen, ScreenScrollView } from '@/shared/ui/Screen';
import { TextButton } from '@/shared/ui/TextButton';
import { useUndoableAction } from '@/shared/ui/use-undoable-action';
import { useToday } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import type { Undo } from '@/stores/toast-store';
import { useDatabaseQuery } from '@/stores/use-database-query';
import { GoalActions, PausedBanner } from './GoalActions';
import { GoalEditorSheet } from './GoalEditorSheet';
import { GoalHistoryCard } from './GoalHistoryCard';
import { GoalObstaclesCard } from './GoalObstaclesCard';
import { GoalSummaryCard } from './GoalSummaryCard';

/** Owns the editor's state, so that opening it does not render the detail again. */
function EditButton({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  return (
    <>
      <TextButton label={t('common.edit')} onPress={() => setIsEditorOpen(true)} style={styles.edit} />
      {isEditorOpen && <GoalEditorSheet goal={goal} onClose={() => setIsEditorOpen(false)} />}
    </>
  );
}

function GoalDetail({ goal, onDelete }: { goal: Goal; onDelete: () => void }): ReactElement {
  const { getCategoryName } = useCategoryLookup();
  const today = useToday();
  const query = useDatabaseQuery({
    key: ['recentGoalResults', today],
    tables: REPORT_TABLES,
    read: (database) => readReportPeriod(database, getRecentRange(today), today),
    enabled: useIsFocused(),
  });

  return (
    <Screen>
      <AppBar title={getCategoryName(goal.categoryId)} leading={<BackButton />} trailing={<EditButton goal={goal} />} />
      <QueryView query={query}>
        {(period) => {
          const outcomes = listGoalOutcomes(goal, period.days, today);
          return (
            <ScreenScrollView>
              {!goal.active && <PausedBanner goal={goal} />}
              {/* The key discards the figures of the previous history while those of a new one load. */}
              <GoalSummaryCard key={getHistoryKey(goal)} goal={goal} outcomes={outcomes} />
              <GoalHistoryCard goal={goal} period={period} />
              <GoalObstaclesCard goal={goal} outcomes={outcomes} />
              <GoalActions goal={goal} onDelete={onDelete} />
            </ScreenScrollView>
          );
        }}
      </QueryView>
    </Screen>
  );
}

export function GoalDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { goalId } = useRoute<RouteProp<RootParamList, 'GoalDetail'>>().params;
  const { goalStore } = useStores();
  const runUndoableAction = useUndoableAction();
  // Keeps the content on screen from the deletion until the screen has closed.
  const [deletedGoal, setDeletedGoal] = useState<Goal>();
  const goal = useGoals().find(({ id }) => id === goalId) ?? deletedGoal;

  async function deleteGoal(): Promise<Undo> {
    setDeletedGoal(goal);
    const undo = await goalStore.getState().deleteGoal(goalId);
    navigation.goBack();
    return undo;
  }

  if (goal) return <GoalDetail goal={goal} onDelete={() => runUndoableAction(t('goals.detail.deleted'), deleteGoal)} />;
  return (
    <Screen>
      <AppBar title={t('goals.title')} leading={<BackButton />} />
      <EmptyState
        icon={FlagIcon}
        title={t('goals.detail.missingTitle')}
        message={t('goals.detail.missingMessage')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  edit: { paddingHorizontal: SPACING.sm },
});
