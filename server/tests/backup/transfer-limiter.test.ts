import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest, type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import { gzipSync } from 'node:zlib';
import { expect, vi } from 'vitest';
import { MAX_SNAPSHOT_BYTES, MEBIBYTE } from '../../src/backup/contract.ts';
import { TransferLimiter } from '../../src/backup/transfer-limiter.ts';
import { createSnapshot, getOutcome, uploadBackup } from '../support/api-client.ts';
import { test, type TestInstance } from '../support/fixtures.ts';

const LIMIT_OF_ONE_SNAPSHOT = { environment: { MAX_TRANSFER_MIB: '64' } };
const WAIT_OPTIONS = { timeout: 10_000, interval: 200 };
const LARGEST_UPLOAD = { 'Content-Length': MAX_SNAPSHOT_BYTES };
const UPLOADS = [
  ['plain', LARGEST_UPLOAD],
  ['gzipped', { 'Content-Length': 100, 'Content-Encoding': 'gzip' }],
  ['chunked', { 'Transfer-Encoding': 'chunked' }],
] as const;

const reservationSpy = vi.spyOn(TransferLimiter.prototype, 'runWithReservation');

/** Sends the headers of an upload and no body. Resolves to the request once the server is reading its body. */
async function startUpload(instance: TestInstance, token: string, headers: OutgoingHttpHeaders) {
  const callCount = reservationSpy.mock.calls.length;
  const request = createRequest(`${instance.url}/backup`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'If-None-Match': '*',
      'Upload-Id': randomUUID(),
      ...headers,
    },
  });
  request.on('error', () => {}).flushHeaders();
  await vi.waitUntil(() => reservationSpy.mock.calls.length > callCount, WAIT_OPTIONS);
  return request;
}

test.for(UPLOADS)(
  'a %s upload that can fill the limit refuses the next one',
  async ([, headers], { startInstance }) => {
    const instance = await startInstance(LIMIT_OF_ONE_SNAPSHOT);
    const { client } = await instance.signInWithPremium();
    const upload = await startUpload(instance, (await instance.signInWithPremium('other@example.com')).token, headers);

    const response = await uploadBackup(client);
    upload.destroy();

    expect(response.body.error).toMatchObject({ code: 'server_busy', retryAfterSeconds: 30 });
  },
);

test.for(UPLOADS)('a %s upload releases its bytes on a disconnect', async ([, headers], { startInstance }) => {
  const instance = await startInstance(LIMIT_OF_ONE_SNAPSHOT);
  const { client, token } = await instance.signInWithPremium();

  (await startUpload(instance, token, headers)).destroy();

  await vi.waitFor(async () => expect(getOutcome(await uploadBackup(client))).toBe(200), WAIT_OPTIONS);
});

test('a refused body releases its bytes', async ({ instance }) => {
  const { client } = await instance.signInWithPremium();

  await uploadBackup(client, gzipSync('{')).set('Content-Encoding', 'gzip').expect(400);

  expect(getOutcome(await uploadBackup(client))).toBe(200);
});

test('a small upload runs beside a stalled one of the same account', async ({ instance }) => {
  const { client, token } = await instance.signInWithPremium();
  const upload = await startUpload(instance, token, { 'Content-Length': MEBIBYTE });

  const response = await uploadBackup(client);
  upload.destroy();

  expect(getOutcome(response)).toBe(200);
});

test("one account cannot use the other accounts' share", async ({ instance }) => {
  const [first, second] = [await instance.signInWithPremium(), await instance.signInWithPremium('other@example.com')];
  const upload = await startUpload(instance, first.token, LARGEST_UPLOAD);

  const responses = [await uploadBackup(first.client), await uploadBackup(second.client)];
  upload.destroy();

  expect(responses.map(getOutcome)).toEqual(['server_busy', 200]);
});

/** Starts an uncompressed download that exceeds the socket buffers, and does not read it. */
async function startDownload(instance: TestInstance) {
  const { client, token } = await instance.signInWithPremium();
  await uploadBackup(client, createSnapshot('a'.repeat(24 * MEBIBYTE))).expect(200);
  const request = createRequest(`${instance.url}/backup`, { headers: { Authorization: `Bearer ${token}` } }).end();
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  return { client, response };
}

test('a download holds its bytes while the client reads it', async ({ instance }) => {
  const { client, response } = await startDownload(instance);

  const outcome = getOutcome(await client.get('/backup'));
  response.destroy();

  expect(outcome).toBe('server_busy');
});

test('a download releases its bytes on a disconnect', async ({ instance }) => {
  const { client, response } = await startDownload(instance);

  response.destroy();

  await vi.waitFor(async () => expect(getOutcome(await client.get('/backup'))).toBe(200), WAIT_OPTIONS);
});
