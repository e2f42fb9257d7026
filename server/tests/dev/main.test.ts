import { expect, onTestFinished, test } from 'vitest';
import { createApiClient, createCommentRequest, createSnapshot, uploadBackup } from '../support/api-client.ts';
import { startDatabaseProxy } from '../support/database-proxy.ts';
import { defineTemporaryDatabase } from '../support/database.ts';
import { spawnEntry } from '../support/server-process.ts';

const EMAIL = 'user@example.com';
const EPHEMERAL_PORTS = { PORT: '0', MAIL_SMTP_PORT: '0', MAIL_WEB_PORT: '0' };

function reserveDatabaseUrl() {
  const database = defineTemporaryDatabase();
  onTestFinished(database.drop);
  return database.url;
}

async function startDevEntry(databaseUrl = reserveDatabaseUrl()) {
  const child = spawnEntry('dev/main.ts', { ...EPHEMERAL_PORTS, DATABASE_URL: databaseUrl });
  const [, apiUrl, inboxUrl] = await child.waitForOutput(/API on (\S+), mail inbox on (\S+)\n/);
  return { child, apiUrl: apiUrl!, inboxUrl: inboxUrl! };
}

async function signInWithPremium({ apiUrl, inboxUrl }: { apiUrl: string; inboxUrl: string }): Promise<string> {
  await createApiClient(apiUrl).post('/auth/request').send({ email: EMAIL }).expect(204);
  const [mail] = (await createApiClient(inboxUrl).get('/api/email')).body as { subject: string }[];
  const code = mail!.subject.slice(-6);
  const { token } = (await createApiClient(apiUrl).post('/auth/verify').send({ email: EMAIL, code })).body;
  const receipt = { platform: 'ios', receipt: `dev:monthly:${Date.now() + 3_600_000}` };
  await createApiClient(apiUrl, token).post('/billing/verify').send(receipt).expect(200);
  return token;
}

test('a snapshot uploaded after signing in through the inbox survives a restart', async () => {
  const databaseUrl = reserveDatabaseUrl();
  const first = await startDevEntry(databaseUrl);
  const token = await signInWithPremium(first);
  const upload = await uploadBackup(createApiClient(first.apiUrl, token), createSnapshot('勉強 😀'));
  await first.child.terminate();

  const second = await startDevEntry(databaseUrl);

  const download = await createApiClient(second.apiUrl, token).get('/backup');
  expect(download.body).toEqual({ ...upload.body, snapshot: createSnapshot('勉強 😀') });
});

test("without a model, comments quote the request's figures", async () => {
  const entry = await startDevEntry();
  const client = createApiClient(entry.apiUrl, await signInWithPremium(entry));

  const response = await client.post('/ai').set('Accept-Language', 'ja').send(createCommentRequest());

  expect(response.body.text).toContain('「Work」で、8時間');
});

test('CORS allows only loopback origins', async () => {
  const client = createApiClient((await startDevEntry()).apiUrl);
  const getAllowedOrigin = async (origin: string) =>
    (await client.options('/backup').set('Origin', origin)).headers['access-control-allow-origin'];

  expect(await getAllowedOrigin('http://localhost:5173')).toBe('http://localhost:5173');
  expect(await getAllowedOrigin('http://localhost.example.com')).toBeUndefined();
});

test('without PostgreSQL, one line says what to set', async () => {
  const proxy = await startDatabaseProxy(reserveDatabaseUrl());
  proxy.stop();

  const child = spawnEntry('dev/main.ts', { ...EPHEMERAL_PORTS, DATABASE_URL: proxy.url });

  expect(await child.exitCode).toBe(1);
  expect(child.getOutput()).toMatch(/^[^\n]*set DATABASE_URL[^\n]*\n$/);
});
