import { randomUUID } from 'node:crypto';
import supertest, { type Response, type Test } from 'supertest';
import { expect } from 'vitest';
import type { z } from 'zod';
import { paths } from '../../src/openapi.ts';

type Operation = {
  responses: Record<number, { description: string; content?: Record<string, { schema: z.ZodType }> }>;
};

/** Fails unless the OpenAPI document declares the status, body and error code of the response. */
function assertMatchesContract(request: Test, response: Response) {
  const pathItem = paths[new URL(request.url).pathname] as Record<string, Operation> | undefined;
  const operation = pathItem?.[request.method.toLowerCase()];
  if (!operation) return;
  const declared = operation.responses[response.status];
  expect(declared, `status ${response.status} is not declared`).toBeDefined();
  declared!.content?.['application/json']?.schema.parse(response.body);
  if (response.error) expect(declared!.description).toContain(`\`${response.body.error.code}\``);
}

export function createApiClient(baseUrl: string, token?: string) {
  const client = supertest
    .agent(baseUrl)
    .use((request: Test) => void request.expect((response) => assertMatchesContract(request, response)));
  return token === undefined ? client : client.set('Authorization', `Bearer ${token}`);
}

export type ApiClient = ReturnType<typeof createApiClient>;

export function createSnapshot(memo = 'memo') {
  return { formatVersion: 1, data: { blocks: [{ id: 'a' }, { id: 'b' }], memos: [{ body: memo }] } };
}

/** Uploads `body`, as the first backup unless `etag` is given. A Buffer is sent unchanged. */
export function uploadBackup(
  client: ApiClient,
  body: object | string = createSnapshot(),
  { etag, uploadId = randomUUID() }: { etag?: string; uploadId?: string } = {},
) {
  const request = client
    .put('/backup')
    .type('json')
    .set({ 'Upload-Id': uploadId, ...(etag === undefined ? { 'If-None-Match': '*' } : { 'If-Match': etag }) });
  return (Buffer.isBuffer(body) ? request.serialize((bytes) => bytes) : request).send(body);
}

export function createCommentRequest(overrides: object = {}) {
  return {
    kind: 'daily',
    periodKey: '2027-01-13',
    minutesByCategory: [
      { category: 'Work', minutes: 480 },
      { category: null, minutes: 960 },
    ],
    goalResults: [{ category: 'Study', type: 'min', targetMinutes: 120, applicableCount: 1, metCount: 0 }],
    mood: { badDayCount: 0, neutralDayCount: 0, goodDayCount: 1 },
    ...overrides,
  };
}

/** Returns the error code of a response, or its status if it succeeded. */
export function getOutcome(response: Response): string | number {
  return response.body?.error?.code ?? response.status;
}

export function countOutcomes(responses: Response[]) {
  const counts: Record<string, number> = {};
  for (const outcome of responses.map(getOutcome)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
