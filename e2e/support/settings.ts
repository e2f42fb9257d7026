import type { Page } from '@playwright/test';

type SettingsLabels = { menu: string; settings: string };

/** Goes from the Day screen to Settings. */
export async function openSettings(page: Page, labels: SettingsLabels = { menu: 'Menu', settings: 'Settings' }) {
  await page.getByRole('button', { name: labels.menu, exact: true }).tap();
  await page.getByRole('button', { name: labels.settings, exact: true }).tap();
}
