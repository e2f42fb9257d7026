import AddIcon from '@material-symbols/svg-400/rounded/add.svg';
import FlagIcon from '@material-symbols/svg-400/rounded/flag.svg';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoals } from '@/shared/goals/use-goals';
import { AppBar, BackButton } from '@/shared/ui/AppBar';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen, ScreenScrollView } from '@/shared/ui/Screen';
import { GoalEditorSheet } from './GoalEditorSheet';
import { GoalList } from './GoalList';
import { StarterGoals } from './StarterGoals';

export function GoalsScreen(): ReactElement {
  const { t } = useTranslation();
  const goals = useGoals();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const openEditor = (): void => setIsEditorOpen(true);

  return (
    <Screen>
      <AppBar
        title={t('goals.title')}
        leading={<BackButton />}
        trailing={<IconButton icon={AddIcon} label={t('goals.add')} color="accent" size={28} onPress={openEditor} />}
      />
      {goals.length > 0 ? (
        <GoalList goals={goals} />
      ) : (
        <ScreenScrollView contentContainerStyle={styles.emptyContent}>
          <View>
            <EmptyState icon={FlagIcon} title={t('goals.empty.title')} message={t('goals.empty.message')} />
          </View>
          <StarterGoals />
          <Button label={t('goals.empty.action')} onPress={openEditor} />
        </ScreenScrollView>
      )}
      {isEditorOpen && <GoalEditorSheet onClose={() => setIsEditorOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { paddingTop: 0 },
});
