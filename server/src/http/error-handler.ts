import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseOutage, isDeletedUserReference } from '../database/errors.ts';
import { ApiError } from './api-error.ts';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDeletedUserReference(error)) return new ApiError('unauthorized');
  return new ApiError(isDatabaseOutage(error) ? 'database_unavailable' : 'internal_error', { cause: error });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express detects an error handler by its arity.
  return (thrown, _request, response, _next) => {
    const error = convertToApiError(thrown);
    const { retryAfterSeconds } = error.body.error;
    if (error.status >= 500) logger.error({ error }, 'Request failed');
    if (error.status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    response.locals.errorCode = error.code;
    response.status(error.status).json(error.body);
  };
}
