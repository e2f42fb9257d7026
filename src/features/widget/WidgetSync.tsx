import { useEffect } from 'react';
import { AppState, Linking } from 'react-native';
import { useStore } from 'zustand';
import { buildWidgetPayload } from '@/domain/widget-builder';
import { useOpenDay } from '@/shared/navigation/use-open-day';
import { useStores } from '@/stores/stores-context';
import { useWidgetInput } from './use-widget-input';

/** Longer than a sheet's closing animation, and long enough to merge a burst of changes into one publication. */
const PUBLISH_DELAY_MS = 600;
const DAY_URL = /^hinowa:\/\/day\/?$/;

/** Publishes the widget payload after each change and on foreground, and shows today when a widget is tapped. */
export function WidgetSync(): null {
  const { services, clockStore } = useStores();
  const resyncCount = useStore(clockStore, (state) => state.resyncCount);
  const input = useWidgetInput();
  const openDay = useOpenDay();

  useEffect(() => {
    if (!input) return;

    const cancelPublish = (): void => {
      clearTimeout(timer);
      appStateSubscription.remove();
    };
    const publishPayload = (): void => {
      cancelPublish();
      // A failure leaves the previous payload in place until the next change or foreground publishes again.
      services.widgetPublisher.publish(JSON.stringify(buildWidgetPayload(input))).catch(() => undefined);
    };
    // Timers do not run in the background, so leaving the app publishes at once.
    const timer = setTimeout(publishPayload, PUBLISH_DELAY_MS);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') publishPayload();
    });
    if (AppState.currentState === 'background') publishPayload();
    return cancelPublish;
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
