import AddIcon from '@material-symbols/svg-400/rounded/add_circle.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GoalRule } from '@/domain/goal';
import { listStarterGoals } from '@/domain/goal-defaults';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useGoalFormatters } from '@/shared/goals/use-goal-formatters';
import { useGoals } from '@/shared/goals/use-goals';
import { ColorDot } from '@/shared/ui/ColorDot';
import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { useUndoableAction } from '@/shared/ui/use-undoable-action';
import { useCategories, useDayStartHour } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import type { Undo } from '@/stores/toast-store';

/** The suggestions stay after the first tap, until the user has this many goals. */
const ESTABLISHED_GOAL_COUNT = 4;

export function StarterGoals(): ReactElement | null {
  const { t } = useTranslation();
  const { goalStore, services } = useStores();
  const { getCategoryName, getCategoryColor } = useCategoryLookup();
  const { formatRule, formatSchedule } = useGoalFormatters();
  const runUndoableAction = useUndoableAction();
  const goals = useGoals();
  const starters = listStarterGoals(useCategories(), goals, useDayStartHour());
  if (starters.length === 0 || goals.length >= ESTABLISHED_GOAL_COUNT) return null;

  async function addGoal(rule: GoalRule): Promise<Undo> {
    const undo = await goalStore.getState().createGoal(rule);
    services.haptics.trigger('success');
    return undo;
  }

  return (
    <RowGroup title={t('goals.starters.title')}>
      {starters.map((rule) => (
        <ListRow
          key={rule.categoryId}
          title={getCategoryName(rule.categoryId)}
          subtitle={`${formatRule(rule)} · ${formatSchedule(rule)}`}
          isStrong
          leading={<ColorDot color={getCategoryColor(rule.categoryId)} />}
          trailing={
            <View accessible role="img" aria-label={t('goals.add')}>
              <Icon source={AddIcon} color="accent" />
            </View>
          }
          onPress={() => runUndoableAction(t('goals.starters.added'), () => addGoal(rule))}
        />
      ))}
    </RowGroup>
  );
}
