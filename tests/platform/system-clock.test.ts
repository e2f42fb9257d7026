import { AppState } from 'react-native';
import { createSystemClock } from '@/platform/system-clock';

function subscribeToClock() {
  const removeAppStateListener = jest.fn();
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: removeAppStateListener });
  const refreshTimeZone = jest.fn(() => 'Asia/Tokyo');
  const clock = createSystemClock(refreshTimeZone);
  const events: string[] = [];
  const unsubscribe = clock.subscribe((event) => events.push(`${event} ${clock.getNow().toISOString().slice(11, 19)}`));
  const emitAppState = addEventListener.mock.lastCall![1];
  return { clock, events, unsubscribe, refreshTimeZone, emitAppState, removeAppStateListener };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-10T09:00:42Z') });
});

afterEach(() => {
  jest.useRealTimers();
});

test('ticks on each minute boundary', () => {
  const { events } = subscribeToClock();
  jest.advanceTimersByTime(140_000);
  expect(events).toEqual(['tick 09:01:00', 'tick 09:02:00', 'tick 09:03:00']);
});

test('resyncs on foreground and realigns the timer to the new time', () => {
  const { events, emitAppState } = subscribeToClock();
  jest.setSystemTime(new Date('2026-03-10T15:30:10Z'));
  emitAppState('active');
  jest.advanceTimersByTime(60_000);
  expect(events).toEqual(['resync 15:30:10', 'tick 15:31:00']);
});

test('emits nothing on background', () => {
  const { events, emitAppState } = subscribeToClock();
  emitAppState('background');
  expect(events).toEqual([]);
});

test.each([
  ['forward', '2026-03-10T12:00:00Z', ['resync 12:00:18', 'tick 12:01:00']],
  ['back', '2026-03-10T07:00:00Z', ['resync 07:00:18', 'tick 07:01:00']],
])('resyncs when the system time is set %s on screen', (_direction, systemTime, expectedEvents) => {
  const { events } = subscribeToClock();
  jest.setSystemTime(new Date(systemTime));
  jest.advanceTimersByTime(60_000);
  expect(events).toEqual(expectedEvents);
});

test('resyncs once when the time zone changes on screen', () => {
  const { events, refreshTimeZone } = subscribeToClock();
  refreshTimeZone.mockReturnValue('America/Los_Angeles');
  jest.advanceTimersByTime(80_000);
  expect(events).toEqual(['resync 09:01:00', 'tick 09:02:00']);
});

test('refreshes the time zone before it notifies the listener', () => {
  const { events, refreshTimeZone, emitAppState } = subscribeToClock();
  refreshTimeZone.mockImplementation(() => {
    events.push('refresh');
    return 'America/Los_Angeles';
  });
  emitAppState('active');
  expect(events).toEqual(['refresh', 'resync 09:00:42']);
});

test('releases the timer and the app state listener on unsubscribe', () => {
  const { unsubscribe, removeAppStateListener } = subscribeToClock();
  unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
  expect(removeAppStateListener).toHaveBeenCalled();
});
