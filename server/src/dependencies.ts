import { createPrivateKey } from 'node:crypto';
import type { Logger } from 'pino';
import { createChatCommentWriter, type CommentWriter } from './ai/comment-writer.ts';
import { COMMENT_TIMEOUT_MS } from './ai/routes.ts';
import { createSmtpMailer, type Mailer } from './auth/mailer.ts';
import type { Authenticator } from './auth/sessions.ts';
import { MEBIBYTE } from './backup/contract.ts';
import { AppStoreVerifier } from './billing/app-store.ts';
import { APPLE_ROOT_FINGERPRINT } from './billing/apple-signature.ts';
import { GooglePlayVerifier } from './billing/google-play.ts';
import type { ReceiptVerifiers } from './billing/store.ts';
import type { Subscriptions } from './billing/subscriptions.ts';
import type { Config } from './config.ts';
import { openDatabase, type Database } from './database/database.ts';
import { DEFAULT_RATE_LIMITS, type RateLimiter, type RateLimits } from './http/rate-limiter.ts';
import type { Operator } from './pages/page.ts';

/** What an entry point passes to `createApp`. */
export type Dependencies = {
  database: Database;
  mailer: Mailer;
  writeComment: CommentWriter | undefined;
  receiptVerifiers: ReceiptVerifiers;
  logger: Logger;
  authSecret: string;
  trustProxy: Config['TRUST_PROXY'];
  rateLimits: RateLimits;
  maxTransferBytes: number;
  commentTimeoutMs: number;
  operator: Operator;
};

/** The dependencies, and the services that several features' routes share. */
export type RouteContext = Dependencies & {
  authenticator: Authenticator;
  rateLimiter: RateLimiter;
  subscriptions: Subscriptions;
};

function createReceiptVerifiers(config: Config): ReceiptVerifiers {
  const verifiers: ReceiptVerifiers = {};
  if (config.APPLE_ISSUER_ID && config.APPLE_KEY_ID && config.APPLE_PRIVATE_KEY) {
    verifiers.ios = new AppStoreVerifier({
      issuerId: config.APPLE_ISSUER_ID,
      keyId: config.APPLE_KEY_ID,
      privateKey: createPrivateKey(config.APPLE_PRIVATE_KEY),
      rootFingerprint: APPLE_ROOT_FINGERPRINT,
      fetch,
    });
  }
  if (config.GOOGLE_CLIENT_EMAIL && config.GOOGLE_PRIVATE_KEY) {
    verifiers.android = new GooglePlayVerifier({
      clientEmail: config.GOOGLE_CLIENT_EMAIL,
      privateKey: config.GOOGLE_PRIVATE_KEY,
      fetch,
    });
  }
  return verifiers;
}

/** Builds the production services that `config` describes. */
export function createDependencies(config: Config, logger: Logger): Dependencies {
  const { AI_BASE_URL: baseUrl, AI_MODEL: model, AI_API_KEY: apiKey } = config;
  const commentQuota = { ...DEFAULT_RATE_LIMITS.dailyCommentsPerSubscription, maxCount: config.AI_DAILY_QUOTA };
  return {
    database: openDatabase(config.DATABASE_URL, logger),
    mailer: createSmtpMailer({ url: config.SMTP_URL, from: config.MAIL_FROM }),
    writeComment: baseUrl && model ? createChatCommentWriter({ baseUrl, model, apiKey }) : undefined,
    receiptVerifiers: createReceiptVerifiers(config),
    logger,
    authSecret: config.AUTH_SECRET,
    trustProxy: config.TRUST_PROXY,
    rateLimits: { ...DEFAULT_RATE_LIMITS, dailyCommentsPerSubscription: commentQuota },
    maxTransferBytes: config.MAX_TRANSFER_MIB * MEBIBYTE,
    commentTimeoutMs: COMMENT_TIMEOUT_MS,
    operator: {
      name: config.OPERATOR_NAME,
      contactEmail: config.CONTACT_EMAIL,
      aiProviderName: config.AI_PROVIDER_NAME ?? config.OPERATOR_NAME,
    },
  };
}
