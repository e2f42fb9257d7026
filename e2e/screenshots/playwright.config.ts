import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/base-config';
import type { FixtureOptions } from '../support/fixtures';
import { getWebServers, previewServer } from '../support/servers';

const LANGUAGES = ['en', 'ja'] as const;
const BACKGROUNDS_BY_THEME = { light: 'white', dark: 'dark' } as const;
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];

const variants = LANGUAGES.flatMap((language) =>
  Object.entries(BACKGROUNDS_BY_THEME).flatMap(([theme, background]) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${theme}-${viewport.width}`,
      viewport,
      parameters: { language, background },
    })),
  ),
);

const largeTextVariant = {
  name: 'en-large-text-375',
  viewport: { width: 375, height: 667 },
  parameters: { language: 'en', background: 'cream', fontScale: 1.5 },
} as const;

export default defineConfig<FixtureOptions>(baseConfig, {
  testMatch: '*.screenshots.ts',
  webServer: getWebServers(previewServer),
  projects: [...variants, largeTextVariant].map(({ name, viewport, parameters }) => ({
    name,
    use: { viewport, deviceScaleFactor: 2, defaultParameters: { ...parameters, scenario: 'demo' } },
  })),
});
