import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { parseReminderId } from '@/domain/reminder-id';
import { useOpenDay } from '@/shared/navigation/use-open-day';
import { useOverlayStore } from '@/shared/ui/overlay-store';
import { useStores } from '@/stores/stores-context';

/** Opens the day or the report that a pressed notification was scheduled for, unless a sheet has unsaved changes. */
export function useReminderPresses(): void {
  const { services, clockStore } = useStores();
  const navigation = useNavigation();
  const overlayStore = useOverlayStore();
  const openDay = useOpenDay();

  useEffect(
    () =>
      services.notifier.subscribeToPress((id) => {
        const target = parseReminderId(id);
        if (!target) return;
        // A press can precede the foreground event, whose day rollover would move the view off `target.date`.
        clockStore.getState().handleClockEvent('tick');

        const { kind, date } = target;
        if (kind === 'dailyReport' || kind === 'weeklyReport') {
          if (!overlayStore.getState().closeOverlays()) return;
          const level = kind === 'dailyReport' ? 'day' : 'week';
          navigation.navigate('Tabs', { screen: 'Reports', params: { level, date } }, { pop: true });
        } else {
          openDay(date);
        }
      }),
    [services, clockStore, navigation, overlayStore, openDay],
  );
}
