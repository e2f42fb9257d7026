import type { Page } from '@playwright/test';
import { signIn, stubError, stubResponse } from './support/account';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { createEmailAddress } from './support/mail-inbox';

const WRITTEN_LABEL = 'Written by AI';
const OUTDATED_LABEL = 'Your data has changed since this was written.';

test.use({ defaultParameters: { scenario: 'demo', plan: 'premium' } });

const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).tap();

async function openSignedInReport(page: Page) {
  await openTab(page, 'Reports');
  await signIn(page, createEmailAddress());
}

async function writeFirstReview(page: Page) {
  await openSignedInReport(page);
  await getButton(page, 'Write review').tap();
  await getButton(page, 'Agree and continue').tap();
  await expect(page.getByText(WRITTEN_LABEL)).toBeVisible();
}

test('acceptance 9: Regenerate while offline shows "Needs a connection"', async ({ openApp, page }) => {
  const app = await openApp();
  await writeFirstReview(page);
  await app.setOffline(true);
  await getButton(page, 'Regenerate').tap();
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await expect(page.getByText(WRITTEN_LABEL)).toBeVisible();

  await app.setOffline(false);
  await getButton(page, 'Try again').tap();
  await expect(page.getByText('Needs a connection')).toBeHidden();
});

test('a comment is read from the cache after an offline relaunch', async ({ openApp, page }) => {
  const app = await openApp();
  await writeFirstReview(page);
  const [comment] = await app.queryDatabase('SELECT text FROM aiComments');
  await app.relaunch({ offline: true });
  await openTab(page, 'Reports');
  await expect(page.getByText(String(comment!.text))).toBeVisible();
});

test('the server accepts every period, and consent is asked only once', async ({ openApp, page }) => {
  await openApp({ scenario: 'crowded', dayStartHour: 5 });
  await writeFirstReview(page);
  for (const level of ['Week', 'Month', 'Year']) {
    await page.getByText(level, { exact: true }).tap();
    await getButton(page, 'Write review').tap();
    await expect(page.getByText(WRITTEN_LABEL)).toBeVisible();
  }
});

test('a goal gets a bottleneck analysis', async ({ openApp, page }) => {
  await openApp();
  await openSignedInReport(page);
  await page.getByRole('button', { name: /Study/ }).first().tap();
  await getButton(page, 'Analyze bottleneck').tap();
  await getButton(page, 'Agree and continue').tap();
  await expect(page.getByText(WRITTEN_LABEL)).toBeVisible();
});

test('declining consent sends nothing', async ({ openApp, page }) => {
  const paths: string[] = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  await openApp();
  await openSignedInReport(page);
  await getButton(page, 'Write review').tap();
  await getButton(page, 'Cancel').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(paths).not.toContain('/ai');
});

test('a new provider is named and needs consent again', async ({ openApp, page }) => {
  await openApp();
  await writeFirstReview(page);
  await stubResponse(page, '/ai/provider', 200, { name: 'Example Models' });
  await getButton(page, 'Regenerate').tap();
  await expect(page.getByRole('dialog')).toContainText('Example Models');
});

test('consent cannot be given until the provider is known', async ({ openApp, page }) => {
  const app = await openApp();
  await openSignedInReport(page);
  await app.setOffline(true);
  await getButton(page, 'Write review').tap();
  await expect(page.getByRole('dialog')).toContainText('Needs a connection');
  await expect(getButton(page, 'Agree and continue')).toBeHidden();

  await app.setOffline(false);
  await getButton(page, 'Try again').tap();
  await expect(getButton(page, 'Agree and continue')).toBeEnabled();
});

test('a request above the size limit says that there are too many goals', async ({ openApp, page }) => {
  await openApp();
  await writeFirstReview(page);
  await stubError(page, '/ai', 413, { code: 'payload_too_large' });
  await getButton(page, 'Regenerate').tap();
  await expect(page.getByRole('alert')).toContainText('too many goals');
});

test('a comment is marked when its data changes, until it is regenerated', async ({ openApp, page }) => {
  await openApp();
  await writeFirstReview(page);
  await openTab(page, 'Day');
  await page.getByRole('radio', { name: 'Bad' }).first().tap();
  await openTab(page, 'Reports');
  await expect(page.getByText(OUTDATED_LABEL)).toBeVisible();
  await getButton(page, 'Regenerate').tap();
  await expect(page.getByText(WRITTEN_LABEL)).toBeVisible();
});

test('a reported comment is removed', async ({ openApp, page }) => {
  await openApp();
  await writeFirstReview(page);
  await getButton(page, 'Report this comment').tap();
  await getButton(page, 'Offensive or harmful').tap();
  await expect(page.getByText('Your report was sent')).toBeVisible();
  await expect(getButton(page, 'Write review')).toBeVisible();
});

test('a used-up quota says when to try again', async ({ openApp, page }) => {
  await openApp();
  await writeFirstReview(page);
  await stubError(page, '/ai', 429, { code: 'ai_quota_exceeded', retryAfterSeconds: 9000 });
  await getButton(page, 'Regenerate').tap();
  await expect(page.getByText('daily limit for AI reviews. Try again in 3 hours.')).toBeVisible();
});

test('a free user gets the paywall', async ({ openApp, page }) => {
  await openApp({ plan: 'free' });
  await openTab(page, 'Reports');
  await getButton(page, 'Unlock with Premium').tap();
  await expect(page.getByRole('dialog')).toContainText('$23.99');
});
