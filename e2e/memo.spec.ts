import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { startTouch } from './support/touch';

function openMemoTab(page: Page) {
  return page.getByRole('tab', { name: 'Memo' }).tap();
}

function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name }).tap();
}

async function openTodayEntry(page: Page) {
  await openMemoTab(page);
  await tapButton(page, 'Write about today');
  return page.getByRole('textbox', { name: 'Journal entry' });
}

async function writeFreeMemo(page: Page, body: string) {
  await openMemoTab(page);
  await page.getByRole('radio', { name: 'Memos' }).tap();
  await tapButton(page, 'New memo');
  await page.getByRole('textbox').fill(body);
  await tapButton(page, 'Back');
}

test('a journal entry survives a killed app', async ({ openApp, page }) => {
  const app = await openApp();
  await (await openTodayEntry(page)).fill('A quiet day.\n勉強 😀');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await app.relaunch();
  await expect(await openTodayEntry(page)).toHaveValue('A quiet day.\n勉強 😀');
});

test('a memo is in the list when the editor is left at once', async ({ openApp, page }) => {
  await openApp();
  await writeFreeMemo(page, 'Trip\nPassport');
  await expect(page.getByRole('button', { name: 'Trip Wed, Jan 13 Passport' })).toBeVisible();
});

test('an untouched editor creates no memo', async ({ openApp, page }) => {
  await openApp();
  await writeFreeMemo(page, '');
  await expect(page.getByText('No memos yet')).toBeVisible();
});

test('autosave does not interrupt Japanese composition', async ({ openApp, page }) => {
  await openApp();
  const input = await openTodayEntry(page);
  await expect(input).toBeFocused();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', { text: 'べんきょう', selectionStart: 5, selectionEnd: 5 });
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await session.send('Input.insertText', { text: '勉強' });
  await expect(input).toHaveValue('勉強');
});

test('an over-long memo stays a draft, across a relaunch, until it fits', async ({ openApp, page }) => {
  const app = await openApp();
  await (await openTodayEntry(page)).fill('word '.repeat(2001));
  await expect(page.getByText('Kept as a draft')).toBeVisible();
  await app.relaunch();
  const input = await openTodayEntry(page);
  await expect(page.getByRole('alert')).toContainText('5 characters over the limit');
  await input.fill('word '.repeat(2000));
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
});

test('a failed save keeps the text and can be retried', async ({ openApp, page }) => {
  const app = await openApp();
  const input = await openTodayEntry(page);
  await app.failWrites();
  await input.fill('A quiet day.');
  await expect(page.getByRole('alert')).toContainText('Your text is still here');
  await app.allowWrites();
  await tapButton(page, 'Try again');
  await expect.poll(() => app.queryDatabase('SELECT body FROM memos')).toEqual([{ body: 'A quiet day.' }]);
});

test('leaving after a failed save asks first', async ({ openApp, page }) => {
  const app = await openApp();
  const input = await openTodayEntry(page);
  await app.failWrites();
  await input.fill('A quiet day.');
  await tapButton(page, 'Back');
  await tapButton(page, 'Keep editing');
  await expect(input).toHaveValue('A quiet day.');
});

test('text typed as the trial ends stays readable', async ({ openApp, page }) => {
  const app = await openApp();
  await (await openTodayEntry(page)).fill('Last words');
  await app.setNow('2027-01-27T14:20');
  await expect(page.getByRole('textbox')).toBeHidden();
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Jan 13, 2027 Last words/ })).toBeVisible();
});

test('after the trial, tapping the text of an entry opens the paywall', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo', plan: 'free' });
  await openMemoTab(page);
  await tapButton(page, 'Jan 12, 2027');
  await expect(page.getByRole('button', { name: 'Delete journal entry' })).toBeVisible();
  await page.touchscreen.tap(200, 400);
  await expect(page.getByRole('dialog', { name: 'Hinowa Premium' })).toContainText('Keep writing');
});

test('search finds a memo whatever the case and width', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await writeFreeMemo(page, 'Sale\nSave 50% on Tickets');
  await tapButton(page, 'Search journal and memos');
  await page.getByRole('searchbox').fill('ｔｉｃｋｅｔｓ 50%');
  await expect(page.getByRole('button', { name: /Jan \d+/ })).toHaveText([/Save 50% on Tickets/]);
});

test('Undo brings back an entry deleted in the editor', async ({ openApp, page }) => {
  await openApp();
  await (await openTodayEntry(page)).fill('A quiet day.');
  await tapButton(page, 'Delete journal entry');
  await expect(page.getByText('Start your journal')).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(page.getByRole('button', { name: 'A quiet day.' })).toBeVisible();
});

test('Undo fills an editor that is already open on that date', async ({ openApp, page }) => {
  await openApp();
  await (await openTodayEntry(page)).fill('A quiet day.');
  await tapButton(page, 'Delete journal entry');
  await tapButton(page, 'Write about today');
  await tapButton(page, 'Undo');
  await expect(page.getByRole('textbox')).toHaveValue('A quiet day.');
});

test('a notification press saves the open entry before it leaves the editor', async ({ openApp, page }) => {
  const app = await openApp();
  await (await openTodayEntry(page)).fill('A quiet day.');
  await app.pressNotification('evening:2027-01-13:0');
  await expect(page.getByRole('button', { name: 'Journal A quiet day.' })).toBeVisible();
});

test('Hide keyboard ends the editing', async ({ openApp, page }) => {
  await openApp();
  const input = await openTodayEntry(page);
  await tapButton(page, 'Hide keyboard');
  await expect(input).not.toBeFocused();
});

test('a long press deletes a memo from the list', async ({ openApp, page }) => {
  await openApp();
  await writeFreeMemo(page, 'Trip');
  const touch = await startTouch(page, page.getByRole('button', { name: 'Trip' }), { longPress: true });
  await touch.release();
  await tapButton(page, 'Delete memo');
  await expect(page.getByText('No memos yet')).toBeVisible();
});

test("Day leads to that date's journal entry and previews it", async ({ openApp, page }) => {
  await openApp();
  await tapButton(page, 'Journal Write about this day');
  await page.getByRole('textbox').fill('A quiet day.\nRain.');
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Journal A quiet day. Rain.' })).toBeVisible();
});

test('scrolling loads older entries of a ten-year journal', async ({ openApp, page }) => {
  await openApp({ scenario: 'ten-years', storage: undefined });
  await openMemoTab(page);
  await page.getByRole('heading', { name: 'January 2027' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(page.getByRole('heading', { name: 'October 2026' })).toBeAttached({ timeout: 200 });
  }).toPass();
});

test('the back button closes the search', async ({ openApp, page }) => {
  await openApp();
  await openMemoTab(page);
  await tapButton(page, 'Search journal and memos');
  await expect(page.getByRole('radio', { name: 'Journal' })).toBeHidden();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('radio', { name: 'Journal' })).toBeVisible();
});

test('the calendar marks the date of an entry and opens it', async ({ openApp, page }) => {
  await openApp();
  await (await openTodayEntry(page)).fill('A quiet day.');
  await tapButton(page, 'Back');
  await tapButton(page, 'Open a date’s journal');
  await tapButton(page, 'Wed, Jan 13, has an entry');
  await expect(page.getByRole('textbox')).toHaveValue('A quiet day.');
});
