import { test as baseTest, onTestFinished, vi } from 'vitest';
import { runStatement } from '../../dev/local-database.ts';
import { createApp } from '../../src/app.ts';
import { loadConfig } from '../../src/config.ts';
import { migrateDatabase } from '../../src/database/database.ts';
import { createDependencies, type Dependencies } from '../../src/dependencies.ts';
import { createLogger } from '../../src/logger.ts';
import { startServer } from '../../src/server.ts';
import { createApiClient } from './api-client.ts';
import { startAppStoreMock } from './app-store-mock.ts';
import { defineTemporaryDatabase } from './database.ts';
import { BASE_ENVIRONMENT } from './environment.ts';
import { createPurchase, startGooglePlayMock } from './google-play-mock.ts';
import { startModelMock } from './model-mock.ts';
import { startSmtpMock } from './smtp-mock.ts';

async function startMocks() {
  return {
    smtp: await startSmtpMock(),
    model: await startModelMock(),
    appStore: await startAppStoreMock(),
    googlePlay: await startGooglePlayMock(),
  };
}

type Mocks = Awaited<ReturnType<typeof startMocks>>;

type InstanceOptions = { environment?: Record<string, string>; dependencies?: Partial<Dependencies> };

/** Starts the app on a loopback port, with its production services connected to `mocks`. */
async function startTestInstance(databaseUrl: string, mocks: Mocks, options: InstanceOptions = {}) {
  const logLines: string[] = [];
  const config = loadConfig({
    ...BASE_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mocks.smtp.url,
    AI_BASE_URL: `${mocks.model.url}/v1`,
    AI_MODEL: 'test-model',
    ...options.environment,
  });
  const dependencies = {
    ...createDependencies(config, createLogger('info', { write: (line) => logLines.push(line) })),
    receiptVerifiers: { ios: mocks.appStore.verifier, android: mocks.googlePlay.verifier },
    ...options.dependencies,
  };
  const server = await startServer(createApp(dependencies), dependencies, { host: '127.0.0.1', port: 0 });
  const url = `http://127.0.0.1:${server.port}`;
  const client = createApiClient(url);
  let stopped: Promise<void> | undefined;

  async function requestCode(email = 'user@example.com') {
    await client.post('/auth/request').send({ email }).expect(204);
    return mocks.smtp.getLatestCode();
  }

  async function signIn(email = 'user@example.com') {
    const code = await requestCode(email);
    const { body } = await client.post('/auth/verify').send({ email, code }).expect(200);
    return { token: body.token as string, userId: body.userId as string, client: createApiClient(url, body.token) };
  }

  async function signInWithPremium(email = 'user@example.com') {
    const user = await signIn(email);
    const purchaseToken = `purchase-${user.userId}`;
    mocks.googlePlay.purchases.set(purchaseToken, createPurchase());
    await user.client.post('/billing/verify').send({ platform: 'android', receipt: purchaseToken }).expect(200);
    return { ...user, purchaseToken };
  }

  /** Returns the rows of every table, keyed by table name. */
  async function dumpTables() {
    const pool = dependencies.database.$client;
    const tables = await pool.query<{ name: string }>(
      "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
    );
    const rowsByTable: Record<string, unknown[]> = {};
    for (const { name } of tables.rows) rowsByTable[name] = (await pool.query(`SELECT * FROM ${name}`)).rows;
    return rowsByTable;
  }

  const { database } = dependencies;
  const stop = () => (stopped ??= server.stop());
  return { url, client, database, logLines, requestCode, signIn, signInWithPremium, dumpTables, stop };
}

export type TestInstance = Awaited<ReturnType<typeof startTestInstance>>;

type Fixtures = {
  /** An empty, migrated database. */
  databaseUrl: string;
  mocks: Mocks;
  startInstance: (options?: InstanceOptions) => Promise<TestInstance>;
  instance: TestInstance;
};

/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from its destructuring pattern. */
export const test = baseTest.extend<Fixtures & { fileDatabaseUrl: string }>({
  fileDatabaseUrl: [
    async ({}, provide) => {
      const database = defineTemporaryDatabase();
      await database.create();
      await migrateDatabase(database.url);
      await provide(database.url);
      await database.drop();
    },
    { scope: 'file' },
  ],
  databaseUrl: async ({ fileDatabaseUrl }, provide) => {
    await runStatement(fileDatabaseUrl, 'DELETE FROM users; DELETE FROM sign_in_codes; DELETE FROM rate_limits');
    await provide(fileDatabaseUrl);
  },
  mocks: async ({}, provide) => {
    const mocks = await startMocks();
    await provide(mocks);
    for (const mock of Object.values(mocks)) mock.stop();
  },
  startInstance: async ({ databaseUrl, mocks }, provide) => {
    const instances: TestInstance[] = [];
    await provide(async (options) => {
      const instance = await startTestInstance(databaseUrl, mocks, options);
      instances.push(instance);
      return instance;
    });
    await Promise.all(instances.map((instance) => instance.stop()));
  },
  instance: async ({ startInstance }, provide) => provide(await startInstance()),
});

/** Freezes `Date` at `time` until the test ends. Timers keep running. */
export function setClock(time: number | Date) {
  vi.setSystemTime(time);
  onTestFinished(() => void vi.useRealTimers());
}

export function advanceClock(durationMs: number) {
  setClock(Date.now() + durationMs);
}
