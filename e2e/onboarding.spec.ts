import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const CATEGORY_NAMES_QUERY = 'SELECT name FROM categories ORDER BY sortOrder';

async function goToLastStep(page: Page, continueLabel = 'Continue') {
  await page.getByRole('button', { name: continueLabel }).tap();
  await page.getByRole('button', { name: continueLabel }).tap();
}

test('"Turn on notifications" asks for the permission and reaches Day', async ({ openApp, page }) => {
  const app = await openApp({ scenario: 'first-launch' });
  await goToLastStep(page);
  await page.getByRole('button', { name: 'Turn on notifications' }).tap();

  await expect(page.getByRole('tab', { name: 'Day' })).toBeVisible();
  expect(await app.getNotifierCalls()).toContainEqual({ method: 'requestPermission' });
});

test('a relaunch after the onboarding opens Day', async ({ openApp, page }) => {
  const app = await openApp({ scenario: 'first-launch' });
  await goToLastStep(page);
  await page.getByRole('button', { name: 'Not now' }).tap();
  await expect(page.getByRole('tab', { name: 'Day' })).toBeVisible();

  await app.relaunch();
  await expect(page.getByRole('tab', { name: 'Day' })).toBeVisible();
});

test('"Not now" reaches Day without a permission prompt', async ({ openApp, page }) => {
  const app = await openApp({ scenario: 'first-launch' });
  await goToLastStep(page);
  await page.getByRole('button', { name: 'Not now' }).tap();

  await expect(page.getByRole('tab', { name: 'Day' })).toBeVisible();
  expect(await app.getNotifierCalls()).not.toContainEqual({ method: 'requestPermission' });
});

test('the starter data is in the chosen language', async ({ openApp, page }) => {
  const app = await openApp({ scenario: 'first-launch' });
  await page.getByRole('radio', { name: '日本語' }).tap();
  await goToLastStep(page, '次へ');
  await page.getByRole('button', { name: 'あとで' }).tap();

  await expect(page.getByRole('tab', { name: '予定' })).toBeVisible();
  expect((await app.queryDatabase(CATEGORY_NAMES_QUERY))[0]).toEqual({ name: '仕事' });
});

test('the sample chart follows the clock format', async ({ openApp, page }) => {
  await openApp({ scenario: 'first-launch' });
  await expect(page.getByText('14:20')).toBeVisible();
  await page.getByRole('radio', { name: '12-hour' }).tap();
  await expect(page.getByText('2:20 PM')).toBeVisible();
});

test('a failed write is shown, and a second attempt completes the onboarding', async ({ openApp, page }) => {
  const app = await openApp({ scenario: 'first-launch' });
  await goToLastStep(page);
  await app.failWrites();
  await page.getByRole('button', { name: 'Not now' }).tap();
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');

  await app.allowWrites();
  await page.getByRole('button', { name: 'Not now' }).tap();
  await expect(page.getByRole('tab', { name: 'Day' })).toBeVisible();
  expect(await app.queryDatabase(CATEGORY_NAMES_QUERY)).toHaveLength(7);
});

test('the back button returns to the previous step', async ({ openApp, page }) => {
  await openApp({ scenario: 'first-launch' });
  await goToLastStep(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('heading', { name: 'Pick your colors' })).toBeVisible();
});
