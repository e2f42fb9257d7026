import type { Page } from '@playwright/test';
import { saveBlock, tapRing } from './support/day';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const getGymRow = (page: Page) => page.getByRole('button', { name: /^Gym/ });

test.beforeEach(async ({ openApp, page }) => {
  await openApp();
  await getButton(page, 'Menu').tap();
  await getButton(page, 'Presets').tap();
});

test('a new preset appears in the block editor', async ({ page }) => {
  await getButton(page, 'New preset').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Piano');
  await page.getByRole('radio', { name: '30m' }).tap();
  await saveBlock(page);
  await getButton(page, 'Back').tap();
  await tapRing(page, '17:30');
  await expect(getButton(page, 'Piano · 30m')).toBeVisible();
});

test('the list shows an edited duration', async ({ page }) => {
  await getGymRow(page).tap();
  await getButton(page, /^Increase Duration/).tap();
  await saveBlock(page);
  await expect(getGymRow(page)).toContainText('1h 5m');
});

test('Undo brings back a deleted preset', async ({ page }) => {
  await getGymRow(page).tap();
  await getButton(page, 'Delete').tap();
  await expect(page.getByRole('status')).toContainText('Deleted “Gym”');
  await expect(getGymRow(page)).toBeHidden();
  await getButton(page, 'Undo').tap();
  await expect(getGymRow(page)).toBeVisible();
});
