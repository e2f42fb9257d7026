import type { IRouter, Response } from 'express';
import { commentReports } from '../database/schema.ts';
import type { RouteContext } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { getLanguage } from '../http/language.ts';
import { readJsonBody } from '../http/request-body.ts';
import { DAY_MS } from '../time.ts';
import { commentReportSchema, commentRequestSchema } from './contract.ts';

/** Measured from the start of the request. It leaves time for the response within the app's 10-second timeout. */
export const COMMENT_TIMEOUT_MS = 8500;

/** Returns a signal that aborts after `timeoutMs`, or when the client disconnects. */
function createDeadlineSignal(response: Response, timeoutMs: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(new DOMException('Deadline exceeded', 'TimeoutError')), timeoutMs);
  response.on('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}

export function addAiRoutes(router: IRouter, context: RouteContext): void {
  const { database, authenticator, rateLimiter, subscriptions, writeComment, commentTimeoutMs, logger } = context;

  /** Reserves one unit for `generate`. The quota belongs to the subscription, so a new account does not reset it. */
  async function runWithQuota(subscriptionId: string, generate: () => Promise<string>): Promise<string> {
    const now = Date.now();
    const subject = `${Math.floor(now / DAY_MS)}:${subscriptionId}`;
    if ((await rateLimiter.tryConsume('dailyCommentsPerSubscription', subject)) !== undefined) {
      throw new ApiError('ai_quota_exceeded', { retryAfterSeconds: Math.ceil((DAY_MS - (now % DAY_MS)) / 1000) });
    }
    try {
      return await generate();
    } catch (error) {
      await rateLimiter.refund('dailyCommentsPerSubscription', subject);
      throw error;
    }
  }

  router.post('/ai', async (request, response) => {
    const signal = createDeadlineSignal(response, commentTimeoutMs);
    const { userId } = await authenticator.requireSession(request);
    await rateLimiter.consume('commentRequestsPerUser', userId);
    const subscriptionId = await subscriptions.requirePremium(userId);
    if (!writeComment) throw new ApiError('ai_unavailable');
    const commentRequest = await readJsonBody(request, commentRequestSchema);
    const text = await runWithQuota(subscriptionId, () => writeComment(commentRequest, getLanguage(request), signal));
    response.json({ text });
  });

  router.get('/ai/provider', (_request, response) => {
    response.json({ name: context.operator.aiProviderName });
  });

  router.post('/ai/reports', async (request, response) => {
    const { userId } = await authenticator.requireSession(request);
    const report = await readJsonBody(request, commentReportSchema);
    await rateLimiter.consume('commentReportsPerUser', userId);
    await database.insert(commentReports).values({ userId, ...report });
    logger.warn({ kind: report.kind, reason: report.reason }, 'AI comment reported');
    response.status(204).end();
  });
}
