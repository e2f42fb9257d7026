import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as arcLabel from '@/domain/arc-label';
import { DayScreen } from '@/features/day/DayScreen';
import * as arcPath from '@/shared/donut-chart/arc-path';
import * as blockRows from '@/shared/block-form/BlockRows';
import { renderWithProviders } from '../../support/render-with-providers';

const Stack = createNativeStackNavigator();

async function renderDay() {
  const { services } = await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Day" component={DayScreen} />
    </Stack.Navigator>,
    { scenario: 'demo' },
  );
  await waitFor(() => expect(screen.getByTestId('streak')).toHaveTextContent('12'));
  return { tick: () => act(() => services.clock.advanceMinutes(1)) };
}

afterEach(() => jest.restoreAllMocks());

test('a tick lays out only the label that the hand is on', async () => {
  const { tick } = await renderDay();
  const layoutArcLabel = jest.spyOn(arcLabel, 'layoutArcLabel');
  tick();
  expect(layoutArcLabel.mock.calls.map(([input]) => input.title)).toEqual(['Team sprint']);
});

test('a tick redraws no arc', async () => {
  const { tick } = await renderDay();
  const createArcPath = jest.spyOn(arcPath, 'createArcPath');
  tick();
  expect(createArcPath).not.toHaveBeenCalled();
});

test('a tick does not re-render the list', async () => {
  const { tick } = await renderDay();
  const GapRow = jest.spyOn(blockRows, 'GapRow');
  tick();
  expect(GapRow).not.toHaveBeenCalled();
});
