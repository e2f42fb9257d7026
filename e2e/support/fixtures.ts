import { test as baseTest, expect } from '@playwright/test';
import type { PreviewParameters } from '../../dev/preview/preview-options';
import { launchApp, type AppDriver } from './app-driver';

export type FixtureOptions = { defaultParameters: PreviewParameters };

type Fixtures = {
  openApp(parameters?: PreviewParameters): Promise<AppDriver>;
  /** Declares a console error that this test causes on purpose. Any other one fails the test. */
  allowConsoleError(pattern: RegExp): void;
};

const EXTERNAL_ERROR_PATTERNS = [
  // Chromium logs each refused or failed request, also when the app handles it.
  /^Failed to load resource/,
  // Development builds of react-native-web log this for the backdrop of react-native-modal.
  /^Accessing element\.ref was removed/,
];

export const test = baseTest.extend<FixtureOptions & Fixtures>({
  defaultParameters: [{}, { option: true }],
  allowConsoleError: [
    async ({ page }, provide) => {
      const allowedPatterns = [...EXTERNAL_ERROR_PATTERNS];
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack || error.message));
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      await provide((pattern) => allowedPatterns.push(pattern));
      const unexpectedErrors = errors.filter((error) => !allowedPatterns.some((pattern) => pattern.test(error)));
      expect(unexpectedErrors, 'console and page errors').toEqual([]);
    },
    { auto: true },
  ],
  async openApp({ page, defaultParameters }, provide) {
    await provide((parameters) => launchApp(page, { ...defaultParameters, ...parameters }));
  },
});

export { expect };
