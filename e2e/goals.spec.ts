import type { Page } from '@playwright/test';
import { addBlock, draftBlock, pressStepper } from './support/day';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

type NewGoal = { category: string; type: string; value: string };

/** Starts on the Goals screen. */
async function draftGoal(page: Page, { category, type, value }: NewGoal) {
  await getButton(page, 'Add a goal').tap();
  const editor = page.getByRole('dialog', { name: 'New goal' });
  await editor.getByRole('radio', { name: category, exact: true }).tap();
  await editor.getByRole('radio', { name: type, exact: true }).tap();
  await editor.getByRole('button', { name: value, exact: true }).tap();
  return editor;
}

async function saveGoal(page: Page) {
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

/** Starts and ends on Day. */
async function addGoal(page: Page, goal: NewGoal) {
  await getButton(page, 'Goals').tap();
  await draftGoal(page, goal);
  await saveGoal(page);
  await getButton(page, 'Back').tap();
}

/** Opens the demo's "Study at least 2h", which is met today and yesterday. */
async function openStudyGoal(page: Page) {
  await getButton(page, 'Goals').tap();
  await getButton(page, /^At least 2h/)
    .first()
    .tap();
}

test('acceptance 4: 1h of Study against a 2h goal is unmet and scores 1', async ({ openApp, page }) => {
  await openApp();
  await addGoal(page, { category: 'Study', type: 'At least', value: '2h' });
  await addBlock(page, { hour: 9, duration: '1h', category: 'Study' });
  await expect(page.getByTestId('score')).toHaveText('1');

  await page.getByRole('tab', { name: 'Reports' }).tap();
  await expect(page.getByRole('img', { name: 'Score 1 of 100' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Goals met: 0 of 1' })).toBeVisible();
  await expect(getButton(page, /^Study At least 2h 1h 1h to go/)).toBeVisible();
});

test('a starter goal is added with one tap', async ({ openApp, page }) => {
  await openApp();
  await getButton(page, 'Goals').tap();
  await getButton(page, /Study/).tap();
  await expect(page.getByText('0 of 1 on track today')).toBeVisible();
});

test('a goal that is met by a later block is Planned until that block ends', async ({ openApp, page }) => {
  const app = await openApp({ now: '2027-01-13T09:59' });
  await addGoal(page, { category: 'Study', type: 'At least', value: '1h' });
  await addBlock(page, { hour: 9, duration: '1h', category: 'Study' });
  await getButton(page, 'Goals').tap();
  await expect(getButton(page, 'At least 1h Daily 1h Planned')).toBeVisible();
  await app.advanceMinutes(1);
  await expect(getButton(page, 'At least 1h Daily 1h Reached')).toBeVisible();
});

test('a goal survives a relaunch', async ({ openApp, page }) => {
  const app = await openApp();
  await addGoal(page, { category: 'Study', type: 'At least', value: '1h' });
  await app.relaunch();
  await getButton(page, 'Goals').tap();
  await expect(getButton(page, /^At least 1h Daily/)).toBeVisible();
});

test('the editor reads the goal back as a sentence', async ({ openApp, page }) => {
  await openApp({ dayStartHour: 5 });
  await getButton(page, 'Goals').tap();
  const editor = await draftGoal(page, { category: 'Work', type: 'End by', value: '18:00' });
  await editor.getByRole('radio', { name: 'Weekdays' }).tap();
  await editor.getByRole('checkbox', { name: 'Friday' }).tap();
  await expect(editor.getByText('Finish Work by 18:00 on Mon, Tue, Wed, Thu.')).toBeVisible();
});

test('the time picker sets the time of a goal', async ({ openApp, page }) => {
  await openApp({ dayStartHour: 5 });
  await getButton(page, 'Goals').tap();
  const editor = await draftGoal(page, { category: 'Work', type: 'End by', value: '18:00' });
  await getButton(page, 'Choose Time: 18:00').tap();
  const picker = page.getByRole('dialog', { name: 'Time' });
  for (const name of ['01', ':30']) await picker.getByRole('radio', { name, exact: true }).tap();
  await expect(editor.getByText('Finish Work by 01:30 every day.')).toBeVisible();
});

test('the editor points out a limit below a minimum', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await getButton(page, 'Goals').tap();
  const editor = await draftGoal(page, { category: 'Study', type: 'At most', value: '1h' });
  await expect(editor.getByRole('alert')).toHaveText('A minimum of 2h and a limit of 1h can’t both be met.');
});

test('a goal without days cannot be saved', async ({ openApp, page }) => {
  await openApp();
  await getButton(page, 'Goals').tap();
  const editor = await draftGoal(page, { category: 'Study', type: 'At least', value: '1h' });
  await editor.getByRole('radio', { name: 'Weekends' }).tap();
  for (const name of ['Saturday', 'Sunday']) await editor.getByRole('checkbox', { name }).tap();
  await expect(editor.getByRole('alert')).toHaveText('Choose at least one day.');
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('a failed save keeps the editor open and says so', async ({ openApp, page }) => {
  const app = await openApp();
  await getButton(page, 'Goals').tap();
  const editor = await draftGoal(page, { category: 'Study', type: 'At least', value: '2h' });
  await app.failWrites();
  await getButton(page, 'Save').tap();
  await expect(editor.getByRole('alert')).toContainText('Couldn’t save');
});

test('a goal with an earlier start date has results since then', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await getButton(page, 'Goals').tap();
  await draftGoal(page, { category: 'Meals', type: 'At least', value: '30m' });
  await getButton(page, /^Counts from/).tap();
  await page.getByRole('dialog', { name: 'Counts from' }).getByRole('radio', { name: 'Mon, Jan 11' }).tap();
  await saveGoal(page);
  await getButton(page, /^At least 30m/).tap();
  await expect(page.getByText('Met 3 of 3 days')).toBeVisible();
});

test('an edit applies from today and leaves yesterday met', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await openStudyGoal(page);
  await getButton(page, 'Edit').tap();
  await getButton(page, '7h').tap();
  await saveGoal(page);
  await expect(page.getByRole('radio', { name: 'Wed, Jan 13, In progress' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Tue, Jan 12, Met' })).toBeVisible();
});

test('a paused goal leaves today’s count', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await openStudyGoal(page);
  await getButton(page, 'Pause goal').tap();
  await getButton(page, 'Back').tap();
  await expect(page.getByText('2 of 3 on track today')).toBeVisible();
});

test('a deleted goal comes back with Undo', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await openStudyGoal(page);
  await getButton(page, 'Delete goal').tap();
  await expect(page.getByText('2 of 3 on track today')).toBeVisible();
  await getButton(page, 'Undo').tap();
  await expect(page.getByText('3 of 4 on track today')).toBeVisible();
});

test('the detail names the weekday on which the goal is missed', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await openStudyGoal(page);
  await expect(page.getByText('You missed this goal on all 4 Fridays.')).toBeVisible();
});

test('the block editor says when the draft reaches a goal', async ({ openApp, page }) => {
  await openApp();
  await addGoal(page, { category: 'Study', type: 'At least', value: '2h' });
  const editor = await draftBlock(page, { hour: 9, duration: '1h', category: 'Study' });
  await expect(editor.getByText('1h short of your 2h goal')).toBeVisible();
  await editor.getByRole('radio', { name: '2h', exact: true }).tap();
  await expect(editor.getByText('Reaches your 2h goal')).toBeVisible();
});

test('the block editor says when the draft exceeds a limit', async ({ openApp, page }) => {
  await openApp();
  await addGoal(page, { category: 'Free time', type: 'At most', value: '1h' });
  const editor = await draftBlock(page, { hour: 9, duration: '1h', category: 'Free time' });
  await pressStepper(page, 'Increase End', 2);
  await expect(editor.getByText('10m over your limit')).toBeVisible();
});

test('the list shows by how much a limit is exceeded', async ({ openApp, page }) => {
  await openApp();
  await addGoal(page, { category: 'Free time', type: 'At most', value: '1h' });
  await addBlock(page, { hour: 9, duration: '3h', category: 'Free time' });
  await getButton(page, 'Goals').tap();
  await expect(getButton(page, 'At most 1h Daily 3h 2h over')).toBeVisible();
});
