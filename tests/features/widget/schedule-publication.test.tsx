import { AppState } from 'react-native';
import { buildWidgetPayload } from '@/domain/widget-builder';
import { schedulePublication } from '@/features/widget/schedule-publication';
import { createWidgetBlock, createWidgetInput } from '../../domain/widget-input-factory';

const input = createWidgetInput([createWidgetBlock('Work', 9, 12), createWidgetBlock('Run', 6, 7, '2026-03-17')]);
const expectedCalls = [[JSON.stringify(buildWidgetPayload(input))]];

function startPublication() {
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  const publish = jest.fn(async () => {});
  const cancel = schedulePublication(input, { publish });
  return { publish, cancel, emitAppState: addEventListener.mock.lastCall![1] };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('publishes the whole payload once, after the tap has been handled', () => {
  const { publish } = startPublication();
  expect(publish).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(publish.mock.calls).toEqual(expectedCalls);
});

test('publishes the whole payload at once when the user leaves the app midway', () => {
  const { publish, emitAppState } = startPublication();
  jest.advanceTimersByTime(640);
  emitAppState('background');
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
