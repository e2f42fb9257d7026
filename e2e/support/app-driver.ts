import type { Page } from '@playwright/test';
import type { NotificationPermission } from '@/platform/notifier';
import { LAUNCH_MEASURE_NAME } from '../../dev/preview/preview-controls';
import { formatPreviewParameters, type PreviewParameters } from '../../dev/preview/preview-options';
import type { PurchaseResult } from '../../dev/stand-ins/fake-app-store';
import { DEFAULT_NOW } from '../../dev/scenarios/scenario-options';

export type AppDriver = ReturnType<typeof createAppDriver>;

const LAUNCH_TIMEOUT_MILLISECONDS = 60_000;

/** Resolves to the duration of the launch in milliseconds. */
async function waitForLaunch(page: Page) {
  const duration = await page.waitForFunction(
    (name) => performance.getEntriesByName(name)[0]?.duration,
    LAUNCH_MEASURE_NAME,
    { timeout: LAUNCH_TIMEOUT_MILLISECONDS },
  );
  return Number(await duration.jsonValue());
}

/** Rejects as soon as the page throws, so that a crash at launch does not wait for the timeout. */
function rejectOnPageError<Result>(page: Page, task: Promise<Result>) {
  return new Promise<Result>((resolve, reject) => {
    page.once('pageerror', reject);
    task.then(resolve, reject).finally(() => page.off('pageerror', reject));
  });
}

function createAppDriver(page: Page, parameters: PreviewParameters) {
  return {
    /** Restarts the app on its stored data. Resolves to the duration of the launch in milliseconds. */
    async relaunch(overrides: Pick<PreviewParameters, 'now' | 'offline' | 'permission' | 'purchaseResult'> = {}) {
      const url = formatPreviewParameters({ ...parameters, ...overrides });
      return rejectOnPageError(
        page,
        page.goto(url).then(() => waitForLaunch(page)),
      );
    },
    /** Sets the local time and emits `resync`, as a return to the foreground does. */
    setNow: (now: string) => page.evaluate((value) => window.previewControls.clock.setNow(value), now),
    returnToForeground: () => page.evaluate(() => window.previewControls.clock.resync()),
    advanceMinutes: (minuteCount: number) =>
      page.evaluate((value) => window.previewControls.clock.advanceMinutes(value), minuteCount),
    setOffline: (isOffline: boolean) =>
      page.evaluate((value) => void (window.previewControls.network.isOffline = value), isOffline),
    setPurchaseResult: (result: PurchaseResult) =>
      page.evaluate((value) => window.previewControls.appStore.setPurchaseResult(value), result),
    suspendPlans: () => page.evaluate(() => window.previewControls.appStore.suspendPlans()),
    addSubscription: () => page.evaluate(() => window.previewControls.appStore.addSubscription()),
    completePendingPurchase: () => page.evaluate(() => window.previewControls.appStore.completePendingPurchase()),
    setPermission: (permission: NotificationPermission) =>
      page.evaluate((value) => window.previewControls.notifier.setPermission(value), permission),
    setPermissionPromptResult: (permission: NotificationPermission) =>
      page.evaluate((value) => window.previewControls.notifier.setPromptResult(value), permission),
    getPendingNotifications: () => page.evaluate(() => window.previewControls.notifier.getPending()),
    getNotifierCalls: () => page.evaluate(() => window.previewControls.notifier.calls),
    pressNotification: (id: string) =>
      page.evaluate((value) => window.previewControls.notifier.pressNotification(value), id),
    failWrites: () => page.evaluate(() => window.previewControls.sqliteDriver.failWrites()),
    allowWrites: () => page.evaluate(() => window.previewControls.sqliteDriver.allowWrites()),
    queryDatabase: (sql: string) =>
      page.evaluate((value) => window.previewControls.sqliteDriver.execute(value, []), sql),
    getHaptics: () => page.evaluate(() => window.previewControls.haptics.triggeredKinds),
    getWidgetPayloadJson: () => page.evaluate(() => window.previewControls.widgetPublisher.latestPayloadJson),
  };
}

/** Installs the app afresh in `page` and waits for its first screen. */
export async function launchApp(page: Page, parameters: PreviewParameters) {
  const app = createAppDriver(page, {
    scenario: 'empty',
    now: DEFAULT_NOW,
    storage: crypto.randomUUID(),
    ...parameters,
  });
  await app.relaunch();
  return app;
}
