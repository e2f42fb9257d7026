import type { Page } from '@playwright/test';
import {
  openAccountScreen,
  requestSignInCode,
  signIn,
  stubError,
  stubPendingResponse,
  stubResponse,
} from './support/account';
import type { AppDriver } from './support/app-driver';
import { addBlock } from './support/day';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { createEmailAddress, takeSignInCode } from './support/mail-inbox';

const USER_TABLES = ['categories', 'blocks', 'moods', 'goalRevisions', 'memos', 'todos', 'presets', 'templateUses'];

function readUserTables(app: AppDriver) {
  return Promise.all(USER_TABLES.map((table) => app.queryDatabase(`SELECT * FROM ${table}`)));
}

async function signInAndBackUp(page: Page) {
  const email = createEmailAddress();
  await openAccountScreen(page);
  await signIn(page, email);
  await expect(page.getByText('Last backup:')).toBeVisible();
  return email;
}

async function restoreBackup(page: Page) {
  await page.getByRole('button', { name: 'Restore from backup' }).tap();
  await getButton(page, 'Replace and restore').tap();
}

function waitForUpload(page: Page) {
  return page.waitForResponse((response) => response.request().method() === 'PUT' && response.ok());
}

async function returnToDay(page: Page) {
  await getButton(page, 'Back').last().tap();
  await getButton(page, 'Back').last().tap();
}

test('acceptance 12: after a reinstall, Restore brings back all blocks, goals and memos', async ({ openApp, page }) => {
  const app = await openApp({ scenario: 'demo', plan: 'premium' });
  const email = await signInAndBackUp(page);
  const expectedTables = await readUserTables(app);
  expect(expectedTables.map((rows) => rows.length)).not.toContain(0);

  const reinstalledApp = await openApp({ scenario: 'first-launch' });
  await getButton(page, 'I already have a backup').tap();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.keyboard.press('Enter');
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await takeSignInCode(email));
  await expect(page.getByText('We found your backup')).toBeVisible();
  await restoreBackup(page);

  await expect(page.getByText('Your backup was restored')).toBeVisible();
  expect(await readUserTables(reinstalledApp)).toEqual(expectedTables);
  const [block] = await reinstalledApp.queryDatabase(`SELECT title FROM blocks WHERE date = '2027-01-13'`);
  await expect(page.getByTestId('block-list')).toContainText(String(block!.title));
  await page.getByRole('tab', { name: 'Memo' }).tap();
  const [memo] = await reinstalledApp.queryDatabase('SELECT body FROM memos WHERE date NOT NULL ORDER BY date DESC');
  await expect(page.getByText(String(memo!.body).split('\n')[0]!).filter({ visible: true }).first()).toBeVisible();
});

test('reinstall, sign in and relaunch leave the cloud copy untouched', async ({ openApp, page }) => {
  await openApp({ scenario: 'one-week', plan: 'premium' });
  const email = await signInAndBackUp(page);

  const app = await openApp({ plan: 'premium' });
  await openAccountScreen(page);
  await signIn(page, email);
  await app.relaunch();
  await expect(page.getByText('Backup is paused')).toBeVisible();
  await openAccountScreen(page);
  await expect(page.getByText('84 blocks')).toBeVisible();
});

test('choosing this device replaces the cloud copy', async ({ openApp, page }) => {
  await openApp({ scenario: 'one-week', plan: 'premium' });
  const email = await signInAndBackUp(page);

  await openApp({ plan: 'premium' });
  await openAccountScreen(page);
  await signIn(page, email);
  await getButton(page, 'Back up this device instead').tap();
  await getButton(page, 'Replace backup').tap();
  await expect(page.getByRole('button', { name: 'Restore from backup' })).toContainText('· 0 blocks');
});

test('a block saved offline is backed up at the next launch', async ({ openApp, page }) => {
  const app = await openApp({ plan: 'premium' });
  await signInAndBackUp(page);
  await app.relaunch({ offline: true });
  await addBlock(page, { hour: 9, title: '勉強 "😀"' });

  const upload = waitForUpload(page);
  await app.relaunch();
  expect(await (await upload).json()).toMatchObject({ blockCount: 1 });
});

test('a change is backed up on a later minute, without opening the account screen', async ({ openApp, page }) => {
  const app = await openApp({ plan: 'premium' });
  await signInAndBackUp(page);
  await returnToDay(page);
  await addBlock(page, { hour: 9 });

  const upload = waitForUpload(page);
  await app.advanceMinutes(5);
  expect(await (await upload).json()).toMatchObject({ blockCount: 1 });
});

test('no automatic backup replaces the copy that the user is about to restore', async ({ openApp, page }) => {
  const app = await openApp({ plan: 'premium' });
  await signInAndBackUp(page);
  await returnToDay(page);
  await addBlock(page, { hour: 9 });
  await openAccountScreen(page);

  await page.getByRole('button', { name: 'Restore from backup' }).tap();
  await app.advanceMinutes(5);
  await getButton(page, 'Replace and restore').tap();
  await expect(page.getByText('Your backup was restored')).toBeVisible();
  expect(await app.queryDatabase('SELECT id FROM blocks')).toEqual([]);
});

test('a restore covers the app until it is cancelled', async ({ openApp, page }) => {
  await openApp({ plan: 'premium' });
  await signInAndBackUp(page);
  await stubPendingResponse(page, '/backup');
  await restoreBackup(page);
  const progressSheet = page.getByRole('dialog', { name: 'Restoring…' });
  await expect(progressSheet).toBeVisible();
  await expect(getButton(page, 'Back')).toHaveCount(0);

  await progressSheet.getByRole('button', { name: 'Cancel' }).tap();
  await expect(getButton(page, 'Back up now')).toBeEnabled();
});

test('switching accounts asks before it uploads', async ({ openApp, page }) => {
  await openApp({ scenario: 'one-week', plan: 'premium' });
  await signInAndBackUp(page);
  await getButton(page, 'Sign out').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await signIn(page, createEmailAddress());
  await expect(page.getByText('You switched accounts')).toBeVisible();
  await expect(page.getByText('No backup yet')).toBeVisible();
});

test('deleting the account deletes its backup and keeps the planner', async ({ openApp, page }) => {
  const app = await openApp({ scenario: 'one-week', plan: 'premium' });
  const email = await signInAndBackUp(page);
  await getButton(page, 'Delete account').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).tap();
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await signIn(page, email);
  await expect(page.getByText('No backup yet')).toBeVisible();
  expect(await app.queryDatabase('SELECT id FROM blocks')).toHaveLength(84);
});

test('a wrong code is explained, and the right one works in full-width digits', async ({ openApp, page }) => {
  await openApp();
  const email = createEmailAddress();
  await openAccountScreen(page);
  await requestSignInCode(page, ` ${email.toUpperCase()} `);
  const code = await takeSignInCode(email);
  const codeField = page.getByRole('textbox', { name: '6-digit code' });

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('That code isn’t right. 4 tries left.');
  await codeField.fill([...code].map((digit) => '０１２３４５６７８９'[Number(digit)]).join(' '));
  await expect(page.getByText(email, { exact: true }).last()).toBeVisible();
  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('a new code can be requested after the countdown', async ({ openApp, page }) => {
  await openApp();
  await page.clock.install();
  const email = createEmailAddress();
  await openAccountScreen(page);
  await requestSignInCode(page, email);
  await takeSignInCode(email);
  await expect(page.getByRole('button', { name: /Send a new code in \d+s/ })).toBeDisabled();

  await page.clock.fastForward(30_000);
  await getButton(page, 'Send a new code').tap();
  await expect(page.getByText('We sent a new code.')).toBeVisible();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await takeSignInCode(email));
  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('signing in offline shows the error and keeps the address', async ({ openApp, page }) => {
  await openApp({ offline: true });
  await openAccountScreen(page);
  await requestSignInCode(page, 'user@example.com');
  await expect(page.getByRole('alert')).toHaveText('Check your connection and try again.');
  await expect(page.getByRole('textbox', { name: 'Email address' })).toHaveValue('user@example.com');
});

test('Back up now opens the paywall for a free user', async ({ openApp, page }) => {
  await openApp({ plan: 'free' });
  await openAccountScreen(page);
  await signIn(page, createEmailAddress());
  await getButton(page, 'Back up now').tap();
  await expect(page.getByRole('dialog')).toContainText('$23.99');
});

test("signing in brings the account's Premium to a device without a purchase", async ({ openApp, page }) => {
  await openApp({ plan: 'premium' });
  const email = await signInAndBackUp(page);

  await openApp({ plan: 'free' });
  await openAccountScreen(page);
  await signIn(page, email);
  await getButton(page, 'Back').last().tap();
  await page.getByRole('button', { name: 'Hinowa Premium' }).tap();
  await expect(page.getByText('Premium comes with your account')).toBeVisible();
});

test('a 401 asks for a new sign-in with the address filled in', async ({ openApp, page }) => {
  await openApp({ plan: 'premium' });
  const email = await signInAndBackUp(page);
  await stubError(page, '/backup', 401, { code: 'unauthorized' });
  await getButton(page, 'Back up now').tap();
  await getButton(page, 'Sign in').tap();
  await expect(page.getByRole('textbox', { name: 'Email address' })).toHaveValue(email);
});

test('a backup in a newer format is refused with its cause', async ({ openApp, page }) => {
  await openApp({ plan: 'premium' });
  await signInAndBackUp(page);
  await stubResponse(page, '/backup', 200, { etag: '"2"', snapshot: { formatVersion: 99, data: { blocks: [] } } });
  await restoreBackup(page);
  await expect(page.getByRole('alert')).toContainText('newer version of Hinowa');
});
