import type { Response } from 'express';
import { expect, vi } from 'vitest';
import { createApiClient, createCommentRequest, getOutcome } from './support/api-client.ts';
import { BASE_ENVIRONMENT } from './support/environment.ts';
import { test } from './support/fixtures.ts';
import { createCompletion } from './support/model-mock.ts';
import { spawnEntry } from './support/server-process.ts';

async function startProductionEntry(environment: Record<string, string>) {
  const child = spawnEntry('src/main.ts', { ...BASE_ENVIRONMENT, HOST: '127.0.0.1', PORT: '0', ...environment });
  const [, port] = await child.waitForOutput(/"port":(\d+)/);
  return { child, url: `http://127.0.0.1:${port}` };
}

test('exits with one line that names the missing variables', async () => {
  const child = spawnEntry('src/main.ts', {});

  expect(await child.exitCode).toBe(1);
  expect(JSON.parse(child.getOutput()).msg).toContain('DATABASE_URL: Required');
});

test("does not accept the fake billing's receipt", async ({ databaseUrl, mocks }) => {
  const { url } = await startProductionEntry({ DATABASE_URL: databaseUrl, SMTP_URL: mocks.smtp.url });

  const request = createApiClient(url).post('/billing/verify');

  expect(getOutcome(await request.send({ platform: 'ios', receipt: 'dev:a:9999999999999' }))).toBe('store_unavailable');
});

test('completes a request in progress after SIGTERM, then exits', async ({ databaseUrl, mocks, instance }) => {
  const { token } = await instance.signInWithPremium();
  const { child, url } = await startProductionEntry({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mocks.smtp.url,
    AI_BASE_URL: `${mocks.model.url}/v1`,
    AI_MODEL: 'test-model',
  });
  const modelRequest = new Promise<Response>((resolve) => (mocks.model.respond = resolve));
  const outcome = createApiClient(url, token).post('/ai').send(createCommentRequest()).then(getOutcome);
  const modelResponse = await modelRequest;

  const exitCode = child.terminate();
  await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), { timeout: 5000 });
  modelResponse.json(createCompletion('Done.'));

  expect([await outcome, await exitCode]).toEqual([200, 0]);
});
