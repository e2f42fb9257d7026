import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';
import { PREVIEW_URL, PROJECT_DIRECTORY } from './servers';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  return executablePath;
}

export const baseConfig = {
  outputDir: `${PROJECT_DIRECTORY}/build/test-results`,
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.PREVIEW_URL ? 1 : '50%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
} satisfies PlaywrightTestConfig;
