import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList, Keyboard } from 'react-native';
import { TodoScreen } from '@/features/todo/TodoScreen';
import type { TabParamList } from '@/shared/navigation/routes';
import { renderWithProviders } from '../../support/render-with-providers';

const Tab = createBottomTabNavigator<TabParamList>();

async function renderTodoScreen() {
  const stores = await renderWithProviders(
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Todo" component={TodoScreen} />
    </Tab.Navigator>,
    { scenario: 'demo' },
  );
  await screen.findByText('Send the sprint summary');
  return stores;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a screen reader moves a ToDo with its Move down action', async () => {
  await renderTodoScreen();
  fireEvent(screen.getByRole('button', { name: /Send the sprint summary/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  await waitFor(() => expect(screen.getAllByRole('checkbox')[1]).toHaveAccessibleName('Send the sprint summary'));
});

test('checking a ToDo renders no other row again', async () => {
  const { todoStore } = await renderTodoScreen();
  const getOtherRowProps = () => screen.getByRole('checkbox', { name: 'Review the pricing proposal' }).props;
  const previousProps = getOtherRowProps();
  await act(() => todoStore.getState().updateTodo('todo-work-3', { done: true }));
  expect(getOtherRowProps()).toBe(previousProps);
});

test('checking a ToDo does not render the list again', async () => {
  await renderTodoScreen();
  const render = jest.spyOn(FlatList.prototype, 'render');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Send the sprint summary' }));
  await screen.findByRole('checkbox', { name: 'Send the sprint summary', checked: true });
  expect(render).not.toHaveBeenCalled();
});

test('the inline input never receives its text back or a native length limit', async () => {
  await renderTodoScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Add a ToDo to Work' }));
  fireEvent.changeText(screen.getByLabelText('New ToDo'), 'べんきょう');
  const { value, defaultValue, maxLength } = screen.getByLabelText('New ToDo').props;
  expect({ value, defaultValue, maxLength }).toEqual({ defaultValue: '' });
});

describe('while the keyboard is open', () => {
  /** The header row of Study follows Work's header, three open ToDos and completed toggle. */
  const STUDY_HEADER_INDEX = 5;

  async function openStudyComposer() {
    await renderTodoScreen();
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex').mockImplementation(() => {});
    fireEvent.press(screen.getByRole('button', { name: 'Add a ToDo to Study' }));
    return scrollToIndex;
  }

  test('opening the inline input scrolls its group to the top', async () => {
    expect(await openStudyComposer()).toHaveBeenCalledWith({ index: STUDY_HEADER_INDEX });
  });

  test('the list scrolls to the inline input again after it shrinks', async () => {
    const scrollToIndex = (await openStudyComposer()).mockClear();
    fireEvent(screen.UNSAFE_getByType(FlatList), 'layout');
    expect(scrollToIndex).toHaveBeenCalledWith({ index: STUDY_HEADER_INDEX });
  });
});
