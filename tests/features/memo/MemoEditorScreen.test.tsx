import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { findLatestMemo } from '@/database/memos';
import { MemoEditorScreen } from '@/features/memo/MemoEditorScreen';
import type { RootParamList } from '@/shared/navigation/routes';
import { renderWithProviders } from '../../support/render-with-providers';

const Stack = createNativeStackNavigator<RootParamList>();
const DATE = '2027-01-13';

async function renderEditor() {
  const stores = await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="MemoEditor" component={MemoEditorScreen} initialParams={{ date: DATE }} />
    </Stack.Navigator>,
  );
  await screen.findByLabelText('Journal entry');
  return stores;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('saves without waiting for the timer when the app goes to the background', async () => {
  const { databaseStore } = await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Journal entry'), 'A quiet day');
  await act(async () => {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    for (const [type, listener] of calls) if (type === 'change') listener('background');
    await jest.advanceTimersByTimeAsync(0);
  });
  expect(await findLatestMemo(databaseStore.getState().database, { date: DATE })).toMatchObject({
    body: 'A quiet day',
  });
});

test('the input never receives its text back or a native length limit', async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Journal entry'), 'べんきょう');
  await screen.findByText('Saved');
  const { value, defaultValue, maxLength } = screen.getByLabelText('Journal entry').props;
  expect({ value, defaultValue, maxLength }).toEqual({ defaultValue: '' });
});
