import type { components } from './schema.generated';

type ErrorDetails = components['schemas']['ErrorBody']['error'];

export type ApiErrorCode =
  | ErrorDetails['code']
  /** No response arrived. */
  | 'network_error'
  | 'timeout'
  /** The body of a successful response is not complete JSON. */
  | 'malformed_response';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly details: Partial<ErrorDetails> = {},
  ) {
    super(`API request failed with code "${code}"${details.message ? `: ${details.message}` : ''}`);
  }
}

export function isApiError(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
