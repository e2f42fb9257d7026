import createClient from 'openapi-fetch';
import type { Language } from '@/domain/language';
import { ApiError } from './api-error';
import type { components, paths } from './schema.generated';

export type ApiSchemas = components['schemas'];
export type BackupMetadata = ApiSchemas['BackupMetadata'];
export type ApiClient = ReturnType<typeof createApiClient>;

type ApiClientOptions = {
  baseUrl: string;
  getToken(): string | null;
  /** Receives the token that the server refused. */
  onUnauthorized(token: string): Promise<void>;
};

type RequestOptions = { signal: AbortSignal; headers: Record<string, string> };
type RequestResult<Data> = { data?: Data; error?: Partial<ApiSchemas['ErrorBody']>; response: Response };

export const REQUEST_TIMEOUT_MILLISECONDS = 10_000;
const TRANSFER_TIMEOUT_MILLISECONDS = 300_000;

/** Every method rejects with an `ApiError`. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- inferred from the generated types
export function createApiClient({ baseUrl, getToken, onUnauthorized }: ApiClientOptions) {
  // `createClient` would otherwise keep the `fetch` that exists when it is called.
  const client = createClient<paths>({ baseUrl, fetch: (request) => fetch(request) });

  async function sendRequest<Data>(
    send: (options: RequestOptions) => Promise<RequestResult<Data>>,
    timeoutMilliseconds = REQUEST_TIMEOUT_MILLISECONDS,
    controller = new AbortController(),
  ): Promise<Data> {
    const token = getToken();
    const headers: RequestOptions['headers'] = token === null ? {} : { Authorization: `Bearer ${token}` };
    const { data, error, response } = await new Promise<RequestResult<Data>>((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new ApiError('timeout'));
        controller.abort();
      }, timeoutMilliseconds);
      send({ signal: controller.signal, headers })
        .then(resolve, (cause: Error) =>
          reject(new ApiError(cause.name === 'SyntaxError' ? 'malformed_response' : 'network_error')),
        )
        .finally(() => clearTimeout(timer));
    });

    if (response.ok) {
      if (data === undefined && response.status !== 204) throw new ApiError('malformed_response');
      return data as Data;
    }
    if (response.status === 401 && token !== null) await onUnauthorized(token);
    // The error page of a proxy has no `error` object.
    throw new ApiError(error?.error?.code ?? 'internal_error', error?.error);
  }

  function getLanguageParameters(language: Language) {
    return { header: { 'Accept-Language': language } };
  }

  return {
    requestCode: (email: string, language: Language) =>
      sendRequest((options) =>
        client.POST('/auth/request', { ...options, params: getLanguageParameters(language), body: { email } }),
      ),
    verifyCode: (body: ApiSchemas['CodeVerification']) =>
      sendRequest((options) => client.POST('/auth/verify', { ...options, body })),
    signOut: () => sendRequest((options) => client.POST('/auth/sign-out', options)),
    deleteAccount: () => sendRequest((options) => client.DELETE('/account', options)),
    verifyReceipt: (body: ApiSchemas['Receipt']) =>
      sendRequest((options) => client.POST('/billing/verify', { ...options, body })),
    getEntitlement: () => sendRequest((options) => client.GET('/billing/entitlement', options)),
    getAiProvider: () => sendRequest((options) => client.GET('/ai/provider', options)),
    generateComment: (body: ApiSchemas['AiCommentRequest'], language: Language) =>
      sendRequest((options) => client.POST('/ai', { ...options, params: getLanguageParameters(language), body })),
    reportComment: (body: ApiSchemas['AiCommentReport']) =>
      sendRequest((options) => client.POST('/ai/reports', { ...options, body })),
    getBackupMetadata: () => sendRequest((options) => client.GET('/backup/metadata', options)),
    /** `etag` names the backup to replace; null requires that there is none. */
    uploadBackup: (snapshotJson: string, { etag, uploadId }: { etag: string | null; uploadId: string }) =>
      sendRequest(
        (options) =>
          client.PUT('/backup', {
            ...options,
            params: {
              header: { 'Upload-Id': uploadId, ...(etag === null ? { 'If-None-Match': '*' } : { 'If-Match': etag }) },
            },
            // The caller serialises in batches, because one `JSON.stringify` of a large snapshot stalls the UI.
            body: snapshotJson as never,
            bodySerializer: () => snapshotJson,
          }),
        TRANSFER_TIMEOUT_MILLISECONDS,
      ),
    /** Aborting `controller` rejects with `network_error`. */
    downloadBackup: (controller?: AbortController) =>
      sendRequest((options) => client.GET('/backup', options), TRANSFER_TIMEOUT_MILLISECONDS, controller),
  };
}
