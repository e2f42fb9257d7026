import { expect } from 'vitest';
import { createLogger } from '../src/logger.ts';
import { createCommentRequest, createSnapshot, uploadBackup } from './support/api-client.ts';
import { test } from './support/fixtures.ts';

test('a request is logged with its route, status and error code', async ({ instance }) => {
  await instance.client.get('/backup');
  await instance.stop();

  expect(instance.logLines.map((line) => JSON.parse(line))).toMatchObject([
    { method: 'GET', route: '/backup', status: 401, errorCode: 'unauthorized' },
  ]);
});

test('logs contain no token, address or user text, even after failures', async ({ instance, mocks }) => {
  const { client, token, purchaseToken } = await instance.signInWithPremium('private@example.com');
  await uploadBackup(client, createSnapshot('private memo'));
  await uploadBackup(client, '{"private');
  await client.get('/private?private');
  await client.post('/ai/reports').send({ kind: 'daily', text: 'private text', reason: 'other' });
  mocks.model.respond = (response) => response.send('private output');
  await client.post('/ai').send(createCommentRequest()).expect(502);
  mocks.smtp.refusal = { status: 451, text: '<private@example.com> deferred' };
  await client.post('/auth/request').send({ email: 'private@example.com' }).expect(503);
  mocks.googlePlay.stop();
  await client.post('/billing/verify').send({ platform: 'android', receipt: purchaseToken }).expect(503);
  await instance.stop();

  const logs = instance.logLines.join('');

  expect(logs).not.toMatch(/private(@| |\?|\\?")|127\.0\.0\.1/);
  for (const secret of [token, purchaseToken, `"${mocks.smtp.getLatestCode()}"`]) expect(logs).not.toContain(secret);
});

test('an error is logged with its cause code and without its message', () => {
  let output = '';
  const cause = Object.assign(new Error('Key (email)=(secret)'), { code: '23505' });

  createLogger('info', { write: (line) => (output += line) }).error({
    error: new Error('Failed query\nparams: secret\n    at secret', { cause }),
  });

  expect(output).not.toContain('secret');
  expect(JSON.parse(output).error.cause.code).toBe('23505');
});
