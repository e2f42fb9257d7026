import { screen } from '@testing-library/react-native';
import { ReportContent } from '@/features/reports/ReportContent';
import type { ReportSelection } from '@/features/reports/use-report-selection';
import { renderWithProviders } from '../../support/render-with-providers';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const createReport = (selection: ReportSelection) => <ReportContent selection={selection} onSelect={jest.fn()} />;
const countBusyViews = () => screen.UNSAFE_queryAllByProps({ 'aria-busy': true }).length;

test('the previous report is marked as busy until the selected one has loaded', async () => {
  await renderWithProviders(createReport({ level: 'week', date: '2027-01-13' }));
  await screen.findByText('Nothing recorded this week');

  screen.rerender(createReport({ level: 'month', date: '2027-01-13' }));
  expect(countBusyViews()).toBeGreaterThan(0);

  await screen.findByText('Nothing recorded this month');
  expect(countBusyViews()).toBe(0);
});
