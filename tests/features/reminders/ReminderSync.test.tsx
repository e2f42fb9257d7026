import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ClockSync } from '@/app/ClockSync';
import { ReminderSync } from '@/features/reminders/ReminderSync';
import { renderWithProviders } from '../../support/render-with-providers';
import { setTimeZone } from '../../support/time-zones';

const Stack = createNativeStackNavigator();
const BLOCK = { startMin: 900, endMin: 960, categoryId: 'work', title: 'Work', notifyOffset: 0 } as const;

async function renderReminderSync() {
  const stores = await renderWithProviders(
    <>
      <ClockSync />
      <Stack.Navigator>
        <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
      </Stack.Navigator>
      <ReminderSync />
    </>,
  );
  const { notifier } = stores.services;

  function waitForPending(expected: object) {
    const assertPending = async () =>
      expect(await notifier.getPending()).toContainEqual(expect.objectContaining(expected));
    return waitFor(assertPending, { timeout: 10_000 });
  }

  await waitForPending({ title: 'Today’s schedule' });
  const saveBlock = () =>
    act(() => stores.dayStore.getState().saveBlock({ date: '2027-01-14', content: BLOCK, replaced: [] }));
  return { ...stores, waitForPending, saveBlock };
}

test('a language change rewords the notifications', async () => {
  const { settingsStore, waitForPending } = await renderReminderSync();
  await act(() => settingsStore.getState().updateSettings({ language: 'ja' }));
  await waitForPending({ title: '今日の予定' });
});

test('a time-zone change moves the notifications', async () => {
  const { services, waitForPending } = await renderReminderSync();
  setTimeZone('Asia/Bangkok');
  act(() => services.clock.resync());
  await waitForPending({ at: new Date('2027-01-14T00:30Z') });
});

test('leaving the app schedules a saved block without waiting for a timer', async () => {
  const { services, saveBlock } = await renderReminderSync();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await saveBlock();
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  await act(async () => {
    handleChange('background');
    await new Promise((resolve) => setImmediate(() => resolve(undefined)));
  });
  jest.useRealTimers();
  expect(await services.notifier.getPending()).toContainEqual(expect.objectContaining({ title: 'Work starts now' }));
});

test('a press after midnight that precedes the foreground event stays on its date', async () => {
  const { services, dayStore } = await renderReminderSync();
  const evening = (await services.notifier.getPending()).find(({ id }) => id.startsWith('evening'))!;
  jest.spyOn(services.clock, 'getNow').mockReturnValue(new Date('2027-01-14T00:20'));
  await act(async () => services.notifier.pressNotification(evening.id));
  await act(async () => services.clock.resync());
  expect(dayStore.getState().selectedDate).toBe('2027-01-13');
});
