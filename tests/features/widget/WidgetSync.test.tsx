import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { WidgetPayload } from '@/domain/widget-payload';
import { WidgetSync } from '@/features/widget/WidgetSync';
import { renderWithProviders } from '../../support/render-with-providers';

const Stack = createNativeStackNavigator();
const WORK_BLOCK = { startMin: 540, endMin: 720, categoryId: 'work', title: 'Deep work', notifyOffset: null };

async function renderWidgetSync() {
  const stores = await renderWithProviders(
    <>
      <Stack.Navigator>
        <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
      </Stack.Navigator>
      <WidgetSync />
    </>,
  );
  const { widgetPublisher } = stores.services;

  function waitForPayload(assertPayload: (payload: WidgetPayload) => void) {
    return waitFor(() => assertPayload(JSON.parse(widgetPublisher.latestPayloadJson!)), { timeout: 10_000 });
  }

  await waitForPayload(({ days }) => expect(days[0]!.dateText).toBe('Jan 13'));
  return { ...stores, waitForPayload };
}

test('publishes a block that is saved on a later date', async () => {
  const { dayStore, waitForPayload } = await renderWidgetSync();
  await act(() => dayStore.getState().saveBlock({ date: '2027-01-20', content: WORK_BLOCK, replaced: [] }));
  await waitForPayload(({ days }) => expect(days[7]!.entries[0]!.rows).toMatchObject([{ title: 'Deep work' }]));
});

test('follows the background, language and clock format', async () => {
  const { settingsStore, waitForPayload } = await renderWidgetSync();
  await act(() => settingsStore.getState().updateSettings({ background: 'dark', language: 'ja', use12h: true }));
  await waitForPayload((payload) =>
    expect(payload).toMatchObject({ backgroundColor: '#17181b', clockPattern: 'K:mm' }),
  );
});

test('starts from the new date when the day rolls over', async () => {
  const { services, waitForPayload } = await renderWidgetSync();
  act(() => services.clock.setNow('2027-01-14T00:00'));
  await waitForPayload(({ days }) => expect(days[0]!.dateText).toBe('Jan 14'));
});

test('publishes again on foreground after a failed publication', async () => {
  const { services, settingsStore, waitForPayload } = await renderWidgetSync();
  const publish = jest.spyOn(services.widgetPublisher, 'publish').mockRejectedValueOnce(new Error('Disk full'));
  await act(() => settingsStore.getState().updateSettings({ background: 'dark' }));
  await waitFor(() => expect(publish).toHaveBeenCalled(), { timeout: 10_000 });
  act(() => services.clock.resync());
  await waitForPayload(({ backgroundColor }) => expect(backgroundColor).toBe('#17181b'));
});

test.each([
  ['hinowa://day', '2027-01-13'],
  ['hinowa://unknown', '2027-01-05'],
])('the link %s leaves %s selected', async (url, expectedDate) => {
  const listeners = new Set<(event: { url: string }) => void>();
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const { dayStore } = await renderWidgetSync();
  await act(() => dayStore.getState().selectDate('2027-01-05'));
  await act(async () => listeners.forEach((listener) => listener({ url })));
  expect(dayStore.getState().selectedDate).toBe(expectedDate);
});
