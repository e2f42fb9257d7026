import { describe, expect } from 'vitest';
import { DAY_MS } from '../../src/time.ts';
import { createApiClient, getOutcome, uploadBackup, type ApiClient } from '../support/api-client.ts';
import { advanceClock, test } from '../support/fixtures.ts';

async function isSignedIn(client: ApiClient) {
  return (await client.get('/backup/metadata')).status !== 401;
}

describe('bearer tokens', () => {
  test.for([
    ['put', '/backup'],
    ['get', '/backup'],
    ['get', '/backup/metadata'],
    ['post', '/ai'],
    ['post', '/ai/reports'],
    ['post', '/auth/sign-out'],
    ['delete', '/account'],
  ] as const)('%s %s requires a known token', async ([method, path], { instance }) => {
    expect(getOutcome(await instance.client[method](path))).toBe('unauthorized');
    expect(getOutcome(await createApiClient(instance.url, 'unknown')[method](path))).toBe('unauthorized');
  });

  test('expire after 180 days without use', async ({ instance }) => {
    const { client } = await instance.signIn();
    advanceClock(180 * DAY_MS);

    expect(await isSignedIn(client)).toBe(false);
  });

  test('are extended by use', async ({ instance }) => {
    const { client } = await instance.signIn();
    advanceClock(170 * DAY_MS);
    await client.get('/backup/metadata');
    advanceClock(170 * DAY_MS);

    expect(await isSignedIn(client)).toBe(true);
  });
});

describe('POST /auth/sign-out', () => {
  test('revokes only the token of the request', async ({ instance }) => {
    const [phone, tablet] = [await instance.signIn(), await instance.signIn()];

    await phone.client.post('/auth/sign-out').expect(204);

    expect([await isSignedIn(phone.client), await isSignedIn(tablet.client)]).toEqual([false, true]);
  });

  test('takes effect on another instance at once', async ({ startInstance }) => {
    const [first, second] = [await startInstance(), await startInstance()];
    const { client, token } = await first.signIn();
    const secondClient = createApiClient(second.url, token);
    expect(await isSignedIn(secondClient)).toBe(true);

    await client.post('/auth/sign-out');

    expect(await isSignedIn(secondClient)).toBe(false);
  });
});

describe('DELETE /account', () => {
  test('empties every table except the hashed counters', async ({ instance }) => {
    const { client } = await instance.signInWithPremium();
    await uploadBackup(client).expect(200);
    await client.post('/ai/reports').send({ kind: 'daily', text: 'Text', reason: 'other' }).expect(204);
    await instance.requestCode();
    const listEmptyTables = async () =>
      Object.entries(await instance.dumpTables()).flatMap(([name, rows]) => (rows.length === 0 ? [name] : []));
    expect(await listEmptyTables()).toEqual([]);

    await client.delete('/account').expect(204);

    const tableNames = Object.keys(await instance.dumpTables());
    expect(await listEmptyTables()).toEqual(tableNames.filter((name) => name !== 'rate_limits'));
  });

  test("keeps another user's data", async ({ instance }) => {
    const other = await instance.signInWithPremium('other@example.com');
    await uploadBackup(other.client);

    await (await instance.signIn()).client.delete('/account');

    expect(getOutcome(await other.client.get('/backup'))).toBe(200);
  });

  test('lets the address create a new account', async ({ instance }) => {
    const deleted = await instance.signIn();
    await deleted.client.delete('/account');

    expect((await instance.signIn()).userId).not.toBe(deleted.userId);
  });
});
