import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const getLevel = (page: Page, name: string) => page.getByRole('radio', { name: new RegExp(`^${name}(, Premium)?$`) });

async function openReport(page: Page, level: string) {
  await page.getByRole('tab', { name: 'Reports' }).tap();
  await getLevel(page, level).tap();
}

test('the score on Day opens that date’s report with the same score', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await openReport(page, 'Week');
  await page.getByRole('tab', { name: 'Day' }).tap();
  await page.getByRole('radio', { name: /^Tue, Jan 12/ }).tap();
  const score = await page.getByTestId('score').textContent();
  await getButton(page, `${score} Score`).tap();
  await expect(getButton(page, 'Tue, Jan 12')).toBeVisible();
  await expect(page.getByRole('img', { name: `Score ${score} of 100` })).toBeVisible();
});

test('the charts tap through from a year to a day', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo', plan: 'premium' });
  await openReport(page, 'Year');
  await getButton(page, 'Previous').tap();
  await getButton(page, /^December 2026, score/).tap();
  await getButton(page, /^Dec 14 – 20, score/).tap();
  await getButton(page, /^Tue, Dec 15, score/).tap();
  await expect(getLevel(page, 'Day')).toBeChecked();
  await expect(getButton(page, 'Tue, Dec 15, 2026')).toBeVisible();
});

test('stepping into the current week does not select a future day', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await openReport(page, 'Week');
  await getButton(page, 'Previous').tap();
  await getButton(page, /^Sun, Jan 10, score/).tap();
  await getLevel(page, 'Week').tap();
  await getButton(page, 'Next').tap();
  await getLevel(page, 'Day').tap();
  await expect(getButton(page, 'Wed, Jan 13')).toBeVisible();
});

test('a week’s average leaves out its planned days', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo', plan: 'free' });
  await openReport(page, 'Week');
  await expect(page.getByText('From 3 recorded days')).toBeVisible();
});

test('a week is compared with the week before', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo', plan: 'free' });
  await openReport(page, 'Week');
  await expect(page.getByText(/(above|below|Same as) the week before/)).toBeVisible();
});

test('a week report shows the time toward a weekly total', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await openReport(page, 'Week');
  await getButton(page, 'Previous').tap();
  await expect(getButton(page, /^Exercise 5h a week \d+h( \d+m)? Reached Met$/)).toBeVisible();
});

test('Month opens the paywall for a free user', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo', plan: 'free' });
  await openReport(page, 'Month');
  await expect(page.getByRole('dialog', { name: 'Hinowa Premium' })).toBeVisible();
  await expect(page.getByText('Score by week')).toHaveCount(0);
});

test('an open month report locks when premium lapses', async ({ openApp, page }) => {
  const app = await openApp({ scenario: 'demo', plan: 'premium', offline: true });
  await openReport(page, 'Month');
  await expect(page.getByText('Score by week')).toBeVisible();
  await app.setNow('2029-01-13T14:20');
  await expect(getButton(page, 'See Premium')).toBeVisible();
});

test('today’s report follows the day when it rolls over', async ({ openApp, page }) => {
  const app = await openApp({ scenario: 'demo', now: '2027-01-13T23:59' });
  await openReport(page, 'Day');
  await app.advanceMinutes(1);
  await expect(getButton(page, 'Thu, Jan 14')).toBeVisible();
});

test('the daily report logs the mood', async ({ openApp, page }) => {
  const app = await openApp();
  await openReport(page, 'Day');
  await page.getByRole('radio', { name: 'Mood: Good' }).filter({ visible: true }).tap();
  await expect.poll(() => app.queryDatabase('SELECT * FROM moods')).toEqual([{ date: '2027-01-13', level: 3 }]);
});

test('an empty week leads to Day', async ({ openApp, page }) => {
  await openApp();
  await openReport(page, 'Week');
  await expect(page.getByText('Nothing recorded this week')).toBeVisible();
  await getButton(page, 'Add blocks').tap();
  await expect(page.getByRole('tab', { name: 'Day' })).toHaveAttribute('aria-selected', 'true');
});
