import { userInfo } from 'node:os';
import { resolve } from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

type WebServer = Extract<PlaywrightTestConfig['webServer'], unknown[]>[number];

const API_PORT = '4100';
const MAIL_SMTP_PORT = '4101';
const MAIL_WEB_PORT = '4102';
const PREVIEW_PORT = '4103';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;
export const MAIL_INBOX_URL = `http://127.0.0.1:${process.env.PREVIEW_URL ? (process.env.MAIL_WEB_PORT ?? 1080) : MAIL_WEB_PORT}`;

/** The server creates this database, named after its role so that two roles never share one. */
function getDatabaseUrl() {
  const url = new URL(process.env.TEST_DATABASE_URL ?? `postgresql://${userInfo().username}@localhost:5432`);
  url.pathname = `hinowa_e2e_${url.username}`;
  return url.href;
}

export const previewServer: WebServer = {
  command: 'npm run preview',
  cwd: PROJECT_DIRECTORY,
  url: PREVIEW_URL,
  env: { PREVIEW_PORT, PREVIEW_API_URL: `http://127.0.0.1:${API_PORT}` },
  timeout: 300_000,
};

export const apiServer: WebServer = {
  command: 'npm run dev --prefix server',
  cwd: PROJECT_DIRECTORY,
  url: `http://127.0.0.1:${API_PORT}/health`,
  env: { PORT: API_PORT, MAIL_SMTP_PORT, MAIL_WEB_PORT, DATABASE_URL: getDatabaseUrl() },
};

/** With PREVIEW_URL set, the run uses that preview and starts no server. */
export function getWebServers(...servers: WebServer[]) {
  return process.env.PREVIEW_URL ? [] : servers;
}
