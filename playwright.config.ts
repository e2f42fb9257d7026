import { defineConfig } from '@playwright/test';
import { baseConfig } from './e2e/support/base-config';
import { apiServer, getWebServers, previewServer } from './e2e/support/servers';

export default defineConfig(baseConfig, {
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  webServer: getWebServers(previewServer, apiServer),
});
