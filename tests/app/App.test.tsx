import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { App } from '@/app/App';
import { Text } from '@/shared/ui/Text';
import { renderWithProviders } from '../support/render-with-providers';
import { createTestServices } from '../support/test-services';

/** Publishing the widget is the last step of a launch. */
async function waitForLaunch({ widgetPublisher }: Awaited<ReturnType<typeof createTestServices>>) {
  const previousPayloadJson = widgetPublisher.latestPayloadJson;
  await waitFor(() => expect(widgetPublisher.latestPayloadJson).not.toBe(previousPayloadJson), { timeout: 10_000 });
}

afterEach(() => jest.restoreAllMocks());

test('a failed start can be retried with the data intact', async () => {
  const services = await createTestServices({ scenario: 'demo' });
  jest.spyOn(services.sqliteDriver, 'execute').mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App services={services} />);
  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  await waitForLaunch(services);
  expect(screen.getByRole('button', { name: /Team sprint/ })).toBeVisible();
});

test('a remount after midnight keeps the stores and shows the new day', async () => {
  const services = await createTestServices();
  const execute = jest.spyOn(services.sqliteDriver, 'execute');
  const { unmount } = render(<App services={services} />);
  await waitForLaunch(services);
  unmount();
  services.clock.setNow('2027-01-14T08:00');
  render(<App services={services} />);
  await waitForLaunch(services);
  expect(screen.getByRole('heading', { name: 'Thu, Jan 14' })).toBeVisible();
  expect(execute.mock.calls.filter(([sql]) => sql === 'PRAGMA user_version')).toHaveLength(1);
});

test('a database from a newer release asks for an update', async () => {
  const services = await createTestServices();
  await services.sqliteDriver.execute('PRAGMA user_version = 99', []);
  render(<App services={services} />);
  expect(await screen.findByText(/Update the app/)).toBeVisible();
});

test('a render error offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  await renderWithProviders(<FailingScreen />);
  shouldThrow = false;
  await userEvent.press(screen.getByRole('button', { name: 'Back to my day' }));
  expect(screen.getByText('Recovered')).toBeVisible();
});
