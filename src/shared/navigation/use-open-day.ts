import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useStores } from '@/stores/stores-context';

/** Returns a function that shows `date` on the Day tab, from any screen. */
export function useOpenDay(): (date: string) => void {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { dayStore } = useStores();

  return useCallback(
    (date) =>
      runAction(async () => {
        await dayStore.getState().selectDate(date);
        navigation.navigate('Tabs', { screen: 'Day' }, { pop: true });
      }),
    [navigation, runAction, dayStore],
  );
}
