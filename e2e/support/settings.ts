import type { Page } from '@playwright/test';
import { getButton } from './locators';

type SettingsLabels = { menu: string; settings: string };

/** Goes from the Day screen to Settings. */
export async function openSettings(page: Page, labels: SettingsLabels = { menu: 'Menu', settings: 'Settings' }) {
  await getButton(page, labels.menu).tap();
  await getButton(page, labels.settings).tap();
}
