import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useOverlayStore } from '@/shared/ui/overlay-store';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useStores } from '@/stores/stores-context';

/**
 * Returns a function that shows `date` on the Day tab, from any screen. A notification or a widget can call it while a
 * sheet is open: it closes the sheet, or does nothing when that has unsaved changes.
 */
export function useOpenDay(): (date: string) => void {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const overlayStore = useOverlayStore();
  const { dayStore } = useStores();

  return useCallback(
    (date) =>
      runAction(async () => {
        if (!overlayStore.getState().closeOverlays()) return;
        await dayStore.getState().selectDate(date);
        navigation.navigate('Tabs', { screen: 'Day' }, { pop: true });
      }),
    [navigation, runAction, overlayStore, dayStore],
  );
}
