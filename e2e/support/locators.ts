import type { Page } from '@playwright/test';

/** Matches the whole name, and skips the screens that stay mounted under the one in view. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true });
}
