import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { openSettings } from './support/settings';

const getPaywall = (page: Page) => page.getByRole('dialog', { name: 'Hinowa Premium' });
const getRequestedSheet = (page: Page) => page.getByRole('dialog', { name: 'Day start' });
const tapPaywallButton = (page: Page, name: string) => getPaywall(page).getByRole('button', { name }).tap();

async function openPaywall(page: Page) {
  await openSettings(page);
  await page.getByRole('button', { name: 'Day start' }).tap();
}

test('the paywall leads with the tapped feature', async ({ openApp, page }) => {
  await openApp({ plan: 'free' });
  await openPaywall(page);
  await expect(getPaywall(page).getByRole('heading')).toHaveText('Start the day when you do');
  await expect(getPaywall(page).getByRole('listitem').first()).toHaveText('Your own day start time');
});

test('the renewal notice has the price of the selected plan', async ({ openApp, page }) => {
  await openApp({ plan: 'free' });
  await openPaywall(page);
  await expect(getPaywall(page)).toContainText('Auto-renews at $23.99 a year');
  await page.getByRole('radio', { name: 'Monthly' }).tap();
  await expect(getPaywall(page)).toContainText('Auto-renews at $2.99 a month');
});

test('a purchase lands on the requested feature', async ({ openApp, page }) => {
  await openApp({ plan: 'free' });
  await openPaywall(page);
  await tapPaywallButton(page, 'Continue');
  await expect(getRequestedSheet(page)).toBeVisible();
  await expect(page.getByText('Premium is active')).toBeVisible();
});

test('a restore lands on the requested feature', async ({ openApp, page }) => {
  const app = await openApp({ plan: 'free' });
  await openPaywall(page);
  await app.addSubscription();
  await tapPaywallButton(page, 'Restore purchases');
  await expect(getRequestedSheet(page)).toBeVisible();
});

test('a pending purchase lands on the requested feature once it is approved', async ({ openApp, page }) => {
  const app = await openApp({ plan: 'free', purchaseResult: 'pending' });
  await openPaywall(page);
  await tapPaywallButton(page, 'Continue');
  await expect(getPaywall(page)).toContainText('waiting for approval');

  await app.completePendingPurchase();
  await expect(getRequestedSheet(page)).toBeVisible();
});

test('an unverified purchase is checked again without a second payment', async ({ openApp, page }) => {
  const app = await openApp({ plan: 'free', purchaseResult: 'unverified' });
  await openPaywall(page);
  await tapPaywallButton(page, 'Continue');
  await expect(getPaywall(page)).toContainText('no need to pay again');

  // A second purchase would fail, so only a check of the first one can unlock.
  await app.setPurchaseResult('failed');
  await tapPaywallButton(page, 'Check again');
  await expect(getRequestedSheet(page)).toBeVisible();
});

test('a reopened paywall offers no second purchase while the first is unverified', async ({ openApp, page }) => {
  await openApp({ plan: 'free', purchaseResult: 'unverified' });
  await openPaywall(page);
  await tapPaywallButton(page, 'Continue');
  await expect(getPaywall(page)).toContainText('no need to pay again');
  await tapPaywallButton(page, 'Close');
  await expect(getPaywall(page)).toBeHidden();

  await page.getByRole('button', { name: 'Day start' }).tap();
  await expect(getPaywall(page).getByRole('button', { name: 'Check again' })).toBeVisible();
});

for (const [purchaseResult, message] of [
  ['cancelled', 'You weren’t charged'],
  ['failed', 'The purchase didn’t go through'],
] as const) {
  test(`a ${purchaseResult} purchase says so and can be repeated`, async ({ openApp, page }) => {
    await openApp({ plan: 'free', purchaseResult });
    await openPaywall(page);
    await tapPaywallButton(page, 'Continue');
    await expect(getPaywall(page)).toContainText(message);
    await expect(page.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });
}

test('an unavailable store offers a retry that loads the plans', async ({ openApp, page }) => {
  const app = await openApp({ plan: 'free', purchaseResult: 'unavailable' });
  await openPaywall(page);
  await expect(page.getByRole('alert')).toContainText('Can’t reach the store');

  await app.setPurchaseResult('success');
  await tapPaywallButton(page, 'Try again');
  await expect(page.getByRole('radio', { name: 'Yearly' })).toBeChecked();
});

test('Restore purchases in Settings reports that there is nothing to restore', async ({ openApp, page }) => {
  await openApp({ plan: 'free' });
  await openSettings(page);
  await page.getByRole('button', { name: 'Restore purchases' }).tap();
  await expect(page.getByText('no active subscription to restore')).toBeVisible();
});

test('Settings counts down the trial days', async ({ openApp, page }) => {
  const app = await openApp({ plan: 'trial' });
  await openSettings(page);
  await expect(page.getByText('14 days left')).toBeVisible();
  await app.setNow('2027-01-27T14:19');
  await expect(page.getByText('1 day left')).toBeVisible();
});
