import { AppState } from 'react-native';
import { schedulePublication } from '@/features/widget/schedule-publication';
import { buildWidgetPayload, createWidgetBlock, createWidgetInput } from '../../support/widget-factory';

const input = createWidgetInput([createWidgetBlock('Work', 9, 12), createWidgetBlock('Run', 6, 7, '2026-03-17')]);
const expectedCalls = [[JSON.stringify(buildWidgetPayload(input))]];

function startPublication() {
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  // Each step appears to take 1 ms.
  let elapsedMilliseconds = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => elapsedMilliseconds++);
  const publish = jest.fn(async () => {});
  const cancel = schedulePublication(input, { publish });
  return { publish, cancel, leaveApp: () => addEventListener.mock.lastCall![1]('background') };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('publishes the whole payload once', () => {
  const { publish } = startPublication();
  jest.runAllTimers();
  expect(publish.mock.calls).toEqual(expectedCalls);
});

test('leaves the work that exceeds the budget of one frame to later frames', () => {
  const { publish } = startPublication();
  jest.advanceTimersToNextTimer();
  expect(publish).not.toHaveBeenCalled();
});

test('publishes the whole payload at once when the user leaves the app midway', () => {
  const { publish, leaveApp } = startPublication();
  jest.advanceTimersByTime(640);
  leaveApp();
  expect(publish.mock.calls).toEqual(expectedCalls);
  expect(jest.getTimerCount()).toBe(0);
});

test('publishes nothing once cancelled', () => {
  const { publish, cancel } = startPublication();
  jest.advanceTimersByTime(640);
  cancel();
  jest.runAllTimers();
  expect(publish).not.toHaveBeenCalled();
});
