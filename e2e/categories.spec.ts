import type { Page } from '@playwright/test';
import type { AppDriver } from './support/app-driver';
import { draftBlock } from './support/day';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openSettings } from './support/settings';
import { dragBy } from './support/touch';

async function openCategories(page: Page) {
  await openSettings(page);
  await page.getByRole('button', { name: 'Categories' }).tap();
}

async function addCategory(page: Page, name: string) {
  await getButton(page, 'Add category').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save').tap();
}

async function archiveCategory(page: Page, name: string) {
  await getButton(page, name).tap();
  await getButton(page, 'Delete category').tap();
  await getButton(page, 'Archive').tap();
}

async function openBlockEditor(app: AppDriver, page: Page) {
  await app.relaunch();
  return draftBlock(page, { hour: 9 });
}

test('a new category is offered in the block editor', async ({ openApp, page }) => {
  const app = await openApp();
  await openCategories(page);
  await addCategory(page, 'Commute');
  await expect(getButton(page, 'Commute')).toBeVisible();

  const editor = await openBlockEditor(app, page);
  await expect(editor.getByRole('radio', { name: 'Commute' })).toBeVisible();
});

test('a duplicate name is refused beside the field', async ({ openApp, page }) => {
  await openApp();
  await openCategories(page);
  await addCategory(page, 'work');
  await expect(page.getByRole('alert')).toHaveText('“Work” already exists.');
});

test('a category is renamed and recolored', async ({ openApp, page }) => {
  const app = await openApp();
  await openCategories(page);
  await getButton(page, 'Work').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Office');
  await page.getByRole('radio', { name: 'Color 9' }).tap();
  await getButton(page, 'Save').tap();

  await expect(getButton(page, 'Office')).toBeVisible();
  expect(await app.queryDatabase(`SELECT colorIndex FROM categories WHERE id = 'work'`)).toEqual([{ colorIndex: 8 }]);
});

test('dragging the handle reorders the categories', async ({ openApp, page }) => {
  const app = await openApp();
  await openCategories(page);
  await getButton(page, 'Reorder Work').tap({ trial: true });
  await dragBy(page, getButton(page, 'Reorder Work'), { y: 105 }, { longPress: true });

  await expect
    .poll(() => app.queryDatabase('SELECT name FROM categories ORDER BY sortOrder LIMIT 3'))
    .toEqual([{ name: 'Study' }, { name: 'Side project' }, { name: 'Work' }]);
});

test('an unused category is deleted, and Undo brings it back', async ({ openApp, page }) => {
  await openApp({ scenario: 'categories-only' });
  await openCategories(page);
  await getButton(page, 'Study').tap();
  await getButton(page, 'Delete category').tap();
  await expect(page.getByText('Deleted “Study”')).toBeVisible();
  await expect(getButton(page, 'Study')).toBeHidden();

  await getButton(page, 'Undo').tap();
  await expect(getButton(page, 'Study')).toBeVisible();
});

test('an archived category leaves the block editor', async ({ openApp, page }) => {
  const app = await openApp();
  await openCategories(page);
  await archiveCategory(page, 'Study');
  await expect(getButton(page, 'Study Restore')).toBeVisible();

  const editor = await openBlockEditor(app, page);
  await expect(editor.getByRole('radio', { name: 'Work', exact: true })).toBeVisible();
  await expect(editor.getByRole('radio', { name: 'Study', exact: true })).toBeHidden();
});

test('an archived category can be restored', async ({ openApp, page }) => {
  await openApp();
  await openCategories(page);
  await archiveCategory(page, 'Study');
  await getButton(page, 'Study Restore').tap();
  await expect(getButton(page, 'Reorder Study')).toBeVisible();
});
