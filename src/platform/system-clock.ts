import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';
import type { Clock, ClockEvent } from './clock';

/** A timer that fires further than this from its minute boundary indicates that the system time was set. */
const MAX_TIMER_DRIFT_MILLISECONDS = 5_000;

/**
 * The device's clock. A change of time or time zone is reported on foreground, or by the next minute timer when it
 * happens while the app is on screen.
 *
 * @param refreshTimeZone Makes `Date` use the device's current time zone, and returns that zone's name.
 */
export function createSystemClock(refreshTimeZone: () => string): Clock {
  return {
    getNow: () => new Date(),
    subscribe(listener) {
      let timeZone = refreshTimeZone();
      let timer: ReturnType<typeof setTimeout>;

      function scheduleTick(): void {
        const now = Date.now();
        const boundary = now - (now % millisecondsInMinute) + millisecondsInMinute;
        timer = setTimeout(() => {
          emitEvent(Math.abs(Date.now() - boundary) > MAX_TIMER_DRIFT_MILLISECONDS ? 'resync' : 'tick');
        }, boundary - now);
      }

      function emitEvent(event: ClockEvent): void {
        const previousTimeZone = timeZone;
        timeZone = refreshTimeZone();
        clearTimeout(timer);
        scheduleTick();
        listener(timeZone === previousTimeZone ? event : 'resync');
      }

      scheduleTick();
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') emitEvent('resync');
      });

      return () => {
        clearTimeout(timer);
        appStateSubscription.remove();
      };
    },
  };
}
