import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useStore } from 'zustand';
import { PaywallSheet } from '@/features/subscription/PaywallSheet';
import type { Entitlement } from '@/domain/premium';
import type { SubscriptionState } from '@/stores/subscription-store';
import { useStores } from '@/stores/stores-context';
import { renderWithProviders } from '../../support/render-with-providers';

function PaywallHost() {
  const paywall = useStore(useStores().sheetStore, (state) => state.paywall);
  return paywall && <PaywallSheet request={paywall} />;
}

async function openPaywall(subscriptionActions: Partial<SubscriptionState> = {}) {
  const stores = await renderWithProviders(<PaywallHost />, { plan: 'free', animations: false });
  const onUnlock = jest.fn();
  stores.subscriptionStore.setState(subscriptionActions);
  await act(async () => stores.sheetStore.getState().openPaywall({ feature: 'todo', onUnlock }));
  return { ...stores, onUnlock };
}

async function findContinueButton() {
  await screen.findByText('Yearly');
  return screen.getByRole('button', { name: 'Continue' });
}

const waitForever = () => new Promise<never>(() => {});

test('Continue is disabled while the plans load', async () => {
  await openPaywall({ getPlans: waitForever });
  expect(await screen.findByText('Getting prices from the store…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a double tap on Continue starts one purchase of the yearly plan', async () => {
  const purchase = jest.fn(waitForever);
  await openPaywall({ purchase });
  const button = await findContinueButton();
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(purchase.mock.calls).toEqual([['yearly']]);
});

test('a purchase that grants nothing is reported as failed', async () => {
  const entitlement: Entitlement = { premium: false, expiresAt: null };
  const { onUnlock } = await openPaywall({ purchase: async () => entitlement });
  fireEvent.press(await findContinueButton());
  expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
  expect(onUnlock).not.toHaveBeenCalled();
});

test('onUnlock runs once when premium is granted twice', async () => {
  const { settingsStore, onUnlock } = await openPaywall();
  await findContinueButton();
  const grantPremium = () => settingsStore.getState().updateSettings({ premium: true });
  await act(() => Promise.all([grantPremium(), grantPremium()]));
  expect(onUnlock).toHaveBeenCalledTimes(1);
});

test('onUnlock does not run after the paywall is closed', async () => {
  const { settingsStore, sheetStore, onUnlock } = await openPaywall();
  await findContinueButton();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await waitFor(() => expect(sheetStore.getState().paywall).toBeNull());
  await act(() => settingsStore.getState().updateSettings({ premium: true }));
  expect(onUnlock).not.toHaveBeenCalled();
});
