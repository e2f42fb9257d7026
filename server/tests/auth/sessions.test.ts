import { describe, expect } from 'vitest';
import { DEFAULT_RATE_LIMITS } from '../../src/http/rate-limiter.ts';
import { DAY_MS } from '../../src/time.ts';
import {
  createApiClient,
  createCommentRequest,
  getOutcome,
  uploadBackup,
  type ApiClient,
} from '../support/api-client.ts';
import { advanceClock, test } from '../support/fixtures.ts';

async function isSignedIn(client: ApiClient) {
  return (await client.get('/backup/metadata')).status !== 401;
}

describe('bearer tokens', () => {
  test.for([
    ['put', '/backup'],
    ['get', '/backup'],
    ['get', '/backup/metadata'],
    ['get', '/billing/entitlement'],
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
  test('empties every table except the counters', async ({ instance }) => {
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

  test('deletes the counters of the user and of the address', async ({ instance }) => {
    const listCounters = async () => (await instance.dumpTables()).rate_limits as { key: string }[];
    await instance.signInWithPremium('other@example.com');
    const expectedKeys = (await listCounters()).map(({ key }) => key);
    const { client } = await instance.signInWithPremium();
    await uploadBackup(client).expect(200);
    await client.get('/backup').expect(200);
    await client.post('/ai').send({}).expect(400);
    await client.post('/ai/reports').send({ kind: 'daily', text: 'Text', reason: 'other' }).expect(204);

    await client.delete('/account').expect(204);

    expect((await listCounters()).map(({ key }) => key).sort()).toEqual(expectedKeys.sort());
  });

  test("does not reset the client's limit", async ({ startInstance }) => {
    const rateLimits = { ...DEFAULT_RATE_LIMITS, codeRequestsPerClient: { maxCount: 1, windowMs: DAY_MS } };
    const instance = await startInstance({ dependencies: { rateLimits } });
    await (await instance.signIn()).client.delete('/account').expect(204);

    const response = await instance.client.post('/auth/request').send({ email: 'user@example.com' });

    expect(getOutcome(response)).toBe('rate_limited');
  });

  test("does not reset the subscription's AI quota", async ({ startInstance }) => {
    const instance = await startInstance({ environment: { AI_DAILY_QUOTA: '1' } });
    const deleted = await instance.signInWithPremium();
    await deleted.client.post('/ai').send(createCommentRequest()).expect(200);
    await deleted.client.delete('/account').expect(204);
    const { client } = await instance.signIn();
    await client.post('/billing/verify').send({ platform: 'android', receipt: deleted.purchaseToken }).expect(200);

    expect(getOutcome(await client.post('/ai').send(createCommentRequest()))).toBe('ai_quota_exceeded');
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
