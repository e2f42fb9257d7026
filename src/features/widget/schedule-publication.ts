import { AppState } from 'react-native';
import { buildWidgetDay, buildWidgetPayload, WIDGET_DAY_COUNT } from '@/domain/widget-builder';
import type { WidgetInput } from '@/domain/widget-input';
import type { WidgetDay } from '@/domain/widget-payload';
import type { WidgetPublisher } from '@/platform/widget-publisher';

/** Longer than a sheet's closing animation, and long enough to merge a burst of changes into one publication. */
const START_DELAY_MS = 600;
const FRAME_MS = 16;

/**
 * Builds the payload one day per frame, so that no tap waits for it, and then publishes it. Timers do not run in the
 * background, so leaving the app finishes the work at once. Returns the function that cancels the publication.
 */
export function schedulePublication(input: WidgetInput, publisher: WidgetPublisher): () => void {
  const days: WidgetDay[] = [];
  let timer = setTimeout(buildNextDay, START_DELAY_MS);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') publishPayload();
  });

  function buildNextDay(): void {
    days.push(buildWidgetDay(input, days.length));
    timer = setTimeout(days.length < WIDGET_DAY_COUNT ? buildNextDay : publishPayload, FRAME_MS);
  }

  function publishPayload(): void {
    cancelPublication();
    // A failure leaves the previous payload in place until the next change or foreground publishes again.
    publisher.publish(JSON.stringify(buildWidgetPayload(input, days))).catch(() => undefined);
  }

  function cancelPublication(): void {
    clearTimeout(timer);
    appStateSubscription.remove();
  }

  if (AppState.currentState === 'background') publishPayload();
  return cancelPublication;
}
