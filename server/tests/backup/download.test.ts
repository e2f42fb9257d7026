import { describe, expect } from 'vitest';
import { DAY_MS } from '../../src/time.ts';
import { createSnapshot, getOutcome, uploadBackup } from '../support/api-client.ts';
import { advanceClock, setClock, test } from '../support/fixtures.ts';

describe('GET /backup', () => {
  test('returns the snapshot with the metadata of its upload', async ({ instance }) => {
    const { client } = await instance.signInWithPremium();
    const upload = await uploadBackup(client);

    const response = await client.get('/backup');

    expect(response.body).toEqual({ ...upload.body, snapshot: createSnapshot() });
    expect(response.headers.etag).toBe(upload.body.etag);
  });

  test('returns the uploaded text byte for byte', async ({ instance }) => {
    const { client } = await instance.signInWithPremium();
    const text = String.raw`{ "data": {"blocks":[], "memo":"a\n\"勉強\" 😀 \u0000 \ud83d '); --", "n":1.0}, "formatVersion":7 }`;
    await uploadBackup(client, text);

    expect((await client.get('/backup')).text).toContain(`"snapshot":${text}}`);
  });

  test.for([
    ['gzip, deflate', 'gzip'],
    ['identity', undefined],
    ['gzip;q=0', undefined],
  ])('with Accept-Encoding "%s" has Content-Encoding %s', async ([accepted, expected], { instance }) => {
    const { client } = await instance.signInWithPremium();
    await uploadBackup(client);

    const response = await client.get('/backup').set('Accept-Encoding', accepted!);

    expect(response.headers['content-encoding']).toBe(expected);
    expect(response.body.snapshot).toEqual(createSnapshot());
  });

  test('works after premium has ended', async ({ instance, mocks }) => {
    const { client } = await instance.signInWithPremium();
    await uploadBackup(client);
    mocks.googlePlay.failureStatus = 410;
    advanceClock(2 * DAY_MS);
    await uploadBackup(client).expect(403);

    expect(getOutcome(await client.get('/backup'))).toBe(200);
  });
});

describe('GET /backup/metadata', () => {
  test('returns the date and block count without the snapshot', async ({ instance }) => {
    const { client } = await instance.signInWithPremium();
    setClock(Date.now());
    const { etag } = (await uploadBackup(client)).body;

    const response = await client.get('/backup/metadata');

    expect(response.body).toEqual({ etag, lastBackupAt: Date.now(), blockCount: 2, formatVersion: 1 });
  });
});

describe.for(['/backup', '/backup/metadata'])('GET %s', (path) => {
  test("does not return another user's backup", async ({ instance }) => {
    await uploadBackup((await instance.signInWithPremium('other@example.com')).client).expect(200);
    const { client } = await instance.signIn();

    expect(getOutcome(await client.get(path))).toBe('backup_not_found');
  });

  test('gives each of several concurrent users their own backup', async ({ instance }) => {
    const users = [];
    for (const name of ['a', 'b', 'c']) {
      const { client } = await instance.signInWithPremium(`${name}@example.com`);
      users.push({ client, etag: (await uploadBackup(client)).body.etag });
    }
    const callers = [...users, ...users.toReversed(), ...users];

    const responses = await Promise.all(callers.map(({ client }) => client.get(path)));

    expect(responses.map(({ body }) => body.etag)).toEqual(callers.map(({ etag }) => etag));
  });

  test('is neither cacheable nor answered with 304', async ({ instance }) => {
    const { client } = await instance.signInWithPremium();
    const { etag } = (await uploadBackup(client)).body;

    for (const validator of [etag, '*']) {
      const response = await client.get(path).set('If-None-Match', validator);
      expect([response.status, response.headers['cache-control']]).toEqual([200, 'no-store, no-transform']);
    }
  });
});
