import { z } from 'zod';
import type { ZodOpenApiRequestBodyObject, ZodOpenApiResponseObject, ZodOpenApiResponsesObject } from 'zod-openapi';
import { ERROR_DEFINITIONS, errorBodySchema, type ErrorCode } from './api-error.ts';

export const MAX_JSON_BODY_BYTES = 256 * 1024;

export const BEARER_SECURITY = [{ bearerToken: [] }];

export const JSON_BODY_ERRORS: ErrorCode[] = ['invalid_request', 'payload_too_large', 'unsupported_media_type'];

export const languageHeaderSchema = z.object({
  'Accept-Language': z.string().optional().describe('Selects `en` (the default) or `ja` for the generated text.'),
});

export function describeJsonBody(schema: z.ZodType): ZodOpenApiRequestBodyObject {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse(description: string, schema: z.ZodType): ZodOpenApiResponseObject {
  return { description, content: { 'application/json': { schema } } };
}

/** Returns one OpenAPI response per status, listing `codes` and the codes that every API route can return. */
export function describeErrors(...codes: ErrorCode[]): ZodOpenApiResponsesObject {
  const linesByStatus = new Map<number, string[]>();
  for (const code of [...codes, 'internal_error', 'database_unavailable'] as const) {
    const { status, description } = ERROR_DEFINITIONS[code];
    linesByStatus.set(status, [...(linesByStatus.get(status) ?? []), `- \`${code}\`: ${description}`]);
  }
  return Object.fromEntries(
    [...linesByStatus].map(([status, lines]) => [status, describeJsonResponse(lines.join('\n'), errorBodySchema)]),
  );
}
