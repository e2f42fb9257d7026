import cors from 'cors';
import express from 'express';
import { MailDev } from 'maildev';
import { createApp } from '../src/app.ts';
import { loadConfig, portSchema } from '../src/config.ts';
import { migrateDatabase } from '../src/database/database.ts';
import { createDependencies, type Dependencies } from '../src/dependencies.ts';
import type { RateLimits } from '../src/http/rate-limiter.ts';
import { createLogger } from '../src/logger.ts';
import { startServer, waitForTermination } from '../src/server.ts';
import { fakeReceiptVerifier } from './fake-receipt-verifier.ts';
import { ensureDatabase, getLocalDatabaseUrl } from './local-database.ts';
import { writeSampleComment } from './sample-comment-writer.ts';

const HOST = '127.0.0.1';
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Raises every limit except the AI quota, so that repeated e2e runs from one address are not refused. */
function raiseRateLimits({ dailyCommentsPerSubscription, ...limits }: RateLimits): RateLimits {
  const entries = Object.entries(limits).map(([name, limit]) => [name, { ...limit, maxCount: 1_000_000 }]);
  return { ...Object.fromEntries(entries), dailyCommentsPerSubscription } as RateLimits;
}

const databaseUrl = process.env.DATABASE_URL || getLocalDatabaseUrl('hinowa_dev');
try {
  await ensureDatabase(databaseUrl);
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(
    `The API did not start (${message || code}): start PostgreSQL, or set DATABASE_URL to postgresql://user:password@host:5432/hinowa_dev`,
  );
  process.exit(1);
}
await migrateDatabase(databaseUrl);

const inbox = new MailDev({
  ip: HOST,
  smtp: portSchema.parse(process.env.MAIL_SMTP_PORT || 1025),
  webIp: HOST,
  web: portSchema.parse(process.env.MAIL_WEB_PORT || 1080),
  silent: true,
});
const inboxServers = await inbox.start();

const config = loadConfig(
  { ...process.env, DATABASE_URL: databaseUrl, SMTP_URL: `smtp://${HOST}:${inboxServers.smtp.getAddress().port}` },
  {
    MAIL_FROM: 'Hinowa <no-reply@example.com>',
    AUTH_SECRET: 'development-secret-for-loopback-only',
    OPERATOR_NAME: 'Hinowa',
    CONTACT_EMAIL: 'support@example.com',
    LOG_LEVEL: 'warn',
    AI_DAILY_QUOTA: '1000',
  },
);
const configured = createDependencies(config, createLogger(config.LOG_LEVEL));
const dependencies: Dependencies = {
  ...configured,
  writeComment: configured.writeComment ?? writeSampleComment,
  receiptVerifiers: { ios: fakeReceiptVerifier, android: fakeReceiptVerifier, ...configured.receiptVerifiers },
  rateLimits: raiseRateLimits(configured.rateLimits),
};
const app = express()
  .use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: ['ETag', 'Retry-After'] }))
  .use(createApp(dependencies));
const server = await startServer(app, dependencies, { host: HOST, port: config.PORT });
const termination = waitForTermination();
const inboxPort = inboxServers.api?.getAddress()?.port;
console.log(`API on http://${HOST}:${server.port}, mail inbox on http://${HOST}:${inboxPort}`);

await termination;
await Promise.all([server.stop(), inbox.stop()]);
