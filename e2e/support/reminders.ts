import type { Page } from '@playwright/test';

/** Takes effect at the next return to the foreground. */
export function withholdExactAlarms(page: Page) {
  return page.evaluate(() => window.previewControls.notifier.setExactAlarmsAllowed(false));
}

export function failScheduleCalls(page: Page) {
  return page.evaluate(() => window.previewControls.notifier.setScheduleFailing(true));
}
