import { render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { createTestServices } from '../../support/test-services';

const QUERY_OPTIONS = { timeout: 10_000 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Reports the press one microtask after the first subscription, which is the earliest that the native notifier does. */
async function launchByPress(id: string) {
  const services = await createTestServices();
  jest.spyOn(services.notifier, 'subscribeToPress').mockImplementationOnce((listener) => {
    void Promise.resolve(id).then(listener);
    return () => {};
  });
  render(<App services={services} />);
}

test('a press that launches the app opens its date', async () => {
  await launchByPress('evening:2027-01-12:0');
  expect(await screen.findByRole('heading', { name: 'Tue, Jan 12' }, QUERY_OPTIONS)).toBeVisible();
});

test('a report press that launches the app opens that report', async () => {
  await launchByPress('weeklyReport:2027-01-10:0');
  expect(await screen.findByRole('radio', { name: 'Week', checked: true }, QUERY_OPTIONS)).toBeVisible();
  expect(await screen.findByText(/Jan 4/)).toBeVisible();
});
