import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  JSON_BODY_ERRORS,
  languageHeaderSchema,
} from '../http/contract.ts';

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
export const SESSION_LIFETIME_DAYS = 180;

const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .regex(z.regexes.html5Email, 'Expected an email address')
  .refine((email) => /@.+\./.test(email), 'Expected a domain with a dot')
  .describe('Capitals, outer spaces and full-width characters are normalised before validation.');

const codeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Expected six digits')
  .describe('Six digits. Spaces, hyphens and full-width digits are normalised. A malformed code uses no attempt.');

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const codeVerificationSchema = z
  .object({ email: emailSchema, code: codeSchema })
  .meta({ id: 'CodeVerification' });

const sessionSchema = z
  .object({
    token: z.string().describe(`Bearer token. It expires after ${SESSION_LIFETIME_DAYS} days without use.`),
    userId: z.uuid().describe('Stays the same for an email address until the account is deleted.'),
  })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;

export const authPaths: ZodOpenApiPathsObject = {
  '/auth/request': {
    post: {
      operationId: 'requestCode',
      summary: 'Email a sign-in code',
      description:
        `Sends a six-digit code that is valid once, for ${CODE_LIFETIME_MINUTES} minutes and ` +
        `${MAX_CODE_ATTEMPTS} attempts. It replaces any earlier code. The response does not depend on whether an ` +
        'account exists. Limited per email address and per client.',
      requestParams: { header: languageHeaderSchema },
      requestBody: describeJsonBody(codeRequestSchema),
      responses: {
        204: { description: 'The mail server accepted the message.' },
        ...describeErrors(...JSON_BODY_ERRORS, 'invalid_email', 'rate_limited', 'mail_unavailable'),
      },
    },
  },
  '/auth/verify': {
    post: {
      operationId: 'verifyCode',
      summary: 'Exchange a sign-in code for a token',
      description: 'Creates the account on its first sign-in. A rejected code gives 400, never 401.',
      requestBody: describeJsonBody(codeVerificationSchema),
      responses: {
        200: describeJsonResponse('Signed in.', sessionSchema),
        ...describeErrors(
          ...JSON_BODY_ERRORS,
          'invalid_email',
          'code_incorrect',
          'code_expired',
          'code_attempts_exceeded',
          'rate_limited',
        ),
      },
    },
  },
  '/auth/sign-out': {
    post: {
      operationId: 'signOut',
      summary: 'Revoke the token',
      description: 'Other devices of the account stay signed in.',
      security: BEARER_SECURITY,
      responses: { 204: { description: 'The token is revoked.' }, ...describeErrors('unauthorized') },
    },
  },
  '/account': {
    delete: {
      operationId: 'deleteAccount',
      summary: 'Delete the account',
      description:
        'Deletes the email address, every token, the backup, AI reports and subscription links. ' +
        'It does not cancel the subscription in the store.',
      security: BEARER_SECURITY,
      responses: { 204: { description: 'The account is deleted.' }, ...describeErrors('unauthorized') },
    },
  },
};
