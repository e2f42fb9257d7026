import type { Page } from '@playwright/test';
import { createHourlyBlocksSql } from '../tests/support/hourly-blocks-sql';
import { addBlock } from './support/day';
import { expect, test } from './support/fixtures';
import { dragBy } from './support/touch';

const LAST_WEEK = 'Jan 7 – 13';
const LAST_MONTH = 'Dec 15 – Jan 13';

function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).tap();
}

function selectPeriod(page: Page, name: string) {
  return page.getByRole('radio', { name }).tap();
}

function getHeatmapRows(page: Page) {
  return page.getByRole('img', { name: /^\w{3}, \w{3} \d+, \d{4}/ });
}

function tapSecondHour(page: Page, dateLabel: string) {
  return page.getByRole('img', { name: dateLabel }).tap({ position: { x: 74, y: 10 } });
}

test.describe('a free user', () => {
  test.beforeEach(async ({ openApp, page }) => {
    await openApp({ scenario: 'demo', plan: 'free' });
    await selectTab(page, 'Analytics');
  });

  test('acceptance 8: gets the paywall on Month', async ({ page }) => {
    await selectPeriod(page, 'Month, Premium');

    await expect(page.getByRole('dialog', { name: /Premium/ })).toBeVisible();
    await expect(page.getByText(LAST_WEEK)).toBeAttached();
  });

  test('gets the paywall on an earlier week', async ({ page }) => {
    await page.getByRole('button', { name: 'Previous period, Premium' }).tap();

    await expect(page.getByRole('dialog', { name: /Premium/ })).toBeVisible();
    await expect(page.getByText(LAST_WEEK)).toBeAttached();
  });

  test('sees the ad banner', async ({ page }) => {
    await expect(page.getByText('Advertisement')).toBeVisible();
  });
});

test('acceptance 8: Month shows a premium user 30 days', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo', plan: 'premium' });
  await selectTab(page, 'Analytics');

  await selectPeriod(page, 'Month');

  await expect(page.getByText(LAST_MONTH)).toBeVisible();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuemax', '30');
  await selectTab(page, 'Time Slots');
  await expect(getHeatmapRows(page)).toHaveCount(30);
});

test('a long range falls back to the last 7 days when premium lapses', async ({ openApp, page }) => {
  const app = await openApp({ scenario: 'demo', plan: 'premium' });
  await selectTab(page, 'Analytics');
  await selectPeriod(page, 'Month');

  await app.setNow('2028-03-10T09:00');

  await expect(page.getByText('Premium has ended')).toBeVisible();
  await expect(page.getByText('Mar 4 – 10')).toBeVisible();
});

test('the trend starts with the four categories that have the most time', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });

  await selectTab(page, 'Analytics');

  const rows = page.getByRole('checkbox', { name: /in total/, checked: true });
  await expect(rows).toContainText(['Sleep', 'Work', 'Meals', 'Study']);
});

test('a chart tab is selected before its chart replaces the previous one', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await selectTab(page, 'Analytics');
  await page.getByRole('slider').waitFor();

  const firstCommit = await page.getByRole('tab', { name: 'Allocation' }).evaluate(async (tab: HTMLElement) => {
    tab.click();
    // React commits the urgent update of a click in a microtask.
    await Promise.resolve();
    return { isSelected: tab.ariaSelected, hasTrend: document.querySelector('[role=slider]') !== null };
  });

  expect(firstCommit).toEqual({ isSelected: 'true', hasTrend: true });
});

test('Allocation shows no change from a period without blocks', async ({ openApp, page }) => {
  const app = await openApp();
  await app.queryDatabase(createHourlyBlocksSql(7, 2));
  await selectTab(page, 'Analytics');

  await selectTab(page, 'Allocation');

  await expect(page.getByRole('group', { name: 'Work, 14h, 8%', exact: true })).toBeVisible();
});

test('an empty period does not blame the weekday filter', async ({ openApp, page }) => {
  const app = await openApp();
  await app.queryDatabase(createHourlyBlocksSql(1, 1));
  await app.setNow('2027-01-20T09:00');
  await selectTab(page, 'Analytics');

  await page.getByRole('checkbox', { name: 'Monday' }).tap();

  await expect(page.getByText('Nothing recorded in this period')).toBeVisible();
});

test('a block that is added on Day replaces the empty state', async ({ openApp, page }) => {
  await openApp();
  await selectTab(page, 'Analytics');
  await page.getByRole('button', { name: 'Plan today' }).tap();

  await addBlock(page, { hour: 9, duration: '3h' });
  await selectTab(page, 'Analytics');

  await expect(page.getByRole('checkbox', { name: 'Work, 3h in total, 26m a day' })).toBeChecked();
});

test.describe('with 2 hours of Work on each of the last 10 days', () => {
  test.beforeEach(async ({ openApp, page }) => {
    const app = await openApp({ plan: 'premium', dayStartHour: 5 });
    await app.queryDatabase(createHourlyBlocksSql(10, 2));
    await selectTab(page, 'Analytics');
  });

  test('stepping back shows the week before', async ({ page }) => {
    await page.getByRole('button', { name: 'Previous period' }).tap();

    await expect(page.getByText('Dec 31 – Jan 6')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Work, 6h in total' })).toBeVisible();
  });

  test('the line is redrawn for a period with the same value axis', async ({ page }) => {
    const line = page.getByRole('slider').locator('path[stroke-width="2"]');
    const initialPath = await line.getAttribute('d');

    await page.getByRole('button', { name: 'Previous period' }).tap();

    await expect(line).not.toHaveAttribute('d', initialPath!);
  });

  test('dragging across the trend shows the values of the visible series', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Unrecorded' }).tap();

    await dragBy(page, page.getByRole('slider'), { x: -150 });

    await expect(page.getByRole('slider')).toContainText('Thu, Jan 7Unrecorded22hWork2h');
  });

  test('the weekday filter applies to both periods and to unrecorded time', async ({ page }) => {
    await selectTab(page, 'Allocation');

    await page.getByRole('checkbox', { name: 'Monday' }).tap();

    await expect(page.getByRole('group', { name: 'Work, 12h, 8%, +8h' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Unrecorded, 132h, 92%, −8h' })).toBeVisible();
  });

  test('the busiest hour is a clock time', async ({ page }) => {
    await selectTab(page, 'Time Slots');

    await expect(page.getByText('Busiest hour').locator('..')).toContainText('05:00 – 06:00');
  });

  test('the heatmap starts with the latest date', async ({ page }) => {
    await selectTab(page, 'Time Slots');

    await expect(getHeatmapRows(page).first()).toHaveAccessibleName(/^Wed, Jan 13/);
  });

  test('a heatmap cell shows its minutes', async ({ page }) => {
    await selectTab(page, 'Time Slots');

    await tapSecondHour(page, 'Sat, Jan 9, 2027');

    await expect(page.getByText('60mSat, Jan 906:00 – 07:00')).toBeVisible();
  });

  test('a heatmap cell leads to its day', async ({ page }) => {
    await selectTab(page, 'Time Slots');
    await tapSecondHour(page, 'Sat, Jan 9, 2027');

    await page.getByRole('button', { name: 'Open day' }).tap();

    await expect(page.getByRole('radio', { name: /Sat, Jan 9/ })).toBeChecked();
  });

  test('two taps in the calendar choose a custom range', async ({ page }) => {
    await selectPeriod(page, 'Custom');
    const sheet = page.getByRole('dialog', { name: 'Custom range' });

    await sheet.getByRole('radio', { name: 'Sat, Jan 2', exact: true }).tap();
    await sheet.getByRole('radio', { name: 'Tue, Jan 5' }).tap();
    await sheet.getByRole('button', { name: 'Show 4 days' }).tap();

    await expect(page.getByRole('checkbox', { name: 'Work, 4h in total, 1h a day' })).toBeVisible();
  });

  test('a custom range over ten years is refused', async ({ page }) => {
    await selectPeriod(page, 'Custom');
    const sheet = page.getByRole('dialog', { name: 'Custom range' });

    for (let year = 0; year < 10; year += 1) await sheet.getByRole('button', { name: 'Previous year' }).tap();
    await sheet.getByRole('radio', { name: 'Fri, Jan 13' }).tap();

    await expect(sheet.getByRole('alert')).toHaveText('Choose a range of 10 years or less.');
    await expect(sheet.getByRole('button', { name: /^Show/ })).toBeDisabled();
  });
});

test('an archived category stays in a period where it has time', async ({ openApp, page }) => {
  const app = await openApp();
  await app.queryDatabase(createHourlyBlocksSql(1, 1));
  await app.queryDatabase(`UPDATE categories SET archived = 1 WHERE id = 'work'`);
  await app.relaunch();

  await selectTab(page, 'Analytics');

  await expect(page.getByRole('checkbox', { name: 'Work, 1h in total' })).toContainText('Archived');
});

test.describe('with 1,825 days of twelve one-hour blocks', () => {
  test.beforeEach(async ({ openApp, page }) => {
    const app = await openApp({ plan: 'premium' });
    await app.queryDatabase(createHourlyBlocksSql(1825, 12));
    await selectTab(page, 'Analytics');
    await selectPeriod(page, 'Custom');
    await page.getByRole('button', { name: 'All time' }).tap();
    await page.getByRole('button', { name: 'Show 1,825 days' }).tap();
  });

  test('21,900 hours are recorded and 21,900 are not', async ({ page }) => {
    await selectTab(page, 'Allocation');

    await expect(page.getByRole('group', { name: 'Total recorded, 21,900h, 50%' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Unrecorded, 21,900h, 50%' })).toBeVisible();
  });

  test('the heatmap mounts only the months near the viewport', async ({ page }) => {
    await selectTab(page, 'Time Slots');

    await expect(page.getByRole('heading', { name: 'October 2026' })).toBeAttached();
    expect(await getHeatmapRows(page).count()).toBeLessThan(365);
  });
});
