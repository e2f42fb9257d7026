import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { useOpenDay } from '@/shared/navigation/use-open-day';
import { useStores } from '@/stores/stores-context';
import { schedulePublication } from './schedule-publication';
import { useWidgetInput } from './use-widget-input';

const DAY_URL = /^hinowa:\/\/day\/?$/;

/** Publishes the widget payload after each change and on foreground, and shows today when a widget is tapped. */
export function WidgetSync(): null {
  const { services, clockStore } = useStores();
  const resyncCount = useStore(clockStore, (state) => state.resyncCount);
  const input = useWidgetInput();
  const openDay = useOpenDay();

  useEffect(() => {
    if (input) return schedulePublication(input, services.widgetPublisher);
  }, [services, input, resyncCount]);

  // A cold start needs no handling, because the app opens on today's Day screen.
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (!DAY_URL.test(url)) return;
      // The link can arrive before the foreground event that would bring `today` up to date.
      clockStore.getState().handleClockEvent('tick');
      openDay(clockStore.getState().today);
    });
    return () => subscription.remove();
  }, [clockStore, openDay]);

  return null;
}
