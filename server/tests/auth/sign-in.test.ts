import { describe, expect } from 'vitest';
import { MINUTE_MS } from '../../src/time.ts';
import { countOutcomes, getOutcome } from '../support/api-client.ts';
import { advanceClock, setClock, test, type TestInstance } from '../support/fixtures.ts';

const EMAIL = 'user@example.com';

function verifyCode(instance: TestInstance, code: string, email = EMAIL) {
  return instance.client.post('/auth/verify').send({ email, code });
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

describe('POST /auth/request', () => {
  test('mails a six-digit code to the address', async ({ instance, mocks }) => {
    await instance.client.post('/auth/request').send({ email: EMAIL }).expect(204);

    expect(mocks.smtp.mails).toMatchObject([{ recipients: [EMAIL], text: expect.stringMatching(/code is \d{6}\./) }]);
  });

  test.for([
    ['ja-JP,ja;q=0.9,en;q=0.8', '確認コード'],
    ['en-US,ja;q=0.5', 'sign-in code'],
    ['de', 'sign-in code'],
  ])('writes the mail for Accept-Language %s', async ([header, expected], { instance, mocks }) => {
    await instance.client.post('/auth/request').set('Accept-Language', header!).send({ email: EMAIL });

    expect(mocks.smtp.mails[0]!.subject).toContain(expected);
  });

  test('gives the same response with and without an account', async ({ instance }) => {
    await instance.signIn(EMAIL);

    const known = await instance.client.post('/auth/request').send({ email: EMAIL });
    const unknown = await instance.client.post('/auth/request').send({ email: 'new@example.com' });

    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  test.for([
    'user',
    'user@example',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    `${'a'.repeat(250)}@example.com`,
    42,
  ])('refuses the address %j', async (email, { instance, mocks }) => {
    const response = await instance.client.post('/auth/request').send({ email });

    expect(getOutcome(response)).toBe('invalid_email');
    expect(mocks.smtp.mails).toEqual([]);
  });

  test.for(["o'brien+plan@mail.example.co.jp", 'old..style.@example.ne.jp'])(
    'accepts the address %s',
    async (email, { instance }) => {
      expect(getOutcome(await instance.client.post('/auth/request').send({ email }))).toBe(204);
    },
  );

  test.for([
    [550, '5.1.1 No such user', 'invalid_email'],
    [501, 'Bad recipient address syntax', 'invalid_email'],
    [554, '5.7.1 Relay access denied', 'mail_unavailable'],
    [451, '4.3.0 Try again later', 'mail_unavailable'],
  ] as const)('maps the SMTP reply %i %s to %s', async ([status, text, expected], { instance, mocks }) => {
    mocks.smtp.refusal = { status, text };

    expect(getOutcome(await instance.client.post('/auth/request').send({ email: EMAIL }))).toBe(expected);
  });

  test('keeps the earlier code when the mail fails', async ({ instance, mocks }) => {
    const code = await instance.requestCode();
    mocks.smtp.refusal = { status: 451, text: 'Try again later' };

    await instance.client.post('/auth/request').send({ email: EMAIL }).expect(503);

    expect(getOutcome(await verifyCode(instance, code))).toBe(200);
  });
});

describe('POST /auth/verify', () => {
  test('returns the same user id at every sign-in', async ({ instance }) => {
    const [first, second] = [await instance.signIn(), await instance.signIn()];

    expect(second.userId).toBe(first.userId);
  });

  test.for([' User@Example.COM ', 'ｕｓｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ　'])(
    'treats %j as the plain address',
    async (email, { instance }) => {
      expect((await instance.signIn(email)).userId).toBe((await instance.signIn(EMAIL)).userId);
    },
  );

  test('accepts a code typed in full-width digits with a space', async ({ instance }) => {
    const code = await instance.requestCode();
    const fullWidth = code.replace(/\d/g, (digit) => '０１２３４５６７８９'[Number(digit)]!);

    expect(getOutcome(await verifyCode(instance, `${fullWidth.slice(0, 3)}\u3000${fullWidth.slice(3)}`))).toBe(200);
  });

  test('accepts a code once under concurrent requests', async ({ instance }) => {
    const code = await instance.requestCode();

    const responses = await Promise.all(Array.from({ length: 10 }, () => verifyCode(instance, code)));

    expect(countOutcomes(responses)).toEqual({ 200: 1, code_expired: 9 });
  });

  test.for([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 'code_expired'],
  ] as const)('after %i ms answers %s', async ([elapsedMs, expected], { instance }) => {
    setClock(Date.now());
    const code = await instance.requestCode();
    advanceClock(elapsedMs);

    expect(getOutcome(await verifyCode(instance, code))).toBe(expected);
  });

  test('counts down the remaining attempts', async ({ instance }) => {
    const wrongCode = getWrongCode(await instance.requestCode());

    const counts = [];
    for (let attempt = 0; attempt < 5; attempt++) {
      counts.push((await verifyCode(instance, wrongCode)).body.error.remainingAttempts);
    }

    expect(counts).toEqual([4, 3, 2, 1, 0]);
  });

  test.for([
    [4, 200],
    [5, 'code_attempts_exceeded'],
  ] as const)('after %i wrong codes answers the right one with %s', async ([wrongCount, expected], { instance }) => {
    const code = await instance.requestCode();
    for (let attempt = 0; attempt < wrongCount; attempt++) await verifyCode(instance, getWrongCode(code));

    expect(getOutcome(await verifyCode(instance, code))).toBe(expected);
  });

  test('compares at most 5 of 50 parallel wrong codes, across two instances', async ({ startInstance }) => {
    const instances = [await startInstance(), await startInstance()];
    const wrongCode = getWrongCode(await instances[0]!.requestCode());

    const responses = await Promise.all(
      Array.from({ length: 50 }, (_, index) => verifyCode(instances[index % 2]!, wrongCode)),
    );

    expect(countOutcomes(responses)).toEqual({ code_incorrect: 5, code_attempts_exceeded: 45 });
  });

  test('uses no attempt for a malformed code', async ({ instance }) => {
    const code = await instance.requestCode();
    await verifyCode(instance, '12345').expect(400);

    expect((await verifyCode(instance, getWrongCode(code))).body.error.remainingAttempts).toBe(4);
  });

  test('refuses a code that a newer one replaced', async ({ instance }) => {
    const oldCode = await instance.requestCode();
    await instance.requestCode();

    expect(getOutcome(await verifyCode(instance, oldCode))).toBe('code_incorrect');
  });

  test('gives a new code new attempts', async ({ instance }) => {
    const oldCode = await instance.requestCode();
    for (let attempt = 0; attempt < 5; attempt++) await verifyCode(instance, getWrongCode(oldCode));

    expect(getOutcome(await verifyCode(instance, await instance.requestCode()))).toBe(200);
  });

  test('refuses the code of another address', async ({ instance }) => {
    const code = await instance.requestCode('other@example.com');

    expect(getOutcome(await verifyCode(instance, code))).toBe('code_expired');
  });

  test('stores no code, token, client address or unverified email in plain text', async ({ instance }) => {
    const { token } = await instance.signIn();
    const code = await instance.requestCode('pending@example.com');

    const dump = JSON.stringify(await instance.dumpTables());

    for (const secret of [token, `"${code}"`, 'pending@', '127.0.0.1']) expect(dump).not.toContain(secret);
  });
});
