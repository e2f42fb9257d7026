import { z } from 'zod';

export const ERROR_DEFINITIONS = {
  invalid_request: { status: 400, description: 'The body or a header is malformed or fails validation.' },
  invalid_email: { status: 400, description: 'The email address is malformed, or the mail server refused it.' },
  code_incorrect: { status: 400, description: 'The code does not match. `remainingAttempts` is set, and may be 0.' },
  code_expired: { status: 400, description: 'The address has no usable code: it expired, was used or was never sent.' },
  code_attempts_exceeded: { status: 400, description: 'The code has no attempts left. Request a new code.' },
  invalid_receipt: { status: 400, description: 'The receipt is not a store purchase of a Hinowa subscription.' },
  unauthorized: { status: 401, description: 'The bearer token is missing, expired or revoked. Sign in again.' },
  premium_required: { status: 403, description: 'No active subscription is linked to the account.' },
  not_found: { status: 404, description: 'No route matches the method and path.' },
  backup_not_found: { status: 404, description: 'The account has no backup.' },
  backup_conflict: { status: 412, description: 'The stored backup is not the one that the precondition names.' },
  payload_too_large: { status: 413, description: 'The body exceeds the size limit of the route after decompression.' },
  unsupported_media_type: { status: 415, description: 'The Content-Type or Content-Encoding is not supported.' },
  precondition_required: { status: 428, description: 'Exactly one of If-Match and If-None-Match is required.' },
  rate_limited: { status: 429, description: 'Too many requests. `retryAfterSeconds` is set.' },
  ai_quota_exceeded: { status: 429, description: 'The daily AI quota is used up. `retryAfterSeconds` is set.' },
  internal_error: { status: 500, description: 'An unexpected server fault.' },
  ai_failed: { status: 502, description: 'The model failed, timed out or gave no complete text. No quota is used.' },
  ai_unavailable: { status: 503, description: 'No language model is configured on this server.' },
  mail_unavailable: { status: 503, description: 'The mail server did not accept the message. Retry later.' },
  store_unavailable: { status: 503, description: 'The store could not confirm the subscription. Retry later.' },
  server_busy: { status: 503, description: 'Too many backups are in transfer. `retryAfterSeconds` is set.' },
  database_unavailable: { status: 503, description: 'The database is unreachable. Retry later.' },
} as const;

export type ErrorCode = keyof typeof ERROR_DEFINITIONS;

export const errorBodySchema = z
  .object({
    error: z.object({
      code: z
        .enum(Object.keys(ERROR_DEFINITIONS) as ErrorCode[])
        .meta({ id: 'ErrorCode', description: 'Stable identifier. Each operation lists the codes that it returns.' }),
      message: z.string().describe('Technical English for developers. Never shown to users.'),
      retryAfterSeconds: z.int().optional().describe('Seconds until a retry can succeed. Equals Retry-After.'),
      remainingAttempts: z.int().optional().describe('Attempts left for the current sign-in code.'),
    }),
  })
  .meta({ id: 'ErrorBody', description: 'The body of every error response.' });

export type ErrorBody = z.infer<typeof errorBodySchema>;

type ApiErrorOptions = Partial<Omit<ErrorBody['error'], 'code'>> & { cause?: unknown };

/** A failure that the error handler sends to the client. `cause` goes to the log only. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(
    readonly code: ErrorCode,
    { cause, message = ERROR_DEFINITIONS[code].description, ...details }: ApiErrorOptions = {},
  ) {
    super(message, { cause });
    this.status = ERROR_DEFINITIONS[code].status;
    this.body = { error: { code, message, ...details } };
  }
}
