import { describe, expect } from 'vitest';
import { DEFAULT_RATE_LIMITS, type RateLimits } from '../../src/http/rate-limiter.ts';
import { HOUR_MS, MINUTE_MS } from '../../src/time.ts';
import { createCommentRequest, getOutcome, uploadBackup, type ApiClient } from '../support/api-client.ts';
import { advanceClock, setClock, test } from '../support/fixtures.ts';

function requestCode(client: ApiClient, email = 'user@example.com') {
  return client.post('/auth/request').send({ email });
}

function overrideLimit(name: keyof RateLimits, maxCount: number) {
  return { rateLimits: { ...DEFAULT_RATE_LIMITS, [name]: { maxCount, windowMs: HOUR_MS } } };
}

describe('code requests per email address', () => {
  test('are limited to 5 in 15 minutes across instances and spellings', async ({ startInstance }) => {
    setClock(Date.now());
    const [first, second] = [await startInstance(), await startInstance()];
    for (let count = 0; count < 5; count++) await first.requestCode();

    const response = await requestCode(second.client, ' USER@example.com');

    expect(response.body.error).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 900 });
  });

  test('are limited to 10 a day', async ({ instance }) => {
    for (let count = 0; count < 10; count++) {
      await instance.requestCode();
      advanceClock(15 * MINUTE_MS);
    }

    expect(getOutcome(await requestCode(instance.client))).toBe('rate_limited');
  });

  test('do not count mail that failed', async ({ instance, mocks }) => {
    mocks.smtp.refusal = { status: 451, text: 'Try again later' };
    for (let count = 0; count < 10; count++) await requestCode(instance.client);
    mocks.smtp.refusal = undefined;

    expect(getOutcome(await requestCode(instance.client))).toBe(204);
  });
});

describe('the second request with a limit of one per client', () => {
  test.for([
    ['0', '192.0.2.1', '192.0.2.2', 'rate_limited'],
    ['1', '192.0.2.1', '192.0.2.2', 204],
    ['loopback, 10.0.0.0/8', '192.0.2.1', '192.0.2.2', 204],
    ['1', '192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1', 'rate_limited'],
    ['1', '192.0.2.1', '::ffff:192.0.2.1', 'rate_limited'],
    ['1', '2001:db8:0:1::1', '2001:db8:0:1::2', 'rate_limited'],
    ['1', '2001:db8:0:1::1', '2001:db8:0:2::1', 204],
  ] as const)(
    'with TRUST_PROXY=%s and X-Forwarded-For "%s" then "%s" gives %s',
    async ([trustProxy, firstHeader, secondHeader, expected], { startInstance }) => {
      const { client } = await startInstance({
        environment: { TRUST_PROXY: trustProxy },
        dependencies: overrideLimit('codeRequestsPerClient', 1),
      });
      await requestCode(client, 'a@example.com').set('X-Forwarded-For', firstHeader).expect(204);

      const response = await requestCode(client, 'b@example.com').set('X-Forwarded-For', secondHeader);

      expect(getOutcome(response)).toBe(expected);
    },
  );
});

const REQUESTS_BY_LIMIT = {
  codeVerificationsPerClient: (client) => client.post('/auth/verify').send({ email: 'a@example.com', code: '000000' }),
  receiptVerificationsPerClient: (client) => client.post('/billing/verify').send({ platform: 'ios', receipt: 'x' }),
  entitlementRequestsPerUser: (client) => client.get('/billing/entitlement'),
  uploadsPerUser: (client) => uploadBackup(client),
  downloadsPerUser: (client) => client.get('/backup'),
  commentRequestsPerUser: (client) => client.post('/ai').send(createCommentRequest()),
  commentReportsPerUser: (client) => client.post('/ai/reports').send({ kind: 'daily', text: 'a', reason: 'other' }),
} satisfies Record<string, (client: ApiClient) => unknown>;

test.for(Object.entries(REQUESTS_BY_LIMIT))('%s is enforced', async ([name, sendRequest], { startInstance }) => {
  const instance = await startInstance({ dependencies: overrideLimit(name as keyof RateLimits, 1) });
  const { client } = await instance.signIn();
  await sendRequest(client);

  expect(getOutcome(await sendRequest(client))).toBe('rate_limited');
});
