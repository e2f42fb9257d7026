import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  JSON_BODY_ERRORS,
} from '../http/contract.ts';

export const receiptSchema = z
  .object({
    platform: z.enum(['ios', 'android']).describe('The store that sold the subscription.'),
    receipt: z
      .string()
      .min(1)
      .max(32_768)
      .describe('iOS: the StoreKit 2 signed transaction (JWS). Android: the Play Billing purchase token.'),
  })
  .meta({ id: 'Receipt' });

export type Receipt = z.infer<typeof receiptSchema>;
export type Platform = Receipt['platform'];

const entitlementSchema = z
  .object({
    premium: z.boolean().describe('Whether the subscription grants access now.'),
    expiresAt: z
      .int()
      .nullable()
      .describe('End of access in epoch milliseconds, grace period included. Null when `premium` is false.'),
  })
  .meta({ id: 'Entitlement' });

export type Entitlement = z.infer<typeof entitlementSchema>;

export const billingPaths: ZodOpenApiPathsObject = {
  '/billing/verify': {
    post: {
      operationId: 'verifyReceipt',
      summary: 'Ask the store what a purchase grants',
      description:
        'Works signed out. With a valid token it also moves the subscription to that account, which enables AI ' +
        'comments and backup uploads. An invalid token counts as signed out, so this route never answers 401. ' +
        'A store outage gives 503, never `premium: false`.',
      security: [{}, ...BEARER_SECURITY],
      requestBody: describeJsonBody(receiptSchema),
      responses: {
        200: describeJsonResponse('The current state of the subscription.', entitlementSchema),
        ...describeErrors(...JSON_BODY_ERRORS, 'invalid_receipt', 'rate_limited', 'store_unavailable'),
      },
    },
  },
  '/billing/entitlement': {
    get: {
      operationId: 'getEntitlement',
      summary: 'Read what the subscription linked to the account grants',
      description: 'For a device whose own store has no purchase. A store outage gives 503, never `premium: false`.',
      security: BEARER_SECURITY,
      responses: {
        200: describeJsonResponse('The current state of the subscription, if any.', entitlementSchema),
        ...describeErrors('unauthorized', 'rate_limited', 'store_unavailable'),
      },
    },
  },
};
