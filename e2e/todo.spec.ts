import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { dragBy, startTouch } from './support/touch';

const FIRST_TODO = 'Send the sprint summary';
const TRIAL_END = '2027-01-27T14:20';

function openTodoTab(page: Page) {
  return page.getByRole('tab', { name: 'ToDo' }).tap();
}

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap();
}

function getCheckbox(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

function getPaywall(page: Page) {
  return page.getByRole('dialog', { name: 'Hinowa Premium' });
}

async function openComposer(page: Page) {
  await openTodoTab(page);
  await tapButton(page, 'Add a ToDo to Work');
  return page.getByRole('textbox', { name: 'New ToDo' });
}

test('acceptance 7: 15 days after install, ToDos are readable and adding opens the paywall', async ({
  openApp,
  page,
}) => {
  const app = await openApp({ scenario: 'demo', plan: 'trial' });
  await app.relaunch({ now: '2027-01-28T14:20' });
  await openTodoTab(page);
  await expect(page.getByText(FIRST_TODO)).toBeVisible();
  await expect(page.getByText('Read-only without Premium')).toBeVisible();
  await tapButton(page, 'Add a ToDo');
  await expect(getPaywall(page)).toContainText('Keep your ToDo lists going');
});

test('the trial line counts the days left', async ({ openApp, page }) => {
  const app = await openApp();
  await openTodoTab(page);
  await expect(page.getByText('14 days left in your free trial')).toBeVisible();
  await app.setNow('2027-01-27T14:19');
  await expect(page.getByText('1 day left in your free trial')).toBeVisible();
});

test('the first ToDo creates a group and survives a relaunch', async ({ openApp, page }) => {
  const app = await openApp();
  await openTodoTab(page);
  await tapButton(page, 'Add a ToDo');
  await page.getByRole('textbox').fill('Buy stamps');
  await tapButton(page, 'Save');
  await expect(getCheckbox(page, 'Buy stamps')).toBeVisible();
  await app.relaunch();
  await openTodoTab(page);
  await expect(page.getByRole('button', { name: 'My ToDos, 1 open' })).toBeVisible();
});

test('inline add keeps the focus for the next ToDo', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  const input = await openComposer(page);
  await page.keyboard.type('One\nTwo\n');
  await expect(page.getByRole('group')).toContainText(['Two', 'One', FIRST_TODO]);
  await expect(input).toBeFocused();
});

test('confirming a Japanese conversion does not submit', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  const input = await openComposer(page);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', { text: 'べんきょう', selectionStart: 5, selectionEnd: 5 });
  await session.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 229 });
  await session.send('Input.insertText', { text: '勉強' });
  await expect(input).toHaveValue('勉強');
  await expect(getCheckbox(page, 'べんきょう')).toBeHidden();
});

test('an over-long ToDo is kept whole, with a counter and a message', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  const input = await openComposer(page);
  await input.fill('a'.repeat(201));
  await input.press('Enter');
  await expect(page.getByText('201/200')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('Keep this to 200 characters or fewer.');
  await expect(input).toHaveValue('a'.repeat(201));
});

test('a failed inline add shows the error and keeps the text', async ({ openApp, page }) => {
  const app = await openApp({ scenario: 'demo' });
  const input = await openComposer(page);
  await app.failWrites();
  await page.keyboard.type('Buy stamps\n');
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await expect(input).toHaveValue('Buy stamps');
});

test('a ToDo typed as the trial ends is added after the purchase', async ({ openApp, page }) => {
  const app = await openApp({ scenario: 'demo' });
  const input = await openComposer(page);
  await input.fill('Buy stamps');
  await app.setNow(TRIAL_END);
  await input.press('Enter');
  await getPaywall(page).getByRole('button', { name: 'Continue' }).tap();
  await expect(getCheckbox(page, 'Buy stamps')).toBeVisible();
});

test('a checked ToDo stays in place until the user leaves the tab', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await openTodoTab(page);
  await getCheckbox(page, FIRST_TODO).tap();
  await expect(getCheckbox(page, FIRST_TODO)).toBeChecked();
  await page.getByRole('tab', { name: 'Memo' }).tap();
  await openTodoTab(page);
  await expect(page.getByRole('button', { name: '2 completed' })).toBeVisible();
});

test('the editor changes the text, the date and the group', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await openTodoTab(page);
  await tapButton(page, 'Call the dentist');
  await page.getByRole('textbox').fill('Call the tutor');
  await page.getByRole('radio', { name: 'Tomorrow' }).tap();
  await page.getByRole('radio', { name: 'Work' }).tap();
  await tapButton(page, 'Save');
  await expect(page.getByRole('group').first()).toHaveText('Call the tutorTomorrow');
});

test('Undo brings back a deleted ToDo', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await openTodoTab(page);
  await tapButton(page, 'Call the dentist');
  await tapButton(page, 'Delete');
  await expect(page.getByText('ToDo deleted')).toBeVisible();
  await expect(getCheckbox(page, 'Call the dentist')).toBeHidden();
  await tapButton(page, 'Undo');
  await expect(getCheckbox(page, 'Call the dentist')).toBeVisible();
});

test('a new group opens ready for its first ToDo', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await openTodoTab(page);
  await tapButton(page, 'New group');
  await page.getByRole('textbox').fill('Trip');
  await tapButton(page, 'Save');
  await expect(page.getByRole('textbox', { name: 'New ToDo' })).toBeFocused();
  await page.keyboard.type('Passport\n');
  await expect(page.getByRole('button', { name: 'Trip, 1 open' })).toBeVisible();
});

test("a group's menu renames and moves it", async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await openTodoTab(page);
  await tapButton(page, 'Options for Study');
  await tapButton(page, 'Rename');
  await page.getByRole('textbox').fill('Exam');
  await tapButton(page, 'Save');
  await tapButton(page, 'Options for Exam');
  await tapButton(page, 'Move up');
  await expect(page.getByRole('button', { name: /\d open$/ })).toContainText(['Exam', 'Work', 'Home']);
});

test('dragging reorders a ToDo', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await openTodoTab(page);
  await dragBy(page, page.getByTestId('drag-handle').first(), { y: 55 });
  await expect(page.getByRole('group').nth(1)).toContainText(FIRST_TODO);
});

test('the dragged ToDo follows the finger', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await openTodoTab(page);
  const rowBox = await page.getByRole('group').first().boundingBox();
  const touch = await startTouch(page, page.getByTestId('drag-handle').first());
  await touch.moveBy({ y: 40 });
  await expect
    .poll(async () => (await page.getByTestId('drag-overlay').boundingBox())?.y)
    .toBeCloseTo(rowBox!.y + 40, 0);
});

test('dragging past a heading moves a ToDo to that group', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await openTodoTab(page);
  const handles = page.getByTestId('drag-handle');
  const touch = await startTouch(page, handles.first());
  await touch.moveTo(handles.nth(3));
  await touch.release();
  await expect(page.getByRole('button', { name: 'Study, 3 open' })).toBeVisible();
});

test('holding a dragged ToDo at the edge scrolls the list', async ({ openApp, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ scenario: 'crowded' });
  await openTodoTab(page);
  const touch = await startTouch(page, page.getByTestId('drag-handle').first());
  await touch.moveTo({ x: 290, y: 520 });
  await expect(page.getByText('Call the dentist')).toBeInViewport();
  await touch.release();
  await expect(page.getByRole('button', { name: /^1 .*, 2 open$/ })).toBeAttached();
});

test("Day leads to that date's ToDos", async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await tapButton(page, `ToDo ${FIRST_TODO} 0 of 3 done`);
  await expect(page.getByRole('group')).toHaveText([FIRST_TODO, 'Review 30 flashcards', 'Buy coffee beans']);
});

test('2,000 ToDos mount only the rows near the screen', async ({ openApp, page }) => {
  await openApp({ scenario: 'ten-years', storage: undefined });
  await openTodoTab(page);
  await page.getByRole('button', { name: '660 completed' }).first().tap();
  await expect(page.getByRole('checkbox', { checked: true }).nth(20)).toBeAttached();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(150);
});

test("a new ToDo does not go into a template's group", async ({ openApp, page }) => {
  const app = await openApp();
  await app.queryDatabase(`INSERT INTO todoGroups VALUES ('group', 'Workday', 0)`);
  await openTodoTab(page);
  await page.getByRole('button', { name: 'Add a ToDo', exact: true }).last().tap();
  await page.getByRole('textbox').fill('Buy stamps');
  await tapButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'My ToDos, 1 open' })).toBeVisible();
});

test('a ToDo saved to a collapsed group expands it', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await openTodoTab(page);
  await tapButton(page, 'Work, 3 open');
  await tapButton(page, 'Add a ToDo');
  await page.getByRole('textbox').fill('Buy stamps');
  await tapButton(page, 'Save');
  await expect(getCheckbox(page, 'Buy stamps')).toBeVisible();
});
