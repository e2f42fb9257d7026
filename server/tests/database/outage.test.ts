import { expect } from 'vitest';
import { getOutcome } from '../support/api-client.ts';
import { startDatabaseProxy } from '../support/database-proxy.ts';
import { test as baseTest } from '../support/fixtures.ts';

const test = baseTest.extend<{ proxy: Awaited<ReturnType<typeof startDatabaseProxy>> }>({
  proxy: async ({ databaseUrl }, provide) => {
    const proxy = await startDatabaseProxy(databaseUrl);
    await provide(proxy);
    proxy.stop();
  },
});

test('routes answer 503 during an outage, never 401', async ({ proxy, startInstance }) => {
  const { client } = await (await startInstance({ environment: { DATABASE_URL: proxy.url } })).signIn();

  proxy.stop();
  const responses = [
    await client.get('/health'),
    await client.get('/backup'),
    await client.post('/auth/request').send({ email: 'user@example.com' }),
  ];

  expect(responses.map(getOutcome)).toEqual(Array(3).fill('database_unavailable'));
});

test('the server recovers after an outage', async ({ proxy, startInstance }) => {
  const { client } = await (await startInstance({ environment: { DATABASE_URL: proxy.url } })).signIn();
  proxy.stop();
  await client.get('/backup').expect(503);

  await proxy.restart();

  expect((await client.get('/health')).body).toEqual({ status: 'ok' });
  expect(getOutcome(await client.get('/backup'))).toBe('backup_not_found');
});

test.for([/begin/, /for update/, /commit/])(
  'connections lost at %s do not exhaust the pool or use the code',
  async (dropPattern, { proxy, startInstance }) => {
    const instance = await startInstance({ environment: { DATABASE_URL: proxy.url } });
    const body = { email: 'user@example.com', code: await instance.requestCode() };
    proxy.dropPattern = dropPattern;
    for (let count = 0; count <= instance.database.$client.options.max; count++) {
      await instance.client.post('/auth/verify').send(body).expect(503);
    }

    proxy.dropPattern = undefined;

    expect(getOutcome(await instance.client.post('/auth/verify').send(body))).toBe(200);
  },
);
