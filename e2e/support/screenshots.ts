import type { Page } from '@playwright/test';
import axe from 'axe-core';
import type { TFunction } from 'i18next';
import type { Language } from '@/domain/language';
import { createI18n } from '@/shared/i18n/create-i18n';
import type { PreviewParameters } from '../../dev/preview/preview-options';
import type { AppDriver } from './app-driver';
import { expect, test } from './fixtures';
import { PROJECT_DIRECTORY } from './servers';

export type StepContext = {
  page: Page;
  app: AppDriver;
  language: Language;
  /** Translates into the variant's language. */
  t: TFunction;
  allowConsoleError(pattern: RegExp): void;
};

type ScreenState = PreviewParameters & { steps?(context: StepContext): Promise<unknown> };

const SETTLE_INTERVAL_MILLISECONDS = 250;
const MAX_SETTLE_ATTEMPT_COUNT = 8;

/** Saves the page once two consecutive frames are equal. The attempt limit covers endless animations. */
async function saveSettledScreenshot(page: Page, path: string) {
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPT_COUNT; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MILLISECONDS);
    const image = await page.screenshot({ path });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

async function findSeriousViolations(page: Page) {
  await page.addScriptTag({ content: axe.source });
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run({ resultTypes: ['violations'] })`);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

/** Saves each state to build/screenshots/<feature>/<state>.<variant>.png and checks its accessibility. */
export function defineScreenshots(feature: string, statesByName: Record<string, ScreenState>) {
  for (const [name, { steps, ...parameters }] of Object.entries(statesByName)) {
    test(`${feature}/${name}`, async ({ page, openApp, defaultParameters, allowConsoleError }, { project }) => {
      const app = await openApp(parameters);
      const language = parameters.language ?? defaultParameters.language ?? 'en';
      await steps?.({ page, app, language, t: createI18n(language).t, allowConsoleError });
      await saveSettledScreenshot(
        page,
        `${PROJECT_DIRECTORY}/build/screenshots/${feature}/${name}.${project.name}.png`,
      );
      expect(await findSeriousViolations(page), 'accessibility violations').toEqual([]);
    });
  }
}
