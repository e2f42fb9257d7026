import { http, HttpResponse } from 'msw';
import { createApiClient, REQUEST_TIMEOUT_MILLISECONDS } from '@/api/api-client';
import { setUpMockApi } from '../msw/mock-api';
import { TEST_API_URL } from '../support/test-services';

const mockApi = setUpMockApi();
const onUnauthorized = jest.fn(async () => {});
const api = createApiClient({ baseUrl: TEST_API_URL, getToken: () => 'token', onUnauthorized });

afterEach(() => jest.useRealTimers());

test('sends the token', async () => {
  await api.signOut();
  expect(mockApi.requests[0]!.headers.get('Authorization')).toBe('Bearer token');
});

test('rejects with the code and the details of an error body', async () => {
  await expect(api.verifyCode({ email: 'user@example.com', code: '000000' })).rejects.toMatchObject({
    code: 'code_incorrect',
    details: { remainingAttempts: 4 },
  });
});

test('rejects with network_error when offline', async () => {
  mockApi.isOffline = true;
  await expect(api.signOut()).rejects.toMatchObject({ code: 'network_error' });
});

test('reports the refused token on 401', async () => {
  mockApi.failureStatus = 401;
  await expect(api.getBackupMetadata()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(onUnauthorized).toHaveBeenCalledWith('token');
});

test.each([
  ['the error page of a proxy', 'internal_error', () => HttpResponse.html('<h1>Bad Gateway</h1>', { status: 502 })],
  ['a truncated body', 'malformed_response', () => HttpResponse.text('{"etag":"1","snap')],
  ['an empty body', 'malformed_response', () => HttpResponse.text('')],
])('rejects %s with %s', async (_name, code, resolve) => {
  mockApi.overrideHandlers(http.get(`${TEST_API_URL}/backup`, resolve));
  await expect(api.downloadBackup()).rejects.toMatchObject({ code });
});

describe('with a server that takes longer than the request timeout', () => {
  async function getErrorAfterDelay(send: () => Promise<unknown>) {
    jest.useFakeTimers({ advanceTimers: true });
    mockApi.delayMilliseconds = REQUEST_TIMEOUT_MILLISECONDS + 1000;
    const error = send().catch((reason: unknown) => reason);
    while (mockApi.requests.length === 0) await jest.advanceTimersByTimeAsync(1);
    await jest.advanceTimersByTimeAsync(mockApi.delayMilliseconds);
    return error;
  }

  test('an ordinary request times out', async () => {
    expect(await getErrorAfterDelay(api.getBackupMetadata)).toMatchObject({ code: 'timeout' });
  });

  test('a backup transfer waits for the answer', async () => {
    expect(await getErrorAfterDelay(api.downloadBackup)).toMatchObject({ code: 'backup_not_found' });
  });
});
