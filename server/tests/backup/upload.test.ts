import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { gzipSync } from 'node:zlib';
import { describe, expect } from 'vitest';
import { MAX_SNAPSHOT_BYTES } from '../../src/backup/contract.ts';
import {
  countOutcomes,
  createApiClient,
  createSnapshot,
  getOutcome,
  uploadBackup,
  type ApiClient,
} from '../support/api-client.ts';
import { test } from '../support/fixtures.ts';

async function getStoredMemo(client: ApiClient) {
  return (await client.get('/backup')).body.snapshot.data.memos[0].body;
}

function createPaddedSnapshot(byteCount: number) {
  const bytes = Buffer.alloc(byteCount, ' ');
  bytes.write(JSON.stringify(createSnapshot()));
  return bytes;
}

describe('access', () => {
  test('requires premium', async ({ instance }) => {
    const { client } = await instance.signIn();

    expect(getOutcome(await uploadBackup(client))).toBe('premium_required');
  });

  test('answers 401 before the body arrives', async ({ instance }) => {
    const headers = { 'Content-Type': 'application/json', 'Content-Length': 1_000_000 };
    const request = createRequest(`${instance.url}/backup`, { method: 'PUT', headers });
    request.flushHeaders();

    const [response] = await once(request, 'response');
    request.destroy();

    expect(response.statusCode).toBe(401);
  });

  test("cannot replace another user's backup with its etag and upload id", async ({ instance }) => {
    const owner = await instance.signInWithPremium();
    const other = await instance.signInWithPremium('other@example.com');
    const uploadId = randomUUID();
    const { etag } = (await uploadBackup(owner.client, createSnapshot('owner'), { uploadId })).body;

    await uploadBackup(other.client, createSnapshot('other'), { etag, uploadId }).expect(412);

    expect(await getStoredMemo(owner.client)).toBe('owner');
  });
});

describe('preconditions', () => {
  test('a matching etag replaces the backup', async ({ instance }) => {
    const { client } = await instance.signInWithPremium();
    const { etag } = (await uploadBackup(client, createSnapshot('old'))).body;

    await uploadBackup(client, createSnapshot('new'), { etag }).expect(200);

    expect(await getStoredMemo(client)).toBe('new');
  });

  test('an etag that a proxy weakened still matches', async ({ instance }) => {
    const { client } = await instance.signInWithPremium();
    const { etag } = (await uploadBackup(client)).body;

    expect(getOutcome(await uploadBackup(client, createSnapshot(), { etag: `W/${etag}` }))).toBe(200);
  });

  test('a first upload does not overwrite an existing backup', async ({ instance }) => {
    const { client } = await instance.signInWithPremium();
    await uploadBackup(client, createSnapshot('cloud'));

    await uploadBackup(client, createSnapshot('reinstalled')).expect(412);

    expect(await getStoredMemo(client)).toBe('cloud');
  });

  test('a stale etag does not overwrite a newer backup', async ({ instance }) => {
    const { client } = await instance.signInWithPremium();
    const { etag } = (await uploadBackup(client)).body;
    await uploadBackup(client, createSnapshot('phone'), { etag });

    await uploadBackup(client, createSnapshot('tablet'), { etag }).expect(412);

    expect(await getStoredMemo(client)).toBe('phone');
  });

  test.for([
    [{}, 'precondition_required'],
    [{ 'If-Match': '"a"', 'If-None-Match': '*' }, 'precondition_required'],
    [{ 'If-Match': '*' }, 'invalid_request'],
    [{ 'If-None-Match': '*', 'Upload-Id': 'short' }, 'invalid_request'],
  ] as const)('the headers %j give %s', async ([headers, expected], { instance }) => {
    const { client } = await instance.signInWithPremium();
    const request = client.put('/backup').set({ 'Upload-Id': randomUUID(), ...headers });

    expect(getOutcome(await request.send(createSnapshot()))).toBe(expected);
  });

  test.for(['first', 'later'])('one of two racing %s uploads succeeds', async (order, { startInstance }) => {
    const [first, second] = [await startInstance(), await startInstance()];
    const { client, token } = await first.signInWithPremium();
    const etag = order === 'first' ? undefined : (await uploadBackup(client)).body.etag;

    const responses = await Promise.all([
      uploadBackup(client, createSnapshot('phone'), { etag }),
      uploadBackup(createApiClient(second.url, token), createSnapshot('tablet'), { etag }),
    ]);

    expect(countOutcomes(responses)).toEqual({ 200: 1, backup_conflict: 1 });
    expect(await getStoredMemo(client)).toBe(responses[0].ok ? 'phone' : 'tablet');
  });
});

describe('a retry after a lost response', () => {
  test('returns the same etag', async ({ instance }) => {
    const { client } = await instance.signInWithPremium();
    const options = { uploadId: randomUUID() };
    const original = await uploadBackup(client, createSnapshot(), options);

    const retry = await uploadBackup(client, createSnapshot(), options).expect(200);

    expect(retry.body.etag).toBe(original.body.etag);
  });

  test.for(['first', 'later'])('of a %s upload stores data that changed since', async (order, { instance }) => {
    const { client } = await instance.signInWithPremium();
    const etag = order === 'first' ? undefined : (await uploadBackup(client)).body.etag;
    const options = { etag, uploadId: randomUUID() };
    await uploadBackup(client, createSnapshot('original'), options);

    await uploadBackup(client, createSnapshot('edited'), options).expect(200);

    expect(await getStoredMemo(client)).toBe('edited');
  });

  test('conflicts when another device uploaded since', async ({ instance }) => {
    const { client } = await instance.signInWithPremium();
    const options = { uploadId: randomUUID() };
    const { etag } = (await uploadBackup(client, createSnapshot(), options)).body;
    await uploadBackup(client, createSnapshot('tablet'), { etag });

    expect(getOutcome(await uploadBackup(client, createSnapshot(), options))).toBe('backup_conflict');
  });
});

describe('body', () => {
  test('may be gzipped', async ({ instance }) => {
    const { client } = await instance.signInWithPremium();

    await uploadBackup(client, gzipSync(JSON.stringify(createSnapshot('勉強')))).set('Content-Encoding', 'gzip');

    expect(await getStoredMemo(client)).toBe('勉強');
  });

  test.for([
    ['truncated JSON', '{"formatVersion":1,"data":{"blocks":['],
    ['text after the JSON value', '{"formatVersion":1,"data":{"blocks":[]}},"etag":"x"'],
    ['no formatVersion', '{"data":{"blocks":[]}}'],
    ['a formatVersion above int32', '{"formatVersion":3000000000,"data":{"blocks":[]}}'],
    ['no blocks', '{"formatVersion":1,"data":{}}'],
    ['null', 'null'],
    ['invalid UTF-8', Buffer.from('{"formatVersion":1,"data":{"blocks":["\xff"]}}', 'latin1')],
  ] as const)('with %s is refused and changes nothing', async ([, body], { instance }) => {
    const { client } = await instance.signInWithPremium();
    const { etag } = (await uploadBackup(client, createSnapshot('kept'))).body;

    expect(getOutcome(await uploadBackup(client, body, { etag }))).toBe('invalid_request');
    expect(await getStoredMemo(client)).toBe('kept');
  });

  test('with truncated gzip is refused', async ({ instance }) => {
    const { client } = await instance.signInWithPremium();
    const body = gzipSync(JSON.stringify(createSnapshot())).subarray(0, -4);

    expect(getOutcome(await uploadBackup(client, body).set('Content-Encoding', 'gzip'))).toBe('invalid_request');
  });

  test.for([
    [MAX_SNAPSHOT_BYTES, 200],
    [MAX_SNAPSHOT_BYTES + 1, 'payload_too_large'],
  ] as const)('that inflates to %i bytes gives %s', async ([byteCount, expected], { instance }) => {
    const { client } = await instance.signInWithPremium();
    const body = gzipSync(createPaddedSnapshot(byteCount));

    expect(getOutcome(await uploadBackup(client, body).set('Content-Encoding', 'gzip'))).toBe(expected);
  });

  test('above the limit as plain JSON is refused', async ({ instance }) => {
    const { client } = await instance.signInWithPremium();

    const response = await uploadBackup(client, createPaddedSnapshot(MAX_SNAPSHOT_BYTES + 1));

    expect(getOutcome(response)).toBe('payload_too_large');
  });
});
