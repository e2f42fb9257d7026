import { delay, http, HttpResponse, type HttpHandler } from 'msw';
import type { ApiSchemas } from '@/api/api-client';
import type { paths } from '@/api/schema.generated';
import { TEST_API_URL } from '../support/test-services';

type Method = 'get' | 'put' | 'post' | 'delete';
type JsonContent<Definition> = Definition extends { content: { 'application/json': infer Body } } ? Body : undefined;
type RequestBody<Operation> = Operation extends { requestBody: infer Body } ? JsonContent<Body> : undefined;
type ResponseBody<Operation> = Operation extends { responses: { 200: infer Body } } ? JsonContent<Body> : undefined;
type RouteRequest<Operation> = { body: RequestBody<Operation>; headers: Headers; userId: string };

export const SIGN_IN_CODE = '123456';
const PUBLIC_PATHS: (keyof paths)[] = ['/auth/request', '/auth/verify', '/billing/verify', '/ai/provider'];

export function createMockApiState() {
  return {
    /** Switches that apply to every route. */
    delayMilliseconds: 0,
    isOffline: false,
    failureStatus: null as 401 | 500 | null,
    /** Stores the next upload, then drops the connection. */
    dropsNextUploadResponse: false,

    entitlement: { premium: true, expiresAt: Date.parse('2028-01-13') } as ApiSchemas['Entitlement'],
    aiProviderName: 'Example Models',
    subscriberId: null as string | null,
    backups: new Map<string, ApiSchemas['Backup'] & { uploadId: string | null }>(),
    requests: [] as { route: string; headers: Headers; text: string }[],
  };
}

export type MockApiState = ReturnType<typeof createMockApiState>;

export function createErrorResponse(status: number, code: ApiSchemas['ErrorCode'], details = {}) {
  return HttpResponse.json<ApiSchemas['ErrorBody']>({ error: { code, message: code, ...details } }, { status });
}

/** An account's id and its token both equal its email address. */
export function createHandlers(state: MockApiState): HttpHandler[] {
  function defineRoute<Path extends keyof paths, Verb extends Method>(
    method: Verb,
    path: Path,
    resolve: (request: RouteRequest<paths[Path][Verb]>) => ResponseBody<paths[Path][Verb]> | Response,
  ) {
    return http[method](TEST_API_URL + path, async ({ request }) => {
      const { headers } = request;
      const text = await request.text();
      const userId = headers.get('Authorization')?.replace('Bearer ', '') ?? '';
      state.requests.push({ route: `${request.method} ${path}`, headers, text });

      if (state.delayMilliseconds > 0) await delay(state.delayMilliseconds);
      if (state.isOffline) return HttpResponse.error();
      if (state.failureStatus === 500) return createErrorResponse(500, 'internal_error');
      if (!PUBLIC_PATHS.includes(path) && (state.failureStatus === 401 || !userId)) {
        return createErrorResponse(401, 'unauthorized');
      }
      const result = resolve({ body: text && JSON.parse(text), headers, userId });
      if (result instanceof Response) return result;
      return result ? HttpResponse.json(result) : new HttpResponse(null, { status: 204 });
    });
  }

  function findBackup(userId: string) {
    if (!state.backups.has(userId)) return undefined;
    const { snapshot, uploadId, ...metadata } = state.backups.get(userId)!;
    return { snapshot, uploadId, metadata };
  }

  return [
    defineRoute('post', '/auth/request', () => undefined),
    defineRoute('post', '/auth/verify', ({ body: { email, code } }) =>
      code === SIGN_IN_CODE
        ? { token: email, userId: email }
        : createErrorResponse(400, 'code_incorrect', { remainingAttempts: 4 }),
    ),
    defineRoute('post', '/auth/sign-out', () => undefined),
    defineRoute('delete', '/account', ({ userId }) => void state.backups.delete(userId)),
    defineRoute('post', '/billing/verify', ({ userId }) => {
      if (userId && state.entitlement.premium) state.subscriberId = userId;
      return state.entitlement;
    }),
    defineRoute('get', '/billing/entitlement', ({ userId }) =>
      userId === state.subscriberId ? state.entitlement : { premium: false, expiresAt: null },
    ),
    defineRoute('get', '/ai/provider', () => ({ name: state.aiProviderName })),
    defineRoute('post', '/ai', ({ body, userId }) =>
      userId === state.subscriberId
        ? { text: `Comment on ${body.periodKey}` }
        : createErrorResponse(403, 'premium_required'),
    ),
    defineRoute('post', '/ai/reports', () => undefined),
    defineRoute(
      'get',
      '/backup/metadata',
      ({ userId }) => findBackup(userId)?.metadata ?? createErrorResponse(404, 'backup_not_found'),
    ),
    defineRoute('get', '/backup', ({ userId }) => {
      const backup = findBackup(userId);
      return backup ? { ...backup.metadata, snapshot: backup.snapshot } : createErrorResponse(404, 'backup_not_found');
    }),
    defineRoute('put', '/backup', ({ body: snapshot, headers, userId }) => {
      if (userId !== state.subscriberId) return createErrorResponse(403, 'premium_required');
      const stored = findBackup(userId);
      const uploadId = headers.get('Upload-Id');
      const isPreconditionMet = stored
        ? stored.uploadId === uploadId || stored.metadata.etag === headers.get('If-Match')
        : headers.get('If-None-Match') === '*';
      if (!isPreconditionMet) return createErrorResponse(412, 'backup_conflict');

      const metadata = {
        etag: `"${crypto.randomUUID()}"`,
        lastBackupAt: Date.now(),
        blockCount: snapshot.data.blocks.length,
        formatVersion: snapshot.formatVersion,
      };
      state.backups.set(userId, { ...metadata, snapshot, uploadId });
      if (!state.dropsNextUploadResponse) return metadata;
      state.dropsNextUploadResponse = false;
      return HttpResponse.error();
    }),
  ];
}
