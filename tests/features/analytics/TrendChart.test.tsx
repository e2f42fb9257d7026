import { fireEvent, screen } from '@testing-library/react-native';
import { sumMinutesByDateAndCategory } from '@/domain/time-totals';
import { listTrendPoints } from '@/domain/trend';
import { TrendChart } from '@/features/analytics/TrendChart';
import { renderWithProviders } from '../../support/render-with-providers';

// LineChart starts timers that outlive it.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('a screen reader steps through the values of the trend', async () => {
  const dailyTotals = sumMinutesByDateAndCategory([
    { date: '2027-01-13', categoryId: 'work', startMin: 0, endMin: 90 },
  ]);
  const points = listTrendPoints(dailyTotals, ['2027-01-12', '2027-01-13'], 'day');
  const seriesList = [{ id: 'work', name: 'Work', color: '#1f6feb', isArchived: false }];
  await renderWithProviders(<TrendChart points={points} grouping="day" seriesList={seriesList} />);

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: 'Wed, Jan 13, Work 1h 30m' });
});
