import type { Page } from '@playwright/test';
import { addBlock, tapRing } from './support/day';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openSettings } from './support/settings';

/** Matches part of the name, because a row's name includes its value. */
const tapButton = (page: Page, name: string) => page.getByRole('button', { name }).tap();

async function saveHexColor(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Hex color' }).fill(text);
  await tapButton(page, 'Save');
}

async function openCustomPalette(page: Page) {
  await openSettings(page);
  await tapButton(page, 'Color palette');
  await page.getByRole('radio', { name: 'Custom' }).tap();
}

test('acceptance 10: with a day start of 05:00, a block at 02:00 ends the previous date', async ({ openApp, page }) => {
  await openApp({ plan: 'premium' });
  await addBlock(page, { hour: 2, duration: '1h', title: 'Night shift' });

  await openSettings(page);
  await tapButton(page, 'Day start');
  for (let hour = 0; hour < 5; hour += 1) await tapButton(page, 'One hour later');
  await tapButton(page, 'Save');
  await expect(page.getByText('Your day now starts at 05:00')).toBeVisible();
  await getButton(page, 'Back').tap();
  await expect(page.getByTestId('unrecorded')).toContainText('24h');

  await page.getByRole('radio', { name: /Jan 12/ }).tap();
  await expect(page.getByTestId('block-list')).toContainText('02:00 – 03:00');
  // 02:30 is 21.5 hours round the ring from 05:00.
  await tapRing(page, '02:30', 5);
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Night shift');
});

test('acceptance 11: Japanese applies without a restart', async ({ openApp, page }) => {
  await openApp();
  await openSettings(page);
  await tapButton(page, 'Language');
  await page.getByRole('radio', { name: '日本語' }).tap();

  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();
  await tapButton(page, '戻る');
  await expect(page.getByText('1月13日(水)', { exact: true })).toBeVisible();
});

test('acceptance 11: the 12-hour format shows AM and PM', async ({ openApp, page }) => {
  await openApp();
  await addBlock(page, { hour: 11, duration: '4h' });
  await openSettings(page);
  await page.getByRole('switch', { name: '12-hour format' }).tap();
  await getButton(page, 'Back').tap();

  await expect(page.getByTestId('block-list')).toContainText('11:00 AM – 3:00 PM');
});

test('settings survive a relaunch', async ({ openApp, page }) => {
  const app = await openApp();
  await openSettings(page);
  await page.getByRole('switch', { name: 'Animations' }).tap();
  await tapButton(page, 'Background');
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await app.relaunch();
  await openSettings(page);
  await expect(page.getByRole('switch', { name: 'Animations' })).not.toBeChecked();
  await expect(page.getByRole('button', { name: 'Background' })).toContainText('Dark');
});

test('a lapsed subscriber resets the day start without the paywall', async ({ openApp, page }) => {
  await openApp({ plan: 'free', dayStartHour: 5 });
  await openSettings(page);
  await tapButton(page, 'Day start');
  await tapButton(page, 'Reset');
  await tapButton(page, 'Save');
  await expect(page.getByText('Your day now starts at 00:00')).toBeVisible();
});

test.describe('the custom background', () => {
  test.beforeEach(async ({ openApp, page }) => {
    await openApp();
    await openSettings(page);
    await tapButton(page, 'Background');
    await tapButton(page, 'Custom color');
  });

  test('takes a full-width 3-digit color', async ({ page }) => {
    await saveHexColor(page, '　０３６');
    await expect(page.getByRole('radio', { name: 'Custom' })).toBeChecked();
    await expect(page.getByRole('button', { name: 'Custom color' })).toContainText('#003366');
  });

  test('explains an invalid color and keeps the text', async ({ page }) => {
    await saveHexColor(page, 'blue');
    await expect(page.getByRole('alert')).toHaveText('Enter a color such as #1F6FEB.');
    await expect(page.getByRole('textbox', { name: 'Hex color' })).toHaveValue('blue');
  });

  test('writes a picked color into the field', async ({ page }) => {
    await page.getByLabel('Saturation and brightness').tap();
    await expect(page.getByRole('textbox', { name: 'Hex color' })).toHaveValue(/^#(?!FDF0EE)[0-9A-F]{6}$/);
  });
});

test('a full custom palette takes a new color only after one is removed', async ({ openApp, page }) => {
  await openApp();
  await openCustomPalette(page);
  await expect(page.getByText('Your colors (12/12)')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add color' })).toBeHidden();

  await tapButton(page, 'Color 1,');
  await tapButton(page, 'Remove color');
  await tapButton(page, 'Add color');
  await saveHexColor(page, 'abc');
  await expect(page.getByRole('button', { name: 'Color 12, #AABBCC' })).toBeVisible();
});

test('Undo brings a removed color back', async ({ openApp, page }) => {
  await openApp();
  await openCustomPalette(page);
  await tapButton(page, 'Color 1,');
  await tapButton(page, 'Remove color');
  await tapButton(page, 'Undo');
  await expect(page.getByText('Your colors (12/12)')).toBeVisible();
});

test('the last color of the custom palette cannot be removed', async ({ openApp, page }) => {
  await openApp({ animations: false });
  await openCustomPalette(page);
  for (let colorCount = 12; colorCount > 1; colorCount -= 1) {
    await tapButton(page, 'Color 1,');
    await tapButton(page, 'Remove color');
    await tapButton(page, 'Color removed');
  }

  await tapButton(page, 'Color 1,');
  await expect(page.getByRole('dialog', { name: 'Edit color' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove color' })).toBeHidden();
});

test('the privacy policy opens on the server in the app’s language', async ({ openApp, page, context }) => {
  await context.route('**/privacy?*', (route) => route.fulfill({ body: 'Privacy policy' }));
  await openApp({ language: 'ja' });
  await openSettings(page, { menu: 'メニュー', settings: '設定' });
  await tapButton(page, 'Hinowaについて');
  const browserPage = context.waitForEvent('page');
  await page.getByRole('link', { name: 'プライバシーポリシー' }).tap();
  await expect(await browserPage).toHaveURL(/\/privacy\?lang=ja$/);
});
