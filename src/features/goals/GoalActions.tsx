import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import PauseIcon from '@material-symbols/svg-400/rounded/pause_circle.svg';
import ResumeIcon from '@material-symbols/svg-400/rounded/play_circle.svg';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Goal } from '@/domain/goal';
import { Banner } from '@/shared/ui/Banner';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useCategories } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';

function useActiveToggle(goal: Goal): { isArchived: boolean; toggleActive: () => void } {
  const { goalStore } = useStores();
  const runAction = useRunAction();
  return {
    isArchived: useCategories().some(({ id, archived }) => id === goal.categoryId && archived),
    toggleActive: () => runAction(() => goalStore.getState().setGoalActive(goal.id, !goal.active)),
  };
}

export function PausedBanner({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isArchived, toggleActive } = useActiveToggle(goal);
  const action = isArchived
    ? { label: t('goals.detail.openCategories'), onPress: () => navigation.navigate('CategorySettings') }
    : { label: t('goals.detail.resume'), onPress: toggleActive };

  return (
    <Banner
      icon={PauseIcon}
      message={t(isArchived ? 'goals.detail.archivedMessage' : 'goals.detail.pausedMessage')}
      action={action}
    />
  );
}

export function GoalActions({ goal, onDelete }: { goal: Goal; onDelete: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isArchived, toggleActive } = useActiveToggle(goal);

  return (
    <RowGroup footnote={t('goals.detail.footnote')}>
      {!isArchived && (
        <ListRow
          icon={goal.active ? PauseIcon : ResumeIcon}
          title={t(goal.active ? 'goals.detail.pause' : 'goals.detail.resumeGoal')}
          trailing={null}
          onPress={toggleActive}
        />
      )}
      <ListRow icon={DeleteIcon} title={t('goals.detail.delete')} color="danger" trailing={null} onPress={onDelete} />
    </RowGroup>
  );
}
