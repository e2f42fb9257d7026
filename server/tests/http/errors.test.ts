import { expect } from 'vitest';
import { getOutcome } from '../support/api-client.ts';
import { test } from '../support/fixtures.ts';

test.for(['/unknown', '/%E0%A4%A'])('the path %s gives the standard error body', async (path, { instance }) => {
  const response = await instance.client.get(path).expect(404);

  expect(response.body).toEqual({ error: { code: 'not_found', message: expect.any(String) } });
});

test.for([
  ['malformed JSON', {}, '{"email":', 'invalid_request'],
  ['an empty body', {}, '', 'invalid_request'],
  ['an array', {}, '[]', 'invalid_request'],
  ['deeply nested JSON', {}, '['.repeat(100_000) + ']'.repeat(100_000), 'invalid_request'],
  ['a body above 256 KiB', {}, JSON.stringify({ email: 'a'.repeat(300_000) }), 'payload_too_large'],
  ['a form', { 'Content-Type': 'application/x-www-form-urlencoded' }, 'email=a', 'unsupported_media_type'],
  ['an unknown encoding', { 'Content-Encoding': 'compress' }, '{}', 'unsupported_media_type'],
  ['plain text labelled as gzip', { 'Content-Encoding': 'gzip' }, '{}', 'invalid_request'],
] as const)('%s is refused', async ([, headers, body, expected], { instance }) => {
  expect(getOutcome(await instance.client.post('/auth/request').type('json').set(headers).send(body))).toBe(expected);
});

test('a validation error names the field', async ({ instance }) => {
  const response = await instance.client.post('/billing/verify').send({ platform: 'web', receipt: 'x' });

  expect(response.body.error.message).toMatch(/^platform: /);
});

test('an unexpected fault does not reveal its message', async ({ startInstance }) => {
  const mailer = { send: () => Promise.reject(new Error('Internal detail')) };
  const { client } = await startInstance({ dependencies: { mailer } });

  const response = await client.post('/auth/request').send({ email: 'user@example.com' }).expect(500);

  expect(response.text).not.toContain('Internal detail');
});
