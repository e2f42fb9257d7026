import type { Clock, ClockEvent } from '@/platform/clock';

export type FakeClock = Clock & {
  /** Stops the clock at `now` and emits `resync`. A string without an offset is local time. */
  setNow(now: Date | string): void;
  /** Emits `resync` without changing the time, as a return to the foreground does. */
  resync(): void;
  /** Moves the clock forward one minute at a time, emitting `tick` for each. */
  advanceMinutes(minuteCount: number): void;
};

const MILLISECONDS_PER_MINUTE = 60_000;

/** Stands still at `source` when it is a time, or follows `source` until the first change when it is a clock. */
export function createFakeClock(source: Date | string | Clock): FakeClock {
  const listeners = new Set<(event: ClockEvent) => void>();
  let getNow: () => Date;
  let unsubscribeFromSource = (): void => {};

  function emitEvent(event: ClockEvent): void {
    for (const listener of [...listeners]) listener(event);
  }

  function stopAt(now: Date | string | number): void {
    const timestamp = new Date(now).getTime();
    if (Number.isNaN(timestamp)) throw new Error(`now "${now}" is not a valid date`);
    unsubscribeFromSource();
    getNow = () => new Date(timestamp);
  }

  if (typeof source === 'object' && 'getNow' in source) {
    getNow = () => source.getNow();
    unsubscribeFromSource = source.subscribe(emitEvent);
  } else {
    stopAt(source);
  }

  return {
    getNow: () => getNow(),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setNow(now) {
      stopAt(now);
      emitEvent('resync');
    },
    resync: () => emitEvent('resync'),
    advanceMinutes(minuteCount) {
      for (let index = 0; index < minuteCount; index += 1) {
        stopAt(getNow().getTime() + MILLISECONDS_PER_MINUTE);
        emitEvent('tick');
      }
    },
  };
}
