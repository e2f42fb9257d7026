import { isUtf8 } from 'node:buffer';
import { promisify } from 'node:util';
import express, { type Request } from 'express';
import type { z } from 'zod';
import { ApiError } from './api-error.ts';
import { MAX_JSON_BODY_BYTES } from './contract.ts';
import { waitForClose } from './response-close.ts';

/**
 * Reads and decompresses an application/json body of at most `maxBytes`. Handlers call it after authorising the
 * request, so that the body of a refused request is never buffered.
 */
export async function readJsonBytes(request: Request, maxBytes: number): Promise<Buffer> {
  if (!request.is('application/json')) {
    throw new ApiError('unsupported_media_type', { message: 'Expected a body with Content-Type application/json.' });
  }
  try {
    const readBody = promisify(express.raw({ type: 'application/json', limit: maxBytes }));
    // body-parser never calls back if the client disconnects during a compressed body.
    await Promise.race([readBody(request, request.res!), waitForClose(request.res!)]);
  } catch (error) {
    const { status } = error as { status?: number };
    if (status === 413) throw new ApiError('payload_too_large', { message: `The body exceeds ${maxBytes} bytes.` });
    if (status === 415) throw new ApiError('unsupported_media_type');
  }
  if (!Buffer.isBuffer(request.body)) {
    throw new ApiError('invalid_request', { message: 'The body is truncated or does not match its Content-Encoding.' });
  }
  return request.body;
}

export function parseJson(bytes: Buffer): unknown {
  if (!isUtf8(bytes)) throw new ApiError('invalid_request', { message: 'The body is not valid UTF-8.' });
  try {
    return JSON.parse(bytes.toString());
  } catch {
    throw new ApiError('invalid_request', { message: 'The body is not valid JSON.' });
  }
}

/** Returns the parsed `input`, or throws an ApiError that names the first invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issue = result.error.issues[0]!;
  const field = issue.path.join('.') || 'body';
  throw new ApiError(field === 'email' ? 'invalid_email' : 'invalid_request', {
    message: `${field}: ${issue.message}`,
  });
}

export async function readJsonBody<Schema extends z.ZodType>(
  request: Request,
  schema: Schema,
): Promise<z.output<Schema>> {
  return parseInput(schema, parseJson(await readJsonBytes(request, MAX_JSON_BODY_BYTES)));
}
